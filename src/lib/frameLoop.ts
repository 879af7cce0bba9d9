// Caps the step after a stall or a return from the background.
const MAX_FRAME_MS = 100;

/** Calls `onFrame` on each display frame with the time since the previous one. Returns the stop function. */
export function startFrameLoop(onFrame: (frameMs: number) => void): () => void {
  let previousMs: number | null = null;
  let requestId = requestAnimationFrame(handleFrame);

  function handleFrame(nowMs: number) {
    requestId = requestAnimationFrame(handleFrame);
    onFrame(Math.min(nowMs - (previousMs ?? nowMs), MAX_FRAME_MS));
    previousMs = nowMs;
  }

  return () => cancelAnimationFrame(requestId);
}

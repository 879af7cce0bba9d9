import { getRemainingSec, type PlayerState } from './player';
import type { Step } from './steps';

export type SoundName = 'tick' | 'work' | 'rest' | 'roundEnd' | 'finish';

const COUNTDOWN_TICK_COUNT = 3;
// A running timer updates every second, so a longer gap means that the app was suspended.
const MAX_FOREGROUND_GAP_MS = 2_500;

function selectStepSound(steps: readonly Step[], stepIndex: number): SoundName {
  const step = steps[stepIndex];
  if (!step) return 'finish';
  if (step.kind === 'rest')
    return step.restKind === 'round' || step.restKind === 'circuit' ? 'roundEnd' : 'rest';

  const previousStep = steps[stepIndex - 1];
  const startsRoundWithoutRest =
    previousStep?.kind === 'work' &&
    (previousStep.round !== step.round || previousStep.circuitIndex !== step.circuitIndex);
  return startsRoundWithoutRest ? 'roundEnd' : 'work';
}

/** Returns the sound for the transition from `previous` to `next`, or null for silence. */
export function selectSound(
  steps: readonly Step[],
  previous: PlayerState,
  next: PlayerState,
): SoundName | null {
  const wasTimerRunning = previous.deadlineMs !== null && !previous.isPaused;
  const wasSuspended = wasTimerRunning && next.wallClockMs - previous.wallClockMs > MAX_FOREGROUND_GAP_MS;
  if (wasSuspended || next.isPaused) return null;
  if (next.stepIndex > previous.stepIndex) return selectStepSound(steps, next.stepIndex);

  const remainingSec = getRemainingSec(next);
  const isFinalCountdown = remainingSec !== null && remainingSec <= COUNTDOWN_TICK_COUNT;
  return isFinalCountdown && remainingSec !== getRemainingSec(previous) ? 'tick' : null;
}

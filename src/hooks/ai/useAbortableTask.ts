import { useEffect, useRef, useState } from 'react';
import { AiError } from '@/core/ai/aiError';

/** Runs one AI task at a time. Cancelling or unmounting aborts it and discards its outcome. */
export function useAbortableTask() {
  const [isPending, setIsPending] = useState(false);
  const activeController = useRef<AbortController | null>(null);
  useEffect(() => () => activeController.current?.abort(), []);

  function finishTask() {
    activeController.current = null;
    setIsPending(false);
  }

  async function runTask<T>(
    task: (signal: AbortSignal) => Promise<T>,
    onSuccess: (value: T) => void,
    onError: (error: AiError) => void,
  ) {
    if (activeController.current) return;
    const controller = new AbortController();
    activeController.current = controller;
    setIsPending(true);
    try {
      const value = await task(controller.signal);
      if (!controller.signal.aborted) onSuccess(value);
    } catch (error) {
      if (!controller.signal.aborted) onError(error instanceof AiError ? error : new AiError('unreadable'));
    }
    if (!controller.signal.aborted) finishTask();
  }

  function cancelTask() {
    activeController.current?.abort();
    finishTask();
  }

  return { isPending, runTask, cancelTask };
}

import { AiError } from '@/core/ai/aiError';

/**
 * Aborts `sendRequest` after `timeoutMs` or with `cancelSignal`, and converts any failure to an AiError.
 * axios's `timeout` does not serve: on iOS it measures idle time, and Android can report it as a network error.
 */
export async function runWithTimeout<T>(
  sendRequest: (signal: AbortSignal) => Promise<T>,
  timeoutMs: number,
  cancelSignal?: AbortSignal,
): Promise<T> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  cancelSignal?.addEventListener('abort', abortRequest);
  if (cancelSignal?.aborted) abortRequest();
  try {
    return await sendRequest(controller.signal);
  } catch {
    if (cancelSignal?.aborted) throw new AiError('cancelled');
    throw new AiError(controller.signal.aborted ? 'timeout' : 'connectionLost');
  } finally {
    clearTimeout(timer);
    cancelSignal?.removeEventListener('abort', abortRequest);
  }
}

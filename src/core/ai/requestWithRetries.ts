import { describeInputError, type InputError } from '../input/inputError';
import type { Result } from '../result';
import type { AiClient, AiPrompt } from './aiClient';
import { AiError, type AttemptFailure } from './aiError';

export const MAX_ATTEMPTS = 3;

interface RetriedRequest<T> {
  client: AiClient;
  prompt: AiPrompt;
  readReply: (text: string) => Result<T, InputError>;
  signal?: AbortSignal;
  /** Called before each attempt with its 1-based number. */
  onAttempt?: (attempt: number) => void;
}

function describeFailure(failure: AttemptFailure): string {
  if (failure === 'timeout') return 'it took too long. Reason briefly and write compact JSON';
  if (failure === 'truncated') return 'it was cut off. Reason briefly and write shorter, compact JSON';
  return describeInputError(failure);
}

function buildRetryPrompt(prompt: AiPrompt, failure: AttemptFailure): AiPrompt {
  const correction = `# Retry\nAn earlier reply was unusable: ${describeFailure(failure)}. Write the whole reply again.`;
  return { ...prompt, user: `${prompt.user}\n\n${correction}` };
}

function throwIfCancelled(signal?: AbortSignal) {
  if (signal?.aborted) throw new AiError('cancelled');
}

async function runAttempt<T>({
  client,
  prompt,
  readReply,
  signal,
}: RetriedRequest<T>): Promise<Result<T, AttemptFailure>> {
  try {
    return readReply(await client.complete(prompt, { signal }));
  } catch (error) {
    throwIfCancelled(signal);
    if (error instanceof AiError && (error.code === 'timeout' || error.code === 'truncated')) {
      return { ok: false, error: error.code };
    }
    throw error;
  }
}

/**
 * Resolves with the first reply that `readReply` accepts, retrying after a timeout or an unreadable reply.
 * Rejects with the AiError `unreadable` after MAX_ATTEMPTS, and with `cancelled` if `signal` was aborted.
 */
export async function requestWithRetries<T>(request: RetriedRequest<T>): Promise<T> {
  throwIfCancelled(request.signal);
  let lastFailure: AttemptFailure | null = null;
  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt++) {
    request.onAttempt?.(attempt);
    const prompt: AiPrompt = lastFailure ? buildRetryPrompt(request.prompt, lastFailure) : request.prompt;
    const result = await runAttempt({ ...request, prompt });
    throwIfCancelled(request.signal);
    if (result.ok) return result.value;
    lastFailure = result.error;
  }
  throw new AiError('unreadable', lastFailure);
}

import type { AiClient, AiPrompt } from '@/core/ai/aiClient';
import { AiError } from '@/core/ai/aiError';
import { buildSampleClip } from './sampleClip';
import { buildSampleProgram } from './sampleProgram';

/** A scripted reply that stays pending until the request is aborted. */
export const HANG = Symbol('hang');

type ScriptedReply = string | AiError | typeof HANG;

/** Rejects with `cancelled` once `signal` is aborted. */
function rejectOnAbort(signal?: AbortSignal): Promise<never> {
  return new Promise((_, reject) => {
    const rejectAsCancelled = () => reject(new AiError('cancelled'));
    if (signal?.aborted) rejectAsCancelled();
    signal?.addEventListener('abort', rejectAsCancelled);
  });
}

/** The request is the line of JSON after the heading of the user text. */
function parseRequest<Request>({ user }: AiPrompt): Request {
  return JSON.parse(user.split('\n')[1] ?? '');
}

function buildSampleReply(prompt: AiPrompt): object {
  if (prompt.schemaName === 'program') return buildSampleProgram(parseRequest(prompt));
  if (prompt.schemaName === 'animation_clip') return buildSampleClip(parseRequest(prompt));
  return { ok: true };
}

/** Creates a client that answers each of the app's prompts with a valid sample after `delayMs`. */
export function createSampleAiClient({ delayMs = 0 } = {}): AiClient {
  return {
    async complete(prompt, { signal } = {}) {
      await Promise.race([rejectOnAbort(signal), new Promise((resolve) => setTimeout(resolve, delayMs))]);
      return JSON.stringify(buildSampleReply(prompt));
    },
  };
}

/** Creates a client that plays back `replies` in order and records the prompts that it receives. */
export function createScriptedAiClient(
  replies: readonly ScriptedReply[],
): AiClient & { prompts: AiPrompt[] } {
  const prompts: AiPrompt[] = [];
  return {
    prompts,
    async complete(prompt, { signal } = {}) {
      const reply = replies[prompts.length];
      prompts.push(prompt);
      if (reply === undefined) throw new RangeError(`no scripted reply for request ${prompts.length}`);
      if (reply instanceof AiError) throw reply;
      return reply === HANG ? rejectOnAbort(signal) : reply;
    },
  };
}

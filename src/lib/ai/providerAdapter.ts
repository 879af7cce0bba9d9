import type { z } from 'zod';
import { AiError, type AiErrorCode } from '@/core/ai/aiError';

/** Includes reasoning tokens. */
export const MAX_OUTPUT_TOKENS = 16_000;

export interface Completion {
  apiKey: string;
  model: string;
  system: string;
  user: string;
  /** Null leaves out both structured output and the reasoning setting. */
  output: { name: string; schema: Record<string, unknown> } | null;
}

export interface ProviderAdapter {
  /** Includes the API version. */
  baseUrl: string;
  buildRequest(completion: Completion): { path: string; headers: Record<string, string>; body: object };
  /** Returns the reply text of a 2xx response. Throws an AiError if the reply is cut off or refused. */
  readReplyText(body: unknown): string;
  /** Returns null if `status` has its usual HTTP meaning. */
  classifyError(status: number, bodyText: string): AiErrorCode | null;
}

/** Throws `providerDown` if a 2xx `body` is not in the provider's protocol, such as a gateway's HTML page. */
export function parseResponseBody<T>(schema: z.ZodType<T>, body: unknown): T {
  const result = schema.safeParse(body);
  if (!result.success) throw new AiError('providerDown');
  return result.data;
}

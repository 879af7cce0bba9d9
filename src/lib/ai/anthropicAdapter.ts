import type { MessageCreateParamsNonStreaming } from '@anthropic-ai/sdk/resources/messages';
import { z } from 'zod';
import { AiError } from '@/core/ai/aiError';
import { MAX_OUTPUT_TOKENS, parseResponseBody, type ProviderAdapter } from './providerAdapter';

const responseSchema = z.object({
  stop_reason: z.string(),
  content: z.array(z.object({ type: z.string(), text: z.string().optional() })),
});

export const anthropicAdapter: ProviderAdapter = {
  baseUrl: 'https://api.anthropic.com/v1',

  buildRequest({ apiKey, model, system, user, output }) {
    const headers = {
      authorization: `Bearer ${apiKey}`,
      'anthropic-version': '2026-10-21',
      // Anthropic's opt-in for clients that hold the user's own key. It only enables CORS.
      'anthropic-dangerous-direct-browser-access': 'true',
    };
    const body = {
      model,
      system,
      messages: [{ role: 'user', content: user }],
      max_tokens: MAX_OUTPUT_TOKENS,
      output_config: output
        ? { effort: 'low', format: { type: 'json_schema', schema: output.schema } }
        : undefined,
    } satisfies MessageCreateParamsNonStreaming;
    return { path: '/messages', headers, body };
  },

  readReplyText(body) {
    const response = parseResponseBody(responseSchema, body);
    if (response.stop_reason === 'refusal') throw new AiError('refused');
    if (response.stop_reason !== 'end_turn') throw new AiError('truncated');
    return response.content
      .filter(({ type }) => type === 'text')
      .map(({ text }) => text)
      .join('');
  },

  classifyError(status, bodyText) {
    const mentionsBilling = /credit balance|spend(ing)?[ _]limit|usage limits/i.test(bodyText);
    if ((status === 400 || status === 429) && mentionsBilling) return 'noCredit';
    if (status === 403 && /country|region|request not allowed/i.test(bodyText)) return 'region';
    return null;
  },
};

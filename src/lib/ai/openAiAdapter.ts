import type { ResponseCreateParamsNonStreaming } from 'openai/resources/responses/responses';
import { z } from 'zod';
import { AiError } from '@/core/ai/aiError';
import { MAX_OUTPUT_TOKENS, parseResponseBody, type ProviderAdapter } from './providerAdapter';

const partSchema = z.object({ type: z.string(), text: z.string().optional() });

const responseSchema = z.object({
  status: z.string(),
  incomplete_details: z.object({ reason: z.string().optional() }).nullish(),
  output: z.array(z.object({ type: z.string(), content: z.array(partSchema).nullish() })),
});

export const openAiAdapter: ProviderAdapter = {
  baseUrl: 'https://api.openai.com/v1',

  buildRequest({ apiKey, model, system, user, output }) {
    const body = {
      model,
      instructions: system,
      input: user,
      max_output_tokens: MAX_OUTPUT_TOKENS,
      store: false,
      text: output ? { format: { type: 'json_schema', strict: true, ...output } } : undefined,
      reasoning: output ? { effort: 'low' } : undefined,
    } satisfies ResponseCreateParamsNonStreaming;
    return { path: '/responses', headers: { authorization: `Bearer ${apiKey}` }, body };
  },

  readReplyText(body) {
    const response = parseResponseBody(responseSchema, body);
    const parts = response.output
      .filter(({ type }) => type === 'message')
      .flatMap(({ content }) => content ?? []);
    const isFiltered = response.incomplete_details?.reason === 'content_filter';
    if (isFiltered || parts.some(({ type }) => type === 'refusal')) throw new AiError('refused');
    if (response.status === 'incomplete') throw new AiError('truncated');
    if (response.status !== 'completed') throw new AiError('providerDown');
    return parts
      .filter(({ type }) => type === 'output_text')
      .map(({ text }) => text)
      .join('');
  },

  classifyError(status, bodyText) {
    if (/insufficient_quota|billing_hard_limit_reached/.test(bodyText)) return 'noCredit';
    if (bodyText.includes('model_not_found')) return 'unknownModel';
    if (status === 403 && /country|region/i.test(bodyText)) return 'region';
    return null;
  },
};

import type { Content, GenerationConfig, ThinkingLevel } from '@google/genai';
import { z } from 'zod';
import { AiError } from '@/core/ai/aiError';
import { MAX_OUTPUT_TOKENS, parseResponseBody, type ProviderAdapter } from './providerAdapter';

/** The SDK exports the types of the body's fields, but none for the body. */
interface GenerateContentBody {
  systemInstruction: Content;
  contents: Content[];
  generationConfig: GenerationConfig;
}

// ThinkingLevel is an enum, whose members a type-only import cannot reference.
const LOW_THINKING_LEVEL = 'LOW' satisfies `${ThinkingLevel}` as ThinkingLevel;

const REFUSAL_REASONS = ['SAFETY', 'RECITATION', 'LANGUAGE', 'BLOCKLIST', 'PROHIBITED_CONTENT', 'SPII'];

const partSchema = z.object({ text: z.string().optional(), thought: z.boolean().optional() });

const candidateSchema = z.object({
  finishReason: z.string(),
  content: z.object({ parts: z.array(partSchema).optional() }).optional(),
});

const responseSchema = z.object({ candidates: z.array(candidateSchema).optional() });

export const googleAdapter: ProviderAdapter = {
  baseUrl: 'https://generativelanguage.googleapis.com/v1',

  buildRequest({ apiKey, model, system, user, output }) {
    // Google's model list writes each id as "models/<id>".
    const modelId = encodeURIComponent(model.replace(/^models\//, ''));
    const body = {
      systemInstruction: { parts: [{ text: system }] },
      contents: [{ role: 'user', parts: [{ text: user }] }],
      generationConfig: {
        maxOutputTokens: MAX_OUTPUT_TOKENS,
        responseMimeType: output ? 'application/json' : undefined,
        responseJsonSchema: output?.schema,
        thinkingConfig: output ? { thinkingLevel: LOW_THINKING_LEVEL } : undefined,
      },
    } satisfies GenerateContentBody;
    return { path: `/models/${modelId}:generateContent`, headers: { 'x-goog-api-key': apiKey }, body };
  },

  readReplyText(body) {
    // A blocked prompt has no candidates.
    const candidate = parseResponseBody(responseSchema, body).candidates?.[0];
    if (!candidate || REFUSAL_REASONS.includes(candidate.finishReason)) throw new AiError('refused');
    if (candidate.finishReason !== 'STOP') throw new AiError('truncated');
    const parts = candidate.content?.parts ?? [];
    return parts
      .filter(({ thought }) => !thought)
      .map(({ text }) => text)
      .join('');
  },

  classifyError(status, bodyText) {
    if (bodyText.includes('API_KEY_INVALID')) return 'badKey';
    if (status === 400 && bodyText.includes('FAILED_PRECONDITION')) return 'region';
    if (status === 400 && /model name/i.test(bodyText)) return 'unknownModel';
    // An ordinary rate limit also mentions quota and billing.
    if (status === 429 && /credits|spend(ing)? cap/i.test(bodyText)) return 'noCredit';
    return null;
  },
};

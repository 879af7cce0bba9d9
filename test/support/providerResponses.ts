import type { AiProvider } from '@/core/ai/aiClient';

type Outcome = 'complete' | 'truncated' | 'refused';

const REASONING_TEXT = 'Planning the reply.';

function buildOpenAiResponse(text: string, outcome: Outcome) {
  const part =
    outcome === 'refused'
      ? { type: 'refusal', refusal: text }
      : { type: 'output_text', text, annotations: [] };
  return {
    id: 'resp_1',
    object: 'response',
    status: outcome === 'truncated' ? 'incomplete' : 'completed',
    incomplete_details: outcome === 'truncated' ? { reason: 'max_output_tokens' } : null,
    output: [
      {
        type: 'reasoning',
        id: 'rs_1',
        summary: [],
        content: [{ type: 'reasoning_text', text: REASONING_TEXT }],
      },
      { type: 'message', id: 'msg_1', role: 'assistant', content: [part] },
    ],
  };
}

function buildAnthropicResponse(text: string, outcome: Outcome) {
  return {
    id: 'msg_1',
    type: 'message',
    role: 'assistant',
    stop_reason: { complete: 'end_turn', truncated: 'max_tokens', refused: 'refusal' }[outcome],
    content: [
      { type: 'thinking', thinking: REASONING_TEXT, signature: 'signature' },
      { type: 'text', text },
    ],
  };
}

function buildGoogleResponse(text: string, outcome: Outcome) {
  return {
    candidates: [
      {
        finishReason: { complete: 'STOP', truncated: 'MAX_TOKENS', refused: 'SAFETY' }[outcome],
        content: { role: 'model', parts: [{ text: REASONING_TEXT, thought: true }, { text }] },
      },
    ],
  };
}

const RESPONSE_BUILDERS = {
  openai: buildOpenAiResponse,
  anthropic: buildAnthropicResponse,
  google: buildGoogleResponse,
};

/** Builds the HTTP 200 body in which `provider` returns `text`, after a reasoning block. */
export function buildProviderResponse(
  provider: AiProvider,
  text: string,
  outcome: Outcome = 'complete',
): object {
  return RESPONSE_BUILDERS[provider](text, outcome);
}

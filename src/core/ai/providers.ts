import type { AiProvider } from './aiClient';

export const PROVIDER_DETAILS: Record<AiProvider, { label: string; defaultModel: string }> = {
  openai: { label: 'OpenAI', defaultModel: 'gpt-6-luna' },
  anthropic: { label: 'Anthropic', defaultModel: 'claude-haiku-5-5' },
  google: { label: 'Google', defaultModel: 'gemini-3.5-flash-lite' },
};

/** Returns `typedModel`, or the default model of `provider` if it is blank. */
export function resolveModel(provider: AiProvider, typedModel = ''): string {
  return typedModel.trim() || PROVIDER_DETAILS[provider].defaultModel;
}

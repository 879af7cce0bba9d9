export const AI_PROVIDERS = ['openai', 'anthropic', 'google'] as const;
export type AiProvider = (typeof AI_PROVIDERS)[number];

export interface AiCredentials {
  provider: AiProvider;
  apiKey: string;
  model: string;
}

export interface AiPrompt {
  system: string;
  user: string;
  /** Identifies `schema` to providers that require a name. */
  schemaName: string;
  /** JSON Schema of the reply. */
  schema: Record<string, unknown>;
}

export interface AiClient {
  /** Sends one request and resolves with the reply text. */
  complete(prompt: AiPrompt, options?: { signal?: AbortSignal }): Promise<string>;
}

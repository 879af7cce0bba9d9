import type { AiPrompt } from './aiClient';

/** Returns the system text followed by the schema, which a model without structured output also needs. */
export function formatSystemText({ system, schema }: AiPrompt): string {
  return `${system}\n\n# Reply\nReply with one JSON object and nothing else. JSON Schema:\n${JSON.stringify(schema)}`;
}

/** Delimits user text as JSON strings, which it cannot terminate. */
export function formatUserText(request: object): string {
  return `# Request\n${JSON.stringify(request)}`;
}

/** Returns the whole of `prompt` as one message for an outside chat. */
export function formatPromptForChat(prompt: AiPrompt): string {
  return `${formatSystemText(prompt)}\n\n${prompt.user}`;
}

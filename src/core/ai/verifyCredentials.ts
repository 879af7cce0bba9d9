import type { AiClient, AiPrompt } from './aiClient';
import { describeObject } from './jsonSchema';

const KEY_TEST_PROMPT: AiPrompt = {
  system: 'This is a connection test.',
  user: 'Set ok to true.',
  schemaName: 'key_test',
  schema: describeObject({ ok: { type: 'boolean' } }),
};

/**
 * Resolves if the client's key and model generate a reply, and rejects with an AiError otherwise.
 * Listing the provider's models would prove neither credit nor access to this model.
 */
export async function verifyCredentials(client: AiClient, signal?: AbortSignal): Promise<void> {
  await client.complete(KEY_TEST_PROMPT, { signal });
}

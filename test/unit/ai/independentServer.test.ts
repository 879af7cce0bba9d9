import { LLMock } from '@copilotkit/aimock';
import { AI_PROVIDERS } from '@/core/ai/aiClient';
import { describeObject } from '@/core/ai/jsonSchema';
import { createProviderClient } from '@/lib/ai/providerClient';

const REPLY = '{"answer":"Flexión"}';
const server = new LLMock({ host: '127.0.0.1', port: 0 });

beforeAll(async () => {
  server.onMessage('plain', { content: REPLY });
  server.onMessage('reasoning', { content: REPLY, reasoning: 'Planning the reply.' });
  server.onMessage('truncated', { content: '{"answer":"Fle', finishReason: 'length' });
  server.onMessage('rate limit', {
    error: { message: 'Too many requests', type: 'rate_limit_error' },
    status: 429,
  });
  await server.start();
});

afterAll(() => server.stop());

describe.each(AI_PROVIDERS)('%s client against aimock', (provider) => {
  function sendMessage(user) {
    // aimock serves Google's protocol under v1beta only.
    const baseUrl = `${server.url}/${provider === 'google' ? 'v1beta' : 'v1'}`;
    const client = createProviderClient({ provider, apiKey: 'test-key', model: '' }, { baseUrl });
    const schema = describeObject({ answer: { type: 'string' } });
    return client.complete({ system: 'System text', user, schemaName: 'answer', schema });
  }

  it('reads a reply', async () => {
    expect(await sendMessage('plain')).toBe(REPLY);
  });

  it('skips the reasoning before a reply', async () => {
    expect(await sendMessage('reasoning')).toBe(REPLY);
  });

  it('rejects a truncated reply', async () => {
    await expect(sendMessage('truncated')).rejects.toMatchObject({ code: 'truncated' });
  });

  it('reports a rate limit', async () => {
    await expect(sendMessage('rate limit')).rejects.toMatchObject({ code: 'rateLimit' });
  });
});

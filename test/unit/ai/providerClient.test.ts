import { inspect } from 'node:util';
import { AI_PROVIDERS } from '@/core/ai/aiClient';
import { describeObject } from '@/core/ai/jsonSchema';
import { PROVIDER_DETAILS } from '@/core/ai/providers';
import { verifyCredentials } from '@/core/ai/verifyCredentials';
import { createProviderClient } from '@/lib/ai/providerClient';
import { API_KEY, PROVIDER_ERRORS } from '../../fixtures/ai/providerErrors';
import { buildProviderResponse } from '../../support/providerResponses';
import { startLoopbackServer } from './loopbackServer';

const schema = describeObject({ answer: { type: 'string' } });
const prompt = { system: 'System text', user: 'User text', schemaName: 'answer', schema };
const rejection = { status: 400, body: { error: { message: 'Unsupported parameter' } } };

let server;

async function createClient(credentials, responses, options = {}) {
  server = await startLoopbackServer(responses);
  return createProviderClient(
    { apiKey: API_KEY, model: 'model-1', ...credentials },
    { baseUrl: server.baseUrl, ...options },
  );
}

function buildSuccess(provider, outcome) {
  return { status: 200, body: buildProviderResponse(provider, 'Reply text', outcome) };
}

function inspectRejection(promise) {
  return promise.then(
    () => Promise.reject(new Error('expected the promise to reject')),
    (error) => inspect(error, { depth: null, showHidden: true }),
  );
}

afterEach(() => server.stop());

describe('requests', () => {
  const system = expect.stringContaining('System text');

  it('asks OpenAI for strict structured output that is not stored', async () => {
    const client = await createClient({ provider: 'openai' }, [buildSuccess('openai')]);
    await client.complete(prompt);
    expect(server.requests).toMatchObject([
      {
        url: '/v1/responses',
        headers: { authorization: `Bearer ${API_KEY}` },
        body: {
          model: 'model-1',
          instructions: system,
          input: 'User text',
          store: false,
          text: { format: { type: 'json_schema', name: 'answer', strict: true, schema } },
        },
      },
    ]);
  });

  it('asks Anthropic for structured output', async () => {
    const client = await createClient({ provider: 'anthropic' }, [buildSuccess('anthropic')]);
    await client.complete(prompt);
    expect(server.requests).toMatchObject([
      {
        url: '/v1/messages',
        headers: { authorization: `Bearer ${API_KEY}`, 'anthropic-version': '2026-10-21' },
        body: {
          model: 'model-1',
          system,
          messages: [{ role: 'user', content: 'User text' }],
          output_config: { format: { type: 'json_schema', schema } },
        },
      },
    ]);
  });

  it('asks Google for structured output', async () => {
    const client = await createClient({ provider: 'google' }, [buildSuccess('google')]);
    await client.complete(prompt);
    expect(server.requests).toMatchObject([
      {
        url: '/v1/models/model-1:generateContent',
        headers: { 'x-goog-api-key': API_KEY },
        body: {
          systemInstruction: { parts: [{ text: system }] },
          contents: [{ role: 'user', parts: [{ text: 'User text' }] }],
          generationConfig: { responseMimeType: 'application/json', responseJsonSchema: schema },
        },
      },
    ]);
  });

  it.each([
    ['models/gemini-1', '/v1/models/gemini-1:generateContent'],
    [' gemini-1\n', '/v1/models/gemini-1:generateContent'],
    ['../a?b#c', '/v1/models/..%2Fa%3Fb%23c:generateContent'],
  ])('keeps the Google model %j in one path segment', async (model, expectedUrl) => {
    const client = await createClient({ provider: 'google', model }, [buildSuccess('google')]);
    await client.complete(prompt);
    expect(server.requests[0].url).toBe(expectedUrl);
  });
});

describe.each(PROVIDER_ERRORS)('%s status %i for %s', (provider, status, code, body) => {
  it('is classified after one request', async () => {
    const client = await createClient({ provider }, [{ status, body }]);
    await expect(client.complete(prompt)).rejects.toMatchObject({ code });
    expect(server.requests).toHaveLength(1);
  });

  it("leaves the provider's message out of the error", async () => {
    const client = await createClient({ provider }, [{ status, body }]);
    expect(await inspectRejection(client.complete(prompt))).not.toContain(body.error.message);
  });
});

describe.each(AI_PROVIDERS)('%s client', (provider) => {
  const success = buildSuccess(provider);

  it('returns the reply text without the reasoning', async () => {
    const client = await createClient({ provider }, [success]);
    expect(await client.complete(prompt)).toBe('Reply text');
  });

  it.each(['truncated', 'refused'])('rejects a %s reply that has status 200', async (code) => {
    const client = await createClient({ provider }, [buildSuccess(provider, code)]);
    await expect(client.complete(prompt)).rejects.toMatchObject({ code });
  });

  it('reports a 200 body outside the protocol as providerDown', async () => {
    const client = await createClient({ provider }, [{ status: 200, body: '<html></html>' }]);
    await expect(client.complete(prompt)).rejects.toMatchObject({ code: 'providerDown' });
  });

  it('resends without structured output and reasoning after a rejection', async () => {
    const client = await createClient({ provider }, [rejection, success]);
    expect(await client.complete(prompt)).toBe('Reply text');
    expect(JSON.stringify(server.requests[1].body)).not.toMatch(/json_schema|JsonSchema|effort|thinking/);
  });

  it('keeps the schema in the system text of the resend', async () => {
    const client = await createClient({ provider }, [rejection, success]);
    await client.complete(prompt);
    const { instructions, system, systemInstruction } = server.requests[1].body;
    expect(instructions ?? system ?? systemInstruction.parts[0].text).toContain(JSON.stringify(schema));
  });

  it('stops after a rejected resend', async () => {
    const client = await createClient({ provider }, [rejection]);
    await expect(client.complete(prompt)).rejects.toMatchObject({ code: 'rejected' });
    expect(server.requests).toHaveLength(2);
  });

  it('reports a timeout', async () => {
    const client = await createClient({ provider }, ['hang'], { timeoutMs: 100 });
    await expect(client.complete(prompt)).rejects.toMatchObject({ code: 'timeout' });
  });

  it('reports a lost connection', async () => {
    const client = await createClient({ provider }, ['disconnect']);
    await expect(client.complete(prompt)).rejects.toMatchObject({ code: 'connectionLost' });
  });

  it('aborts a pending request', async () => {
    const controller = new AbortController();
    const client = await createClient({ provider }, ['hang']);
    const reply = client.complete(prompt, { signal: controller.signal });
    await server.waitForRequest();
    controller.abort();
    await expect(reply).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('removes whitespace from a pasted key', async () => {
    const client = await createClient({ provider, apiKey: '\u200b sk-ab\r\ncd\u00a0\n' }, [success]);
    await client.complete(prompt);
    const { headers } = server.requests[0];
    expect(headers.authorization ?? headers['x-goog-api-key']).toMatch(/^(Bearer )?sk-abcd$/);
  });

  it.each([
    [{ apiKey: 'sk-abc…' }, 'badKey'],
    [{ apiKey: 'sk-\u0000abc' }, 'badKey'],
    [{ apiKey: ' ' }, 'badKey'],
    [{ model: 'model\ud800' }, 'unknownModel'],
  ])('sends nothing for the credentials %j', async (credentials, code) => {
    const client = await createClient({ provider, ...credentials }, [success]);
    await expect(client.complete(prompt)).rejects.toMatchObject({ code });
    expect(server.requests).toEqual([]);
  });

  it('uses the default model for a blank one', async () => {
    const client = await createClient({ provider, model: ' ' }, [success]);
    await client.complete(prompt);
    const { body, url } = server.requests[0];
    expect(body.model ?? url).toContain(PROVIDER_DETAILS[provider].defaultModel);
  });

  it('sends the key in neither the URL nor the body', async () => {
    const client = await createClient({ provider }, [success]);
    await client.complete(prompt);
    const { url, body } = server.requests[0];
    expect(JSON.stringify({ url, body })).not.toContain(API_KEY);
  });

  it.each([
    ['a response that echoes it', { status: 401, body: { error: { message: API_KEY } } }],
    ['a lost connection', 'disconnect'],
  ])('leaves the key out of the error for %s', async (_, response) => {
    const client = await createClient({ provider }, [response]);
    expect(await inspectRejection(client.complete(prompt))).not.toContain(API_KEY);
  });

  it('verifies credentials that generate a reply', async () => {
    const client = await createClient({ provider }, [success]);
    await expect(verifyCredentials(client)).resolves.toBeUndefined();
  });

  it('fails verification for an unknown model', async () => {
    const client = await createClient({ provider }, [{ status: 404, body: {} }]);
    await expect(verifyCredentials(client)).rejects.toMatchObject({ code: 'unknownModel' });
  });
});

it('reports a prompt that Google blocked as refused', async () => {
  const body = { promptFeedback: { blockReason: 'SAFETY' } };
  const client = await createClient({ provider: 'google' }, [{ status: 200, body }]);
  await expect(client.complete(prompt)).rejects.toMatchObject({ code: 'refused' });
});

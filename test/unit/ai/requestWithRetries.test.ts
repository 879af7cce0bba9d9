import { setImmediate } from 'node:timers/promises';
import { AiError } from '@/core/ai/aiError';
import { requestWithRetries } from '@/core/ai/requestWithRetries';
import { createScriptedAiClient, HANG } from '../../stand-ins/fakeAiClient';

const prompt = { system: 'System text', user: 'User text', schemaName: 'answer', schema: {} };
const inputError = { code: 'missingField', field: 'rounds', path: ['circuits', 1, 'rounds'] };

function sendRequest(client, options = {}) {
  const readReply = (text) =>
    text === 'valid' ? { ok: true, value: 'result' } : { ok: false, error: inputError };
  return requestWithRetries({ client, prompt, readReply, ...options });
}

describe('requestWithRetries', () => {
  it('sends the prompt once if the reply is valid', async () => {
    const client = createScriptedAiClient(['valid']);
    expect(await sendRequest(client)).toBe('result');
    expect(client.prompts).toEqual([prompt]);
  });

  describe.each([
    ['malformed output', 'malformed', inputError, 'circuits[1].rounds'],
    ['a timeout', new AiError('timeout'), 'timeout', 'took too long'],
    ['truncated output', new AiError('truncated'), 'truncated', 'cut off'],
  ])('after %s', (_, reply, lastFailure, expectedCorrection) => {
    it('retries twice', async () => {
      expect(await sendRequest(createScriptedAiClient([reply, reply, 'valid']))).toBe('result');
    });

    it('tells the model what was wrong', async () => {
      const client = createScriptedAiClient([reply, 'valid']);
      await sendRequest(client);
      expect(client.prompts[1].user).toContain(prompt.user);
      expect(client.prompts[1].user).toContain(expectedCorrection);
    });

    it('fails with the cause on the third attempt', async () => {
      const client = createScriptedAiClient([reply, reply, reply, 'valid']);
      await expect(sendRequest(client)).rejects.toMatchObject({ code: 'unreadable', lastFailure });
    });
  });

  it.each([
    'badKey',
    'noCredit',
    'rateLimit',
    'unknownModel',
    'providerDown',
    'region',
    'refused',
    'rejected',
    'connectionLost',
  ])('does not retry after %s', async (code) => {
    const client = createScriptedAiClient([new AiError(code), 'valid']);
    await expect(sendRequest(client)).rejects.toMatchObject({ code });
  });

  it('reports the number of each attempt', async () => {
    const onAttempt = jest.fn();
    await sendRequest(createScriptedAiClient(['malformed', 'malformed', 'valid']), { onAttempt });
    expect(onAttempt.mock.calls).toEqual([[1], [2], [3]]);
  });

  it('stops when cancelled during a retry', async () => {
    const controller = new AbortController();
    const client = createScriptedAiClient(['malformed', HANG, 'valid']);
    const result = sendRequest(client, { signal: controller.signal });
    await setImmediate();
    controller.abort();
    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(client.prompts).toHaveLength(2);
  });

  it.each([
    ['a reply', 'valid'],
    ['an error', new AiError('rateLimit')],
  ])('drops %s that arrives after cancellation', async (_, reply) => {
    const controller = new AbortController();
    const result = sendRequest(createScriptedAiClient([reply]), { signal: controller.signal });
    controller.abort();
    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('sends nothing if already cancelled', async () => {
    const client = createScriptedAiClient(['valid']);
    await expect(sendRequest(client, { signal: AbortSignal.abort() })).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(client.prompts).toEqual([]);
  });
});

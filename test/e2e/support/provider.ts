import type { AiProvider } from '@/core/ai/aiClient';
import { getElementAt } from '@/core/collections';
import { PROVIDER_ERRORS } from '../../fixtures/ai/providerErrors';
import { buildProviderResponse } from '../../support/providerResponses';
import { test as base, expect } from './fixtures';

const PROVIDERS_BY_HOST: Record<string, AiProvider> = {
  'api.openai.com': 'openai',
  'api.anthropic.com': 'anthropic',
  'generativelanguage.googleapis.com': 'google',
};

/** Returns the JSON that follows the "# Request" heading of a prompt. */
export function parsePromptRequest(promptText) {
  return JSON.parse(promptText.split('# Request\n')[1].split('\n')[0]);
}

function createPendingRequest(route) {
  const request = route.request();
  const provider = PROVIDERS_BY_HOST[new URL(request.url()).hostname];
  if (!provider) throw new RangeError(`${request.url()} is not a provider URL`);
  return {
    provider,
    url: request.url(),
    headers: request.headers(),
    body: request.postDataJSON(),
    isAborted: () => request.failure() !== null,
    dropConnection: () => route.abort('connectionreset'),
    /** `reply` is the model's text, or an object to send as JSON text. */
    sendReply(reply, outcome?) {
      const text = typeof reply === 'string' ? reply : JSON.stringify(reply);
      return route.fulfill({ json: buildProviderResponse(provider, text, outcome) });
    },
    sendError(errorCode) {
      const error = PROVIDER_ERRORS.find(([name, , code]) => name === provider && code === errorCode);
      if (!error) throw new RangeError(`PROVIDER_ERRORS has no ${errorCode} row for ${provider}`);
      const [, status, , json] = error;
      return route.fulfill({ status, json });
    },
  };
}

async function interceptProviders(page) {
  const requests: ReturnType<typeof createPendingRequest>[] = [];
  let takenCount = 0;
  await page.route(
    (url) => url.hostname in PROVIDERS_BY_HOST,
    (route) => requests.push(createPendingRequest(route)),
  );

  /** Waits for the next request, which stays pending until the test answers it. */
  async function takeRequest() {
    await expect.poll(() => requests.length).toBeGreaterThan(takenCount);
    return getElementAt(requests, takenCount++);
  }

  return {
    requests,
    takeRequest,
    async sendReply(reply, outcome?) {
      const request = await takeRequest();
      await request.sendReply(reply, outcome);
      return request;
    },
    sendError: async (errorCode) => (await takeRequest()).sendError(errorCode),
  };
}

/** Adds `provider`, which holds the real adapters' requests inside the browser for the test to answer. */
export const test = base.extend<{ provider: Awaited<ReturnType<typeof interceptProviders>> }>({
  async provider({ page, browserErrors }, runTest) {
    // Chromium logs each failed request as a console error. Here the test makes them fail.
    const expectedErrors: string[] = [];
    page.on('console', (message) => {
      const isFromProvider = Object.keys(PROVIDERS_BY_HOST).some((host) =>
        message.location().url.includes(host),
      );
      if (message.type() === 'error' && isFromProvider) expectedErrors.push(message.text());
    });
    await runTest(await interceptProviders(page));
    for (const text of expectedErrors) browserErrors.splice(browserErrors.indexOf(text), 1);
  },
});

export { expect };

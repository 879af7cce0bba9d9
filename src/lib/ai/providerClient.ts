import axios, { type AxiosResponse } from 'axios';
import type { AiClient, AiCredentials, AiProvider } from '@/core/ai/aiClient';
import { AiError, type AiErrorCode } from '@/core/ai/aiError';
import { formatSystemText } from '@/core/ai/promptText';
import { PROVIDER_DETAILS } from '@/core/ai/providers';
import { anthropicAdapter } from './anthropicAdapter';
import { googleAdapter } from './googleAdapter';
import { openAiAdapter } from './openAiAdapter';
import type { Completion, ProviderAdapter } from './providerAdapter';
import { runWithTimeout } from './runWithTimeout';

const REQUEST_TIMEOUT_MS = 60_000;
const WHITESPACE_AND_ZERO_WIDTH = /[\s\u200b-\u200f\u2060]/g;
const VISIBLE_ASCII = /^[!-~]+$/;

const ADAPTERS: Record<AiProvider, ProviderAdapter> = {
  openai: openAiAdapter,
  anthropic: anthropicAdapter,
  google: googleAdapter,
};

interface ConnectionOptions {
  baseUrl?: string;
  timeoutMs?: number;
}

/** Removes what pasting adds. Throws an AiError for a value that no provider issues and no header can hold. */
function normalizeCredentials(credentials: AiCredentials): Pick<Completion, 'apiKey' | 'model'> {
  const apiKey = credentials.apiKey.replace(WHITESPACE_AND_ZERO_WIDTH, '');
  const model = credentials.model.trim() || PROVIDER_DETAILS[credentials.provider].defaultModel;
  if (!VISIBLE_ASCII.test(apiKey)) throw new AiError('badKey');
  if (!VISIBLE_ASCII.test(model)) throw new AiError('unknownModel');
  return { apiKey, model };
}

function classifyStatus(status: number): AiErrorCode {
  if (status === 401 || status === 403) return 'badKey';
  if (status === 402) return 'noCredit';
  if (status === 404) return 'unknownModel';
  if (status === 408) return 'timeout';
  if (status === 429) return 'rateLimit';
  return status >= 500 ? 'providerDown' : 'rejected';
}

/** Returns null for a 2xx response. */
function classifyResponse(
  adapter: ProviderAdapter,
  { status, data }: AxiosResponse<unknown>,
): AiErrorCode | null {
  // XMLHttpRequest reports a request that got no response as status 0.
  if (status === 0) return 'connectionLost';
  if (status < 300) return null;
  return adapter.classifyError(status, JSON.stringify(data ?? '')) ?? classifyStatus(status);
}

/** Creates a client whose `complete` rejects only with an AiError. */
export function createProviderClient(credentials: AiCredentials, options: ConnectionOptions = {}): AiClient {
  const adapter = ADAPTERS[credentials.provider];
  const { baseUrl = adapter.baseUrl, timeoutMs = REQUEST_TIMEOUT_MS } = options;

  function postCompletion(completion: Completion, signal: AbortSignal) {
    const { path, headers, body } = adapter.buildRequest(completion);
    return axios.post<unknown>(baseUrl + path, body, { headers, signal, validateStatus: () => true });
  }

  async function postWithFallback(completion: Completion, signal: AbortSignal) {
    const response = await postCompletion(completion, signal);
    if (classifyResponse(adapter, response) !== 'rejected') return response;
    // A model that the user typed may support neither structured output nor a reasoning setting.
    return postCompletion({ ...completion, output: null }, signal);
  }

  return {
    async complete(prompt, { signal } = {}) {
      const completion: Completion = {
        ...normalizeCredentials(credentials),
        system: formatSystemText(prompt),
        user: prompt.user,
        output: { name: prompt.schemaName, schema: prompt.schema },
      };
      const sendRequest = (requestSignal: AbortSignal) => postWithFallback(completion, requestSignal);
      const response = await runWithTimeout(sendRequest, timeoutMs, signal);
      const errorCode = classifyResponse(adapter, response);
      if (errorCode) throw new AiError(errorCode);
      return adapter.readReplyText(response.data);
    },
  };
}

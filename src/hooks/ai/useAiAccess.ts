import { useEffect, useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import type { AiCredentials } from '@/core/ai/aiClient';
import { resolveModel } from '@/core/ai/providers';
import { useSettings } from '../data/useSettings';
import { useApiKey } from './apiKeyQueries';

type AiAccess = { status: 'noKey' } | { status: 'offline' | 'ready'; credentials: AiCredentials };

/** Whether an AI request can be sent. A missing key takes precedence over being offline. */
export function useAiAccess(): AiAccess {
  const { connectivity } = useServices();
  const { aiProvider: provider, aiModels } = useSettings();
  const apiKey = useApiKey(provider).data;
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => connectivity.subscribe(setIsOnline), [connectivity]);

  if (!provider || !apiKey) return { status: 'noKey' };
  const model = resolveModel(provider, aiModels[provider]);
  return { status: isOnline ? 'ready' : 'offline', credentials: { provider, apiKey, model } };
}

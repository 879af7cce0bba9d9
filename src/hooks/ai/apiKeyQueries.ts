import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '@/context/ServicesContext';
import type { AiProvider } from '@/core/ai/aiClient';
import { queryKeys } from '../data/queryKeys';

/** An unreadable key store leaves the query without data, which callers treat as a missing key. */
export function useApiKey(provider: AiProvider | null) {
  const { keyStore } = useServices();
  return useQuery({
    queryKey: queryKeys.apiKey(provider),
    queryFn: provider ? () => keyStore.readKey(provider) : skipToken,
    retryOnMount: false,
  });
}

/** An empty key deletes the entry. */
export function useSaveApiKey(provider: AiProvider) {
  const { keyStore } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    // One scope runs the writes in order, so the last keystroke wins.
    scope: { id: 'apiKey' },
    mutationFn: (apiKey: string) =>
      apiKey === '' ? keyStore.deleteKey(provider) : keyStore.writeKey(provider, apiKey),
    onSuccess: (_, apiKey) => queryClient.setQueryData(queryKeys.apiKey(provider), apiKey || null),
  });
}

import { useMutation, useQueryClient, useSuspenseQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStores } from '@/context/StoresContext';
import type { Settings } from '@/core/settings';
import { queryKeys } from './queryKeys';

/** Never suspends: start-up loads the settings before the first screen renders. */
export function useSettings(): Settings {
  const { settings } = useStores();
  return useSuspenseQuery({ queryKey: queryKeys.settings, queryFn: settings.getSettings }).data;
}

export function useUpdateSettings() {
  const { settings } = useStores();
  const { i18n } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: settings.updateSettings,
    async onSuccess(updated) {
      queryClient.setQueryData(queryKeys.settings, updated);
      if (updated.language !== i18n.language) await i18n.changeLanguage(updated.language);
    },
  });
}

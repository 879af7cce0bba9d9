import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/ServicesContext';
import { DEFAULT_PROGRAM_FILTER } from '@/core/program/program';
import { BUNDLED_CATALOG } from '@/data/bundledCatalog';
import { openStores } from '@/lib/db/openStores';
import { createDraftsQueryOptions } from './draftQueries';
import { createSummariesQueryOptions } from './programQueries';
import { queryKeys } from './queryKeys';

/** Opens the stores, applies the stored language and prefetches the first screen's data. */
export function useStartup() {
  const services = useServices();
  const { i18n } = useTranslation();
  return useQuery({
    queryKey: queryKeys.stores,
    async queryFn({ client }) {
      const stores = await openStores(services, BUNDLED_CATALOG);
      const settings = await stores.settings.getSettings();
      client.setQueryData(queryKeys.settings, settings);
      await i18n.changeLanguage(settings.language);
      // The Programs screen reports its own failed reads.
      await Promise.allSettled([
        client.infiniteQuery(createSummariesQueryOptions(stores, DEFAULT_PROGRAM_FILTER)),
        client.query(createDraftsQueryOptions(stores)),
      ]);
      return stores;
    },
  });
}

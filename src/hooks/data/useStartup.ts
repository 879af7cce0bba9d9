import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/ServicesContext';
import { BUNDLED_CATALOG } from '@/data/bundledCatalog';
import { openStores } from '@/lib/db/openStores';
import { queryKeys } from './queryKeys';

/** Opens the stores and applies the stored language. */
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
      return stores;
    },
  });
}

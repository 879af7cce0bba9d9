import { createDefaultSettings, type Settings } from '@/core/settings';
import type { Language } from '@/core/text/language';
import type { Database, Orm } from '../database';
import { settings, SINGLETON_ID } from '../schema';

export function createSettingsStore(database: Database, deviceLanguage: Language) {
  async function selectSettings(orm: Orm): Promise<Settings> {
    return (await orm.select().from(settings).get()) ?? createDefaultSettings(deviceLanguage);
  }

  return {
    getSettings: () => database.read(selectSettings),

    updateSettings: (changes: Partial<Settings>) =>
      database.write(async (orm): Promise<Settings> => {
        const updated = { ...(await selectSettings(orm)), ...changes };
        await orm
          .insert(settings)
          .values({ ...updated, id: SINGLETON_ID })
          .onConflictDoUpdate({ target: settings.id, set: changes });
        return updated;
      }),
  };
}

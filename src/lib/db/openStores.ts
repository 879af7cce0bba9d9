import type { Services } from '../services';
import { openDatabase } from './database';
import { createAnimationStore } from './stores/animationStore';
import { createDraftStore } from './stores/draftStore';
import { createExerciseStore } from './stores/exerciseStore';
import { createProgramStore } from './stores/programStore';
import { createSessionLogStore } from './stores/sessionLogStore';
import { createSettingsStore } from './stores/settingsStore';
import { syncCatalog, type Catalog } from './syncCatalog';

export type Stores = Awaited<ReturnType<typeof openStores>>;

/** Opens, migrates and seeds the database. On failure it closes the connection and leaves the file intact. */
export async function openStores(services: Services, catalog: Catalog) {
  const connection = await services.openSqlConnection();
  try {
    const database = await openDatabase(connection);
    await syncCatalog(database, catalog);
    return {
      animations: createAnimationStore(database, services.createId),
      drafts: createDraftStore(database),
      exercises: createExerciseStore(database),
      programs: createProgramStore(database, services.createId),
      sessionLogs: createSessionLogStore(database),
      settings: createSettingsStore(database, services.getDeviceLanguage()),
    };
  } catch (error) {
    await connection.close();
    throw error;
  }
}

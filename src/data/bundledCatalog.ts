import type { CatalogExercise } from '@/core/exercise/exercise';
import catalog from './catalog.json';
import catalogVersion from './catalogVersion.json';

/** The output of `npm run catalog`. Metro's inline requires defer catalog.json until `loadExercises` runs. */
export const BUNDLED_CATALOG = {
  version: catalogVersion.version,
  // JSON imports lose literal and tuple types. The build script has validated the content.
  loadExercises: () => catalog as unknown as CatalogExercise[],
};

import type { CatalogExercise } from '@/core/exercise/exercise';
import catalogVersion from './catalogVersion.json';
import { unpackClip, type PackedClip } from './packedClip';

export type PackedExercise = Omit<CatalogExercise, 'clip'> & { clip: PackedClip };

function loadExercises(): CatalogExercise[] {
  // A default import would evaluate the catalog at every launch: Metro defers only named imports.
  const exercises: PackedExercise[] = require('./catalog.json');
  return exercises.map((exercise) => ({ ...exercise, clip: unpackClip(exercise.clip) }));
}

/** The output of `npm run catalog`, which has validated the content. */
export const BUNDLED_CATALOG = { version: catalogVersion.version, loadExercises };

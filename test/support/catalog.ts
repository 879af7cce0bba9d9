import { indexById } from '@/core/collections';
import { BUNDLED_CATALOG } from '@/data/bundledCatalog';

export const BUILT_IN_EXERCISES = BUNDLED_CATALOG.loadExercises();
export const BUILT_INS_BY_ID = indexById(BUILT_IN_EXERCISES);

export function getBuiltIn(englishName) {
  const exercise = BUILT_IN_EXERCISES.find(({ name }) => name.en === englishName);
  if (!exercise) throw new RangeError(`no built-in exercise has name.en "${englishName}"`);
  return exercise;
}

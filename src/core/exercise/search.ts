import { foldText } from '../text/foldText';
import { getLocalized, type Language } from '../text/language';
import type { Exercise, MuscleGroup } from './exercise';

export interface ExerciseFilter {
  searchText: string;
  source: Exercise['source'] | 'all';
  muscleGroup: MuscleGroup | 'all';
}

export interface SearchEntry {
  exercise: Exercise;
  /** The name in the interface language, folded and without separators. */
  sortKey: string;
  /** Every name and alias in both languages, folded, without separators, one per line. */
  searchableText: string;
}

const SEPARATORS = /[ -]/g;
// Requires three preceding characters, so that a short term such as "abs" keeps its ending.
const PLURAL_SUFFIX = /(.{3})e?s$/;

/** Returns an entry for each exercise, sorted by name. */
export function buildSearchIndex(exercises: readonly Exercise[], language: Language): SearchEntry[] {
  const entries = exercises.map((exercise) => {
    const { name, aliases } = exercise;
    const foldedNames = [name.en, name.es, ...aliases.en, ...aliases.es].map(foldText);
    return {
      exercise,
      sortKey: foldText(getLocalized(name, language)).replace(SEPARATORS, ''),
      searchableText: foldedNames.join('\n').replace(SEPARATORS, ''),
    };
  });
  // Not localeCompare, which is a native call per comparison on Hermes.
  return entries.sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
}

/** Returns the exercises that match every word of the search text. Names that start with it come first. */
export function searchExercises(index: readonly SearchEntry[], filter: ExerciseFilter): Exercise[] {
  const query = foldText(filter.searchText);
  const terms = query.split(' ').map((word) => word.replace(SEPARATORS, '').replace(PLURAL_SUFFIX, '$1'));
  const joinedTerm = query.replace(SEPARATORS, '').replace(PLURAL_SUFFIX, '$1');

  const prefixMatches: Exercise[] = [];
  const otherMatches: Exercise[] = [];
  for (const { exercise, sortKey, searchableText } of index) {
    if (filter.source !== 'all' && exercise.source !== filter.source) continue;
    if (filter.muscleGroup !== 'all' && exercise.muscleGroup !== filter.muscleGroup) continue;
    if (sortKey.startsWith(joinedTerm)) {
      prefixMatches.push(exercise);
    } else if (searchableText.includes(joinedTerm) || terms.every((term) => searchableText.includes(term))) {
      otherMatches.push(exercise);
    }
  }
  return prefixMatches.concat(otherMatches);
}

import { foldText } from '../text/foldText';
import { getLocalized, type Language } from '../text/language';
import { stemWord } from '../text/stemWord';
import type { Exercise, MuscleGroup } from './exercise';

export interface ExerciseFilter {
  searchText: string;
  source: Exercise['source'] | 'all';
  muscleGroup: MuscleGroup | 'all';
}

interface SearchEntry {
  exercise: Exercise;
  /** The name in the interface language, folded and without separators. */
  sortKey: string;
  /** Every name and alias in both languages, folded, without separators, each between line breaks. */
  searchableText: string;
}

const SEPARATORS = /[ '-]/g;
// The stem of a shorter term such as "abs" would match unrelated names.
const MIN_STEMMED_TERM_LENGTH = 4;

/** Returns folded `text` without separators, both as typed and in the singular. */
function listTermForms(text: string): string[] {
  const term = text.replace(SEPARATORS, '');
  return term.length < MIN_STEMMED_TERM_LENGTH ? [term] : [term, stemWord(term)];
}

function foldName(name: string): string {
  return foldText(name).replace(SEPARATORS, '');
}

/** Returns an entry for each exercise, sorted by name. */
export function buildSearchIndex(exercises: readonly Exercise[], language: Language): SearchEntry[] {
  const entries = exercises.map((exercise) => {
    const { name, aliases } = exercise;
    const shownName = getLocalized(name, language);
    const otherNames = [name.en, name.es, ...aliases.en, ...aliases.es].filter(
      (otherName) => otherName !== '' && otherName !== shownName,
    );
    const sortKey = foldName(shownName);
    return { exercise, sortKey, searchableText: ['', sortKey, ...otherNames.map(foldName), ''].join('\n') };
  });
  // Not localeCompare, which is a native call per comparison on Hermes.
  return entries.sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
}

/**
 * Returns the exercises that match every word of the search text.
 * A name or alias that equals it comes first, then names that start with it.
 */
export function searchExercises(index: readonly SearchEntry[], filter: ExerciseFilter): Exercise[] {
  const query = foldText(filter.searchText);
  const queryForms = listTermForms(query);
  const formsByWord = query.split(' ').map(listTermForms);
  const exactForms = queryForms.map((form) => `\n${form}\n`);

  const exactMatches: Exercise[] = [];
  const prefixMatches: Exercise[] = [];
  const otherMatches: Exercise[] = [];
  for (const { exercise, sortKey, searchableText } of index) {
    if (filter.source !== 'all' && exercise.source !== filter.source) continue;
    if (filter.muscleGroup !== 'all' && exercise.muscleGroup !== filter.muscleGroup) continue;
    const includesAnyForm = (forms: string[]) => forms.some((form) => searchableText.includes(form));
    if (includesAnyForm(exactForms)) {
      exactMatches.push(exercise);
    } else if (queryForms.some((form) => sortKey.startsWith(form))) {
      prefixMatches.push(exercise);
    } else if (includesAnyForm(queryForms) || formsByWord.every(includesAnyForm)) {
      otherMatches.push(exercise);
    }
  }
  return exactMatches.concat(prefixMatches, otherMatches);
}

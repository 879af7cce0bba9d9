import { foldText } from '../text/foldText';
import { stemWord } from '../text/stemWord';
import type { Exercise } from './exercise';

const APOSTROPHES = /['´`]/g;
const LATIN_WORD = /[a-z]+/g;
// Whitespace, underscore, soft hyphen, zero-width space, Unicode dashes, minus sign and hyphen.
const WORD_SEPARATORS = /[\s_\u00ad\u200b\u2010-\u2015\u2212-]/g;

type NamedExercise = Pick<Exercise, 'id' | 'name'>;
type NameEntry = { id: string; name: string };

/** Returns a key shared by names that differ only in case, accents, hyphens, spacing or plurals. */
export function toMatchKey(name: string): string {
  return foldText(name).replace(APOSTROPHES, '').replace(LATIN_WORD, stemWord).replace(WORD_SEPARATORS, '');
}

function listNames({ id, name }: NamedExercise): NameEntry[] {
  return [name.en, name.es].filter((text) => text !== '').map((text) => ({ id, name: text }));
}

function listAliases({ id, aliases }: Exercise): NameEntry[] {
  return [...aliases.en, ...aliases.es].map((name) => ({ id, name }));
}

function groupByMatchKey(entries: NameEntry[]): Map<string, NameEntry[]> {
  const groups = new Map<string, NameEntry[]>();
  for (const entry of entries) {
    const key = toMatchKey(entry.name);
    const group = groups.get(key) ?? [];
    group.push(entry);
    groups.set(key, group);
  }
  return groups;
}

/**
 * Returns a function from a name to an exercise id. The precedence is `fileExercises`, built-in names,
 * built-in aliases, personal names. Within one of these tiers, the same spelling wins ("Dips" over "Dip").
 */
export function createNameMatcher(
  exercises: readonly Exercise[],
  fileExercises: readonly NamedExercise[] = [],
): (name: string) => string | undefined {
  const builtIns = exercises.filter(({ source }) => source === 'builtin');
  const personalExercises = exercises.filter(({ source }) => source === 'user');
  const tiers = [
    fileExercises.flatMap(listNames),
    builtIns.flatMap(listNames),
    builtIns.flatMap(listAliases),
    personalExercises.flatMap(listNames),
  ].map(groupByMatchKey);

  return (name) => {
    const key = toMatchKey(name);
    const matches = tiers.find((tier) => tier.has(key))?.get(key) ?? [];
    return (matches.find((match) => match.name === name) ?? matches[0])?.id;
  };
}

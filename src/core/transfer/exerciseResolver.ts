import { getElementAt } from '../collections';
import type { Exercise, NewExercise } from '../exercise/exercise';
import { createNameMatcher, toMatchKey } from '../exercise/nameMatching';
import type { InputError } from '../input/inputError';
import type { Result } from '../result';
import type { Language } from '../text/language';
import { createDraftFromEntry, createDraftFromItem } from './newExercises';
import type { FileExercise, FileItem } from './programSchema';

export interface ResolverOptions {
  /** The library: built-in and personal exercises. */
  exercises: readonly Exercise[];
  /** The language in which unknown names are stored and renames are reported. */
  language: Language;
  createId(): string;
}

export interface ExerciseResolver {
  /** Returns the exercise id for the item at `path`, creating the exercise on first use if it is new. */
  resolveItem(item: FileItem, path: PropertyKey[]): Result<string, InputError>;
  listNewExercises(): NewExercise[];
}

export function createExerciseResolver(
  entries: readonly FileExercise[],
  { exercises, language, createId }: ResolverOptions,
): ExerciseResolver {
  const fileExercises = entries.map(({ id, name }) => ({ id: createId(), idInFile: id, name }));
  const entryIndexesById = new Map(fileExercises.map(({ id }, index) => [id, index]));
  const idsByIdInFile = new Map([
    ...exercises.filter(({ source }) => source === 'builtin').map(({ id }) => [id, id] as const),
    ...fileExercises
      .filter(({ idInFile }) => idInFile !== '')
      .map(({ id, idInFile }) => [idInFile, id] as const),
  ]);
  const libraryIds = new Set(exercises.map(({ id }) => id));
  const matchName = createNameMatcher(exercises, fileExercises);
  const unknownIdsByMatchKey = new Map<string, string>();
  const newExercisesById = new Map<string, NewExercise>();

  function getUnknownNameId(name: string): string {
    const key = toMatchKey(name);
    const id = unknownIdsByMatchKey.get(key) ?? createId();
    unknownIdsByMatchKey.set(key, id);
    return id;
  }

  function resolveItem(item: FileItem, path: PropertyKey[]): Result<string, InputError> {
    const referencedId = idsByIdInFile.get(item.exerciseId);
    if (referencedId === undefined && item.exerciseName === '') {
      return {
        ok: false,
        error: { code: 'missingField', field: 'exerciseName', path: [...path, 'exerciseName'] },
      };
    }
    const id = referencedId ?? matchName(item.exerciseName) ?? getUnknownNameId(item.exerciseName);
    if (libraryIds.has(id) || newExercisesById.has(id)) return { ok: true, value: id };

    const entryIndex = entryIndexesById.get(id);
    const draft =
      entryIndex === undefined
        ? createDraftFromItem(item, path, language)
        : createDraftFromEntry(getElementAt(entries, entryIndex), ['exercises', entryIndex]);
    if (!draft.ok) return draft;
    newExercisesById.set(id, { id, ...draft.value });
    return { ok: true, value: id };
  }

  return { resolveItem, listNewExercises: () => [...newExercisesById.values()] };
}

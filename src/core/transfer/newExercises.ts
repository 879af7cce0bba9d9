import type { Exercise, ExerciseFields, NewExercise } from '../exercise/exercise';
import { validateExercise } from '../exercise/validateExercise';
import type { InputError } from '../input/inputError';
import { parseStructure } from '../input/parseStructure';
import { clampToRange, LIMITS } from '../limits';
import type { Result } from '../result';
import { foldText } from '../text/foldText';
import { LANGUAGES, type Language } from '../text/language';
import { createUniqueName } from '../text/uniqueName';
import { exerciseFieldsSchema, type FileExercise, type FileItem } from './programSchema';
import { parseClip } from './readClip';

type ExerciseDraft = Omit<NewExercise, 'id'>;

export interface RenamedExercise {
  from: string;
  to: string;
}

/** Validates the entry of `exercises` at `path`, with its clip. */
export function createDraftFromEntry(
  entry: FileExercise,
  path: PropertyKey[],
): Result<ExerciseDraft, InputError> {
  const fields = parseStructure(exerciseFieldsSchema, entry, path);
  if (!fields.ok) return fields;
  const [issue] = validateExercise(fields.value);
  if (issue) {
    return { ok: false, error: { code: 'invalid', issue: { ...issue, path: [...path, ...issue.path] } } };
  }
  if (entry.animation === undefined || entry.animation === null) {
    return { ok: true, value: { fields: fields.value, clip: null } };
  }
  const animation = parseClip(entry.animation, [...path, 'animation']);
  return animation.ok ? { ok: true, value: { fields: fields.value, clip: animation.value.clip } } : animation;
}

/** Builds a personal exercise for the item at `path`, whose name matches no exercise. */
export function createDraftFromItem(
  item: FileItem,
  path: PropertyKey[],
  language: Language,
): Result<ExerciseDraft, InputError> {
  const fields: ExerciseFields = {
    name: { en: '', es: '', [language]: item.exerciseName },
    muscleGroup: 'full',
    defaultMode: item.mode,
    // An out-of-range value is reported by validateProgram, on the item.
    defaultValue: clampToRange(item.value, LIMITS[item.mode]),
    description: { en: '', es: '' },
    cues: [],
  };
  const [issue] = validateExercise(fields);
  if (issue) {
    return { ok: false, error: { code: 'invalid', issue: { ...issue, path: [...path, 'exerciseName'] } } };
  }
  return { ok: true, value: { fields, clip: null } };
}

/** Suffixes the names that clash with `library` or with each other. A rename is reported in `language` first. */
export function renameClashingExercises(
  exercises: readonly NewExercise[],
  library: readonly Exercise[],
  language: Language,
): { newExercises: NewExercise[]; renamedExercises: RenamedExercise[] } {
  const foldedNames = new Set(library.flatMap(({ name }) => [foldText(name.en), foldText(name.es)]));
  const toUniqueName = (name: string) =>
    name === '' ? name : createUniqueName(name, foldedNames, LIMITS.exerciseNameLength.max);
  const newExercises: NewExercise[] = [];
  const renamedExercises: RenamedExercise[] = [];

  for (const exercise of exercises) {
    const original = exercise.fields.name;
    const name = { en: toUniqueName(original.en), es: toUniqueName(original.es) };
    foldedNames.add(foldText(name.en)).add(foldText(name.es));
    newExercises.push({ ...exercise, fields: { ...exercise.fields, name } });

    const renamedLanguage = [language, ...LANGUAGES].find((key) => name[key] !== original[key]);
    if (renamedLanguage)
      renamedExercises.push({ from: original[renamedLanguage], to: name[renamedLanguage] });
  }
  return { newExercises, renamedExercises };
}

import { findFilledLanguage, getLocalized, type Language, type Localized } from '../text/language';
import { INITIAL_VALUES, type Exercise, type ExerciseFields, type Mode, type MuscleGroup } from './exercise';

const EMPTY_TEXT: Localized<string> = { en: '', es: '' };

/** The values of the exercise editor, in one language. */
export interface ExerciseFormValues {
  name: string;
  muscleGroup: MuscleGroup;
  defaultMode: Mode;
  valuesByMode: Record<Mode, number>;
  description: string;
  /** One cue per line. */
  cuesText: string;
}

export function createFormValues(name: string): ExerciseFormValues {
  return {
    name,
    muscleGroup: 'full',
    defaultMode: 'reps',
    valuesByMode: INITIAL_VALUES,
    description: '',
    cuesText: '',
  };
}

export function toFormValues(exercise: Exercise, language: Language): ExerciseFormValues {
  return {
    name: getLocalized(exercise.name, language),
    muscleGroup: exercise.muscleGroup,
    defaultMode: exercise.defaultMode,
    valuesByMode: { ...INITIAL_VALUES, [exercise.defaultMode]: exercise.defaultValue },
    description: getLocalized(exercise.description, language),
    cuesText: getLocalized(exercise.cues, language).join('\n'),
  };
}

/** Replaces the translation that the form showed, so that a fallback text is edited rather than hidden. */
function replaceShownText(text: string, language: Language, translations = EMPTY_TEXT): Localized<string> {
  return { ...translations, [findFilledLanguage(translations, language)]: text.trim() };
}

export function toExerciseFields(
  values: ExerciseFormValues,
  language: Language,
  original?: Exercise,
): ExerciseFields {
  return {
    name: replaceShownText(values.name, language, original?.name),
    muscleGroup: values.muscleGroup,
    defaultMode: values.defaultMode,
    defaultValue: values.valuesByMode[values.defaultMode],
    description: replaceShownText(values.description, language, original?.description),
    cues: values.cuesText
      .split('\n')
      .map((cue) => cue.trim())
      .filter(Boolean),
  };
}

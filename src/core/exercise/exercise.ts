import type { AnimationClip, Pose } from '../pose/clip';
import type { Localized } from '../text/language';

export const MUSCLE_GROUPS = ['push', 'pull', 'legs', 'core', 'full'] as const;
export type MuscleGroup = (typeof MUSCLE_GROUPS)[number];

export const MODES = ['timed', 'reps'] as const;
export type Mode = (typeof MODES)[number];

/** The value that a form offers for a mode that has none yet. */
export const INITIAL_VALUES: Record<Mode, number> = { timed: 30, reps: 10 };

/** In ascending order of difficulty. */
export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];

export const ROLES = ['strength', 'cardio', 'warmup', 'stretch'] as const;

export interface ExerciseTraits {
  level: Level;
  role: (typeof ROLES)[number];
  /** One side is trained at a time. The clip shows the left side. */
  oneSided: boolean;
  jumps: boolean;
  loadsWrists: boolean;
  loadsKnees: boolean;
  standing: boolean;
  /** Exercise ids, nearest relative first. */
  easierIds: string[];
  harderIds: string[];
}

export interface Exercise {
  id: string;
  source: 'builtin' | 'user';
  name: Localized<string>;
  aliases: Localized<string[]>;
  muscleGroup: MuscleGroup;
  defaultMode: Mode;
  defaultValue: number;
  description: Localized<string>;
  cues: Localized<string[]>;
  /** Null for personal exercises. */
  traits: ExerciseTraits | null;
  animationId: string | null;
  /** The thumbnail pose of the current animation, so that lists need not load clips. */
  stillPose: Pose | null;
}

export type ExercisesById = ReadonlyMap<string, Exercise>;

/** Throws a RangeError if `id` is not in `exercisesById`. */
export function getExercise(exercisesById: ExercisesById, id: string): Exercise {
  const exercise = exercisesById.get(id);
  if (!exercise) throw new RangeError(`no exercise has id ${id}`);
  return exercise;
}

/** The user-editable fields of a personal exercise. */
export interface ExerciseFields extends Pick<
  Exercise,
  'name' | 'muscleGroup' | 'defaultMode' | 'defaultValue' | 'description'
> {
  cues: string[];
}

/** A personal exercise that is stored in the same transaction as the program that introduces it. */
export interface NewExercise {
  id: string;
  fields: ExerciseFields;
  clip: AnimationClip | null;
}

/** An entry of the bundled catalog. */
export interface CatalogExercise extends Exercise {
  traits: ExerciseTraits;
  animationId: string;
  stillPose: Pose;
  clip: AnimationClip;
}

/** Builds a personal exercise without an animation. Its single cue list serves both languages. */
export function createPersonalExercise(id: string, fields: ExerciseFields): Exercise {
  return {
    ...fields,
    id,
    source: 'user',
    aliases: { en: [], es: [] },
    cues: { en: fields.cues, es: fields.cues },
    traits: null,
    animationId: null,
    stillPose: null,
  };
}

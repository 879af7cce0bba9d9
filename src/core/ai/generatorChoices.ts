import { z } from 'zod';
import type { Level } from '../exercise/exercise';
import { LIMITS, type Range } from '../limits';
import { collectIssues, type ValidationIssue } from '../validation/issue';
import { createIntegerSchema, createTextSchema } from '../validation/rules';

export const FOCUS_AREAS = ['full', 'push', 'pull', 'legs', 'core', 'cardio', 'mobility'] as const;
export type FocusArea = (typeof FOCUS_AREAS)[number];

/** The physical limits that the device can check against the catalog's traits. */
export const RESTRICTIONS = ['noJumps', 'easyOnWrists', 'easyOnKnees', 'standingOnly'] as const;
export type Restriction = (typeof RESTRICTIONS)[number];

/** The values of the AI program generator's form. */
export interface GeneratorChoices {
  goal: string;
  level: Level;
  minutes: number;
  limitations: string;
  focusAreas: FocusArea[];
  restrictions: Restriction[];
  includePersonalExercises: boolean;
}

export const MINUTES_RANGE: Range = { min: 5, max: 90 };

export const DEFAULT_GENERATOR_CHOICES: GeneratorChoices = {
  goal: '',
  level: 'beginner',
  minutes: 15,
  limitations: '',
  focusAreas: [],
  restrictions: [],
  includePersonalExercises: false,
};

const textSchema = createTextSchema('textLength', LIMITS.aiTextLength);

const choicesSchema = z.object({
  goal: textSchema,
  minutes: createIntegerSchema('minutes', MINUTES_RANGE),
  limitations: textSchema,
});

/** Empty means valid. */
export function validateGeneratorChoices(choices: GeneratorChoices): ValidationIssue[] {
  return collectIssues(choicesSchema, choices);
}

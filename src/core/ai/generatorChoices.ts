import type { Level } from '../exercise/exercise';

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

import { LEVELS, type Exercise, type ExerciseTraits } from '../exercise/exercise';
import type { Circuit } from '../program/program';
import { buildSteps, getPlayTimeSec } from '../workout/steps';
import type { GeneratorChoices, Restriction } from './generatorChoices';

/** What a generated program is checked against. */
export type ProgramTarget = Pick<GeneratorChoices, 'minutes' | 'level' | 'restrictions'>;

/** Why an exercise does not suit a target. */
export type Conflict = Restriction | 'tooHard';

const TIME_TOLERANCE = 0.1;

const VIOLATION_PREDICATES: Record<Restriction, (traits: ExerciseTraits) => boolean> = {
  noJumps: (traits) => traits.jumps,
  easyOnWrists: (traits) => traits.loadsWrists,
  easyOnKnees: (traits) => traits.loadsKnees,
  standingOnly: (traits) => !traits.standing,
};

/** Returns null if `exercise` suits `target` or has no traits to check. */
export function findConflict({ traits }: Exercise, target: ProgramTarget): Conflict | null {
  if (!traits) return null;
  const violated = target.restrictions.find((restriction) => VIOLATION_PREDICATES[restriction](traits));
  if (violated) return violated;
  return LEVELS.indexOf(traits.level) > LEVELS.indexOf(target.level) ? 'tooHard' : null;
}

export function measurePlayTimeSec(circuits: readonly Circuit[]): number {
  return getPlayTimeSec(buildSteps(circuits));
}

export function isWithinTolerance(playTimeSec: number, targetSec: number): boolean {
  return Math.abs(playTimeSec - targetSec) <= targetSec * TIME_TOLERANCE;
}

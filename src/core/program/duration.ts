import { sumBy } from '../collections';
import type { Mode } from '../exercise/exercise';
import type { Circuit, CircuitItem } from './program';

export const SECONDS_PER_REP = 3;

type Ladder = Pick<CircuitItem, 'value' | 'stepPerRound'>;

/** Returns the seconds or reps of an item in the 1-based `round`. */
export function getRoundValue({ value, stepPerRound }: Ladder, round: number): number {
  return value + stepPerRound * (round - 1);
}

export function listRoundValues(item: Ladder, rounds: number): number[] {
  return Array.from({ length: rounds }, (_, index) => getRoundValue(item, index + 1));
}

export function getWorkDurationSec(mode: Mode, value: number): number {
  return mode === 'timed' ? value : value * SECONDS_PER_REP;
}

/** Returns the working time of `item` over all `rounds` and both sides. */
export function getItemWorkSec(item: CircuitItem, rounds: number): number {
  const sideCount = item.eachSide ? 2 : 1;
  return sideCount * sumBy(listRoundValues(item, rounds), (value) => getWorkDurationSec(item.mode, value));
}

/**
 * Returns the estimated duration. Unlike play time, it counts each round's last item rest,
 * and counts neither side switches nor rests between circuits.
 */
export function estimateDurationSec(circuits: readonly Circuit[]): number {
  return sumBy(
    circuits,
    ({ items, rounds, restBetweenRoundsSec }) =>
      sumBy(items, (item) => getItemWorkSec(item, rounds) + rounds * item.restAfterSec) +
      (rounds - 1) * restBetweenRoundsSec,
  );
}

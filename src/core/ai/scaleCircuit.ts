import type { Mode } from '../exercise/exercise';
import { clampToRange, isInRange, LIMITS, type Range } from '../limits';
import { getRoundValue, listRoundValues } from '../program/duration';
import type { Circuit, CircuitItem } from '../program/program';
import { roundAmount, type Dosing } from './dosing';

/** Moves `value` only in the direction of `factor`, and no further than `bounds`. Zero stays zero. */
function scaleValue(value: number, factor: number, mode: Mode, bounds: Range): number {
  const range =
    factor < 1
      ? { min: Math.min(value, bounds.min), max: value }
      : { min: value, max: Math.max(value, bounds.max) };
  return clampToRange(roundAmount(value * factor, mode), range);
}

/** A ladder keeps its step: every round shifts by the change in its highest value. */
function scaleItemAmount(item: CircuitItem, rounds: number, factor: number, dosing: Dosing): CircuitItem {
  const values = listRoundValues(item, rounds);
  const highest = Math.max(...values);
  const shift = scaleValue(highest, factor, item.mode, dosing[item.mode]) - highest;
  const isValid = isInRange(Math.min(...values) + shift, LIMITS[item.mode]);
  return isValid ? { ...item, value: item.value + shift } : item;
}

export function scaleAmounts(circuit: Circuit, factor: number, dosing: Dosing): Circuit {
  const items = circuit.items.map((item) => scaleItemAmount(item, circuit.rounds, factor, dosing));
  return { ...circuit, items };
}

export function scaleRests(circuit: Circuit, factor: number, dosing: Dosing): Circuit {
  const { items, rounds, restBetweenRoundsSec } = circuit;
  const scaleItemRest = (item: CircuitItem) => ({
    ...item,
    restAfterSec: scaleValue(item.restAfterSec, factor, 'timed', dosing.itemRestSec),
  });
  const scaledRoundRestSec = scaleValue(restBetweenRoundsSec, factor, 'timed', dosing.roundRestSec);
  return {
    ...circuit,
    items: items.length > 1 ? items.map(scaleItemRest) : items,
    restBetweenRoundsSec: rounds > 1 ? scaledRoundRestSec : restBetweenRoundsSec,
  };
}

/** Tests whether one more round keeps the round count and every ladder of `circuit` within bounds. */
export function canAddRound({ items, rounds }: Circuit, dosing: Dosing): boolean {
  const canExtendLadder = (item: CircuitItem) => {
    const nextValue = getRoundValue(item, rounds + 1);
    return item.stepPerRound > 0 ? nextValue <= dosing[item.mode].max : nextValue >= LIMITS[item.mode].min;
  };
  return rounds < dosing.maxRounds && items.every(canExtendLadder);
}

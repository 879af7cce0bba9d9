import type { Mode } from '../exercise/exercise';
import { clampToRange, isInRange, LIMITS, type Range } from '../limits';
import { getRoundValue, listRoundValues } from '../program/duration';
import type { Circuit, CircuitItem } from '../program/program';
import { getRestAfterCircuitSec } from '../workout/steps';
import { roundAmount, type Dosing } from './dosing';

/** Moves `value` only in the direction of `factor`, and no further than `bounds`. Zero stays zero. */
function scaleValue(value: number, factor: number, mode: Mode, bounds: Range): number {
  const range =
    factor < 1
      ? { min: Math.min(value, bounds.min), max: value }
      : { min: value, max: Math.max(value, bounds.max) };
  return clampToRange(roundAmount(value * factor, mode), range);
}

export function getPeakValue(item: CircuitItem, rounds: number): number {
  return Math.max(...listRoundValues(item, rounds));
}

/** Shifts every round of `item` equally. Returns `item` if that would take a ladder out of the limits. */
export function setPeakValue(item: CircuitItem, rounds: number, peakValue: number): CircuitItem {
  const shifted = { ...item, value: item.value + peakValue - getPeakValue(item, rounds) };
  const isValid = listRoundValues(shifted, rounds).every((value) => isInRange(value, LIMITS[item.mode]));
  return isValid ? shifted : item;
}

function scaleItemAmount(item: CircuitItem, rounds: number, factor: number, dosing: Dosing): CircuitItem {
  const peakValue = scaleValue(getPeakValue(item, rounds), factor, item.mode, dosing[item.mode]);
  return setPeakValue(item, rounds, peakValue);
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

function chooseRoundRestSec({ items }: Circuit, { roundRestSec }: Dosing): number {
  const longestItemRestSec = Math.max(...items.map((item) => item.restAfterSec));
  return longestItemRestSec > 0 ? Math.min(2 * longestItemRestSec, roundRestSec.max) : roundRestSec.min;
}

/** Returns null if one more round takes the round count or a ladder of `circuit` out of bounds. */
export function addRound(circuit: Circuit, dosing: Dosing): Circuit | null {
  const rounds = circuit.rounds + 1;
  const canExtendLadder = (item: CircuitItem) => {
    const value = getRoundValue(item, rounds);
    return item.stepPerRound > 0 ? value <= dosing[item.mode].max : value >= LIMITS[item.mode].min;
  };
  if (rounds > dosing.maxRounds || !circuit.items.every(canExtendLadder)) return null;
  if (circuit.rounds > 1 || circuit.restBetweenRoundsSec > 0) return { ...circuit, rounds };

  // The zero round rest of a single round was never meant to play.
  return {
    ...circuit,
    rounds,
    restBetweenRoundsSec: chooseRoundRestSec(circuit, dosing),
    restAfterCircuitSec: getRestAfterCircuitSec(circuit),
  };
}

/** Returns null if `circuit` has only one round. */
export function removeRound(circuit: Circuit): Circuit | null {
  return circuit.rounds > 1 ? { ...circuit, rounds: circuit.rounds - 1 } : null;
}

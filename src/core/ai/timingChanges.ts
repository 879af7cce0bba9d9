import { getElementAt } from '../collections';
import { MODES, type Mode } from '../exercise/exercise';
import type { Range } from '../limits';
import type { Circuit } from '../program/program';
import type { TimingChange } from './programChange';

function getRange(values: number[]): Range {
  return { min: Math.min(...values), max: Math.max(...values) };
}

/** Returns the ranges of the values that differ between two parallel arrays, or null if none does. */
function compareValues(before: number[], after: number[]): { from: Range; to: Range } | null {
  const from = before.filter((value, index) => value !== after[index]);
  const to = after.filter((value, index) => value !== before[index]);
  return from.length > 0 ? { from: getRange(from), to: getRange(to) } : null;
}

function listAmounts({ items }: Circuit, mode: Mode): number[] {
  return items.filter((item) => item.mode === mode).map((item) => item.value);
}

function listRests({ items, restBetweenRoundsSec }: Circuit, restKind: 'item' | 'round'): number[] {
  // The last item's rest never plays.
  return restKind === 'item' ? items.slice(0, -1).map((item) => item.restAfterSec) : [restBetweenRoundsSec];
}

function compareCircuits(before: Circuit, after: Circuit, circuitIndex: number): TimingChange[] {
  const changes: TimingChange[] = [];
  if (before.rounds !== after.rounds) {
    changes.push({ kind: 'rounds', circuitIndex, from: before.rounds, to: after.rounds });
  }
  for (const mode of MODES) {
    const difference = compareValues(listAmounts(before, mode), listAmounts(after, mode));
    if (difference) changes.push({ kind: 'amounts', circuitIndex, mode, ...difference });
  }
  for (const restKind of ['item', 'round'] as const) {
    const difference = compareValues(listRests(before, restKind), listRests(after, restKind));
    if (difference) changes.push({ kind: 'rests', circuitIndex, restKind, ...difference });
  }
  return changes;
}

/** Summarizes the differences between two circuit lists that hold the same items. */
export function listTimingChanges(before: Circuit[], after: Circuit[]): TimingChange[] {
  return before.flatMap((circuit, index) => compareCircuits(circuit, getElementAt(after, index), index));
}

import { sumBy } from '../collections';
import { getRoundValue, getWorkDurationSec } from '../program/duration';
import type { Circuit, CircuitItem } from '../program/program';

export const SWITCH_SIDES_SEC = 5;

interface StepPosition {
  circuitIndex: number;
  /** 1-based. */
  round: number;
  itemIndex: number;
}

export interface WorkStep extends StepPosition {
  kind: 'work';
  item: CircuitItem;
  /** Seconds or reps in this round. */
  value: number;
  side: 'left' | 'right' | null;
  /** Nominal for reps, which end on a tap. */
  durationSec: number;
}

/** A rest has the position of the work step before it. */
export interface RestStep extends StepPosition {
  kind: 'rest';
  restKind: 'item' | 'round' | 'circuit' | 'switchSides';
  durationSec: number;
}

export type Step = WorkStep | RestStep;

function createRestStep(
  position: StepPosition,
  restKind: RestStep['restKind'],
  durationSec: number,
): RestStep {
  return { kind: 'rest', ...position, restKind, durationSec };
}

function buildItemSteps(item: CircuitItem, position: StepPosition): Step[] {
  const value = getRoundValue(item, position.round);
  const durationSec = getWorkDurationSec(item.mode, value);
  const work: WorkStep = { kind: 'work', ...position, item, value, side: null, durationSec };
  if (!item.eachSide) return [work];

  const sideSwitch = item.mode === 'timed' ? [createRestStep(position, 'switchSides', SWITCH_SIDES_SEC)] : [];
  return [{ ...work, side: 'left' }, ...sideSwitch, { ...work, side: 'right' }];
}

export function getRestAfterCircuitSec(circuit: Circuit): number {
  return circuit.restAfterCircuitSec ?? circuit.restBetweenRoundsSec;
}

function buildRestAfterItem(circuit: Circuit, item: CircuitItem, position: StepPosition): RestStep {
  if (position.itemIndex < circuit.items.length - 1)
    return createRestStep(position, 'item', item.restAfterSec);
  if (position.round < circuit.rounds) return createRestStep(position, 'round', circuit.restBetweenRoundsSec);
  return createRestStep(position, 'circuit', getRestAfterCircuitSec(circuit));
}

/** Expands valid `circuits` into the steps that play. No rest is zero, follows a rest or comes last. */
export function buildSteps(circuits: readonly Circuit[]): Step[] {
  const steps: Step[] = [];
  circuits.forEach((circuit, circuitIndex) => {
    for (let round = 1; round <= circuit.rounds; round++) {
      circuit.items.forEach((item, itemIndex) => {
        const position = { circuitIndex, round, itemIndex };
        steps.push(...buildItemSteps(item, position));
        const rest = buildRestAfterItem(circuit, item, position);
        if (rest.durationSec > 0) steps.push(rest);
      });
    }
  });
  if (steps.at(-1)?.kind === 'rest') steps.pop();
  return steps;
}

export function getPlayTimeSec(steps: readonly Step[]): number {
  return sumBy(steps, (step) => step.durationSec);
}

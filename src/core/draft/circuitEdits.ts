import type { Circuit } from '../program/program';
import { createDraftCircuit, createEmptyCircuit, getCircuit, syncSingleItemRest, type Draft } from './draft';
import { updateItem } from './itemEdits';
import { TIMING_PRESETS, type PresetId } from './timingPresets';

export type CircuitChanges = Partial<Omit<Circuit, 'items'>>;

export type CircuitEdit =
  | { type: 'addCircuit'; defaultRestSec: number }
  | { type: 'updateCircuit'; circuitKey: number; changes: CircuitChanges }
  | { type: 'applyPreset'; circuitKey: number; presetId: PresetId }
  | { type: 'moveCircuit'; circuitKey: number; toIndex: number }
  | { type: 'duplicateCircuit'; circuitKey: number }
  | { type: 'deleteCircuit'; circuitKey: number };

function getCircuitIndex(draft: Draft, circuitKey: number): number {
  return draft.circuits.indexOf(getCircuit(draft, circuitKey));
}

export function addCircuit(draft: Draft, defaultRestSec: number): void {
  draft.circuits.push(createDraftCircuit(draft, createEmptyCircuit(defaultRestSec)));
}

export function updateCircuit(draft: Draft, circuitKey: number, changes: CircuitChanges): void {
  const circuit = getCircuit(draft, circuitKey);
  Object.assign(circuit, changes);
  if (changes.restBetweenRoundsSec !== undefined) syncSingleItemRest(circuit);
}

export function deleteCircuit(draft: Draft, circuitKey: number): void {
  draft.circuits.splice(getCircuitIndex(draft, circuitKey), 1);
}

export function moveCircuit(draft: Draft, circuitKey: number, toIndex: number): void {
  const circuit = getCircuit(draft, circuitKey);
  deleteCircuit(draft, circuitKey);
  draft.circuits.splice(toIndex, 0, circuit);
}

function insertCircuitAfter(draft: Draft, circuitKey: number, circuit: Circuit): void {
  draft.circuits.splice(getCircuitIndex(draft, circuitKey) + 1, 0, createDraftCircuit(draft, circuit));
}

export function duplicateCircuit(draft: Draft, circuitKey: number): void {
  insertCircuitAfter(draft, circuitKey, getCircuit(draft, circuitKey));
}

/** Gives each item its own circuit. The last of them keeps the rest before the next circuit. */
function splitCircuit(draft: Draft, circuitKey: number): void {
  const circuit = getCircuit(draft, circuitKey);
  while (circuit.items.length > 1) {
    insertCircuitAfter(draft, circuitKey, { ...circuit, items: circuit.items.splice(-1) });
    circuit.restAfterCircuitSec = null;
  }
}

export function applyPreset(draft: Draft, circuitKey: number, presetId: PresetId): void {
  const { mode, value, restAfterSec, rounds, restBetweenRoundsSec } = TIMING_PRESETS[presetId];
  const circuit = getCircuit(draft, circuitKey);
  Object.assign(circuit, { rounds, restBetweenRoundsSec });
  for (const item of circuit.items) updateItem(item, { mode, value, restAfterSec, stepPerRound: 0 });

  // Straight sets finish every set of one exercise before the next, so each item needs its own circuit.
  if (presetId === 'straightSets') splitCircuit(draft, circuitKey);
}

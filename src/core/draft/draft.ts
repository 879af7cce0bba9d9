import { INITIAL_VALUES } from '../exercise/exercise';
import { clearSingleItemRest, type Circuit, type CircuitItem, type ProgramContent } from '../program/program';

const INITIAL_ROUNDS = 3;

export interface DraftItem extends CircuitItem {
  key: number;
  /** The `value` that switching the mode restores. */
  otherModeValue: number;
  /** The `stepPerRound` that switching the mode restores. */
  otherModeStep: number;
}

export interface DraftCircuit extends Circuit {
  key: number;
  items: DraftItem[];
}

/** A program being edited. It may be invalid. Keys identify circuits and items across moves. */
export interface Draft extends ProgramContent {
  circuits: DraftCircuit[];
  nextKey: number;
}

export function createEmptyCircuit(restSec: number): Circuit {
  return {
    name: '',
    rounds: INITIAL_ROUNDS,
    restBetweenRoundsSec: restSec,
    restAfterCircuitSec: null,
    items: [],
  };
}

export function createEmptyProgram(restSec: number): ProgramContent {
  return { name: '', notes: '', circuits: [createEmptyCircuit(restSec)] };
}

/** Copies `item` under a new key, incrementing `draft.nextKey`. */
export function createDraftItem(draft: Draft, item: CircuitItem): DraftItem {
  const otherModeValue = INITIAL_VALUES[item.mode === 'timed' ? 'reps' : 'timed'];
  return { otherModeValue, otherModeStep: 0, ...item, key: draft.nextKey++ };
}

/** Copies `circuit` and its items under new keys, incrementing `draft.nextKey`. */
export function createDraftCircuit(draft: Draft, circuit: Circuit): DraftCircuit {
  const items = circuit.items.map((item) => createDraftItem(draft, item));
  const draftCircuit = { ...circuit, items, key: draft.nextKey++ };
  syncSingleItemRest(draftCircuit);
  return draftCircuit;
}

/**
 * A circuit of one item shows only its round rest. Copying that to the item keeps the visible timing
 * when a second item is added.
 */
export function syncSingleItemRest({ items, restBetweenRoundsSec }: DraftCircuit): void {
  if (items.length === 1 && items[0]) items[0].restAfterSec = restBetweenRoundsSec;
}

export function createDraft({ name, notes, circuits }: ProgramContent): Draft {
  const draft: Draft = { name, notes, circuits: [], nextKey: 1 };
  draft.circuits = circuits.map((circuit) => createDraftCircuit(draft, circuit));
  return draft;
}

/** Clears the rests that never play and have no field: a single item's, and the one after the last circuit. */
export function toProgramContent(draft: Draft): ProgramContent {
  return {
    name: draft.name.trim(),
    notes: draft.notes.trim(),
    circuits: draft.circuits.map(({ key, items, ...circuit }, circuitIndex) =>
      clearSingleItemRest({
        ...circuit,
        name: circuit.name.trim(),
        restAfterCircuitSec: circuitIndex === draft.circuits.length - 1 ? null : circuit.restAfterCircuitSec,
        items: items.map(({ key, otherModeValue, otherModeStep, ...item }) => ({
          ...item,
          note: item.note.trim(),
        })),
      }),
    ),
  };
}

export function getCircuit(draft: Draft, circuitKey: number): DraftCircuit {
  const circuit = draft.circuits.find(({ key }) => key === circuitKey);
  if (!circuit) throw new RangeError(`no circuit has key ${circuitKey}`);
  return circuit;
}

import type { Mode, MuscleGroup } from '../exercise/exercise';

export interface CircuitItem {
  exerciseId: string;
  mode: Mode;
  /** Seconds or reps in round 1, for one side. */
  value: number;
  restAfterSec: number;
  eachSide: boolean;
  /** Added to `value` in each later round. */
  stepPerRound: number;
  note: string;
}

export interface Circuit {
  /** Empty when unnamed. */
  name: string;
  rounds: number;
  restBetweenRoundsSec: number;
  /** Rest before the next circuit. Null means `restBetweenRoundsSec`. */
  restAfterCircuitSec: number | null;
  items: CircuitItem[];
}

/** The authored part of a program. Array order is position. */
export interface ProgramContent {
  name: string;
  notes: string;
  circuits: Circuit[];
}

export interface ItemPosition {
  circuitIndex: number;
  itemIndex: number;
}

export const PROGRAM_ORIGINS = ['manual', 'ai', 'imported'] as const;
export type ProgramOrigin = (typeof PROGRAM_ORIGINS)[number];

export interface Program extends ProgramContent {
  id: string;
  origin: ProgramOrigin;
  createdAt: string;
  updatedAt: string;
}

/** The data on a program's card. */
export interface ProgramSummary extends Pick<Program, 'id' | 'name' | 'origin'> {
  circuitCount: number;
  estimatedSec: number;
  muscleGroups: MuscleGroup[];
  lastDoneAt: string | null;
}

export const PROGRAM_SORT_ORDERS = ['updated', 'lastDone', 'name', 'duration'] as const;

export interface ProgramFilter {
  searchText: string;
  sortOrder: (typeof PROGRAM_SORT_ORDERS)[number];
}

export const DEFAULT_PROGRAM_FILTER: ProgramFilter = { searchText: '', sortOrder: 'updated' };

export function listItems(circuits: readonly Circuit[]): CircuitItem[] {
  return circuits.flatMap((circuit) => circuit.items);
}

/** Returns each exercise id once, in order of first use. */
export function listExerciseIds(circuits: readonly Circuit[]): string[] {
  return [...new Set(listItems(circuits).map((item) => item.exerciseId))];
}

/** A circuit of one item has only its round rest, so its item rest is stored as 0. */
export function clearSingleItemRest(circuit: Circuit): Circuit {
  if (circuit.items.length !== 1) return circuit;
  return { ...circuit, items: circuit.items.map((item) => ({ ...item, restAfterSec: 0 })) };
}

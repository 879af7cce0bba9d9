import type { Mode } from '../exercise/exercise';
import type { Range } from '../limits';
import type { Conflict } from './programTarget';

/** Listed once however many items it applies to. */
export type ExerciseChange =
  | { kind: 'swap'; fromId: string; toId: string; reason: Conflict }
  /** Every suitable replacement was already in the circuit. */
  | { kind: 'removal'; exerciseId: string; reason: Conflict }
  /** A one-sided exercise was set to play both sides. */
  | { kind: 'eachSide'; exerciseId: string };

/** `circuitIndex` refers to the checked program. A range spans the values that changed in the circuit. */
export type TimingChange =
  | { kind: 'rounds'; circuitIndex: number; from: number; to: number }
  | { kind: 'amounts'; circuitIndex: number; mode: Mode; from: Range; to: Range }
  | { kind: 'rests'; circuitIndex: number; restKind: 'item' | 'round'; from: Range; to: Range };

export type ProgramChange = ExerciseChange | TimingChange;

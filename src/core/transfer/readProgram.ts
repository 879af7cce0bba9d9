import type { NewExercise } from '../exercise/exercise';
import type { InputError } from '../input/inputError';
import { parseStructure } from '../input/parseStructure';
import { clearSingleItemRest, type Circuit, type CircuitItem, type ProgramContent } from '../program/program';
import { validateProgram } from '../program/validateProgram';
import type { Result } from '../result';
import { createExerciseResolver, type ExerciseResolver, type ResolverOptions } from './exerciseResolver';
import { renameClashingExercises, type RenamedExercise } from './newExercises';
import { programFileSchema, type FileCircuit, type FileExercise } from './programSchema';
import { PROGRAM_FORMAT, readDocument } from './readDocument';

/** A valid program whose items refer to the library or to `newExercises`. */
export interface ResolvedProgram {
  content: ProgramContent;
  newExercises: NewExercise[];
  renamedExercises: RenamedExercise[];
}

function findDuplicateIdError(entries: readonly FileExercise[]): InputError | null {
  const seenIds = new Set<string>();
  for (const [index, { id }] of entries.entries()) {
    if (seenIds.has(id)) return { code: 'duplicateExerciseId', path: ['exercises', index, 'id'] };
    if (id !== '') seenIds.add(id);
  }
  return null;
}

function resolveCircuits(
  fileCircuits: FileCircuit[],
  resolver: ExerciseResolver,
): Result<Circuit[], InputError> {
  const circuits: Circuit[] = [];
  for (const [circuitIndex, circuit] of fileCircuits.entries()) {
    const items: CircuitItem[] = [];
    for (const [itemIndex, item] of circuit.items.entries()) {
      const exerciseId = resolver.resolveItem(item, ['circuits', circuitIndex, 'items', itemIndex]);
      if (!exerciseId.ok) return exerciseId;
      const { mode, value, restAfterSec, eachSide, stepPerRound, note } = item;
      items.push({ exerciseId: exerciseId.value, mode, value, restAfterSec, eachSide, stepPerRound, note });
    }
    circuits.push({ ...circuit, items });
  }
  return { ok: true, value: circuits };
}

/** Validates a program-v1 `document` from `readDocument` and resolves its exercises. */
export function parseProgram(
  document: unknown,
  options: ResolverOptions,
): Result<ResolvedProgram, InputError> {
  const file = parseStructure(programFileSchema, document);
  if (!file.ok) return file;
  const duplicateIdError = findDuplicateIdError(file.value.exercises);
  if (duplicateIdError) return { ok: false, error: duplicateIdError };

  const resolver = createExerciseResolver(file.value.exercises, options);
  const circuits = resolveCircuits(file.value.circuits, resolver);
  if (!circuits.ok) return circuits;

  const [issue] = validateProgram({ ...file.value.program, circuits: circuits.value });
  if (issue) return { ok: false, error: { code: 'invalid', issue } };

  const content = { ...file.value.program, circuits: circuits.value.map(clearSingleItemRest) };
  const additions = renameClashingExercises(resolver.listNewExercises(), options.exercises, options.language);
  return { ok: true, value: { content, ...additions } };
}

/** Reads a program-v1 program from a file's text or pasted text. */
export function readProgram(
  text: string,
  options: ResolverOptions & { maxBytes: number },
): Result<ResolvedProgram, InputError> {
  const document = readDocument(text, PROGRAM_FORMAT, options.maxBytes);
  return document.ok ? parseProgram(document.value, options) : document;
}

import type { Exercise, ExercisesById } from '../exercise/exercise';
import { listRelatives, listSimilarExercises } from '../exercise/relatives';
import { clearSingleItemRest, type Circuit, type CircuitItem } from '../program/program';
import type { ExerciseChange } from './programChange';
import { findConflict, type ProgramTarget } from './programTarget';
import { swapItem } from './swapItem';

interface CheckedItem {
  /** Null if the item is removed. */
  item: CircuitItem | null;
  change: ExerciseChange | null;
}

/** Returns the catalog exercises that suit `target` in place of `exercise`, nearest first. */
function listReplacements(exercise: Exercise, target: ProgramTarget, catalog: ExercisesById): Exercise[] {
  return [
    ...listRelatives(exercise, 'easierIds', catalog),
    ...listRelatives(exercise, 'harderIds', catalog),
    ...listSimilarExercises(exercise, catalog),
    ...[...catalog.values()].filter((other) => other.traits?.role === exercise.traits?.role),
  ].filter((candidate) => findConflict(candidate, target) === null);
}

/** Maps each unsuitable exercise of `items` to a distinct replacement that `items` do not already hold. */
function chooseReplacements(items: CircuitItem[], target: ProgramTarget, catalog: ExercisesById) {
  const originalIds = new Set(items.map((item) => item.exerciseId));
  const usedIds = new Set(originalIds);
  const replacements = new Map<string, Exercise>();
  for (const exerciseId of originalIds) {
    const exercise = catalog.get(exerciseId);
    if (!exercise || findConflict(exercise, target) === null) continue;
    const replacement = listReplacements(exercise, target, catalog).find(({ id }) => !usedIds.has(id));
    if (!replacement) continue;
    replacements.set(exerciseId, replacement);
    usedIds.add(replacement.id);
  }
  return replacements;
}

function checkSides(item: CircuitItem, exercise: Exercise, items: CircuitItem[]): CheckedItem {
  if (item.eachSide || !exercise.traits?.oneSided) return { item, change: null };
  const hasItemForOtherSide = items.some((other) => other !== item && other.exerciseId === exercise.id);
  if (hasItemForOtherSide) return { item, change: null };
  return { item: { ...item, eachSide: true }, change: { kind: 'eachSide', exerciseId: exercise.id } };
}

function checkItems(
  { items, rounds }: Circuit,
  target: ProgramTarget,
  catalog: ExercisesById,
): CheckedItem[] {
  const replacements = chooseReplacements(items, target, catalog);
  return items.map((item) => {
    const exercise = catalog.get(item.exerciseId);
    if (!exercise) return { item, change: null };
    const reason = findConflict(exercise, target);
    if (reason === null) return checkSides(item, exercise, items);
    const replacement = replacements.get(exercise.id);
    if (!replacement) return { item: null, change: { kind: 'removal', exerciseId: exercise.id, reason } };
    return {
      item: swapItem(item, { from: exercise, to: replacement, rounds, level: target.level }),
      change: { kind: 'swap', fromId: exercise.id, toId: replacement.id, reason },
    };
  });
}

function replaceItems(circuit: Circuit, items: CircuitItem[]): Circuit {
  const replaced = { ...circuit, items };
  return items.length < circuit.items.length ? clearSingleItemRest(replaced) : replaced;
}

function removeDuplicateChanges(changes: ExerciseChange[]): ExerciseChange[] {
  return [...new Map(changes.map((change) => [JSON.stringify(change), change])).values()];
}

/** Swaps or removes each exercise of `catalog` that breaks a restriction or exceeds the level of `target`. */
export function checkExercises(
  circuits: Circuit[],
  target: ProgramTarget,
  catalog: ExercisesById,
): { circuits: Circuit[]; changes: ExerciseChange[] } {
  const checkedCircuits: Circuit[] = [];
  const changes: ExerciseChange[] = [];
  for (const circuit of circuits) {
    const checkedItems = checkItems(circuit, target, catalog);
    const items = checkedItems.flatMap(({ item }) => item ?? []);
    if (items.length > 0) checkedCircuits.push(replaceItems(circuit, items));
    changes.push(...checkedItems.flatMap(({ change }) => change ?? []));
  }
  // An empty program is invalid. Unchanged, its conflicts appear as warnings.
  if (checkedCircuits.length === 0) return { circuits, changes: [] };
  return { circuits: checkedCircuits, changes: removeDuplicateChanges(changes) };
}

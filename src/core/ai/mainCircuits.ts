import type { ExercisesById } from '../exercise/exercise';
import type { Circuit } from '../program/program';
import { foldText } from '../text/foldText';

const WARM_UP_OR_COOL_DOWN_NAME = /warm.?up|cool.?down|calentamiento|enfriamiento|vuelta a la calma/;

function hasTrainingExercise({ items }: Circuit, catalog: ExercisesById): boolean {
  return items.some((item) => {
    const role = catalog.get(item.exerciseId)?.traits?.role;
    return role !== 'warmup' && role !== 'stretch';
  });
}

/** Returns the indexes of the circuits that are neither a warm-up nor a cool-down, by name or by content. */
export function findMainCircuitIndexes(circuits: readonly Circuit[], catalog: ExercisesById): Set<number> {
  const entries = [...circuits.entries()];
  const byName = entries.filter(([, circuit]) => !WARM_UP_OR_COOL_DOWN_NAME.test(foldText(circuit.name)));
  const byContent = byName.filter(([, circuit]) => hasTrainingExercise(circuit, catalog));
  // Stretches are the main work of a mobility session, and a program can be a warm-up as a whole.
  const mainEntries = [byContent, byName].find((candidates) => candidates.length > 0) ?? entries;
  return new Set(mainEntries.map(([index]) => index));
}

import { getElementAt } from '../collections';
import type { Exercise } from '../exercise/exercise';
import { listItems, type CircuitItem } from '../program/program';
import { swapItemExercise } from '../program/swapExercise';
import { createDraftItem, getCircuit, type Draft, type DraftItem } from './draft';

export type ItemChanges = Partial<Omit<CircuitItem, 'exerciseId'>>;

export interface ItemLocation {
  circuitKey: number;
  itemIndex: number;
}

export type ItemEdit =
  | { type: 'addItems'; circuitKey: number; exercises: Exercise[]; defaultRestSec: number }
  | { type: 'updateItem'; location: ItemLocation; changes: ItemChanges }
  | { type: 'updateAllItems'; circuitKey: number; changes: ItemChanges }
  | { type: 'swapExercise'; location: ItemLocation; from: Exercise; to: Exercise }
  | { type: 'moveItem'; location: ItemLocation; destination: ItemLocation }
  | { type: 'duplicateItem'; location: ItemLocation }
  | { type: 'deleteItem'; location: ItemLocation };

export function getItem(draft: Draft, { circuitKey, itemIndex }: ItemLocation): DraftItem {
  return getElementAt(getCircuit(draft, circuitKey).items, itemIndex);
}

export function updateItem(item: DraftItem, changes: ItemChanges): void {
  if (changes.mode && changes.mode !== item.mode) {
    [item.value, item.otherModeValue] = [item.otherModeValue, item.value];
    [item.stepPerRound, item.otherModeStep] = [item.otherModeStep, item.stepPerRound];
  }
  Object.assign(item, changes);
}

/** Each new item takes the timing of the last existing item of its mode, else its exercise's defaults. */
export function addItems(
  draft: Draft,
  circuitKey: number,
  exercises: Exercise[],
  defaultRestSec: number,
): void {
  const circuit = getCircuit(draft, circuitKey);
  const precedingItems = listItems(draft.circuits.slice(0, draft.circuits.indexOf(circuit) + 1));
  for (const exercise of exercises) {
    const previousItem = precedingItems.findLast((item) => item.mode === exercise.defaultMode);
    circuit.items.push(
      createDraftItem(draft, {
        exerciseId: exercise.id,
        mode: exercise.defaultMode,
        value: previousItem?.value ?? exercise.defaultValue,
        restAfterSec: previousItem?.restAfterSec ?? defaultRestSec,
        eachSide: exercise.traits?.oneSided ?? false,
        stepPerRound: 0,
        note: '',
      }),
    );
  }
}

export function swapExercise(draft: Draft, location: ItemLocation, from: Exercise, to: Exercise): void {
  const item = getItem(draft, location);
  Object.assign(item, swapItemExercise(item, from, to));
}

function insertItem(draft: Draft, { circuitKey, itemIndex }: ItemLocation, item: DraftItem): void {
  getCircuit(draft, circuitKey).items.splice(itemIndex, 0, item);
}

export function deleteItem(draft: Draft, { circuitKey, itemIndex }: ItemLocation): void {
  getCircuit(draft, circuitKey).items.splice(itemIndex, 1);
}

/** `destination` is the item's location after the move. */
export function moveItem(draft: Draft, location: ItemLocation, destination: ItemLocation): void {
  const item = getItem(draft, location);
  deleteItem(draft, location);
  insertItem(draft, destination, item);
}

export function duplicateItem(draft: Draft, location: ItemLocation): void {
  const copy = createDraftItem(draft, getItem(draft, location));
  insertItem(draft, { ...location, itemIndex: location.itemIndex + 1 }, copy);
}

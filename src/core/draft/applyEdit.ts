import { produce } from 'immer';
import type { ProgramContent } from '../program/program';
import {
  addCircuit,
  applyPreset,
  deleteCircuit,
  duplicateCircuit,
  moveCircuit,
  updateCircuit,
  type CircuitEdit,
} from './circuitEdits';
import { createDraftCircuit, getCircuit, type Draft } from './draft';
import {
  addItems,
  deleteItem,
  duplicateItem,
  getItem,
  moveItem,
  swapExercise,
  updateItem,
  type ItemEdit,
} from './itemEdits';

export type DraftEdit =
  | { type: 'updateProgram'; changes: Partial<Pick<ProgramContent, 'name' | 'notes'>> }
  | { type: 'applyTemplate'; template: ProgramContent }
  | CircuitEdit
  | ItemEdit;

/** Replaces the circuits. A name or notes that the user has typed are kept. */
function applyTemplate(draft: Draft, template: ProgramContent): void {
  draft.name = draft.name.trim() || template.name;
  draft.notes = draft.notes.trim() || template.notes;
  draft.circuits = template.circuits.map((circuit) => createDraftCircuit(draft, circuit));
}

function mutateDraft(draft: Draft, edit: DraftEdit): void {
  switch (edit.type) {
    case 'updateProgram':
      Object.assign(draft, edit.changes);
      return;
    case 'applyTemplate':
      return applyTemplate(draft, edit.template);
    case 'addCircuit':
      return addCircuit(draft, edit.defaultRestSec);
    case 'updateCircuit':
      return updateCircuit(draft, edit.circuitKey, edit.changes);
    case 'applyPreset':
      return applyPreset(draft, edit.circuitKey, edit.presetId);
    case 'moveCircuit':
      return moveCircuit(draft, edit.circuitKey, edit.toIndex);
    case 'duplicateCircuit':
      return duplicateCircuit(draft, edit.circuitKey);
    case 'deleteCircuit':
      return deleteCircuit(draft, edit.circuitKey);
    case 'addItems':
      return addItems(draft, edit.circuitKey, edit.exercises, edit.defaultRestSec);
    case 'updateItem':
      return updateItem(getItem(draft, edit.location), edit.changes);
    case 'updateAllItems':
      return getCircuit(draft, edit.circuitKey).items.forEach((item) => updateItem(item, edit.changes));
    case 'swapExercise':
      return swapExercise(draft, edit.location, edit.from, edit.to);
    case 'moveItem':
      return moveItem(draft, edit.location, edit.destination);
    case 'duplicateItem':
      return duplicateItem(draft, edit.location);
    case 'deleteItem':
      return deleteItem(draft, edit.location);
  }
}

/** Returns the edited draft, which shares its unchanged parts with `draft`, or `draft` if nothing changed. */
export function applyEdit(draft: Draft, edit: DraftEdit): Draft {
  return produce(draft, (mutableDraft) => mutateDraft(mutableDraft, edit));
}

import type { DraftEdit } from '@/core/draft/applyEdit';
import type { ItemLocation } from '@/core/draft/itemEdits';
import { createRequiredContext } from './createRequiredContext';

export type EditorOverlay =
  | { type: 'templates' }
  | { type: 'addExercises' | 'circuitMenu'; circuitKey: number }
  | { type: 'swapExercise' | 'moveItemMenu'; location: ItemLocation };

/** The one expanded part of the editor: an item's fields, or a circuit's timing or name. */
export interface EditorPanel {
  type: 'item' | 'timing' | 'name';
  /** The key of the item or circuit. */
  key: number;
}

/** These functions never change identity, so memoized rows do not re-render on each edit. */
interface EditorActions {
  dispatchEdit(edit: DraftEdit, isTyping?: boolean): void;
  showOverlay(overlay: EditorOverlay | null): void;
  togglePanel(panel: EditorPanel): void;
  toggleCircuit(circuitKey: number): void;
}

export const [EditorContext, useEditorActions] = createRequiredContext<EditorActions>('EditorContext');

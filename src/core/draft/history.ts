import { applyEdit, type DraftEdit } from './applyEdit';
import type { Draft } from './draft';

interface DraftHistory {
  past: Draft[];
  present: Draft;
  future: Draft[];
  /** The field that the last edit typed into, or null if it was not a keystroke. */
  typingFieldId: string | null;
}

type HistoryAction =
  { type: 'edit'; edit: DraftEdit; isTyping?: boolean } | { type: 'undo' } | { type: 'redo' };

export function createHistory(present: Draft, past: Draft[] = []): DraftHistory {
  return { past, present, future: [], typingFieldId: null };
}

/** Identifies the target and field names of `edit`, without its values. */
function getFieldId(edit: DraftEdit): string | null {
  return 'changes' in edit ? JSON.stringify({ ...edit, changes: Object.keys(edit.changes) }) : null;
}

/** Consecutive keystrokes in one field form one undo step. */
export function reduceHistory(history: DraftHistory, action: HistoryAction): DraftHistory {
  const { past, present, future } = history;
  switch (action.type) {
    case 'edit': {
      const edited = applyEdit(present, action.edit);
      if (edited === present) return history;
      const typingFieldId = action.isTyping ? getFieldId(action.edit) : null;
      const continuesTyping = typingFieldId !== null && typingFieldId === history.typingFieldId;
      return {
        past: continuesTyping ? past : [...past, present],
        present: edited,
        future: [],
        typingFieldId,
      };
    }
    case 'undo': {
      const previous = past.at(-1);
      if (!previous) return history;
      return {
        past: past.slice(0, -1),
        present: previous,
        future: [present, ...future],
        typingFieldId: null,
      };
    }
    case 'redo': {
      const [next, ...later] = future;
      if (!next) return history;
      return { past: [...past, present], present: next, future: later, typingFieldId: null };
    }
  }
}

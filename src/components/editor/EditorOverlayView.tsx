import { useEditorActions, type EditorOverlay } from '@/context/EditorContext';
import { useExercisesById } from '@/context/ExercisesContext';
import type { DraftEdit } from '@/core/draft/applyEdit';
import type { Draft } from '@/core/draft/draft';
import { getItem } from '@/core/draft/itemEdits';
import { getExercise } from '@/core/exercise/exercise';
import { useSettings } from '@/hooks/data/useSettings';
import { AddExercisesPicker } from '../library/AddExercisesPicker';
import { SwapExercisePicker } from '../library/SwapExercisePicker';
import { CircuitMenu } from './CircuitMenu';
import { MoveItemMenu } from './MoveItemMenu';
import { TemplateSheet } from './TemplateSheet';

export function EditorOverlayView({ overlay, draft }: { overlay: EditorOverlay; draft: Draft }) {
  const { dispatchEdit, showOverlay } = useEditorActions();
  const { defaultRestSec } = useSettings();
  const exercisesById = useExercisesById();
  const closeOverlay = () => showOverlay(null);

  function editAndClose(edit: DraftEdit) {
    dispatchEdit(edit);
    closeOverlay();
  }

  switch (overlay.type) {
    case 'templates':
      return (
        <TemplateSheet
          onPick={(template) => editAndClose({ type: 'applyTemplate', template })}
          onClose={closeOverlay}
        />
      );
    case 'addExercises':
      return (
        <AddExercisesPicker
          onAdd={(exercises) =>
            editAndClose({ type: 'addItems', circuitKey: overlay.circuitKey, exercises, defaultRestSec })
          }
          onClose={closeOverlay}
        />
      );
    case 'swapExercise': {
      const { location } = overlay;
      const from = getExercise(exercisesById, getItem(draft, location).exerciseId);
      return (
        <SwapExercisePicker
          exercise={from}
          onPick={(to) => editAndClose({ type: 'swapExercise', location, from, to })}
          onClose={closeOverlay}
        />
      );
    }
    case 'circuitMenu':
      return <CircuitMenu draft={draft} circuitKey={overlay.circuitKey} />;
    case 'moveItemMenu':
      return <MoveItemMenu draft={draft} location={overlay.location} />;
  }
}

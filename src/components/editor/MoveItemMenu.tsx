import { useTranslation } from 'react-i18next';
import { useEditorActions } from '@/context/EditorContext';
import { useExercisesById } from '@/context/ExercisesContext';
import { getCircuit, type Draft } from '@/core/draft/draft';
import { getItem, type ItemLocation } from '@/core/draft/itemEdits';
import { getExercise } from '@/core/exercise/exercise';
import { useLocalize } from '@/hooks/ui/useLanguage';
import { formatCircuitName } from '@/i18n/formatProgram';
import { ActionMenu, type MenuAction } from '../ui/ActionMenu';
import { createMoveActions } from './moveActions';

export function MoveItemMenu({ draft, location }: { draft: Draft; location: ItemLocation }) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { dispatchEdit, showOverlay } = useEditorActions();
  const exercise = getExercise(useExercisesById(), getItem(draft, location).exerciseId);
  const itemCount = getCircuit(draft, location.circuitKey).items.length;
  const moveItem = (destination: ItemLocation) => dispatchEdit({ type: 'moveItem', location, destination });

  const circuitActions = draft.circuits.flatMap(({ key, name, items }, circuitIndex): MenuAction[] => {
    if (key === location.circuitKey) return [];
    return [
      {
        label: t('editor.moveTo', { name: formatCircuitName(t, name, circuitIndex) }),
        icon: 'return-down-forward-outline',
        onSelect: () => moveItem({ circuitKey: key, itemIndex: items.length }),
      },
    ];
  });

  return (
    <ActionMenu
      title={t('editor.move', { name: localize(exercise.name) })}
      actions={[
        ...createMoveActions(t, location.itemIndex, itemCount, (itemIndex) =>
          moveItem({ ...location, itemIndex }),
        ),
        ...circuitActions,
      ]}
      onClose={() => showOverlay(null)}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { useEditorActions } from '@/context/EditorContext';
import { getCircuit, type Draft } from '@/core/draft/draft';
import { formatCircuitName } from '@/i18n/formatProgram';
import { ActionMenu } from '../ui/ActionMenu';
import { createMoveActions } from './moveActions';

export function CircuitMenu({ draft, circuitKey }: { draft: Draft; circuitKey: number }) {
  const { t } = useTranslation();
  const { dispatchEdit, showOverlay } = useEditorActions();
  const circuit = getCircuit(draft, circuitKey);
  const circuitIndex = draft.circuits.indexOf(circuit);

  return (
    <ActionMenu
      title={formatCircuitName(t, circuit.name, circuitIndex)}
      actions={[
        ...createMoveActions(t, circuitIndex, draft.circuits.length, (toIndex) =>
          dispatchEdit({ type: 'moveCircuit', circuitKey, toIndex }),
        ),
        {
          label: t('common.duplicate'),
          icon: 'copy-outline',
          onSelect: () => dispatchEdit({ type: 'duplicateCircuit', circuitKey }),
        },
        {
          label: t('common.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onSelect: () => dispatchEdit({ type: 'deleteCircuit', circuitKey }),
        },
      ]}
      onClose={() => showOverlay(null)}
    />
  );
}

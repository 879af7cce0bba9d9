import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEditorActions, type EditorPanel } from '@/context/EditorContext';
import type { CircuitChanges } from '@/core/draft/circuitEdits';
import type { DraftCircuit } from '@/core/draft/draft';
import { LIMITS } from '@/core/limits';
import type { ValidationIssue } from '@/core/validation/issue';
import { SPACE } from '@/theme/metrics';
import { RestField } from '../timing/RestField';
import { ActionButton } from '../ui/ActionButton';
import { renderFieldError } from '../ui/FieldError';
import { layout } from '../ui/layoutStyles';
import { NumberField } from '../ui/NumberField';
import { useSurfaceStyles } from '../ui/Surface';
import { ToggleChip } from '../ui/ToggleChip';
import { CircuitNamePanel } from './CircuitNamePanel';
import { CircuitTimingPanel } from './CircuitTimingPanel';
import { editorStyles } from './editorStyles';

interface CircuitFooterRowProps {
  circuit: DraftCircuit;
  openPanelType: EditorPanel['type'] | null;
  issues: readonly ValidationIssue[];
}

export const CircuitFooterRow = memo(function CircuitFooterRow({
  circuit,
  openPanelType,
  issues,
}: CircuitFooterRowProps) {
  const { t } = useTranslation();
  const { dispatchEdit, showOverlay, togglePanel } = useEditorActions();
  const surface = useSurfaceStyles();
  const { key: circuitKey, items } = circuit;
  const updateCircuit = (changes: CircuitChanges, isTyping?: boolean) =>
    dispatchEdit({ type: 'updateCircuit', circuitKey, changes }, isTyping);

  // The key resets the fields' state and focus when the list recycles this row.
  return (
    <View key={circuitKey} style={[surface.bottom, editorStyles.fields, styles.footer]}>
      {renderFieldError(issues, 'items')}
      <ActionButton
        variant="dashed"
        icon="add"
        label={t('editor.addExercises')}
        onPress={() => showOverlay({ type: 'addExercises', circuitKey })}
      />
      <NumberField
        label={t('timing.rounds')}
        value={circuit.rounds}
        range={LIMITS.rounds}
        error={renderFieldError(issues, 'rounds')}
        onChange={(rounds, isTyping) => updateCircuit({ rounds }, isTyping)}
      />
      <RestField
        label={t(items.length === 1 ? 'timing.rest' : 'timing.restBetweenRounds')}
        unusedReason={circuit.rounds === 1 ? t('editor.unusedRoundRest') : undefined}
        value={circuit.restBetweenRoundsSec}
        error={renderFieldError(issues, 'restBetweenRoundsSec')}
        onChange={(restBetweenRoundsSec, isTyping) => updateCircuit({ restBetweenRoundsSec }, isTyping)}
      />
      <View style={layout.wrapRow}>
        {items.length > 0 && (
          <ToggleChip
            role="button"
            icon="timer-outline"
            label={t('editor.timingForAll')}
            isActive={openPanelType === 'timing'}
            onPress={() => togglePanel({ type: 'timing', key: circuitKey })}
          />
        )}
        <ToggleChip
          role="button"
          icon="pricetag-outline"
          label={t('editor.nameCircuit')}
          isActive={openPanelType === 'name'}
          onPress={() => togglePanel({ type: 'name', key: circuitKey })}
        />
      </View>
      {openPanelType === 'timing' && items.length > 0 && <CircuitTimingPanel circuit={circuit} />}
      {openPanelType === 'name' && (
        <CircuitNamePanel
          name={circuit.name}
          error={renderFieldError(issues, 'name')}
          onChange={(name, isTyping) => updateCircuit({ name }, isTyping)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  footer: { paddingBottom: SPACE.md },
});

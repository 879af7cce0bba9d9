import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEditorActions } from '@/context/EditorContext';
import type { DraftCircuit } from '@/core/draft/draft';
import type { ValidationIssue } from '@/core/validation/issue';
import { getRestAfterCircuitSec } from '@/core/workout/steps';
import { SPACE } from '@/theme/metrics';
import { RestField } from '../timing/RestField';
import { ActionButton } from '../ui/ActionButton';
import { renderFieldError } from '../ui/FieldError';
import { editorStyles } from './editorStyles';

interface CircuitGapRowProps {
  circuit: DraftCircuit;
  issues: readonly ValidationIssue[];
}

/** The rest between `circuit` and the next one. */
export const CircuitGapRow = memo(function CircuitGapRow({ circuit, issues }: CircuitGapRowProps) {
  const { t } = useTranslation();
  const { dispatchEdit } = useEditorActions();
  const restSec = getRestAfterCircuitSec(circuit);
  const changeRest = (restAfterCircuitSec: number | null, isTyping?: boolean) =>
    dispatchEdit(
      { type: 'updateCircuit', circuitKey: circuit.key, changes: { restAfterCircuitSec } },
      isTyping,
    );

  return (
    <View key={circuit.key} style={[editorStyles.fields, styles.gap]}>
      <RestField
        label={t('timing.restBeforeNextCircuit')}
        hint={circuit.restAfterCircuitSec === null ? t('editor.followsRoundRest') : undefined}
        value={restSec}
        error={renderFieldError(issues, 'restAfterCircuitSec')}
        onChange={changeRest}
      />
      {circuit.rounds > 1 && restSec !== circuit.restBetweenRoundsSec && (
        <ActionButton
          variant="text"
          label={t('editor.useRoundRest')}
          style={styles.reset}
          onPress={() => changeRest(null)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  gap: { gap: 0, paddingVertical: SPACE.md },
  reset: { alignSelf: 'flex-end' },
});

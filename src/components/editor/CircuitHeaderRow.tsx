import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEditorActions } from '@/context/EditorContext';
import type { DraftCircuit } from '@/core/draft/draft';
import { formatClock } from '@/core/text/formatClock';
import { formatCircuitName, joinCaption } from '@/i18n/formatProgram';
import { SPACE } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layoutStyles';
import { useSurfaceStyles } from '../ui/Surface';
import { Touchable } from '../ui/Touchable';
import { DragHandle } from './DragHandle';
import { editorStyles } from './editorStyles';

interface CircuitHeaderRowProps {
  rowKey: string;
  circuit: DraftCircuit;
  circuitIndex: number;
  durationSec: number | undefined;
  isCollapsed: boolean;
}

export const CircuitHeaderRow = memo(function CircuitHeaderRow({
  rowKey,
  circuit,
  circuitIndex,
  durationSec,
  isCollapsed,
}: CircuitHeaderRowProps) {
  const { t } = useTranslation();
  const { showOverlay, toggleCircuit } = useEditorActions();
  const surface = useSurfaceStyles();
  const name = formatCircuitName(t, circuit.name, circuitIndex);
  const summary = joinCaption(
    isCollapsed && t('circuit.exerciseCount', { count: circuit.items.length }),
    t('circuit.roundCount', { count: circuit.rounds }),
    durationSec !== undefined && durationSec > 0 && formatClock(durationSec),
  );
  const showMenu = () => showOverlay({ type: 'circuitMenu', circuitKey: circuit.key });

  return (
    <View style={[surface.top, isCollapsed && surface.bottom, editorStyles.rowWithHandle]}>
      <Touchable
        label={`${name}, ${summary}`}
        aria-expanded={!isCollapsed}
        haptic="light"
        style={[layout.row, styles.toggle]}
        onPress={() => toggleCircuit(circuit.key)}
      >
        <Icon name={isCollapsed ? 'chevron-forward' : 'chevron-down'} tone="faint" />
        <View style={styles.text}>
          <Badge variant="accent" text={name} />
          <AppText variant="caption" tone="secondary">
            {summary}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        tone="secondary"
        label={t('common.optionsFor', { name })}
        onPress={showMenu}
      />
      <DragHandle rowKey={rowKey} name={name} onPress={showMenu} />
    </View>
  );
});

const styles = StyleSheet.create({
  toggle: { flex: 1, paddingVertical: SPACE.sm + 2 },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Circuit } from '@/core/program/program';
import { formatClock } from '@/core/text/formatClock';
import { formatCircuitName, joinCaption } from '@/i18n/formatProgram';
import { SPACE } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { layout } from '../ui/layoutStyles';
import { useSurfaceStyles } from '../ui/Surface';

interface CircuitHeadingProps {
  circuit: Circuit;
  circuitIndex: number;
  durationSec: number;
}

export function CircuitHeading({ circuit, circuitIndex, durationSec }: CircuitHeadingProps) {
  const { t } = useTranslation();
  const surface = useSurfaceStyles();
  return (
    <View accessible role="heading" style={[surface.top, layout.wrapRow, styles.heading]}>
      <Badge variant="accent" text={formatCircuitName(t, circuit.name, circuitIndex)} />
      <AppText variant="captionStrong" tone="secondary">
        {joinCaption(t('circuit.roundCount', { count: circuit.rounds }), formatClock(durationSec))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', padding: SPACE.md, paddingBottom: SPACE.sm },
});

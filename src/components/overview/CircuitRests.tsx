import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Circuit } from '@/core/program/program';
import { getRestAfterCircuitSec } from '@/core/workout/steps';
import { SPACE } from '@/theme/metrics';
import { IconCaption } from '../ui/IconCaption';
import { useSurfaceStyles } from '../ui/Surface';

/** Closes a circuit's card with its round rest, followed by the rest before the next circuit. */
export function CircuitRests({ circuit, isLastCircuit }: { circuit: Circuit; isLastCircuit: boolean }) {
  const { t } = useTranslation();
  const surface = useSurfaceStyles();
  return (
    <View>
      <View style={[surface.bottom, styles.roundRest]}>
        {circuit.rounds > 1 && (
          <IconCaption
            tone="rest"
            icon="repeat-outline"
            text={t('circuit.roundRest', { count: circuit.restBetweenRoundsSec })}
          />
        )}
      </View>
      {!isLastCircuit && (
        <View style={styles.circuitRest}>
          <IconCaption
            tone="rest"
            icon="arrow-down-outline"
            text={t('circuit.circuitRest', { count: getRestAfterCircuitSec(circuit) })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  roundRest: { paddingHorizontal: SPACE.md, paddingTop: SPACE.xs, paddingBottom: SPACE.sm + SPACE.xs },
  circuitRest: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm + SPACE.xs },
});

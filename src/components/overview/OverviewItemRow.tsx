import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getElementAt } from '@/core/collections';
import type { Exercise } from '@/core/exercise/exercise';
import type { Circuit } from '@/core/program/program';
import { useLocalize } from '@/hooks/ui/useLanguage';
import { formatItemAmount, formatItemRest, joinCaption } from '@/i18n/formatProgram';
import { SPACE } from '@/theme/metrics';
import { ExerciseRow } from '../library/ExerciseRow';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layoutStyles';
import { useSurfaceStyles } from '../ui/Surface';

interface OverviewItemRowProps {
  circuit: Circuit;
  itemIndex: number;
  exercise: Exercise;
  isNewExercise: boolean;
  onPress: () => void;
  onSwap?: () => void;
}

export function OverviewItemRow({
  circuit,
  itemIndex,
  exercise,
  isNewExercise,
  onPress,
  onSwap,
}: OverviewItemRowProps) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const surface = useSurfaceStyles();
  const item = getElementAt(circuit.items, itemIndex);
  const playsItemRest = itemIndex < circuit.items.length - 1;

  return (
    <View style={[surface.middle, styles.row]}>
      <ExerciseRow
        testID="program.item"
        exercise={exercise}
        caption={joinCaption(
          formatItemAmount(t, item, circuit.rounds),
          playsItemRest && formatItemRest(t, item.restAfterSec),
        )}
        note={item.note}
        badge={isNewExercise ? t('generator.newExercise') : undefined}
        style={layout.fill}
        onPress={onPress}
      >
        {!onSwap && <Icon name="chevron-forward" tone="faint" />}
      </ExerciseRow>
      {onSwap && (
        <IconButton
          icon="swap-horizontal-outline"
          tone="accent"
          label={t('picker.swapTitle', { name: localize(exercise.name) })}
          onPress={onSwap}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.md, paddingRight: SPACE.sm },
});

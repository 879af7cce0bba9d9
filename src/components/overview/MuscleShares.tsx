import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ExercisesById } from '@/core/exercise/exercise';
import { listMuscleShares } from '@/core/program/muscleShares';
import type { Circuit } from '@/core/program/program';
import { AppText } from '../ui/AppText';
import { layout } from '../ui/layoutStyles';
import { ProgressBar } from '../ui/ProgressBar';
import { Section } from '../ui/Section';

export function MuscleShares({
  circuits,
  exercisesById,
}: {
  circuits: Circuit[];
  exercisesById: ExercisesById;
}) {
  const { t } = useTranslation();
  return (
    <Section title={t('programs.muscleShares')}>
      {listMuscleShares(circuits, exercisesById).map(({ muscleGroup, percent }) => (
        <View key={muscleGroup} style={layout.tightColumn}>
          <View aria-hidden style={layout.row}>
            <AppText variant="label" style={layout.fill}>
              {t(`muscleGroups.${muscleGroup}`)}
            </AppText>
            <AppText variant="label" tone="secondary">
              {t('units.percent', { percent })}
            </AppText>
          </View>
          <ProgressBar label={t(`muscleGroups.${muscleGroup}`)} percent={percent} />
        </View>
      ))}
    </Section>
  );
}

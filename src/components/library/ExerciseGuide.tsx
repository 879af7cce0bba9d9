import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Exercise } from '@/core/exercise/exercise';
import { useLocalize } from '@/hooks/ui/useLanguage';
import { formatAmount } from '@/i18n/formatProgram';
import { CueList } from '../figure/CueList';
import { FigureViewer } from '../figure/FigureViewer';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { IconCaption } from '../ui/IconCaption';
import { layout } from '../ui/layoutStyles';
import { Section } from '../ui/Section';

/** The 3D demo, description and cues of an exercise. */
export function ExerciseGuide({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const description = localize(exercise.description);
  const cues = localize(exercise.cues);
  const { traits } = exercise;

  return (
    <>
      <View>
        <FigureViewer exercise={exercise} testID="exercise.figure" />
        <IconCaption icon="swap-horizontal-outline" tone="faint" text={t('figure.rotateHint')} />
      </View>
      <View style={layout.looseColumn}>
        <View style={layout.wrapRow}>
          <Badge variant="accent" text={t(`muscleGroups.${exercise.muscleGroup}`)} />
          <Badge text={traits ? t(`levels.${traits.level}`) : t('exercise.personal')} />
          <Badge text={formatAmount(t, exercise.defaultMode, exercise.defaultValue)} />
          {traits?.oneSided && <Badge text={t('timing.eachSide')} />}
        </View>
        {description !== '' && <AppText>{description}</AppText>}
      </View>
      {cues.length > 0 && (
        <Section title={t('exercise.cues')}>
          <CueList cues={cues} />
        </Section>
      )}
    </>
  );
}

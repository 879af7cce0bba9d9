import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useExercisesById } from '@/context/ExercisesContext';
import { addNewExercises, getShownContent, swapPreviewItem, toggleChanges } from '@/core/ai/programPreview';
import type { Exercise } from '@/core/exercise/exercise';
import type { ItemPosition } from '@/core/program/program';
import { ExerciseDemoModal } from '../library/ExerciseDemoModal';
import { SwapExercisePicker } from '../library/SwapExercisePicker';
import { ProgramOverview } from '../overview/ProgramOverview';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layoutStyles';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { CheckReport } from './CheckReport';
import { PreviewActions, type PreviewProps } from './PreviewActions';
import { ResultPager } from './ResultPager';

export const PreviewScreen = memo(function PreviewScreen({ generator, preview, onSaved }: PreviewProps) {
  const { t } = useTranslation();
  const library = useExercisesById();
  const exercisesById = useMemo(
    () => addNewExercises(library, preview.newExercises),
    [library, preview.newExercises],
  );
  const [demoExercise, setDemoExercise] = useState<Exercise | null>(null);
  const [swap, setSwap] = useState<{ position: ItemPosition; from: Exercise } | null>(null);
  const { previewIndex, previewCount, replacePreview } = generator;

  return (
    <Screen>
      <StackHeader title={t('generator.previewTitle')}>
        <IconButton
          icon="options-outline"
          label={t('generator.editRequest')}
          onPress={() => generator.showView('request')}
        />
      </StackHeader>
      {previewCount > 1 && (
        <ResultPager index={previewIndex} count={previewCount} onSelect={generator.selectPreview} />
      )}
      <View key={previewIndex} testID="generator.preview" style={layout.fill}>
        <ProgramOverview
          content={getShownContent(preview)}
          origin="ai"
          exercisesById={exercisesById}
          header={
            <CheckReport
              preview={preview}
              exercisesById={exercisesById}
              onToggleChanges={() => replacePreview(toggleChanges(preview))}
            />
          }
          footer={
            <AppText variant="caption" tone="faint">
              {t('generator.notMedicalAdvice')}
            </AppText>
          }
          onOpenExercise={setDemoExercise}
          onSwapItem={(position, from) => setSwap({ position, from })}
        />
      </View>
      <PreviewActions generator={generator} preview={preview} onSaved={onSaved} />
      {demoExercise && <ExerciseDemoModal exercise={demoExercise} onClose={() => setDemoExercise(null)} />}
      {swap && (
        <SwapExercisePicker
          exercise={swap.from}
          onPick={(to) => {
            replacePreview(swapPreviewItem(preview, swap.position, swap.from, to));
            setSwap(null);
          }}
          onClose={() => setSwap(null)}
        />
      )}
    </Screen>
  );
});

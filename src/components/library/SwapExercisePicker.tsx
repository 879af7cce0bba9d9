import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useExercisesById } from '@/context/ExercisesContext';
import type { Exercise } from '@/core/exercise/exercise';
import { listRelatives, listSimilarExercises } from '@/core/exercise/relatives';
import { useLocalize } from '@/hooks/ui/useLanguage';
import { ExercisePicker } from './ExercisePicker';

const SUGGESTIONS_PER_SECTION = 3;

interface SwapExercisePickerProps {
  exercise: Exercise;
  onPick: (replacement: Exercise) => void;
  onClose: () => void;
}

export function SwapExercisePicker({ exercise, onPick, onClose }: SwapExercisePickerProps) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const exercisesById = useExercisesById();
  const suggestions = useMemo(() => {
    const easier = listRelatives(exercise, 'easierIds', exercisesById);
    const harder = listRelatives(exercise, 'harderIds', exercisesById);
    const similar = listSimilarExercises(exercise, exercisesById).filter(
      (other) => !easier.includes(other) && !harder.includes(other),
    );
    return [
      { title: t('picker.easier'), exercises: easier.slice(0, SUGGESTIONS_PER_SECTION) },
      { title: t('picker.harder'), exercises: harder.slice(0, SUGGESTIONS_PER_SECTION) },
      { title: t('picker.similar'), exercises: similar.slice(0, SUGGESTIONS_PER_SECTION) },
    ];
  }, [exercise, exercisesById, t]);

  const title = t('picker.swapTitle', { name: localize(exercise.name) });
  return <ExercisePicker title={title} suggestions={suggestions} onPick={onPick} onClose={onClose} />;
}

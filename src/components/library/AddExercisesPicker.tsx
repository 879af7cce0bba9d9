import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useExercisesById } from '@/context/ExercisesContext';
import { toggleElement } from '@/core/collections';
import { getExercise, type Exercise } from '@/core/exercise/exercise';
import { useRecentExerciseIds } from '@/hooks/data/exerciseQueries';
import { ActionButton } from '../ui/ActionButton';
import { BottomBar } from '../ui/BottomBar';
import { ExercisePicker } from './ExercisePicker';

interface AddExercisesPickerProps {
  onAdd: (exercises: Exercise[]) => void;
  onClose: () => void;
}

export function AddExercisesPicker({ onAdd, onClose }: AddExercisesPickerProps) {
  const { t } = useTranslation();
  const exercisesById = useExercisesById();
  const { data: recentIds, isPending } = useRecentExerciseIds();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const toggleExercise = useCallback(
    ({ id }: Exercise) => setSelectedIds((ids) => toggleElement(ids, id)),
    [],
  );
  const suggestions = useMemo(
    () => [
      { title: t('picker.recent'), exercises: (recentIds ?? []).map((id) => getExercise(exercisesById, id)) },
    ],
    [recentIds, exercisesById, t],
  );
  const count = selectedIds.length;

  // Opening earlier would shift the rows under the finger when the recent exercises arrive.
  if (isPending) return null;
  return (
    <ExercisePicker
      title={t('editor.addExercises')}
      suggestions={suggestions}
      selectedIds={selectedIds}
      onPick={toggleExercise}
      onClose={onClose}
    >
      <BottomBar>
        <ActionButton
          label={count === 0 ? t('picker.choose') : t('picker.add', { count })}
          disabled={count === 0}
          onPress={() => onAdd(selectedIds.map((id) => getExercise(exercisesById, id)))}
        />
      </BottomBar>
    </ExercisePicker>
  );
}

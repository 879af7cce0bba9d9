import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exercise } from '@/core/exercise/exercise';
import { FullScreenModal } from '../ui/FullScreenModal';
import { IconButton } from '../ui/IconButton';
import { ExerciseDemoModal } from './ExerciseDemoModal';
import { ExerciseEditorModal } from './ExerciseEditorModal';
import { ExerciseList, type ExerciseSection } from './ExerciseList';
import { PickerRow } from './PickerRow';

interface ExercisePickerProps extends PropsWithChildren {
  title: string;
  suggestions: ExerciseSection[];
  /** In the order of choosing. Omit for a single choice. */
  selectedIds?: string[];
  /** Also called with an exercise that was just created here. */
  onPick: (exercise: Exercise) => void;
  onClose: () => void;
}

/** `children` are pinned below the list. */
export function ExercisePicker({
  title,
  suggestions,
  selectedIds,
  onPick,
  onClose,
  children,
}: ExercisePickerProps) {
  const { t } = useTranslation();
  const [demoExercise, setDemoExercise] = useState<Exercise | null>(null);
  const [newExerciseName, setNewExerciseName] = useState<string | null>(null);

  return (
    <FullScreenModal
      title={title}
      headerAction={
        <IconButton
          icon="add"
          tone="accent"
          label={t('exercise.newTitle')}
          onPress={() => setNewExerciseName('')}
        />
      }
      onClose={onClose}
    >
      <ExerciseList
        suggestions={suggestions}
        renderExercise={(exercise) => (
          <PickerRow
            exercise={exercise}
            selectionIndex={selectedIds?.indexOf(exercise.id)}
            onPick={onPick}
            onShowDemo={setDemoExercise}
          />
        )}
        onCreate={setNewExerciseName}
      />
      {children}
      {demoExercise && <ExerciseDemoModal exercise={demoExercise} onClose={() => setDemoExercise(null)} />}
      {newExerciseName !== null && (
        <ExerciseEditorModal
          initialName={newExerciseName}
          onSaved={onPick}
          onClose={() => setNewExerciseName(null)}
        />
      )}
    </FullScreenModal>
  );
}

import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExerciseEditorModal } from '@/components/library/ExerciseEditorModal';
import { ExerciseList } from '@/components/library/ExerciseList';
import { LibraryRow } from '@/components/library/LibraryRow';
import { FLOATING_BUTTON_SIZE } from '@/components/ui/FloatingActions';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { ExercisesContext } from '@/context/ExercisesContext';
import type { Exercise } from '@/core/exercise/exercise';
import { useExercisesQuery } from '@/hooks/data/exerciseQueries';

function openExercise(exercise: Exercise) {
  router.navigate(`/exercises/${exercise.id}`);
}

function renderExercise(exercise: Exercise) {
  return (
    <LibraryRow exercise={exercise} onPress={() => openExercise(exercise)}>
      <Icon name="chevron-forward" tone="faint" />
    </LibraryRow>
  );
}

export default function LibraryRoute() {
  const { t } = useTranslation();
  const exercisesQuery = useExercisesQuery();
  const [newExerciseName, setNewExerciseName] = useState<string | null>(null);
  const addButton = (
    <IconButton
      icon="add"
      variant="accent"
      size={FLOATING_BUTTON_SIZE}
      label={t('exercise.newTitle')}
      onPress={() => setNewExerciseName('')}
    />
  );

  return (
    <Screen isTab>
      <TabHeader title={t('library.title')} />
      {exercisesQuery.data ? (
        <ExercisesContext value={exercisesQuery.data}>
          <ExerciseList
            hasSourceFilter
            floatingButton={addButton}
            renderExercise={renderExercise}
            onCreate={setNewExerciseName}
          />
        </ExercisesContext>
      ) : (
        <QueryStatus query={exercisesQuery} />
      )}
      {newExerciseName !== null && (
        <ExerciseEditorModal
          initialName={newExerciseName}
          onSaved={openExercise}
          onClose={() => setNewExerciseName(null)}
        />
      )}
    </Screen>
  );
}

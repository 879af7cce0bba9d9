import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exercise } from '@/core/exercise/exercise';
import { useLocalize } from '@/hooks/ui/useLanguage';
import { ActionButton } from '../ui/ActionButton';
import { BottomBar } from '../ui/BottomBar';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';
import { StackHeader } from '../ui/StackHeader';
import { DeleteExerciseDialog } from './DeleteExerciseDialog';
import { ExerciseEditorModal } from './ExerciseEditorModal';
import { ExerciseGuide } from './ExerciseGuide';

export function ExerciseDetail({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const [overlay, setOverlay] = useState<'edit' | 'delete' | null>(null);
  const isPersonal = exercise.source === 'user';
  const closeOverlay = () => setOverlay(null);

  return (
    <Screen>
      <StackHeader title={localize(exercise.name)}>
        {isPersonal && (
          <IconButton icon="create-outline" label={t('common.edit')} onPress={() => setOverlay('edit')} />
        )}
        {isPersonal && (
          <IconButton
            icon="trash-outline"
            tone="danger"
            label={t('common.delete')}
            onPress={() => setOverlay('delete')}
          />
        )}
      </StackHeader>
      <ScrollBody>
        <ExerciseGuide exercise={exercise} />
      </ScrollBody>
      {isPersonal && (
        <BottomBar>
          <ActionButton
            icon="film-outline"
            label={t('studio.title')}
            onPress={() => router.navigate(`/exercises/${exercise.id}/studio`)}
          />
        </BottomBar>
      )}
      {overlay === 'edit' && <ExerciseEditorModal exercise={exercise} onClose={closeOverlay} />}
      {overlay === 'delete' && <DeleteExerciseDialog exercise={exercise} onClose={closeOverlay} />}
    </Screen>
  );
}

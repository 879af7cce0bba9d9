import { useTranslation } from 'react-i18next';
import type { Exercise } from '@/core/exercise/exercise';
import { useDeleteExercise, useReferencingProgramNames } from '@/hooks/data/exerciseQueries';
import { useLocalize } from '@/hooks/ui/useLanguage';
import { navigateBack } from '@/lib/navigation';
import { AppText } from '../ui/AppText';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { MessageDialog } from '../ui/MessageDialog';

export function DeleteExerciseDialog({ exercise, onClose }: { exercise: Exercise; onClose: () => void }) {
  const { t } = useTranslation();
  const name = useLocalize()(exercise.name);
  const programNames = useReferencingProgramNames(exercise.id);
  const deleteExercise = useDeleteExercise(exercise.id, () => {
    onClose();
    navigateBack();
  });

  if (programNames.isPending) return null;
  if (programNames.isError) {
    return (
      <MessageDialog title={t('faults.load.title')} message={t('faults.load.message')} onClose={onClose} />
    );
  }
  if (programNames.data.length > 0) {
    const message = t('exercise.inUseMessage', { name, count: programNames.data.length });
    return (
      <MessageDialog title={t('exercise.inUseTitle')} message={message} onClose={onClose}>
        <AppText variant="bodyStrong">
          {programNames.data.map((programName) => programName || t('programs.untitled')).join('\n')}
        </AppText>
      </MessageDialog>
    );
  }
  return (
    <ConfirmDialog
      title={t('common.deleteTitle', { name })}
      message={t('exercise.deleteMessage')}
      confirmLabel={t('common.delete')}
      hasFailed={deleteExercise.isError}
      onConfirm={() => deleteExercise.mutate()}
      onCancel={onClose}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { useDeleteProgram } from '@/hooks/data/programQueries';
import type { NamedProgram } from '@/hooks/programs/useProgramActions';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface DeleteProgramDialogProps {
  program: NamedProgram;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteProgramDialog({ program, onClose, onDeleted }: DeleteProgramDialogProps) {
  const { t } = useTranslation();
  const deleteProgram = useDeleteProgram(program.id, () => {
    onClose();
    onDeleted?.();
  });
  return (
    <ConfirmDialog
      title={t('common.deleteTitle', { name: program.name })}
      message={t('programs.deleteMessage')}
      confirmLabel={t('common.delete')}
      hasFailed={deleteProgram.isError}
      onConfirm={() => deleteProgram.mutate()}
      onCancel={onClose}
    />
  );
}

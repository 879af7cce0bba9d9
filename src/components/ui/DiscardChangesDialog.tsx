import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardChangesDialogProps {
  hasFailed?: boolean;
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardChangesDialog({ hasFailed, onDiscard, onCancel }: DiscardChangesDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      hasFailed={hasFailed}
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}

import { useTranslation } from 'react-i18next';
import type { DismissalProps } from '@/hooks/ui/useModalDismissal';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardChangesDialogProps extends DismissalProps {
  hasFailed?: boolean;
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardChangesDialog({ onDiscard, ...dialogProps }: DiscardChangesDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={onDiscard}
      {...dialogProps}
    />
  );
}

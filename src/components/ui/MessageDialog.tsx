import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
import { Dialog } from './Dialog';

interface MessageDialogProps extends PropsWithChildren {
  title: string;
  message: string;
  onClose: () => void;
}

export function MessageDialog({ children, ...dialogProps }: MessageDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog {...dialogProps}>
      {children}
      <ActionButton label={t('common.ok')} onPress={dialogProps.onClose} />
    </Dialog>
  );
}

import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DismissalProps } from '@/hooks/ui/useModalDismissal';
import { ActionButton } from './ActionButton';
import { Dialog } from './Dialog';
import { layout } from './layoutStyles';
import { SaveErrorNotice } from './SaveErrorNotice';

interface ConfirmDialogProps extends PropsWithChildren, DismissalProps {
  title: string;
  message?: string;
  confirmLabel: string;
  confirmVariant?: 'danger' | 'primary';
  cancelLabel?: string;
  /** Whether the write that `onConfirm` started has failed. */
  hasFailed?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel,
  hasFailed,
  onConfirm,
  onCancel,
  children,
  ...dismissalProps
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog title={title} message={message} onClose={onCancel} {...dismissalProps}>
      {children}
      {hasFailed && <SaveErrorNotice onRetry={onConfirm} />}
      <View style={layout.wrapRow}>
        <ActionButton
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          style={layout.grow}
          onPress={onCancel}
        />
        <ActionButton variant={confirmVariant} label={confirmLabel} style={layout.grow} onPress={onConfirm} />
      </View>
    </Dialog>
  );
}

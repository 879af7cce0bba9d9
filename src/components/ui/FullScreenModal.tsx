import type { ReactNode } from 'react';
import { BaseModal, type ModalProps } from './BaseModal';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

interface FullScreenModalProps extends ModalProps {
  headerAction?: ReactNode;
}

/** A full screen on top of the current route, which keeps its state. */
export function FullScreenModal({ headerAction, children, ...modalProps }: FullScreenModalProps) {
  return (
    <BaseModal {...modalProps}>
      <Screen>
        <StackHeader title={modalProps.title} onBack={modalProps.onClose}>
          {headerAction}
        </StackHeader>
        {children}
      </Screen>
    </BaseModal>
  );
}

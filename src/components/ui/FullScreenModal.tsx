import type { PropsWithChildren, ReactNode } from 'react';
import { Modal } from 'react-native';
import { ScrollContainerContext } from '@/context/ScrollContainerContext';
import { useReducedMotion } from '@/context/ReducedMotionContext';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

interface FullScreenModalProps extends PropsWithChildren {
  title: string;
  headerAction?: ReactNode;
  onClose: () => void;
}

/** A full screen on top of the current route, which keeps its state. */
export function FullScreenModal({ title, headerAction, onClose, children }: FullScreenModalProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <Screen>
        <StackHeader title={title} onBack={onClose}>
          {headerAction}
        </StackHeader>
        <ScrollContainerContext value={null}>{children}</ScrollContainerContext>
      </Screen>
    </Modal>
  );
}

import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { ScrollContainerContext } from '@/context/ScrollContainerContext';
import { useReducedMotion } from '@/context/ReducedMotionContext';
import type { DismissalProps } from '@/hooks/ui/useModalDismissal';
import { layout } from './layoutStyles';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

interface FullScreenModalProps extends PropsWithChildren, DismissalProps {
  title: string;
  headerAction?: ReactNode;
  onClose: () => void;
}

/** A full screen on top of the current route, which keeps its state. */
export function FullScreenModal({
  title,
  headerAction,
  isVisible = true,
  onClose,
  onDismiss,
  children,
}: FullScreenModalProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isVisible}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <View collapsable={false} style={layout.fill} onAccessibilityEscape={onClose}>
        <Screen>
          <StackHeader title={title} onBack={onClose}>
            {headerAction}
          </StackHeader>
          <ScrollContainerContext value={null}>{children}</ScrollContainerContext>
        </Screen>
      </View>
    </Modal>
  );
}

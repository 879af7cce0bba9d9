import type { PropsWithChildren } from 'react';
import { Modal, View } from 'react-native';
import { useReducedMotion } from '@/context/ReducedMotionContext';
import { ScrollContainerContext } from '@/context/ScrollContainerContext';
import type { DismissalProps } from '@/hooks/ui/useModalDismissal';
import { layout } from './layoutStyles';

export interface ModalProps extends PropsWithChildren, DismissalProps {
  title: string;
  /** Called on system Back and on the screen reader's escape gesture. */
  onClose: () => void;
}

/** An edge-to-edge modal whose fields do not scroll the screen under it. */
export function BaseModal({ title, isVisible = true, onClose, onDismiss, children }: ModalProps) {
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
      {/* View flattening would move the content out of this view, and the escape gesture would miss it. */}
      <View collapsable={false} style={layout.fill} onAccessibilityEscape={onClose}>
        <ScrollContainerContext value={null}>{children}</ScrollContainerContext>
      </View>
    </Modal>
  );
}

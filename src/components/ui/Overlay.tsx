import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollContainerContext } from '@/context/ScrollContainerContext';
import { useReducedMotion } from '@/context/ReducedMotionContext';
import type { DismissalProps } from '@/hooks/ui/useModalDismissal';
import { createStyleHook } from '@/theme/createStyleHook';
import { SPACE } from '@/theme/metrics';

export interface OverlayProps extends PropsWithChildren, DismissalProps {
  title: string;
  /** Called on a backdrop press, system Back or the screen reader's escape gesture. */
  onClose: () => void;
}

/** The modal and backdrop behind dialogs and sheets. */
export function Overlay({
  title,
  position,
  isVisible = true,
  onClose,
  onDismiss,
  children,
}: OverlayProps & { position: 'center' | 'flex-end' }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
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
      <KeyboardAvoidingView
        behavior="padding"
        collapsable={false}
        style={styles.backdrop}
        onAccessibilityEscape={onClose}
      >
        <View style={[styles.content, { justifyContent: position, paddingTop: insets.top + SPACE.md }]}>
          <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
          <ScrollContainerContext value={null}>{children}</ScrollContainerContext>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook((palette) => ({
  backdrop: { flex: 1, backgroundColor: palette.backdrop },
  content: { flex: 1, alignItems: 'center' },
}));

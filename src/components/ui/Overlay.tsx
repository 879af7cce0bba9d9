import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '@/theme/createStyleHook';
import { SPACE } from '@/theme/metrics';
import { BaseModal, type ModalProps } from './BaseModal';

interface OverlayProps extends ModalProps {
  position: 'center' | 'flex-end';
}

/** The backdrop behind dialogs and sheets. Pressing it calls `onClose`. */
export function Overlay({ position, children, ...modalProps }: OverlayProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <BaseModal {...modalProps}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View style={[styles.content, { justifyContent: position, paddingTop: insets.top + SPACE.md }]}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={modalProps.onClose}
          />
          {children}
        </View>
      </KeyboardAvoidingView>
    </BaseModal>
  );
}

const useStyles = createStyleHook((palette) => ({
  backdrop: { flex: 1, backgroundColor: palette.backdrop },
  content: { flex: 1, alignItems: 'center' },
}));

import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACE } from '@/theme/metrics';
import { AppText } from './AppText';
import type { ModalProps } from './BaseModal';
import { Overlay } from './Overlay';

interface DialogProps extends ModalProps {
  message?: string;
}

export function Dialog({ title, message, children, ...modalProps }: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay title={title} position="center" {...modalProps}>
      <View style={[styles.dialog, { marginBottom: insets.bottom + SPACE.md }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {message !== undefined && <AppText tone="secondary">{message}</AppText>}
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createStyleHook((palette) => ({
  dialog: {
    flexShrink: 1,
    width: '90%',
    maxWidth: 400,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.card,
  },
  content: { gap: SPACE.md, padding: SPACE.lg },
}));

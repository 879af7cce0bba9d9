import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '@/theme/createStyleHook';
import { GUTTER, MAX_CONTENT_WIDTH, RADIUS, SPACE } from '@/theme/metrics';
import { AppText } from './AppText';
import type { ModalProps } from './BaseModal';
import { IconButton } from './IconButton';
import { layout } from './layoutStyles';
import { Overlay } from './Overlay';

export function Sheet({ children, ...modalProps }: ModalProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay position="flex-end" {...modalProps}>
      <View style={styles.sheet}>
        <View style={styles.header}>
          <AppText role="heading" variant="heading" numberOfLines={2} style={layout.fill}>
            {modalProps.title}
          </AppText>
          <IconButton icon="close" tone="secondary" label={t('common.close')} onPress={modalProps.onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[layout.gutter, { paddingBottom: insets.bottom + SPACE.md }]}
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createStyleHook((palette) => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: GUTTER - SPACE.sm,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
  },
}));

import { Children, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { navigateBack } from '@/lib/navigation';
import { IS_NARROW_PHONE, MIN_TARGET_SIZE, SPACE } from '@/theme/metrics';
import { FIXED_LAYOUT_FONT_SCALE } from '@/theme/textStyles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layout } from './layoutStyles';

interface StackHeaderProps extends PropsWithChildren {
  title: string;
  onBack?: () => void;
}

/** `children` are the trailing icon buttons. */
export function StackHeader({ title, onBack = navigateBack, children }: StackHeaderProps) {
  const { t } = useTranslation();
  // Equal sides center the title. A narrow phone gives the leading side's spare width to the title.
  const sideWidth = MIN_TARGET_SIZE * Math.max(1, Children.toArray(children).length);

  return (
    <View style={styles.header}>
      <View style={{ width: IS_NARROW_PHONE ? MIN_TARGET_SIZE : sideWidth }}>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
      </View>
      <AppText
        role="heading"
        variant="bodyStrong"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        style={layout.fill}
      >
        {title}
      </AppText>
      <View style={[styles.actions, { width: sideWidth }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  actions: { flexDirection: 'row' },
});

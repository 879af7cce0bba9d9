import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '@/theme/createStyleHook';
import { MAX_CONTENT_WIDTH } from '@/theme/metrics';

interface ScreenProps extends PropsWithChildren {
  /** The tab bar already covers the bottom inset. */
  isTab?: boolean;
}

/** A centered column that stays clear of the system bars and the keyboard. */
export function Screen({ isTab = false, children }: ScreenProps) {
  const styles = useStyles();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const paddingBottom = isTab ? 0 : bottom;

  // Edge-to-edge Android does not resize the window for the keyboard, so both platforms need padding.
  // The negative offset reclaims the bottom inset, which the keyboard covers.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-paddingBottom} style={styles.page}>
      <View
        style={[styles.column, { paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom }]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
}));

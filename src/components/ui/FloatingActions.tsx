import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACE } from '@/theme/metrics';

export const FLOATING_BUTTON_SIZE = 56;

/** Bottom padding that lets a list's last row scroll clear of the buttons. */
export const FLOATING_ACTIONS_INSET = FLOATING_BUTTON_SIZE + SPACE.xl;

export function FloatingActions({ children }: PropsWithChildren) {
  return <View style={styles.container}>{children}</View>;
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: GUTTER,
    bottom: SPACE.md,
    flexDirection: 'row',
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
});

import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '@/theme/createStyleHook';
import { GUTTER, SPACE } from '@/theme/metrics';

export function BottomBar({ children }: PropsWithChildren) {
  return <View style={useStyles().bar}>{children}</View>;
}

const useStyles = createStyleHook((palette) => ({
  bar: {
    gap: SPACE.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: palette.inset,
    backgroundColor: palette.page,
  },
}));

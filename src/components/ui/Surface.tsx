import { View, type ViewProps } from 'react-native';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACE } from '@/theme/metrics';

export function Surface({ style, ...viewProps }: ViewProps) {
  const styles = useSurfaceStyles();
  return <View style={[styles.whole, style]} {...viewProps} />;
}

/** A virtualized list draws one card as separate `top`, `middle` and `bottom` rows. */
export const useSurfaceStyles = createStyleHook(({ card }) => ({
  whole: { gap: SPACE.md, padding: SPACE.md, borderRadius: RADIUS.card, backgroundColor: card },
  top: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card, backgroundColor: card },
  middle: { backgroundColor: card },
  bottom: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    backgroundColor: card,
  },
}));

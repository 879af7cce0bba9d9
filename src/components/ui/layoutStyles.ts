import { StyleSheet } from 'react-native';
import { GUTTER, SPACE } from '@/theme/metrics';

/** Palette-independent layout shared across components. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  gutter: { paddingHorizontal: GUTTER },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wrapRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  tileRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tightColumn: { gap: SPACE.xs },
  column: { gap: SPACE.sm },
  looseColumn: { gap: SPACE.md },
});

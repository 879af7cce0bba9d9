import { StyleSheet } from 'react-native';
import { SPACE } from '@/theme/metrics';

const CARD_PADDING = SPACE.sm + SPACE.xs;

/** Layout shared by the rows that make up a circuit's card. */
export const editorStyles = StyleSheet.create({
  rowWithHandle: { flexDirection: 'row', alignItems: 'center', paddingLeft: CARD_PADDING },
  fields: { gap: SPACE.sm, paddingHorizontal: CARD_PADDING, paddingVertical: SPACE.sm },
});

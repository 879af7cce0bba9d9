import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';
import { StyleSheet } from 'react-native';
import { createStyleHook } from './createStyleHook';

export const FONT_SOURCES = { SpaceGrotesk_700Bold, SpaceMono_700Bold };

const HEADING_FONT: keyof typeof FONT_SOURCES = 'SpaceGrotesk_700Bold';
const MONO_FONT: keyof typeof FONT_SOURCES = 'SpaceMono_700Bold';

export const TEXT_STYLES = StyleSheet.create({
  display: { fontFamily: HEADING_FONT, fontSize: 48, lineHeight: 56 },
  largeTitle: { fontFamily: HEADING_FONT, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: HEADING_FONT, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: HEADING_FONT, fontSize: 22, lineHeight: 28 },
  body: { fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  // No lineHeight: it offsets the text of a single-line input on iOS.
  input: { fontSize: 17 },
  label: { fontSize: 15, lineHeight: 20 },
  labelStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  overline: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '600',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  timer: { fontFamily: MONO_FONT, fontSize: 72, lineHeight: 80 },
});

/** The text color of each `Tone`. */
export const useToneStyles = createStyleHook((palette) =>
  Object.fromEntries(Object.entries(palette.text).map(([tone, color]) => [tone, { color }])),
);

export type TextVariant = keyof typeof TEXT_STYLES;

/** The font scale limit of titles, and of text in bars and screens that do not scroll. */
export const FIXED_LAYOUT_FONT_SCALE = 1.2;

/** Large text scales less than body text, as in the platforms' own type ramps. */
export function getMaxFontScale(variant: TextVariant): number {
  if (variant === 'timer') return 1;
  if (variant === 'heading') return 1.6;
  return TEXT_STYLES[variant].fontSize > TEXT_STYLES.body.fontSize ? FIXED_LAYOUT_FONT_SCALE : 2;
}

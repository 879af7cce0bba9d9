import { StyleSheet } from 'react-native';
import { usePalette, type Palette } from './palette';

/** Returns a hook that gives the stylesheet for the current palette. Each stylesheet is built once. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByPalette = new Map<Palette, Styles>();

  return function useStyles() {
    const palette = usePalette();
    const styles = stylesByPalette.get(palette) ?? StyleSheet.create(buildStyles(palette));
    stylesByPalette.set(palette, styles);
    return styles;
  };
}

import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

const DARK_PALETTE = {
  page: '#0A0A0A',
  card: '#1C1C1E',
  inset: '#2C2C2E',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  fieldBorder: '#7C7C80',
  switchThumb: '#FFFFFF',
  accentFill: '#00E5FF',
  accentTint: '#17363B',
  restFill: '#30D5C8',
  figureFloor: '#222D33',
  heroFill: '#004D40',
  heroInset: '#00352C',
  silhouette: { near: '#E3E9ED', far: '#8794A0', accent: '#00E5FF' },
  text: {
    main: '#FFFFFF',
    secondary: '#AEAEB2',
    faint: '#98989D',
    accent: '#00E5FF',
    rest: '#30D5C8',
    success: '#32D74B',
    warning: '#FF9F0A',
    danger: '#FF6961',
    onAccent: '#0A0A0A',
    onHero: '#FFFFFF',
  },
};

export type Palette = typeof DARK_PALETTE;

/** A foreground color role for text and icons. */
export type Tone = keyof Palette['text'];

const LIGHT_PALETTE: Palette = {
  ...DARK_PALETTE,
  page: '#FFFFFF',
  card: '#F2F2F7',
  inset: '#E5E5EA',
  accentTint: '#D2F3F8',
  figureFloor: '#DDE5EA',
  silhouette: { near: '#2B353D', far: '#8794A0', accent: '#0097AC' },
  text: {
    ...DARK_PALETTE.text,
    main: '#000000',
    secondary: '#3C3C43',
    faint: '#636366',
    accent: '#006978',
    rest: '#00695F',
    success: '#1B6E2A',
    warning: '#8F4E00',
    danger: '#B8231B',
  },
};

export const PaletteContext = createContext(DARK_PALETTE);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** The value of `PaletteContext`. Only the root subscribes to the color scheme, rather than every text. */
export function useSystemPalette(): Palette {
  return useColorScheme() === 'light' ? LIGHT_PALETTE : DARK_PALETTE;
}

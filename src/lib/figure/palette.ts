import { Color, LinearSRGBColorSpace } from 'three';

/** Opaque CSS colors, such as '#0A0A0A'. */
export interface FigureColors {
  background: string;
  floor: string;
  accent: string;
}

/** Uniforms that the mannequin and the floor share. */
export type Palette = Record<`${keyof FigureColors | 'body' | 'dark'}Color`, { value: Color }>;

const BODY_COLOR = '#C9D3DA';
const DARK_COLOR = '#3A4650';

/** Declares `style` in three's working color space, which turns off input conversion. */
function parseColor(style: string): Color {
  return new Color().setStyle(style, LinearSRGBColorSpace);
}

export function createPalette({ background, floor, accent }: FigureColors): Palette {
  return {
    backgroundColor: { value: parseColor(background) },
    floorColor: { value: parseColor(floor) },
    accentColor: { value: parseColor(accent) },
    bodyColor: { value: parseColor(BODY_COLOR) },
    darkColor: { value: parseColor(DARK_COLOR) },
  };
}

export function updatePalette(palette: Palette, { background, floor, accent }: FigureColors): void {
  palette.backgroundColor.value = parseColor(background);
  palette.floorColor.value = parseColor(floor);
  palette.accentColor.value = parseColor(accent);
}

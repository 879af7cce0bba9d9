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

/**
 * three's working color space. Declaring it for both input and output turns off color conversion, so the
 * background reaches the screen with exactly the value of the surrounding view.
 */
export const PASSTHROUGH_COLOR_SPACE = LinearSRGBColorSpace;

function parseColor(style: string): Color {
  return new Color().setStyle(style, PASSTHROUGH_COLOR_SPACE);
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

import { useColorScheme } from 'react-native';
import { useSystemPalette as getPalette } from '@/theme/palette';

jest.mock('react-native', () => ({ useColorScheme: jest.fn() }));

// WCAG 2.2, criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_BORDER_CONTRAST = 3;

const SURFACES = ['page', 'card', 'inset'];
// A tone that is not listed is used on SURFACES.
const BACKGROUNDS_BY_TONE = {
  main: [...SURFACES, 'accentTint'],
  secondary: [...SURFACES, 'accentTint'],
  accent: [...SURFACES, 'accentTint'],
  onAccent: ['accentFill'],
  onHero: ['heroFill', 'heroInset'],
};

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const luminances = [foreground, background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast formula gives the published ratio of #767676 on white', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(['dark', 'light'])('in the %s palette', (colorScheme) => {
  useColorScheme.mockReturnValue(colorScheme);
  const palette = getPalette();
  const pairs = Object.keys(palette.text).flatMap((tone) =>
    (BACKGROUNDS_BY_TONE[tone] ?? SURFACES).map((background) => [tone, background]),
  );

  test.each(pairs)('%s text on %s meets AA', (tone, background) => {
    expect(getContrast(palette.text[tone], palette[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(['page', 'card'])('a field border on %s meets AA', (background) => {
    expect(getContrast(palette.fieldBorder, palette[background])).toBeGreaterThanOrEqual(MIN_BORDER_CONTRAST);
  });
});

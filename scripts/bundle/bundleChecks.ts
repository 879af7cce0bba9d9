import path from 'node:path';
import { TEST_AI_KEY } from '../../dev/testAiKey';
import { findDuplicatePackages } from './duplicatePackages';
import type { NativeBundle } from './nativeBundle';

const MAX_BYTECODE_BYTES = 6_000_000;
const DEVELOPMENT_MODULE = /^(dev|test|bench|scripts)\//;
const FONT_FILE = /\.(ttf|otf)$/;

const EXPECTED_FONTS = ['Ionicons.ttf', 'SpaceGrotesk_700Bold.ttf', 'SpaceMono_700Bold.ttf'];

function checkSize({ code, isBytecode }: NativeBundle): string[] {
  if (!isBytecode || code.length <= MAX_BYTECODE_BYTES) return [];
  return [`the bytecode is ${code.length} bytes; the limit is ${MAX_BYTECODE_BYTES}`];
}

function checkDevelopmentModules({ modulePaths }: NativeBundle): string[] {
  return modulePaths
    .filter((modulePath) => DEVELOPMENT_MODULE.test(modulePath))
    .map((modulePath) => `the development module ${modulePath} is bundled`);
}

function checkTestKey({ code }: NativeBundle): string[] {
  return code.includes(TEST_AI_KEY) ? ['TEST_AI_KEY is bundled'] : [];
}

function checkFonts({ modulePaths }: NativeBundle): string[] {
  const fontPaths = modulePaths.filter((modulePath) => FONT_FILE.test(modulePath));
  const fonts = fontPaths.map((fontPath) => path.basename(fontPath));
  return [
    ...fonts.filter((font) => !EXPECTED_FONTS.includes(font)).map((font) => `the font ${font} is unexpected`),
    ...EXPECTED_FONTS.filter((font) => !fonts.includes(font)).map((font) => `the font ${font} is missing`),
  ];
}

/** Returns one message for each problem. */
export function checkBundle(bundle: NativeBundle): string[] {
  return [
    ...checkSize(bundle),
    ...checkDevelopmentModules(bundle),
    ...checkTestKey(bundle),
    ...checkFonts(bundle),
    ...findDuplicatePackages(bundle.modulePaths),
  ].map((problem) => `${bundle.platform}: ${problem}`);
}

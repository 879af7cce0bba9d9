import { TEST_AI_KEY } from '../../../dev/testAiKey';
import { checkBundle } from '../../../scripts/bundle/bundleChecks';

const VALID_PATHS = [
  'index.tsx',
  'node_modules/three/build/three.module.js',
  'Ionicons.ttf',
  'SpaceGrotesk_700Bold.ttf',
  'SpaceMono_700Bold.ttf',
];

function buildBundle(overrides = {}) {
  return {
    platform: 'ios',
    code: Buffer.alloc(6_000_000),
    isBytecode: true,
    modulePaths: VALID_PATHS,
    ...overrides,
  };
}

describe('checkBundle', () => {
  it('accepts a bundle at the size limit', () => {
    expect(checkBundle(buildBundle())).toEqual([]);
  });

  it('reports bytecode over the size limit', () => {
    expect(checkBundle(buildBundle({ code: Buffer.alloc(6_000_001) }))).toEqual([
      expect.stringContaining('6000001 bytes'),
    ]);
  });

  it('does not limit the size of JavaScript', () => {
    expect(checkBundle(buildBundle({ code: Buffer.alloc(6_000_001), isBytecode: false }))).toEqual([]);
  });

  it('reports the test key', () => {
    expect(checkBundle(buildBundle({ code: Buffer.from(TEST_AI_KEY) }))).toEqual([
      expect.stringContaining('TEST_AI_KEY'),
    ]);
  });

  it.each([
    ['a module of the dev entry', 'dev/devServices.ts'],
    ['a test stand-in', 'test/stand-ins/fakeAiClient.ts'],
    ['a benchmark module', 'bench/data/programs.ts'],
    ['an unexpected font', 'FontAwesome.ttf'],
    ['a second build of a package', 'node_modules/three/build/three.cjs'],
  ])('reports %s', (_, modulePath) => {
    const bundle = buildBundle({ modulePaths: [...VALID_PATHS, modulePath] });
    expect(checkBundle(bundle)).toEqual([expect.stringContaining(modulePath)]);
  });
});

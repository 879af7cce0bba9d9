const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const SCRIPT_PATTERN = '\\.[jt]sx?$';
// These resolve to ES modules under the react-native condition, so they need Babel too.
const ES_MODULE_PACKAGES = '/node_modules/(immer|uuid)/';

/** Runs the screen tests under the jest-expo preset of `platform`. */
function createScreenProject(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = transform[SCRIPT_PATTERN];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/*.test.ts'],
    testPathIgnorePatterns: [platform === 'ios' ? '\\.android\\.test\\.ts$' : '\\.ios\\.test\\.ts$'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/screens/support/mockNativeModules.ts',
      '<rootDir>/test/screens/support/removeNonHermesBuiltIns.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/testLifecycle.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { [SCRIPT_PATTERN]: [transformer, { ...babelOptions, plugins: ['require-context-hook'] }] },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) => `(?!${ES_MODULE_PACKAGES})${pattern}`),
    moduleNameMapper,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/support/configureFastCheck.ts'],
      moduleNameMapper,
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

// A layer may import only from the layers after it.
const LAYERS = ['./app', './src/components', './src/hooks', './src/context', './src/lib', './src/core'];

const layerZones = LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) }));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'artifacts', 'src/lib/db/migrations'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: 'error',
      'import/no-named-as-default-member': 'off',
      'import/order': ['error', { groups: ['builtin', 'external', 'internal', 'parent', 'sibling'] }],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.tsx', '{app,src,dev,scripts,bench}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.tsx', '{app,src}/**/*.{ts,tsx}'],
    plugins: { i18next },
    rules: {
      'no-console': 'error',
      'i18next/no-literal-string': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: LAYERS, from: './src/services', message: 'Only an entry point builds services.' },
            { target: './src/services', from: LAYERS.slice(0, 4) },
            { target: './src/core', from: ['./src/data', './src/i18n', './src/theme'] },
            { target: ['./index.tsx', './app', './src'], from: ['./dev', './test', './scripts', './bench'] },
          ],
        },
      ],
    },
  },
  {
    files: ['{app,src/components}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Use a theme color.' },
        { selector: 'Property[key.name="fontSize"]', message: 'Use a typography variant.' },
      ],
    },
  },
  {
    files: ['src/core/**/*.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo/*', 'drizzle-orm*'] }],
    },
  },
]);

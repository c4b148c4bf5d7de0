const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Layers of `src/`, highest first. A directory imports only from its own layer and those below. */
const LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['stores'],
  ['database', 'services', 'content'],
  ['domain'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1).flatMap((higher) =>
    higher.map((directory) => `./src/${directory}`),
  ),
}));

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores(['build/', '**/dist/', '**/.expo/', 'android/', 'ios/', 'src/content/generated/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './scripts'] },
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks Array.prototype.toSorted.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks Object.groupBy.' },
        { object: 'Intl', property: 'Segmenter', message: 'Hermes lacks Intl.Segmenter.' },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/components/Text.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Text'], message: 'Use @/components/Text.' },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo/*', '@/*'] }],
    },
  },
]);

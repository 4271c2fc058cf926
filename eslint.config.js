const reactNativeConfig = require('@react-native/eslint-config/flat');
const importSort = require('eslint-plugin-simple-import-sort');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const DEV_MODULES = ['@dev/*', '**/dev/*'];
const NATIVE_ADAPTERS = ['@platform/native', '@platform/native/*'];

function restrictImports(directory, forbiddenModules) {
  const message = `${directory} must not import this module: see docs/architecture.md.`;
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: [...DEV_MODULES, ...forbiddenModules], message }] },
      ],
    },
  };
}

module.exports = [
  {
    ignores: [
      'android',
      'ios',
      'server',
      'build',
      'test-results',
      'src/domain/contracts/schema.ts',
    ],
  },
  ...reactNativeConfig,
  {
    plugins: { 'import-sort': importSort },
    rules: {
      'import-sort/imports': [
        'error',
        {
          groups: [
            ['^\\u0000'],
            ['^node:', '^@?\\w'],
            ['^@(data|dev|domain|platform|ui)/'],
            ['^\\.'],
          ],
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['src/ui/**'],
    rules: { 'react-native/no-color-literals': 'error' },
  },
  restrictImports('src/domain', ['@data/*', '@platform/*', '@ui/*', 'react', 'react-native']),
  restrictImports('src/data', ['@ui/*', ...NATIVE_ADAPTERS]),
  restrictImports('src/platform', ['@data/*', '@ui/*']),
  restrictImports('src/ui', NATIVE_ADAPTERS),
];

const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const ENTRY_FILES = ['./client/App.tsx', './client/index.tsx'];
const SHARED_DIRECTORIES = ['api', 'components', 'constants', 'hooks', 'i18n', 'lib', 'services', 'sync'].map(
  (name) => `./client/${name}`,
);
const APP_DIRECTORIES = [...SHARED_DIRECTORIES, './client/features', './client/navigation'];

const importZones = [
  {
    target: './client',
    from: ['./dev', './test', './e2e'],
    message: 'Production code must work without dev/, test/ and e2e/.',
  },
  { target: SHARED_DIRECTORIES, from: './client/features', message: 'A shared module must not import a feature.' },
  { target: APP_DIRECTORIES, from: ENTRY_FILES, message: 'Imports point from the entry to the features.' },
  {
    target: [...APP_DIRECTORIES.filter((directory) => directory !== './client/services'), './client/App.tsx'],
    from: './client/services/native',
    message: 'Reach the device through useServices().',
  },
];

module.exports = defineConfig([
  globalIgnores(['server', 'android', 'ios', '**/dist', '**/.expo', 'test-results', 'client/api/schema.d.ts']),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc makes these checks, and the rules would parse every imported package to repeat them.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['client/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  {
    // Playwright reads a fixture's dependencies from its destructuring pattern, even when it has none.
    files: ['e2e/**/*.ts'],
    rules: { 'no-empty-pattern': ['warn', { allowObjectPatternsAsParameters: true }] },
  },
]);

import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const forbidLayers = (target, layers) => ({
  target: `app/src/${target}`,
  from: layers.map((layer) => `app/src/${layer}`),
});

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/test-results', 'app/android', 'app/ios']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['**/*.cjs', 'app/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: 'core', from: ['app', 'server', 'dev', 'e2e'] },
            { target: 'server', from: ['app', 'dev', 'e2e'] },
            { target: 'app', from: ['server', 'dev', 'e2e'] },
            { target: 'dev', from: ['e2e'] },
            { target: 'app/src', from: ['app/device'] },
            forbidLayers('components', ['screens']),
            forbidLayers('hooks', ['screens', 'components']),
            forbidLayers('services', ['screens', 'navigation', 'components', 'hooks']),
            forbidLayers('store', ['screens', 'navigation', 'components', 'hooks', 'services']),
          ],
        },
      ],
    },
  },
  {
    // Playwright reads a fixture's dependencies from its first parameter, even when it has none.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['{app,server}/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: ['@vitrine/*', '!@vitrine/core'] }] },
  },
  {
    files: ['core/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['node:*', 'react*', 'expo*', '@/*', '@vitrine/*'] },
      ],
    },
  },
  {
    files: ['{app,core,server,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
]);

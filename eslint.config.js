const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer may import only the layers after it.
const CLIENT_LAYERS = [
  ['index.ts', 'App.tsx'],
  ['app'],
  ['components'],
  ['hooks'],
  ['context', 'store'],
  ['lib'],
  ['utils', 'constants', 'types'],
];
const CLIENT_PATHS = CLIENT_LAYERS.flat();

const restrictedImports = [
  ...CLIENT_LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: CLIENT_LAYERS.slice(0, index + 1).flat(),
    message: 'Imports run app → components → hooks → context, store → lib → utils, constants, types.',
  })),
  { target: 'domain', from: [...CLIENT_PATHS, 'server'], message: 'domain imports neither app nor server.' },
  { target: CLIENT_PATHS, from: 'server', message: 'App and server share code only through domain.' },
  { target: 'server', from: CLIENT_PATHS, message: 'App and server share code only through domain.' },
  { target: 'server/platform', from: 'server/features', message: 'The platform imports no feature.' },
  {
    target: [...CLIENT_PATHS, 'domain', 'server'],
    from: ['dev', 'test', 'bench'],
    message: 'Production code imports no development code.',
  },
  { target: 'dev', from: ['test', 'bench'], message: 'Imports run test, bench → dev.' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'test-results', 'playwright-report']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // Parsing packages to list their exports is slow, and the type check covers them.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: restrictedImports }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // Playwright reads a fixture's dependencies from its destructuring pattern, which may be empty.
    files: ['test/e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
]);

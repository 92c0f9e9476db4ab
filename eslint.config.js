const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A module in src/ imports only from its own layer and from later ones. */
const LAYERS = [
  ['App.tsx', 'createServices.ts'],
  ['views'],
  ['components'],
  ['hooks'],
  ['store.ts', 'slices'],
  ['operations'],
  // Only entry points, tests and scripts import these: see IMPORT_ZONES.
  ['api', 'adapters'],
  ['database'],
  ['domain'],
  ['types', 'utils', 'theme', 'translations'],
].map(layer => layer.map(name => `src/${name}`));

const RELEASE_ADAPTERS = ['src/api', 'src/adapters'];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports must point down the layers in eslint.config.js.',
  })),
  {
    target: LAYERS.flat().filter(path => !RELEASE_ADAPTERS.includes(path)),
    from: RELEASE_ADAPTERS,
    message: 'Reach an adapter through Services.',
  },
  {
    target: ['src', 'entry', 'index.ts'],
    from: ['dev', 'test', 'e2e', 'scripts'],
    message: 'Release code must not import development code.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '{,dev/}{android,ios}/',
    'coverage/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'simple-import-sort/imports': [
        'error',
        {
          groups: [
            ['^\\u0000'],
            ['^node:'],
            ['^@?\\w'],
            ['^@/', '^@dev/'],
            ['^\\.'],
          ],
        },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: IMPORT_ZONES },
      ],
      // TypeScript checks these.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    // Playwright names a fixture's callback `use`, which is not React's hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);

const fs = require('node:fs');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const SOURCE_FILES = ['index.ts', 'app/**/*.ts?(x)', 'src/**/*.ts?(x)', 'watch/**/*.ts?(x)'];

/** From the top down. A layer may import only the layers below its line. */
const LAYERS = [
  ['app'],
  ['src/features'],
  ['src/components'],
  ['src/live'],
  ['src/session', 'src/liveMatch'],
  ['src/sync', 'src/services'],
  ['src/api', 'src/theme', 'src/format', 'src/config', 'src/i18n'],
  ['src/scoring'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1).flat() }));
const featureZones = fs.readdirSync(`${__dirname}/src/features`).map((feature) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [feature],
  message: 'No feature imports another: compose them in a route.',
}));

// Node and Chromium have these, so no test would notice that Hermes does not.
const MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
].map((entry) => ({ ...entry, message: 'Hermes lacks it.' }));

module.exports = defineConfig([
  globalIgnores(['server', 'src/api/generated', '**/dist', '**/.expo', '**/android', '**/ios']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@test}/**', group: 'internal' }],
        },
      ],
      // tsc checks these, and each of them parses every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts?(x)'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: SOURCE_FILES,
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...featureZones,
            { target: ['index.ts', 'app', 'src', 'watch'], from: ['dev', 'test', 'e2e'] },
            { target: 'watch', from: ['app', 'src/features'] },
            { target: 'watch', from: 'src/components', except: ['match/matchSides.ts', 'useHardwareBack.ts'] },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import date-fns/<function>: Metro bundles everything that the root exports.' },
      ],
      'no-restricted-properties': ['error', ...MISSING_FROM_HERMES],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name="signDisplay"]', message: 'Hermes lacks signDisplay on iOS.' },
      ],
    },
  },
]);

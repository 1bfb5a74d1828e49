const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const ALLOWED_IMPORTS_BY_LAYER = {
  domain: [],
  ui: [],
  database: ['domain'],
  i18n: ['domain'],
  platform: ['domain', 'services.ts'],
  queries: ['domain', 'services.ts', 'database', 'i18n', 'ui'],
  components: ['domain', 'services.ts', 'database', 'i18n', 'ui', 'queries'],
  launch: ['domain', 'services.ts', 'database', 'i18n', 'ui', 'queries'],
  features: ['domain', 'services.ts', 'database', 'i18n', 'ui', 'queries', 'components'],
  app: ['components', 'features'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS_BY_LAYER).map(([layer, allowedImports]) => ({
  target: `src/${layer}`,
  from: 'src',
  except: [layer, ...allowedImports].map((name) => `./${name}`),
}));

const featureZones = readdirSync(path.join(__dirname, 'src/features')).map((feature) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [`./${feature}`],
}));

const productionZone = {
  target: ['index.ts', 'src', 'server/src'],
  from: ['dev', 'test', 'server/dev', 'server/test'],
};

const HERMES_MESSAGE = 'Hermes does not implement this.';
const HERMES_MISSING_GLOBALS = [
  'crypto',
  'Buffer',
  'WebAssembly',
  'CompressionStream',
  'DecompressionStream',
  'Temporal',
];
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  ...['PluralRules', 'Segmenter', 'DisplayNames', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
];

const TEST_FILES = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', '**/expo-env.d.ts']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones, productionZone] }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc checks the same, without parsing each imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', '{src,dev,server/src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...HERMES_MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE }))],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': ['error', { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE }],
    },
  },
  {
    files: ['src/{domain,database}/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo)' }] }] },
  },
  { files: TEST_FILES, rules: { 'import/no-restricted-paths': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
]);

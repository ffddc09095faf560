const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** A directory imports only from those after it. `api` and `storage` share a level. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['context'],
  ['stores'],
  ['api', 'storage'],
  ['services'],
  ['domain'],
];
const PRODUCTION_DIRECTORIES = [...LAYERS.flat(), 'constants', 'locales'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

const toPaths = (names) => names.map((name) => `./${name}`);

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toPaths(layer),
    from: toPaths(LAYERS.slice(0, index + 1).flat()),
  })),
  { target: toPaths([...PRODUCTION_DIRECTORIES, 'index.ts']), from: toPaths(['dev', 'e2e', 'tests', 'benchmarks']) },
  {
    target: [...toPaths(PRODUCTION_DIRECTORIES.filter((name) => name !== 'services')), './services/*.ts'],
    from: './services/native',
  },
];

const BARREL_IMPORTS = [
  { name: 'lucide-react-native', allowTypeImports: true, message: 'Import lucide-react-native/icons/<name>.' },
  { name: 'date-fns', allowTypeImports: true, message: 'Import date-fns/<function>.' },
];

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['Segmenter', 'ListFormat', 'RelativeTimeFormat'].map((property) => ({ object: 'Intl', property })),
  ...['timeout', 'any'].map((property) => ({ object: 'AbortSignal', property })),
  { property: 'throwIfAborted' },
].map((entry) => ({ ...entry, message: 'React Native does not provide it.' }));

module.exports = defineConfig([
  { ignores: ['.output', '.data', '**/.expo', 'android', 'ios'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
      // tsc checks names, and these rules parse every imported package to do the same.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', `{${PRODUCTION_DIRECTORIES.join(',')}}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': ['error', '__DEV__', 'crypto', 'Buffer', 'process', 'fetch', 'document', 'window'],
      'no-console': 'error',
    },
  },
  {
    files: ['domain/**/*.ts'],
    rules: {
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
    },
  },
  {
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-non-null-assertion': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
]);

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];

/** A directory of src/ may import only from those on later lines. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['services/native'],
  ['components'],
  ['auth'],
  ['hooks'],
  ['sync', 'i18n'],
  ['store'],
  ['domain', 'theme'],
  ['api'],
];

const layerZones = LAYERS.flatMap((layer, index) =>
  layer.map((directory) => ({
    target: `./src/${directory}`,
    from: [
      './dev',
      './tests',
      ...LAYERS.slice(0, index)
        .flat()
        .map((name) => `./src/${name}`),
    ],
  })),
);

const HERMES_MESSAGE = 'Hermes does not implement this.';

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', '.cache', 'src/api/generated.ts']),
  expoConfig,
  {
    rules: {
      // TypeScript checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './index.ts'], from: './dev' }] },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
      'no-restricted-imports': [
        'error',
        ...['lodash', 'date-fns', 'date-fns/locale', '@expo/vector-icons'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import the single module: Metro bundles all of a package index.',
        })),
        { name: 'zod', message: "Import 'zod/v3': the default entry bundles every locale." },
        {
          name: 'react',
          importNames: ['startTransition', 'useDeferredValue', 'useTransition'],
          message:
            'FlashList mutates its layouts while it renders, so an interrupted render crashes it. Use runWhenIdle.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'DisplayNames', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        ...['formatToParts', 'toSorted'].map((property) => ({ property, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: HERMES_MESSAGE },
        { selector: "Literal[value='web']", message: 'Browser differences belong in dev/.' },
        { selector: 'JSXText[value=/[A-Za-z]/]', message: 'User-visible text goes through i18n.' },
      ],
    },
  },
]);

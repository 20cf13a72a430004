import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** For each directory of mobile/src, the sibling directories that it may import. */
const MOBILE_IMPORT_EDGES = {
  lib: [],
  i18n: ['lib'],
  api: ['lib'],
  platform: ['lib', 'i18n', 'components/ui'],
  db: ['lib', 'platform'],
  stores: ['lib', 'i18n', 'api', 'platform', 'db'],
  hooks: ['lib', 'i18n', 'platform', 'stores'],
  components: ['lib', 'i18n', 'platform', 'stores', 'hooks', 'navigation/routes.ts'],
  screens: ['lib', 'i18n', 'platform', 'stores', 'hooks', 'components', 'navigation/routes.ts'],
};

const importZones = [
  ...Object.entries(MOBILE_IMPORT_EDGES).map(([directory, allowedImports]) => ({
    target: `mobile/src/${directory}`,
    from: 'mobile/src',
    except: [directory, ...allowedImports],
  })),
  { target: 'contract/src', from: ['mobile', 'backend', 'dev', 'e2e', 'bench'] },
  {
    target: ['mobile/src', 'mobile/index.ts'],
    from: ['mobile/test', 'backend', 'dev', 'e2e', 'bench'],
  },
  { target: 'backend/src', from: ['backend/test', 'mobile', 'dev', 'e2e', 'bench'] },
  {
    target: 'backend/src/db',
    from: ['backend/src/api', 'backend/src/services', 'backend/src/importers'],
  },
  { target: ['backend/src/services', 'backend/src/importers'], from: 'backend/src/api' },
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/expo-env.d.ts',
    'mobile/{ios,android}',
    'test-results',
  ]),
  expoConfig,
  {
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
    },
    rules: {
      curly: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@spoorbook/**', group: 'external' },
            { pattern: '~/**', group: 'internal' },
          ],
          'newlines-between': 'always',
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    // Tests are outside the TypeScript projects.
    files: ['**/test/**/*.{ts,tsx}', '**/*.{test,spec}.{ts,tsx}'],
    extends: [tseslint.configs.disableTypeChecked],
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    // Playwright requires a destructuring pattern, even for a fixture without dependencies.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off' },
  },
  {
    // A wrapper is asynchronous on every platform if it is asynchronous on one.
    files: ['mobile/src/platform/**'],
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  {
    files: ['mobile/src/**', 'contract/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          property: 'toSorted',
          message: 'Not every Hermes release has it. Use [...array].sort().',
        },
      ],
    },
  },
  {
    files: ['mobile/src/lib/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            'react*',
            '@react-*',
            'expo',
            'expo-*',
            '@expo/*',
            '@op-engineering/*',
            'zustand',
          ],
        },
      ],
    },
  },
  {
    files: ['mobile/src/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'aria-label',
              'accessibility(Label|Hint)',
              'label',
              'title',
              'caption',
              'hint',
              'message',
              'placeholder',
            ],
          },
        },
      ],
    },
  },
);

import javascript from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', '*/test/**', 'e2e/**'];

/** Imports run one way: app, features, shared, domain. No source imports dev or test code. */
const IMPORT_ZONES = [
  {
    target: ['domain/src', 'server/src', 'mobile/src', 'mobile/index.ts'],
    from: ['dev', 'e2e', 'bench', 'server/test', 'mobile/test'],
  },
  { target: ['domain/src', 'mobile/src'], from: 'server' },
  { target: ['domain/src', 'server/src'], from: 'mobile' },
  { target: 'mobile/src/shared', from: 'mobile/src/features' },
  { target: ['mobile/src/shared', 'mobile/src/features'], from: 'mobile/src/app' },
  {
    target: ['mobile/src/app', 'mobile/src/features', 'mobile/src/shared'],
    from: 'mobile/src/native',
  },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '{mobile,dev/mobile}/{android,ios}', '**/test-results']),
  javascript.configs.recommended,
  { plugins: importPlugin.flatConfigs.recommended.plugins },
  {
    files: ['mobile/**', 'dev/mobile/**'].map((path) => `${path}/*.{js,ts,tsx}`),
    extends: [expoConfig],
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommendedTypeChecked],

    languageOptions: { parserOptions: { projectService: true } },
    settings: {
      ...importPlugin.flatConfigs.typescript.settings,
      'import/resolver': { typescript: true },
      'import/ignore': ['node_modules'],
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: [...TEST_FILES.map((path) => `${path}/*.{ts,tsx}`), '*.mts'],
    extends: [typescript.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      'import/no-restricted-paths': 'off',
    },
  },
  prettierConfig,
);

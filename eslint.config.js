import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const UNTYPED = [
  '**/test/**',
  'drills/**',
  'e2e/**',
  'interop/**',
  'upgrade/**',
  'bench/**',
  '**/*.config.{js,ts}',
  '**/*.{js,mjs,cjs}',
];

export default defineConfig(
  globalIgnores(['**/dist/', 'data/', '**/.expo/', 'apps/mobile/{android,ios}/', 'test-results/']),
  js.configs.recommended,
  ts.configs.recommendedTypeChecked,
  {
    languageOptions: { globals: globals.node, parserOptions: { projectService: true } },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'invalidateQueries', message: 'Use refreshQueries, which also repeats a first load.' },
      ],
    },
  },
  { files: ['apps/mobile/services/query-client.ts'], rules: { 'no-restricted-properties': 'off' } },
  { files: UNTYPED, extends: [ts.configs.disableTypeChecked] },
  { files: ['apps/mobile/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.cjs', 'apps/mobile/**/*.js', 'apps/mobile/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);

import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const appImports = {
  regex: '^(@/|@assets/|(\\.\\./)+(app|src/(lib|domain|services|components|utils))/)',
  message: 'The server imports nothing from the app.',
};
const devImports = {
  regex: '(^|/)(dev|tests|benchmarks)/',
  message: 'Production code imports nothing from dev/, tests/ or benchmarks/.',
};

export default defineConfig(
  globalIgnores(['dist', 'public']),
  js.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-restricted-imports': ['error', { patterns: [appImports] }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{src,content}/**/*.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', { patterns: [appImports, devImports] }] },
  },
  { files: ['tests/**'], rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
);

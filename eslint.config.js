import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const mayNotImport = (files, group) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message: 'See docs/architecture.md.' }] }] },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', 'data', 'mobile/ios', 'mobile/android', 'test-results']),
  {
    files: ['mobile/**', 'packages/kit/**'],
    extends: [expo],
    // TypeScript checks imports, and knows the `@/` alias.
    rules: { 'import/no-unresolved': 'off' },
  },
  {
    files: ['**/*.{ts,tsx,js,mjs}'],
    ignores: ['mobile/**', 'packages/kit/**'],
    extends: [typescript.configs.recommended],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['server/src/**/*.ts'],
    ignores: ['**/*.test.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  mayNotImport(['mobile/**'], ['**/server/**']),
  mayNotImport(['server/**', 'packages/domain/**'], ['**/mobile/**']),
  mayNotImport(['packages/kit/**'], ['@pet-social/domain', '**/mobile/**', '**/server/**']),
);

import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import imports from 'eslint-plugin-import';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import typescript from 'typescript-eslint';
import { LAYERS } from './layers.config.js';

const inProject = (path) => join(import.meta.dirname, path);

/** A folder that has no place in the order would escape the rule, so it is an error. */
function layerZones(root, order) {
  const folders = readdirSync(inProject(root), { withFileTypes: true }).filter((entry) => entry.isDirectory());
  const unplaced = folders.find(({ name }) => !order.includes(name));
  if (unplaced) throw new Error(`Give ${root}/${unplaced.name} a place in layers.config.js.`);
  const paths = order.map((name) => `${root}/${name}`);
  const message = 'Folders import one way: see layers.config.js.';
  return paths.slice(0, -1).map((target, index) => ({ target, from: paths.slice(index + 1), message }));
}

const areas = LAYERS['server/src'].slice(0, LAYERS['server/src'].indexOf('cli'));
const ZONES = [
  ...Object.entries(LAYERS).flatMap(([root, order]) => layerZones(root, order)),
  {
    target: areas.map((name) => `server/src/${name}`),
    from: ['server/src/areas.ts', 'server/src/server.ts'],
    message: 'These put the areas together, so no area imports them.',
  },
];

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
  {
    // A test stands above the whole program, so the order is of the source.
    files: ['{server,mobile}/src/**/*.{ts,tsx}'],
    ignores: ['**/*.{test,jest}.{ts,tsx}'],
    plugins: imports.flatConfigs.recommended.plugins,
    settings: { 'import/resolver': { typescript: { project: inProject('mobile/tsconfig.json') } } },
    rules: { 'import/no-restricted-paths': ['error', { basePath: inProject('.'), zones: ZONES }] },
  },
  {
    files: ['{mobile,packages/kit}/src/**'],
    ignores: ['packages/kit/src/taps/**', '**/*.jest.*'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Pressable', 'Modal'], message: 'Use the kit’s Pressable or Sheet.' },
      ],
    },
    plugins: { '@typescript-eslint': typescript.plugin },
  },
  {
    // These tests load the app afresh for each launch.
    files: ['mobile/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  mayNotImport(['mobile/**'], ['**/server/**']),
  mayNotImport(['server/**', 'packages/domain/**'], ['**/mobile/**']),
  mayNotImport(['packages/kit/**'], ['@pet-social/domain', '**/mobile/**', '**/server/**']),
);

import { readdirSync } from 'node:fs';

import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';

// Lowest layer first. A feature imports only from those before it.
const BASE_FEATURE_ORDER = [
  'toast',
  'preferences',
  'connection',
  'session',
  'rooms',
  'users',
  'blocks',
  'mediaSession',
  'encryption',
  'files',
];
const FEATURE_ORDER = [
  'base',
  'account',
  'billing',
  'assistant',
  'rooms',
  'invites',
  'notifications',
  'walkie',
  'hardwareButton',
  'call',
  'radioCheck',
  'onAir',
  'direct',
  'recordings',
  'members',
  'map',
  'emergency',
  'chat',
  'engage',
  'conference',
  'podium',
];

function createLayerZones(directory, order) {
  const unlistedName = readdirSync(`${import.meta.dirname}/${directory}`).find(
    name => !name.startsWith('.') && !order.includes(name),
  );
  if (unlistedName) {
    throw new Error(`${directory}/${unlistedName} is missing from the order in eslint.config.mjs`);
  }
  return order.slice(0, -1).map((name, index) => ({
    target: `${directory}/${name}`,
    from: order.slice(index + 1).map(higherName => `${directory}/${higherName}`),
    message: `"${name}" is a lower layer. See docs/architecture.md.`,
  }));
}

export default defineConfig(
  {
    ignores: [
      'server',
      'android',
      'ios',
      'assets',
      'dist',
      '.cache',
      '.expo',
      'test-results',
      'src/api/generated.ts',
    ],
  },
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.js'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'location',
        'localStorage',
        'sessionStorage',
        'crypto',
        'Buffer',
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            ...['lucide-react-native', 'date-fns'].map(name => ({
              name,
              allowTypeImports: true,
              message: 'Import the subpath. Metro bundles all of a barrel file.',
            })),
            {
              name: 'react-native',
              importNames: ['Modal'],
              message: 'Use Sheet or FullScreenModal, which keep the on-air bar visible.',
            },
          ],
        },
      ],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.js'], from: ['./dev', './test', './server'] },
            { target: './src/features', from: './src/screens' },
            ...createLayerZones('./src/features', FEATURE_ORDER),
            ...createLayerZones('./src/features/base', BASE_FEATURE_ORDER),
            {
              target: [
                './src/api',
                './src/components',
                './src/crypto',
                './src/media',
                './src/platform',
                './src/theme',
                './src/utils',
              ],
              from: ['./src/features', './src/screens'],
            },
          ],
        },
      ],
    },
  },
  {
    // Redux Toolkit types the functions of its listener API as methods, but they do not use `this`.
    files: ['src/**/*Listeners.ts', 'src/**/listeners/*.ts'],
    rules: { '@typescript-eslint/unbound-method': 'off' },
  },
  {
    files: ['**/*.test.*', 'e2e/**', '**/*.{js,mjs}', '*.config.ts'],
    extends: [tseslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
    languageOptions: {
      globals: {
        __dirname: 'readonly',
        jest: 'readonly',
        module: 'readonly',
        require: 'readonly',
        setTimeout: 'readonly',
      },
    },
  },
);

import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import tseslint from 'typescript-eslint';

/** The directories of `src/services/`, lowest layer first. */
const SERVICE_LAYERS = [
  ['access', 'requests'],
  ['ai', 'files', 'notifications'],
  ['rooms'],
  ['encryption', 'engagement', 'joining', 'recordings'],
  ['chat', 'map', 'replay'],
  ['assistant', 'emergency', 'moderation'],
  ['accounts'],
  ['billing', 'live', 'sync'],
  ['operator'],
];

/** The directories of `src/services/live/`, lowest layer first. Its own files are above them. */
const LIVE_LAYERS = [['base'], ['call', 'walkie'], ['conference', 'podium']];

/** Within `root`, lets each directory import only from itself and from lower layers. */
function createLayerZones(root, layers) {
  return layers.flatMap((directories, index) =>
    directories.map(directory => ({
      target: `${root}/${directory}`,
      from: root,
      except: [directory, ...layers.slice(0, index).flat()],
      message: 'Import only from a lower layer; eslint.config.js lists the layers.',
    })),
  );
}

export default defineConfig(
  { ignores: ['dist', '.cache', '.data'] },
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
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
    files: ['src/**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './test', './bench'] },
            { target: './src/services', from: ['./src/routes', './src/realtime/handlers'] },
            { target: './src/repositories', from: ['./src/services', './src/routes'] },
            { target: './src/relay', from: ['./src/services', './src/repositories', './src/db'] },
            {
              target: ['./src/routes', './src/pages', './src/jobs'],
              from: ['./src/services/live', './src/relay'],
            },
            ...createLayerZones('./src/services', SERVICE_LAYERS),
            ...createLayerZones('./src/services/live', LIVE_LAYERS),
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.ts'],
    ignores: ['**/*.test.ts', 'src/integrations/ai/*'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['languageModel', 'transcriber'].map(property => ({
          property,
          message: "Use AiGateway, which checks the room and each author's consent.",
        })),
      ],
    },
  },
  { files: ['**/*.test.ts', '**/*.js'], extends: [tseslint.configs.disableTypeChecked] },
);

import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** A layer of the app may import only from those after it. */
const LAYERS = ['screens', 'components', 'hooks', 'stores', 'services', 'lib'];

const zodStaysOnTheServer = {
  group: ['zod', '@english-podcast/core/wire/*'],
  allowTypeImports: true,
  message: 'Import only types from the wire schemas, so that zod stays out of the app.',
};

function layerRules(layer, index) {
  const above = LAYERS.slice(0, index).map((name) => `**/${name}/**`);
  const wrongWay = { group: above, message: `Imports go one way: ${LAYERS.join(' → ')} → core.` };
  const patterns = above.length > 0 ? [zodStaysOnTheServer, wrongWay] : [zodStaysOnTheServer];
  return {
    files: [`apps/mobile/src/${layer}/**`],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const missingFromHermes = [
  ...['toSorted', 'toSpliced', 'toReversed'].map((property) => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'crypto', property: 'randomUUID' },
].map((missing) => ({ ...missing, message: 'Hermes does not have this.' }));

export default defineConfig(
  { ignores: ['**/dist', '**/generated', '**/.cache', '**/.expo', 'data', 'apps/mobile/{ios,android}'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 300],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['apps/mobile/src/**', 'packages/core/src/**'],
    rules: { 'no-restricted-properties': ['error', ...missingFromHermes], 'no-console': 'error' },
  },
  {
    files: ['apps/mobile/src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  ...LAYERS.map(layerRules),
  {
    files: ['apps/mobile/src/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from the theme.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/test/**', 'apps/mobile/*.js', 'apps/mobile/config/*.js'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);

const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const OUTSIDE_THE_APP = { regex: '(^|/)(dev|test)/', message: 'dev/ and test/ are never part of the app.' };
const FRAMEWORKS = {
  regex: '^(react|expo|zustand|@shopify|@react)',
  message: 'This folder is pure TypeScript, with no React, Expo or Skia.',
};

/** From the top down. A layer may import only those below it. */
const LAYERS = [['screens'], ['store', 'canvas'], ['components', 'services'], ['structures'], ['animation']];
const PURE = ['structures', 'animation'];

const forbid = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [OUTSIDE_THE_APP, ...patterns] }] },
});

const layerRules = LAYERS.flatMap((layer, depth) =>
  layer.map((folder) => {
    const above = LAYERS.slice(0, depth + 1).flatMap((names) => names.filter((name) => name !== folder));
    const upwards = {
      regex: `^@/(${above.join('|')})(/|$)`,
      message: 'Imports run one way: see docs/architecture.md.',
    };
    return forbid([`src/${folder}/**`], upwards, ...(PURE.includes(folder) ? [FRAMEWORKS] : []));
  }),
);

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'ios', 'android'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  // These parse every imported package, and tsc already checks the same things.
  {
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  forbid(['src/**', 'App.tsx', 'index.ts']),
  ...layerRules,
]);

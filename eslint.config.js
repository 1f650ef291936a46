const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');

const wall = (regex, message) => ({ regex, message });
const folders = (names) => `^(@/|(\\.\\./)+)(${names})(/|$)`;

const tooling = wall(folders('dev|test|bench|scripts'), 'Shipped code imports no tooling.');
const server = wall(folders('server'), 'Only the server imports server code.');
const client = wall(`^@/|${folders('client')}`, 'Only the app imports client code.');
const node = wall('^node:', 'This code also runs on devices.');
const ui = wall('^(react|expo|@react-|@expo|@reduxjs)', 'This code also runs under plain Node.');
const layersAbove = wall(
  folders('store|screens|components|navigation|hooks|context|i18n|lib'),
  'Storage and sync are handed what they need.',
);
const dataLayers = wall(folders('sync|storage|lib'), 'Reach data through store/.');
const store = wall(
  `^(react-redux|@reduxjs)|${folders('store|screens')}`,
  'The kit knows no store.',
);

const walled = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [tooling, ...patterns] }] },
});

module.exports = defineConfig([
  globalIgnores(['**/dist/', '.expo/', '.data/', 'test-results/', 'playwright-report/']),
  expo,
  prettier,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
  },
  {
    files: ['{client,server,shared,dev,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    // The peers' packages are installed only to run their benchmark.
    files: ['bench/peers/**'],
    rules: { 'import/no-unresolved': ['error', { ignore: ['pouchdb', '^@nozbe/'] }] },
  },
  walled(['shared/**'], client, server, node, ui),
  walled(['server/**'], client),
  walled(['client/**'], server, node),
  walled(['client/{sync,storage}/**'], server, node, ui, layersAbove),
  walled(['client/{screens,navigation}/**'], server, node, dataLayers),
  walled(['client/components/**'], server, node, dataLayers, store),
]);

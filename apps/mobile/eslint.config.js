const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const jsdoc = require('eslint-plugin-jsdoc').default;
const globals = require('globals');

const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'benchmarks', 'scripts'];
const TOOLING_FILES = [
  ...TOOLING_DIRECTORIES.map((directory) => `${directory}/**`),
  'plugins/**',
  '**/*.test.js',
  '*.config.js',
];

/** Builds a zone in which files of `target` may not import from the `from` directories. */
const forbidImports = (target, from) => ({ target, from });

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', '**/*.d.ts', '**/test-results'] },
  expo,
  {
    rules: {
      curly: ['error', 'multi-line'],
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // These three parse every imported package, which is slow and fails on Flow syntax.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: TOOLING_FILES, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  // Playwright fixtures receive a callback named `use`, which is not React's hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['**/*.js'],
    ignores: TOOLING_FILES,
    plugins: { i18next, jsdoc },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: ['.*[lL]abel', 'title', 'subtitle', 'message', 'hint'] },
          callees: { exclude: ['.*'] },
          words: { exclude: ['[^A-Za-z]+'] },
        },
      ],
      'jsdoc/check-param-names': [
        'error',
        { checkDestructured: false, disableMissingParamChecks: true },
      ],
      'jsdoc/valid-types': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'Intl'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no toSorted; use lodash/sortBy.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes has none; use lodash/groupBy.' },
        { object: 'Map', property: 'groupBy', message: 'Hermes has none; use lodash/groupBy.' },
      ],
      'no-restricted-imports': [
        'error',
        ...['lodash', '@expo/vector-icons', '@expo-google-fonts/inter'].map((name) => ({
          name,
          message: 'Import by subpath, so that the bundle holds only what is used.',
        })),
      ],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            forbidImports('.', TOOLING_DIRECTORIES),
            forbidImports(['components', 'store', 'lib', 'theme'], ['screens', 'navigation']),
            forbidImports(['store', 'lib', 'theme'], ['components']),
            forbidImports('lib', ['store']),
            forbidImports('lib/api', ['lib/sync']),
            forbidImports('lib/domain', ['lib/api', 'lib/sync', 'lib/services', 'lib/documents']),
          ],
        },
      ],
    },
  },
  {
    files: ['lib/domain/**/*.js'],
    ignores: TOOLING_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: ['lodash', 'axios'], patterns: ['react', 'react-*', 'expo', 'expo-*'] },
      ],
    },
  },
]);

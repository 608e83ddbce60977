const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const PRODUCTION_FILES = ['index.ts', 'app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'];

/** Directories that each layer must not import from. Imports point one way only. */
const FORBIDDEN_IMPORTS_BY_LAYER = {
  './index.ts': ['./dev', './e2e'],
  './app': ['./dev', './e2e', './src/adapters/native'],
  './src': ['./dev', './e2e', './app'],
  './src/components': ['./src/adapters/native'],
  './src/hooks': ['./src/adapters/native'],
  './src/services': ['./src/components', './src/hooks', './src/adapters/native'],
  './src/stores': ['./src/components', './src/hooks', './src/services', './src/adapters/native'],
  './src/utils': ['./src/components', './src/hooks', './src/services', './src/stores'],
};

const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'localStorage', 'sessionStorage'];

module.exports = defineConfig([
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    'android',
    'ios',
    'test-results',
    '**/*.generated.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // These rules parse dependencies, which is slow; tsc makes the same checks.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    // Playwright fixtures call a `use` that is not React's, and require `{}` for no dependencies.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  {
    files: PRODUCTION_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: Object.entries(FORBIDDEN_IMPORTS_BY_LAYER).map(([target, from]) => ({
            target,
            from,
          })),
        },
      ],
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
      'no-restricted-imports': ['error', 'react-dom', 'react-native-web', 'maplibre-gl'],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web'], Property[key.name='web']",
          message: 'Production code has no web branch. Put preview behaviour in dev/.',
        },
        {
          selector: 'TSTypeReference > Identifier[name=/^(HTML\\w*Element|Document|Window)$/]',
          message: 'Production code uses no DOM type.',
        },
      ],
    },
  },
  {
    files: ['{app,src}/**/*.web.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'The bundler swaps no file. Pass a fake from dev/.' },
      ],
    },
  },
]);

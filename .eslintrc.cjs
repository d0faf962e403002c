const TESTS = ['**/*.test.*', '**/testing/**', 'e2e/**'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'dist',
    'test-results',
    'app/build',
    'app/android',
    'app/ios',
  ],
  rules: {
    // `void promise` marks work that is started on purpose and not awaited.
    'no-void': 'off',
  },
  overrides: [
    {
      files: ['*.mjs', '*.cjs', '*.js'],
      env: {node: true, es2022: true},
      parser: 'espree',
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TESTS,
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
    {files: TESTS, env: {jest: true, node: true}},
  ],
};

const FLOORS = require('./server/floors.cjs');

const TESTS = ['**/*.test.*', '**/testing/**', 'e2e/**'];

const inServer = name => `./server/${name}`;
const floorZones = FLOORS.flatMap((floor, depth) =>
  floor.map(name => ({
    target: inServer(name),
    from: ['testing', ...FLOORS.slice(0, depth + 1).flat()]
      .filter(other => other !== name)
      .map(inServer),
    message: 'Import only from a lower floor of server/floors.cjs.',
  })),
);

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'dist',
    '.dev',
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
    {
      files: ['server/**/*.ts'],
      excludedFiles: TESTS,
      plugins: ['import'],
      settings: {'import/resolver': {node: {extensions: ['.ts']}}},
      rules: {
        'import/no-restricted-paths': [
          'error',
          {basePath: __dirname, zones: floorZones},
        ],
      },
    },
    {files: TESTS, env: {jest: true, node: true}},
  ],
};

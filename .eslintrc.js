const DEV_TOOLING = ['**/dev/**', '**/server/**', '**/scripts/**', '**/testing/**'];
const NATIVE_SERVICES = ['**/services/native/**', './native/**'];
const TEST_FILES = ['**/__tests__/**', 'src/testing/**'];

/** Source directories, lowest layer first. A layer must not import from a later one. */
const LAYERS = [
  ['domain', 'data', 'config'],
  ['theme', 'i18n'],
  ['services', 'reports'],
  ['stores'],
  ['hooks'],
  ['components'],
  ['screens'],
];

function createLayerOverride(directories, layerIndex) {
  const higherDirectories = LAYERS.slice(layerIndex + 1).flat();
  const patterns = [
    { group: DEV_TOOLING, message: 'src/ must not import development or server code.' },
    { group: NATIVE_SERVICES, message: 'Only the entry point imports services/native/.' },
    ...higherDirectories.map(directory => ({
      group: [`**/../${directory}/**`],
      message: `${directory}/ is a higher layer than ${directories.join('/, ')}/.`,
    })),
  ];
  if (layerIndex === 0) {
    patterns.push({ group: ['react', 'react-*'], message: 'This layer is pure TypeScript.' });
  }
  return {
    files: directories.map(directory => `src/${directory}/**`),
    excludedFiles: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/android/', '/ios/', '/dist/', '/playwright-report/', '/test-results/'],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': ['error', { patterns: [...DEV_TOOLING, ...NATIVE_SERVICES] }],
      },
    },
    ...LAYERS.map(createLayerOverride),
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    { files: TEST_FILES, env: { jest: true, node: true } },
    { files: ['server/**', 'scripts/**', 'e2e/**', 'dev/**'], env: { node: true, browser: true } },
  ],
};

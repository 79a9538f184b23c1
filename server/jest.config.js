module.exports = {
  displayName: 'server',
  testEnvironment: 'node',
  testMatch: ['**/__tests__/**/*.test.ts'],
  transform: { '\\.[jt]s$': ['babel-jest', { rootMode: 'upward' }] },
  // These packages ship ES modules only.
  transformIgnorePatterns: ['node_modules/(?!(flatbush|flatqueue|cheap-ruler)/)'],
};

module.exports = {
  displayName: 'scripts',
  testEnvironment: 'node',
  testMatch: ['**/__tests__/**/*.test.ts'],
  transform: { '\\.[jt]s$': ['babel-jest', { rootMode: 'upward' }] },
  // These packages ship ES modules only.
  transformIgnorePatterns: ['node_modules/(?!(rbush|quickselect|geojson-vt)/)'],
};

module.exports = {
  projects: ['<rootDir>/jest.app.config.js', '<rootDir>/server', '<rootDir>/scripts'],
  testTimeout: 60_000,
};

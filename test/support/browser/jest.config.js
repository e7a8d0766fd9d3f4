module.exports = {
  displayName: 'browser',
  rootDir: '../../..',
  testMatch: ['<rootDir>/test/{acceptance,browser}/**/*.test.{ts,tsx}'],
  globalSetup: '<rootDir>/test/support/browser/buildWebApp.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/browser/failOnFaults.ts'],
  // Compiled for the web, a function that is sent to the page needs none of Babel's helpers.
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { platform: 'web' } }] },
};

module.exports = {
  displayName: 'browser',
  rootDir: '../../..',
  testMatch: ['<rootDir>/test/{acceptance,browser}/**/*.test.{ts,tsx}'],
};

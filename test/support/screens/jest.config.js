module.exports = {
  displayName: 'screens',
  rootDir: '../../..',
  testMatch: ['<rootDir>/test/features/**/*.test.{ts,tsx}'],
};

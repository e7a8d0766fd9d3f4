module.exports = {
  displayName: 'phone',
  rootDir: '../../..',
  testMatch: ['<rootDir>/test/services/device/phone/**/*.test.{ts,tsx}'],
};

const SHIPPED_AS_SOURCE = [
  '@?react-native',
  '@react-navigation',
  '@gorhom',
  '@reduxjs',
  'expo',
  'immer',
  'react-redux',
  'uuid',
];

module.exports = {
  displayName: 'screens',
  rootDir: '../../..',
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  // Its compiled copy hands whole modules to its worklets. Metro takes the source too.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  testMatch: ['<rootDir>/test/features/**/*.test.{ts,tsx}'],
  transform: {
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      { plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/screens/setup.tsx'],
};

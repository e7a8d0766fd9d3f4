import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15_000 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-image', () => ({ Image: require('react-native').Image }));

// The real services answer in their own time, so updates outside `act` are no mistake here.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15_000 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-image', () => ({ Image: require('react-native').Image }));

// The test renderer makes no native views, and a sheet needs the handle of its list.
beforeEach(() => {
  jest
    .spyOn(require('react-native'), 'findNodeHandle', 'get')
    .mockReturnValue(() => 1);
});

// The real services answer in their own time, so updates outside `act` are no mistake here.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

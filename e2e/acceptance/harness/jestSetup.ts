import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

// expo-router's testing library mocks Reanimated again with this module, so it is extended here.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  // Missing from the library's mock.
  useReducedMotion: () => false,
}));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  // Responses of the real server arrive outside `act`, as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

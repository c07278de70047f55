import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  // Missing from the library's mock.
  useReducedMotion: () => false,
}));
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  // Responses of the real server arrive outside `act`, as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

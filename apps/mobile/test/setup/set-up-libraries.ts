import { jest } from '@jest/globals';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// PagerView changes its page with a native view command, which the test renderer cannot dispatch.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual<object>('@react-native/jest-preset/jest/mocks/RendererProxy'),
  dispatchCommand: () => undefined,
}));

// React captures a debug stack for the first 10,000 elements of each second on this clock, which slows every
// screen test. The app reads the fake timers' clock instead.
performance.now = () => 0;

import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel, setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
configure({ asyncUtilTimeout: 15_000 });

// The bottom sheet looks for its scroll view's native handle each time it opens, and Jest has no native views.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (message !== "Couldn't find the scrollable node handle id!") {
    printWarning(message, ...details);
  }
};

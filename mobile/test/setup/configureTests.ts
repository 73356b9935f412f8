import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

import { runCleanups } from '../cleanups';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

configure({ asyncUtilTimeout: 20_000 });

// react-native-modal still uses InteractionManager.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    printWarning(message, ...details);
  }
};

// Real HTTP responses update the tree at any time, so updates cannot be wrapped in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(runCleanups);

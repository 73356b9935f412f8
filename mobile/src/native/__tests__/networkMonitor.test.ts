import NetInfo from '@react-native-community/netinfo';

import { networkMonitor } from '../networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expectedValue) => {
  const listener = jest.fn();
  networkMonitor.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected });

  expect(listener).toHaveBeenCalledWith(expectedValue);
});

it('turns off the reachability probe', () => {
  networkMonitor.subscribe(jest.fn());

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

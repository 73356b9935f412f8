import { act, renderHook } from '@testing-library/react-native';

import { DoubleTapGuard, useSinglePress } from '../DoubleTapGuard';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['ignores a second press near the first', { pageX: 110, pageY: 690 }, 150, 1],
  ['accepts a second press elsewhere', { pageX: 100, pageY: 640 }, 150, 2],
  ['accepts a second press after the timeout', { pageX: 100, pageY: 700 }, 400, 2],
  ['accepts a second press without coordinates', {}, 150, 2],
])('%s', (_description, nativeEvent, delayMs, expectedCallCount) => {
  const onPress = jest.fn();
  const { result } = renderHook(() => useSinglePress(onPress), { wrapper: DoubleTapGuard });
  act(() => result.current({ nativeEvent: { pageX: 100, pageY: 700 } }));
  act(() => jest.advanceTimersByTime(delayMs));

  act(() => result.current({ nativeEvent }));

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});

import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 400;
/** The largest distance on each axis between the two taps of a double tap, in points. */
const DOUBLE_TAP_SLOP = 24;

interface Point {
  x: number;
  y: number;
}

/** Records a press. Returns false for the second press of a double tap. */
type AcceptPress = (event?: GestureResponderEvent) => boolean;

const AcceptPressContext = createContext<AcceptPress>(() => true);

/** Returns null for a press without coordinates, such as from a screen reader or a keyboard. */
function getPressPoint(event?: GestureResponderEvent): Point | null {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  return pageX && pageY ? { x: pageX, y: pageY } : null;
}

function isWithinSlop(first: Point, second: Point): boolean {
  return Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y)) < DOUBLE_TAP_SLOP;
}

/**
 * Covers the point of each press with a transparent view for `DOUBLE_TAP_TIMEOUT_MS`, so a second
 * tap reaches no control, including native switches and inputs. Its parent must fill the window.
 */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactNode {
  const [blockedPoint, setBlockedPoint] = useState<Point | null>(null);
  // `blockedPointRef` rejects a second tap that began before the transparent view was mounted.
  const blockedPointRef = useRef<Point | null>(null);

  const acceptPress = useCallback<AcceptPress>((event) => {
    const point = getPressPoint(event);
    if (point && blockedPointRef.current && isWithinSlop(point, blockedPointRef.current)) {
      return false;
    }
    blockedPointRef.current = point;
    setBlockedPoint(point);
    return true;
  }, []);

  useEffect(() => {
    if (blockedPoint) {
      const timeoutId = setTimeout(() => {
        blockedPointRef.current = null;
        setBlockedPoint(null);
      }, DOUBLE_TAP_TIMEOUT_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [blockedPoint]);

  return (
    <AcceptPressContext value={acceptPress}>
      {children}
      {blockedPoint && (
        <View
          collapsable={false}
          style={[styles.blockedArea, { left: blockedPoint.x, top: blockedPoint.y }]}
        />
      )}
    </AcceptPressContext>
  );
}

/** Returns a handler that calls `onPress`, except for the second press of a double tap. */
export function useSinglePress(onPress?: () => void): (event?: GestureResponderEvent) => void {
  const acceptPress = use(AcceptPressContext);

  return (event) => {
    if (acceptPress(event)) {
      onPress?.();
    }
  };
}

const styles = StyleSheet.create({
  blockedArea: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_SLOP,
    height: 2 * DOUBLE_TAP_SLOP,
    margin: -DOUBLE_TAP_SLOP,
  },
});

import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useTheme } from '../../theme/theme';

const DURATION_MS = 300;
const INITIAL_OFFSET_Y = 10;

/** Fills its parent, and fades and raises its children once, when mounted. */
export function EntranceAnimation({ children }: PropsWithChildren): ReactNode {
  const { isMotionReduced } = useTheme();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [INITIAL_OFFSET_Y, 0],
  });

  useEffect(() => {
    Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [progress]);

  return (
    <Animated.View style={{ flex: 1, opacity: progress, transform: [{ translateY }] }}>
      {children}
    </Animated.View>
  );
}

import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

interface RemainingInsetsProps extends PropsWithChildren {
  isTopConsumed?: boolean;
  isBottomConsumed?: boolean;
}

/** Reports a zero safe area inset to its children for an edge that a sibling already covers. */
export function RemainingInsets({
  isTopConsumed,
  isBottomConsumed,
  children,
}: RemainingInsetsProps): ReactNode {
  const insets = useSafeAreaInsets();
  const remainingInsets = useMemo(
    () => ({
      ...insets,
      top: isTopConsumed ? 0 : insets.top,
      bottom: isBottomConsumed ? 0 : insets.bottom,
    }),
    [insets, isTopConsumed, isBottomConsumed],
  );

  return <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>;
}

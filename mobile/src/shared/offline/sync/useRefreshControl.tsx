import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useRefresh } from './useRefresh';
import { useTheme } from '../../theme/theme';

/** Returns the pull-to-refresh control for a scroll view or list. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const { palette } = useTheme();
  const refreshData = useRefresh();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void refreshData().finally(() => setIsRefreshing(false));
      }}
      tintColor={palette.accent}
      colors={[palette.accent]}
      progressBackgroundColor={palette.surface}
    />
  );
}

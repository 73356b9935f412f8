import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { baseApi } from '../api/baseApi';
import { useServices } from '../services/useServices';
import { useAppDispatch } from '../store/storeHooks';
import { useTheme } from '../theme/theme';

/** Returns a function that sends the queued writes and reloads everything on screen. */
export function useRefresh(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const { syncEngine } = useServices();

  return () => {
    dispatch(baseApi.util.invalidateTags(['AccountData', 'ServerData']));
    return syncEngine.synchronize();
  };
}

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

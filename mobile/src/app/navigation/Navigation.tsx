import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RootStack } from './RootStack';
import { SyncBannerLayout } from '../../features/sync/components/SyncBannerLayout';
import { useServerConfig } from '../../shared/api/useServerConfig';
import { useTheme } from '../../shared/theme/theme';

export function Navigation({ isSignedIn }: { isSignedIn: boolean }): ReactNode {
  const { dark, palette } = useTheme();
  const baseTheme = dark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: palette.background } };

  // Fetched at start, so that it is already stored when a screen needs it offline.
  useServerConfig();

  return (
    <NavigationContainer theme={theme}>
      {isSignedIn ? (
        <SyncBannerLayout>
          <RootStack isSignedIn />
        </SyncBannerLayout>
      ) : (
        <RootStack isSignedIn={false} />
      )}
    </NavigationContainer>
  );
}

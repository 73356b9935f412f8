import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { RootStack } from './RootStack';
import { SyncBannerLayout } from '../../features/sync/components/SyncBannerLayout';
import { useServerConfig } from '../../shared/api/useServerConfig';
import { useTheme } from '../../shared/theme/theme';
import { SignedInEffects } from '../components/SignedInEffects';
import { SignedOutEffects } from '../components/SignedOutEffects';

export function Navigation({ isSignedIn }: { isSignedIn: boolean }): ReactNode {
  const { dark, palette } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const baseTheme = dark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: palette.background } };

  // Fetched at start, so that it is already stored when a screen needs it offline.
  useServerConfig();

  return (
    <NavigationContainer theme={theme} onReady={() => setIsReady(true)}>
      {isSignedIn ? (
        <SyncBannerLayout>
          <RootStack isSignedIn />
        </SyncBannerLayout>
      ) : (
        <RootStack isSignedIn={false} />
      )}
      {isReady && (isSignedIn ? <SignedInEffects /> : <SignedOutEffects />)}
    </NavigationContainer>
  );
}

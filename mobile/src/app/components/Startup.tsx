import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import type { i18n as I18n } from 'i18next';
import { type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { CrashBoundary } from './CrashBoundary';
import { FailureScreen } from './FailureScreen';
import { PreferredTheme } from './PreferredTheme';
import { SessionRoot } from './SessionRoot';
import { LockLayout } from '../../features/lock/components/LockLayout';
import type { AppServices } from '../../shared/services/AppServices';
import { ServicesContext } from '../../shared/services/useServices';
import { ThemeRoot } from '../../shared/theme/ThemeRoot';
import { FONT_ASSETS } from '../../shared/theme/typography';
import { ToastHost } from '../../shared/ui/feedback/ToastHost';
import { type Runtime, startRuntime } from '../startRuntime';

interface StartupProps {
  services: AppServices;
  i18n: I18n;
}

/** Loads the fonts and the stored state, then replaces the splash screen with the app. */
export function Startup({ services, i18n }: StartupProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const [runtime, setRuntime] = useState<Runtime | 'failed'>();
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const startup = startRuntime(services, i18n).catch(() => 'failed' as const);
    void startup.then(setRuntime);
    return () => void startup.then((result) => (result === 'failed' ? undefined : result.stop()));
  }, [services, i18n, retryCount]);

  const isReady = runtime !== undefined && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) {
      services.hideSplashScreen();
    }
  }, [services, isReady]);

  if (!isReady) {
    return null;
  }
  if (runtime === 'failed') {
    return (
      <ThemeRoot>
        <FailureScreen cause="storage" onRetry={() => setRetryCount(retryCount + 1)} />
      </ThemeRoot>
    );
  }
  return (
    <ServicesContext value={runtime.services}>
      <Provider store={runtime.store}>
        <PreferredTheme>
          <LockLayout>
            <CrashBoundary>
              <SessionRoot />
            </CrashBoundary>
            <ToastHost />
          </LockLayout>
        </PreferredTheme>
      </Provider>
    </ServicesContext>
  );
}

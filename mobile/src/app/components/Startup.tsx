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
import { KeyboardSafeView } from '../../shared/ui/layout/KeyboardSafeView';
import { type Runtime, startRuntime } from '../startRuntime';
import { SessionReadError } from '../storedState';

interface StartupProps {
  services: AppServices;
  i18n: I18n;
}

type StartupFailure = 'session' | 'storage';

function classifyFailure(error: unknown): StartupFailure {
  return error instanceof SessionReadError ? 'session' : 'storage';
}

/** Loads the fonts and the stored state, then replaces the splash screen with the app. */
export function Startup({ services, i18n }: StartupProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const [runtime, setRuntime] = useState<Runtime | StartupFailure>();
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const startup = startRuntime(services, i18n).catch(classifyFailure);
    void startup.then(setRuntime);
    return () =>
      void startup.then((result) => (typeof result === 'string' ? undefined : result.stop()));
  }, [services, i18n, retryCount]);

  const isReady = runtime !== undefined && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) {
      services.hideSplashScreen();
    }
  }, [services, isReady]);

  function retryStartup(): void {
    setRetryCount(retryCount + 1);
  }

  /** Keeps the write queue, whose writes wait for their owner's next sign-in. */
  function discardSession(): void {
    services.sessionStorage.deleteSession().then(retryStartup, retryStartup);
  }

  if (!isReady) {
    return null;
  }
  if (typeof runtime === 'string') {
    return (
      <ThemeRoot>
        <FailureScreen
          cause={runtime}
          onRetry={retryStartup}
          onSignInAgain={runtime === 'session' ? discardSession : undefined}
        />
      </ThemeRoot>
    );
  }
  return (
    <ServicesContext value={runtime.services}>
      <Provider store={runtime.store}>
        <PreferredTheme>
          <LockLayout>
            <KeyboardSafeView>
              <CrashBoundary>
                <SessionRoot />
              </CrashBoundary>
              <ToastHost />
            </KeyboardSafeView>
          </LockLayout>
        </PreferredTheme>
      </Provider>
    </ServicesContext>
  );
}

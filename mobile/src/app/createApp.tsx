import { getLanguageOfLocale } from '@dueleaf/domain';
import type { ComponentType, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Startup } from './components/Startup';
import { createI18n } from '../shared/i18n/createI18n';
import type { AppServices } from '../shared/services/AppServices';
import { DoubleTapGuard } from '../shared/ui/controls/DoubleTapGuard';

/** Returns the root component. Production, development and tests differ only in `services`. */
export function createApp(services: AppServices): ComponentType {
  const i18n = createI18n(getLanguageOfLocale(services.deviceRegion.languageTag));

  return function App(): ReactNode {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <I18nextProvider i18n={i18n}>
            <DoubleTapGuard>
              <Startup services={services} i18n={i18n} />
            </DoubleTapGuard>
          </I18nextProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import type * as BrowserModule from './browser/createBrowserServices';
import { createDevClock } from './fakes/createDevClock';
import { createDevPushService } from './fakes/createDevPushService';
import { createFakeBilling } from './fakes/createFakeBilling';
import { createFakeIdentityProviders } from './fakes/createFakeIdentityProviders';
import { getDevApiUrl } from './getDevApiUrl';
import { createApp } from '../../mobile/src/app/createApp';
import { refreshInBackground } from '../../mobile/src/app/refreshInBackground';
import { defineBackgroundTask } from '../../mobile/src/native/backgroundTask';
import type * as NativeModule from '../../mobile/src/native/createNativeServices';
import type { AppServices } from '../../mobile/src/shared/services/AppServices';

/* eslint-disable @typescript-eslint/no-require-imports -- Device modules throw when a browser loads them. */
function createPlatformServices(apiUrl: string): BrowserModule.PlatformServices {
  if (Platform.OS === 'web') {
    const browser = require('./browser/createBrowserServices') as typeof BrowserModule;
    return browser.createBrowserServices(apiUrl);
  }
  const native = require('../../mobile/src/native/createNativeServices') as typeof NativeModule;
  return native.createNativeServices(apiUrl);
}
/* eslint-enable @typescript-eslint/no-require-imports */

const apiUrl = getDevApiUrl();
const services: AppServices = {
  ...createPlatformServices(apiUrl),
  clock: createDevClock(apiUrl),
  identityProviders: createFakeIdentityProviders('demo'),
  pushService: createDevPushService(apiUrl),
  createBilling: createFakeBilling,
};

defineBackgroundTask(() => refreshInBackground(services));
registerRootComponent(createApp(services));

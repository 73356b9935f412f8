import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createGoogleProvider, type GoogleSettings } from './createGoogleProvider';
import { facebookProvider } from './facebookProvider';
import type { IdentityProviders } from '../../shared/services/IdentityProvider';

/** `extra` of app.config.ts, which also configures the native projects from the same values. */
interface ProviderSettings {
  google?: GoogleSettings;
  isFacebookConfigured?: boolean;
}

export function createIdentityProviders(): IdentityProviders {
  const { google, isFacebookConfigured }: ProviderSettings = Constants.expoConfig?.extra ?? {};
  const providers: IdentityProviders = {};

  if (google && (Platform.OS === 'android' || google.iosClientId)) {
    providers.google = createGoogleProvider(google);
  }
  if (isFacebookConfigured) {
    providers.facebook = facebookProvider;
  }
  return providers;
}

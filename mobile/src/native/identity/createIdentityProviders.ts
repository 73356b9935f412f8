import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createGoogleProvider, type GoogleSettings } from './createGoogleProvider';
import { facebookProvider } from './facebookProvider';
import type { IdentityProviders } from '../../shared/services/IdentityProvider';

/** `extra` of app.config.ts, which also configures the native projects from the same values. */
interface ProviderSettings {
  google?: GoogleSettings & { platforms: string[] };
  facebook?: { platforms: string[] };
}

export function createIdentityProviders(): IdentityProviders {
  const { google, facebook }: ProviderSettings = Constants.expoConfig?.extra ?? {};
  const providers: IdentityProviders = {};

  if (google?.platforms.includes(Platform.OS)) {
    const { webClientId, iosClientId } = google;
    providers.google = createGoogleProvider({ webClientId, iosClientId });
  }
  if (facebook?.platforms.includes(Platform.OS)) {
    providers.facebook = facebookProvider;
  }
  return providers;
}

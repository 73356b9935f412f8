import { GoogleSignin } from '@react-native-google-signin/google-signin';

import type { IdentityProvider } from '../../shared/services/IdentityProvider';

export interface GoogleSettings {
  /** The audience of the ID token, which the server verifies. */
  webClientId: string;
  iosClientId?: string;
}

export function createGoogleProvider(settings: GoogleSettings): IdentityProvider {
  return {
    async requestCredential() {
      GoogleSignin.configure(settings);
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') {
        return null;
      }
      // Otherwise the next sign-in on this phone would reuse the account without asking.
      await GoogleSignin.signOut();

      const { idToken } = response.data;
      if (!idToken) {
        throw new Error(`Google returned no idToken for webClientId ${settings.webClientId}`);
      }
      return { idToken };
    },
  };
}

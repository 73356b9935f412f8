import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type * as FacebookModule from 'react-native-fbsdk-next';

import type { IdentityProvider, ProviderCredential } from '../../shared/services/IdentityProvider';

type FacebookSdk = typeof FacebookModule;

/** Loading the package starts its Android modules, which throw in a build without an app id. */
function loadSdk(): FacebookSdk {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would load it at start.
  return require('react-native-fbsdk-next') as FacebookSdk;
}

async function readCredential(sdk: FacebookSdk, nonce: string): Promise<ProviderCredential | null> {
  if (Platform.OS === 'ios') {
    const token = await sdk.AuthenticationToken.getAuthenticationTokenIOS();
    return token && { idToken: token.authenticationToken, nonce };
  }
  const token = await sdk.AccessToken.getCurrentAccessToken();
  return token && { accessToken: token.accessToken };
}

export const facebookProvider: IdentityProvider = {
  async requestCredential() {
    const sdk = loadSdk();
    sdk.Settings.initializeSDK();

    const nonce = randomUUID();
    // Android has no Limited Login and ignores the last two arguments.
    const { isCancelled } = await sdk.LoginManager.logInWithPermissions(
      ['public_profile', 'email'],
      'limited',
      nonce,
    );
    if (isCancelled) {
      return null;
    }

    const credential = await readCredential(sdk, nonce);
    // Removes the SDK's stored copy of the token, which stays valid for the server.
    sdk.LoginManager.logOut();
    if (!credential) {
      throw new Error('Facebook returned no token after a successful login');
    }
    return credential;
  },
};

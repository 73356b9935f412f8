import { GoogleSignin } from '@react-native-google-signin/google-signin';
import Constants from 'expo-constants';

import { readSignInConfig } from '../../../config/readSignInConfig';
import { describePlatform } from '../../../test/describePlatform';
import { createIdentityProviders } from '../identity/createIdentityProviders';

const mockFacebookSdk = {
  Settings: { initializeSDK: jest.fn() },
  LoginManager: {
    logInWithPermissions: jest.fn(async () => ({ isCancelled: false })),
    logOut: jest.fn(),
  },
  AccessToken: { getCurrentAccessToken: async () => ({ accessToken: 'classic-token' }) },
  AuthenticationToken: {
    getAuthenticationTokenIOS: async () => ({ authenticationToken: 'oidc-token' }),
  },
};
const mockLoadFacebookSdk = jest.fn(() => mockFacebookSdk);

jest.mock('react-native-fbsdk-next', () => mockLoadFacebookSdk());
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'random-nonce' }));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: async () => true,
    signIn: jest.fn(async () => ({ type: 'success', data: { idToken: 'google-token' } })),
    signOut: jest.fn(),
  },
}));

const GOOGLE_SETTINGS = { webClientId: 'web-client', iosClientId: 'ios-client' };

const ENVIRONMENT = {
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web-client',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client',
  EXPO_PUBLIC_FACEBOOK_APP_ID: '1234',
  EXPO_PUBLIC_FACEBOOK_CLIENT_TOKEN: 'abcd',
};

function createProviders(environment = ENVIRONMENT) {
  Constants.expoConfig.extra = readSignInConfig(environment, 'Dueleaf').extra;
  return createIdentityProviders();
}

describe('a build without settings', () => {
  it('offers no provider', () => {
    expect(createProviders({})).toEqual({});
  });

  it('does not load the Facebook package', () => {
    createProviders({});

    expect(mockLoadFacebookSdk).not.toHaveBeenCalled();
  });
});

describe('a build that limits both providers to Android', () => {
  const environment = {
    ...ENVIRONMENT,
    EXPO_PUBLIC_GOOGLE_PLATFORMS: 'android',
    EXPO_PUBLIC_FACEBOOK_PLATFORMS: 'android',
  };

  describePlatform('android', () => {
    it('offers both', () => {
      expect(Object.keys(createProviders(environment))).toEqual(['google', 'facebook']);
    });
  });

  describePlatform('ios', () => {
    it('offers neither', () => {
      expect(createProviders(environment)).toEqual({});
    });
  });
});

describe('Google', () => {
  it('passes the client ids to the SDK', async () => {
    await createProviders().google.requestCredential();

    expect(GoogleSignin.configure).toHaveBeenCalledWith(GOOGLE_SETTINGS);
  });

  it('returns an ID token', async () => {
    const credential = await createProviders().google.requestCredential();

    expect(credential).toEqual({ idToken: 'google-token' });
  });

  it('returns null when cancelled', async () => {
    GoogleSignin.signIn.mockResolvedValueOnce({ type: 'cancelled', data: null });

    expect(await createProviders().google.requestCredential()).toBeNull();
  });

  it('rejects a response without a token', async () => {
    GoogleSignin.signIn.mockResolvedValueOnce({ type: 'success', data: { idToken: null } });

    await expect(createProviders().google.requestCredential()).rejects.toThrow('no idToken');
  });

  it('leaves no account signed in to the SDK', async () => {
    await createProviders().google.requestCredential();

    expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
  });

  describePlatform('ios', () => {
    it('is not offered without an iOS client', () => {
      expect(createProviders({ EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web-client' })).toEqual({});
    });
  });
});

describe('Facebook', () => {
  const { logInWithPermissions, logOut } = mockFacebookSdk.LoginManager;

  it('returns null when cancelled', async () => {
    logInWithPermissions.mockResolvedValueOnce({ isCancelled: true });

    expect(await createProviders().facebook.requestCredential()).toBeNull();
  });

  it('leaves no account signed in to the SDK', async () => {
    await createProviders().facebook.requestCredential();

    expect(logOut).toHaveBeenCalledTimes(1);
  });

  describePlatform('android', () => {
    it('returns an access token', async () => {
      expect(await createProviders().facebook.requestCredential()).toEqual({
        accessToken: 'classic-token',
      });
    });
  });

  describePlatform('ios', () => {
    it('uses Limited Login with a nonce', async () => {
      const credential = await createProviders().facebook.requestCredential();

      expect(logInWithPermissions).toHaveBeenCalledWith(
        ['public_profile', 'email'],
        'limited',
        'random-nonce',
      );
      expect(credential).toEqual({ idToken: 'oidc-token', nonce: 'random-nonce' });
    });
  });
});

import { readSignInConfig } from '../readSignInConfig';

it('configures no provider without variables', () => {
  expect(readSignInConfig({}, 'Dueleaf').extra).toEqual({});
});

it('lists the configured providers in extra', () => {
  const environment = {
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web-client',
    EXPO_PUBLIC_FACEBOOK_APP_ID: '1234',
    EXPO_PUBLIC_FACEBOOK_CLIENT_TOKEN: 'abcd',
  };

  expect(readSignInConfig(environment, 'Dueleaf').extra).toEqual({
    google: { webClientId: 'web-client', platforms: ['android'] },
    facebook: { platforms: ['android', 'ios'] },
  });
});

it('names the variable that an incomplete provider lacks', () => {
  expect(() => readSignInConfig({ EXPO_PUBLIC_FACEBOOK_APP_ID: '1234' }, 'Dueleaf')).toThrow(
    'EXPO_PUBLIC_FACEBOOK_CLIENT_TOKEN must be set when EXPO_PUBLIC_FACEBOOK_APP_ID is set',
  );
});

it('rejects an unknown platform', () => {
  expect(() => readSignInConfig({ EXPO_PUBLIC_GOOGLE_PLATFORMS: 'iphone' }, 'Dueleaf')).toThrow(
    'EXPO_PUBLIC_GOOGLE_PLATFORMS must be "android", "ios" or "android,ios", received "iphone"',
  );
});

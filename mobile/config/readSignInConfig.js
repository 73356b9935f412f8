const GOOGLE_WEB_CLIENT_ID = 'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID';
const GOOGLE_IOS_CLIENT_ID = 'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID';
const FACEBOOK_APP_ID = 'EXPO_PUBLIC_FACEBOOK_APP_ID';
const FACEBOOK_CLIENT_TOKEN = 'EXPO_PUBLIC_FACEBOOK_CLIENT_TOKEN';

function requireVariable(environment, name, dependentName) {
  if (environment[dependentName] && !environment[name]) {
    throw new Error(`${name} must be set when ${dependentName} is set`);
  }
}

function getGooglePlugins(iosClientId) {
  if (!iosClientId) {
    return [];
  }
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

function getFacebookPlugin(environment, displayName) {
  if (!environment[FACEBOOK_APP_ID]) {
    return './config/withoutFacebookStartup';
  }
  return [
    'react-native-fbsdk-next',
    {
      appID: environment[FACEBOOK_APP_ID],
      clientToken: environment[FACEBOOK_CLIENT_TOKEN],
      displayName,
      isAutoInitEnabled: false,
      autoLogAppEventsEnabled: false,
      advertiserIDCollectionEnabled: false,
      iosUserTrackingPermission: false,
    },
  ];
}

/**
 * Returns the config `plugins` of the providers set in `environment`, and the `extra` values that
 * `createIdentityProviders` reads at runtime.
 */
function readSignInConfig(environment, appName) {
  requireVariable(environment, GOOGLE_WEB_CLIENT_ID, GOOGLE_IOS_CLIENT_ID);
  requireVariable(environment, FACEBOOK_CLIENT_TOKEN, FACEBOOK_APP_ID);
  requireVariable(environment, FACEBOOK_APP_ID, FACEBOOK_CLIENT_TOKEN);
  const webClientId = environment[GOOGLE_WEB_CLIENT_ID];
  const iosClientId = environment[GOOGLE_IOS_CLIENT_ID];

  return {
    plugins: [...getGooglePlugins(iosClientId), getFacebookPlugin(environment, appName)],
    extra: {
      google: webClientId ? { webClientId, iosClientId } : undefined,
      isFacebookConfigured: Boolean(environment[FACEBOOK_APP_ID]),
    },
  };
}

module.exports = { readSignInConfig };

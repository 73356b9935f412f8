const GOOGLE_WEB_CLIENT_ID = 'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID';
const GOOGLE_IOS_CLIENT_ID = 'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID';
const FACEBOOK_APP_ID = 'EXPO_PUBLIC_FACEBOOK_APP_ID';
const FACEBOOK_CLIENT_TOKEN = 'EXPO_PUBLIC_FACEBOOK_CLIENT_TOKEN';
const GOOGLE_PLATFORMS = 'EXPO_PUBLIC_GOOGLE_PLATFORMS';
const FACEBOOK_PLATFORMS = 'EXPO_PUBLIC_FACEBOOK_PLATFORMS';

const PLATFORMS = ['android', 'ios'];

/** Parses the comma-separated variable `name`, which defaults to all `PLATFORMS`. */
function readPlatforms(environment, name) {
  const value = environment[name];
  const platforms = value ? value.split(',').map((platform) => platform.trim()) : PLATFORMS;

  if (!platforms.every((platform) => PLATFORMS.includes(platform))) {
    throw new Error(`${name} must be "android", "ios" or "android,ios", received "${value}"`);
  }
  return platforms;
}

function requireVariable(environment, name, dependentName) {
  if (environment[dependentName] && !environment[name]) {
    throw new Error(`${name} must be set when ${dependentName} is set`);
  }
}

function readGoogleSettings(environment) {
  const webClientId = environment[GOOGLE_WEB_CLIENT_ID];
  const iosClientId = environment[GOOGLE_IOS_CLIENT_ID];
  const platforms = readPlatforms(environment, GOOGLE_PLATFORMS).filter(
    (platform) => platform !== 'ios' || iosClientId,
  );

  return webClientId ? { webClientId, iosClientId, platforms } : undefined;
}

function readFacebookSettings(environment) {
  const platforms = readPlatforms(environment, FACEBOOK_PLATFORMS);

  return environment[FACEBOOK_APP_ID] ? { platforms } : undefined;
}

function getGooglePlugins(google) {
  if (!google?.platforms.includes('ios')) {
    return [];
  }
  const iosUrlScheme = google.iosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

function getFacebookPlugin(environment, displayName) {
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
  const google = readGoogleSettings(environment);
  const facebook = readFacebookSettings(environment);

  const plugins = getGooglePlugins(google);
  if (facebook) {
    plugins.push(getFacebookPlugin(environment, appName));
  }
  if (!facebook?.platforms.includes('ios')) {
    plugins.push('./config/withoutFacebookStartup');
  }
  return { plugins, extra: { google, facebook } };
}

module.exports = { readSignInConfig };

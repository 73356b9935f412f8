import type { ExpoConfig } from 'expo/config';

import { APPEARANCE_PLUGINS, COLORS } from './config/appearance';
import { BLOCKED_PERMISSIONS, PERMISSION_PLUGINS } from './config/permissions';
import { PERMISSION_TEXTS } from './config/permissionTexts';
import { readSignInConfig } from './config/readSignInConfig';
import { createWidgetPlugins } from './config/widgetPlugins';
import { version } from './package.json';

const APP_NAME = 'Dueleaf';
const APPLICATION_ID = 'app.dueleaf.mobile';

const signIn = readSignInConfig(process.env, APP_NAME);

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'dueleaf',
  scheme: 'dueleaf',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: COLORS.light.accent,
  icon: './assets/icon.png',
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: COLORS.light.accent,
    },
  },
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  locales: PERMISSION_TEXTS,
  extra: signIn.extra,
  plugins: [
    // This plugin must be first: Expo applies a plugin's changes after those of later plugins.
    './config/withoutPushEntitlement',
    [
      'expo-build-properties',
      {
        // Before Android 10, taking a photo needs access to the whole shared storage.
        android: { minSdkVersion: 29 },
        // An app built with the iOS 27 SDK fails at launch without the scene lifecycle.
        ios: { enableSceneSupport: true },
      },
    ],
    'expo-background-task',
    'expo-font',
    'expo-localization',
    ...APPEARANCE_PLUGINS,
    ...PERMISSION_PLUGINS,
    ...createWidgetPlugins(APPLICATION_ID),
    ...signIn.plugins,
  ] as ExpoConfig['plugins'],
};

export default config;

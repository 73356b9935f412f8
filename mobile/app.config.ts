import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.dueleaf.mobile';

const config: ExpoConfig = {
  name: 'Dueleaf',
  slug: 'dueleaf',
  scheme: 'dueleaf',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  android: { package: APPLICATION_ID, allowBackup: false },
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
  ],
};

export default config;

import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { readApiUrl } from '../../mobile/src/native/readApiUrl';

const DEV_SERVER_PORT = 3000;

/** Returns EXPO_PUBLIC_API_URL, or the dev server on the machine that served this bundle. */
export function getDevApiUrl(): string {
  const configuredUrl = readApiUrl();
  if (configuredUrl) {
    return configuredUrl;
  }
  const bundlerHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  return `http://${bundlerHost?.replace(/:\d+$/, '')}:${DEV_SERVER_PORT}`;
}

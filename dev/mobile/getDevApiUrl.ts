import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEV_SERVER_PORT = 3000;

/** Returns EXPO_PUBLIC_API_URL, or the dev server on the machine that served this bundle. */
export function getDevApiUrl(): string {
  const configuredUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof configuredUrl === 'string') {
    return configuredUrl;
  }
  const bundlerHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  return `http://${bundlerHost?.replace(/:\d+$/, '')}:${DEV_SERVER_PORT}`;
}

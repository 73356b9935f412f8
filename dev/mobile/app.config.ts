import { type ConfigContext, type ExpoConfig, getConfig } from 'expo/config';

const APP_DIRECTORY = '../../mobile';

/** Expo resolves the paths of assets and local plugins against this directory, not the app's. */
function rebasePaths(config: ExpoConfig): ExpoConfig {
  return JSON.parse(JSON.stringify(config).replaceAll('"./', `"${APP_DIRECTORY}/`)) as ExpoConfig;
}

/** Extends mobile/app.config.ts with the `web` platform for the browser preview. */
export default function createDevConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { exp } = getConfig(`${projectRoot}/${APP_DIRECTORY}`, { isPublicConfig: true });
  const config = rebasePaths(exp);

  return {
    ...config,
    platforms: ['android', 'ios', 'web'],
    web: { output: 'single', favicon: config.icon },
  };
}

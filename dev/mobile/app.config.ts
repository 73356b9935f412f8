import { type ConfigContext, type ExpoConfig, getConfig } from 'expo/config';

/** The app's own configuration, plus the browser preview. */
export default function createDevConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { exp } = getConfig(`${projectRoot}/../../mobile`, { isPublicConfig: true });

  return { ...exp, platforms: ['android', 'ios', 'web'], web: { output: 'single' } };
}

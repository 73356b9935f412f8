import { Platform } from 'react-native';

/** Declares tests only under the Jest preset of `platform`. */
export function describePlatform(platform, declareTests) {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, declareTests);
  }
}

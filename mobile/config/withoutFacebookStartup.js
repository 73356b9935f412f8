const { withPodfile } = require('expo/config-plugins');

/** The package's iOS app delegate starts Facebook's SDK at each launch, even without an app id. */
module.exports = function withoutFacebookStartup(config) {
  return withPodfile(config, (modConfig) => {
    modConfig.modResults.contents = modConfig.modResults.contents.replace(
      /use_expo_modules!$/m,
      "use_expo_modules!(exclude: ['react-native-fbsdk-next'])",
    );
    return modConfig;
  });
};

const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;

function createColorMod(value) {
  return (config) => {
    config.modResults = Colors.assignColorValue(config.modResults, { name: 'accent', value });
    return config;
  };
}

function assignThemeAccent(config) {
  config.modResults = Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: 'colorAccent',
    value: '@color/accent',
  });
  return config;
}

/**
 * Colours the date dialog, the text cursor and the selection handles. The date picker's own plugin
 * is not used, because its dialog stays light in dark mode.
 */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, createColorMod(light)],
    [withAndroidColorsNight, createColorMod(dark)],
    [withAndroidStyles, assignThemeAccent],
  ]);
};

/**
 * Copied from src/shared/theme/palette.ts, which cannot be imported here because Expo transpiles
 * only app.config.ts.
 */
const COLORS = {
  light: { accent: '#15803D', background: '#F5F7FB' },
  dark: { accent: '#4ADE80', background: '#0B1120' },
};

const APPEARANCE_PLUGINS = [
  [
    'expo-splash-screen',
    {
      image: './assets/splash.png',
      imageWidth: 112,
      backgroundColor: COLORS.light.background,
      dark: { image: './assets/splash-dark.png', backgroundColor: COLORS.dark.background },
    },
  ],
  ['expo-notifications', { icon: './assets/notification-icon.png', color: COLORS.light.accent }],
  ['./config/withAndroidAccentColor', { light: COLORS.light.accent, dark: COLORS.dark.accent }],
];

module.exports = { APPEARANCE_PLUGINS, COLORS };

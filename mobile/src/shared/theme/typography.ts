import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { StyleSheet } from 'react-native';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

/** Each weight is its own family, because Android ignores `fontWeight` for a loaded font. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TYPOGRAPHY = StyleSheet.create({
  display: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 32, lineHeight: 40 },
  pageTitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 30 },
  sectionTitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 19, lineHeight: 24 },
  amount: {
    fontFamily: FONT_FAMILIES.extraBold,
    fontSize: 30,
    lineHeight: 38,
    fontVariant: ['tabular-nums'],
  },
  longAmount: {
    fontFamily: FONT_FAMILIES.extraBold,
    fontSize: 23,
    lineHeight: 38,
    fontVariant: ['tabular-nums'],
  },
  mediumAmount: {
    fontFamily: FONT_FAMILIES.extraBold,
    fontSize: 18,
    lineHeight: 24,
    fontVariant: ['tabular-nums'],
  },
  smallAmount: {
    fontFamily: FONT_FAMILIES.extraBold,
    fontSize: 15,
    lineHeight: 20,
    fontVariant: ['tabular-nums'],
  },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 24 },
  strongBody: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  strongSmall: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 20 },
  subtitle: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 11, lineHeight: 16 },
});

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Text follows the system's font scale up to 200%, which WCAG 1.4.4 requires. */
export const DEFAULT_MAX_FONT_SCALE = 2;

/** Lower limits for the variants whose words or digits would no longer fit on a line. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.15,
  pageTitle: 1.3,
  sectionTitle: 1.3,
  amount: 1.3,
  longAmount: 1.3,
  mediumAmount: 1.4,
  smallAmount: 1.5,
  tabLabel: 1,
};

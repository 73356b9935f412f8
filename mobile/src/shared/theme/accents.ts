export const ACCENT_NAMES = ['green', 'blue', 'teal', 'indigo', 'violet', 'amber'] as const;
export type AccentName = (typeof ACCENT_NAMES)[number];

interface AccentColors {
  accent: string;
  /** The start of the sign-in button's gradient, which ends in `accent`. */
  accentGradient: string;
  accentText: string;
  accentContainer: string;
}

// prettier-ignore
export const ACCENT_COLORS: Record<AccentName, { light: AccentColors; dark: AccentColors }> = {
  green: {
    light: { accent: '#15803D', accentGradient: '#0F8575', accentText: '#166534', accentContainer: '#E3F4E9' },
    dark: { accent: '#4ADE80', accentGradient: '#2DD4A7', accentText: '#4ADE80', accentContainer: '#14472A' },
  },
  blue: {
    light: { accent: '#1D4ED8', accentGradient: '#0B74B8', accentText: '#1E40AF', accentContainer: '#E3ECFD' },
    dark: { accent: '#60A5FA', accentGradient: '#38BDF8', accentText: '#7DB6FB', accentContainer: '#1A3160' },
  },
  teal: {
    light: { accent: '#0F766E', accentGradient: '#0E7D9B', accentText: '#115E59', accentContainer: '#DDF3F0' },
    dark: { accent: '#2DD4BF', accentGradient: '#22D3EE', accentText: '#2DD4BF', accentContainer: '#12413F' },
  },
  indigo: {
    light: { accent: '#4338CA', accentGradient: '#6D4AE0', accentText: '#3730A3', accentContainer: '#E8E8FC' },
    dark: { accent: '#A5B4FC', accentGradient: '#C4B5FD', accentText: '#A5B4FC', accentContainer: '#2C2C6B' },
  },
  violet: {
    light: { accent: '#7E22CE', accentGradient: '#B026B8', accentText: '#6B21A8', accentContainer: '#F2E6FC' },
    dark: { accent: '#C084FC', accentGradient: '#E879F9', accentText: '#CD9DFD', accentContainer: '#41206A' },
  },
  amber: {
    light: { accent: '#B45309', accentGradient: '#A16A07', accentText: '#8A3C0C', accentContainer: '#FCEEDC' },
    dark: { accent: '#FBBF24', accentGradient: '#FB923C', accentText: '#FBBF24', accentContainer: '#4A3410' },
  },
};

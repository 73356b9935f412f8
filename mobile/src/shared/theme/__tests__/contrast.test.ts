import { processColor } from 'react-native';

import { ACCENT_NAMES } from '../accents';
import { getAvatarColors } from '../avatarColors';
import { getToneColor } from '../palette';
import { createTheme } from '../theme';

const TONES = ['accent', 'success', 'error', 'info', 'warning', 'neutral'];

/** Returns the red, green and blue of `layers` drawn over each other, first at the bottom. */
function composeLayers(layers) {
  return layers.reduce(
    (backdropRgb, [color, opacity = 1]) => {
      const argb = processColor(color);
      const alpha = ((argb >>> 24) / 255) * opacity;
      return [16, 8, 0].map(
        (shift, index) => ((argb >>> shift) & 255) * alpha + backdropRgb[index] * (1 - alpha),
      );
    },
    [0, 0, 0],
  );
}

function getLuminance(channels) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor, backgroundLayers) {
  const luminances = [[[textColor]], backgroundLayers].map(composeLayers).map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const THEMES = ['light', 'dark'].flatMap((scheme) => ACCENT_NAMES.map((name) => [scheme, name]));

describe.each(THEMES)('text contrast in %s mode with the %s accent', (colorScheme, accentName) => {
  const { palette } = createTheme(colorScheme, accentName, false);
  // The bottom of the leaf background, where its gradient and both waves overlap.
  const backgroundLayers = [[palette.background], [palette.accent, 0.15], [palette.info, 0.08]];

  it.each(['text', 'secondaryText', 'accentText', 'error'])(
    'is at least 4.5 for %s on the background, a card and a dialog',
    (name) => {
      const backgrounds = [
        backgroundLayers,
        [...backgroundLayers, [palette.card]],
        [[palette.surface]],
      ];

      const contrasts = backgrounds.map((layers) => getContrastRatio(palette[name], layers));

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(TONES)('is at least 4.5 for the %s tone on its container', (tone) => {
    const contrast = getContrastRatio(palette[getToneColor(tone)], [[palette[`${tone}Container`]]]);

    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['accent', 'accentGradient'])('is at least 4.5 on %s', (name) => {
    expect(getContrastRatio(palette.onAccent, [[palette[name]]])).toBeGreaterThanOrEqual(4.5);
  });

  it('is at least 4.5 for the initials of every avatar hue', () => {
    const contrasts = Array.from('ABCDEFGHIJKL', (name) => {
      const { color, backgroundColor } = getAvatarColors(name, colorScheme);
      return getContrastRatio(color, [[backgroundColor]]);
    });

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });
});

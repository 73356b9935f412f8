import type { ColorScheme } from './palette';

const HUE_COUNT = 12;

/** Derives a stable pair of colours from `name`. */
export function getAvatarColors(
  name: string,
  colorScheme: ColorScheme,
): { backgroundColor: string; color: string } {
  const codePointSum = Array.from(name).reduce(
    (sum, character) => sum + (character.codePointAt(0) ?? 0),
    0,
  );
  const hue = (codePointSum % HUE_COUNT) * (360 / HUE_COUNT);

  return colorScheme === 'light'
    ? { backgroundColor: `hsl(${hue}, 60%, 90%)`, color: `hsl(${hue}, 55%, 26%)` }
    : { backgroundColor: `hsl(${hue}, 35%, 22%)`, color: `hsl(${hue}, 70%, 82%)` };
}

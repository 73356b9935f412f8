/** The logo's leaf, centred in a square of 64 units. */
export const LEAF_PATH =
  'M50 13C30 13 16 22 16 37c0 3.5 1 6.6 2.8 8.9L15 50.2a1.6 1.6 0 0 0 2.4 2.1l3.8-4.2C24 50 27 51 30.5 51 44.5 51 51.5 36 50 13Z' +
  'M22.3 41.6C26.5 34.5 32 29 40 24.5 33.5 30 28.5 36 24.7 43a1.4 1.4 0 0 1-2.4-1.4Z';

/** Returns an SVG document that the leaf fills. */
export function createLeafSvg(color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="11.5 12 42 42"><path d="${LEAF_PATH}" fill="${color}"/></svg>`;
}

// Draws the PNG files of this directory. Run `npx tsx mobile/assets/generateAssets.mts`.
import path from 'node:path';

import sharp from 'sharp';

import { createLeafSvg } from '../src/shared/theme/leaf';
import { PALETTES } from '../src/shared/theme/palette';

const { light, dark } = PALETTES;

function drawLeaf(color: string, size: number, offset = (100 - size) / 2): string {
  return `<svg x="${offset}" y="${offset}" width="${size}" height="${size}">${createLeafSvg(color)}</svg>`;
}

function drawTile({ accent, onAccent }: typeof light, radius: number): string {
  return `<rect width="100" height="100" rx="${radius}" fill="${accent}"/>${drawLeaf(onAccent, 64)}`;
}

/** Draws bars instead of text, so that the image needs no translation. */
function drawWidgetPreview(): string {
  const rows = [light.warning, light.neutral, light.info].map(
    (color, index) => `
      <circle cx="8" cy="${28 + index * 7}" r="1.4" fill="${color}"/>
      <rect x="13" y="${26.6 + index * 7}" width="${62 - index * 9}" height="2.8" rx="1.4"/>
      <rect x="84" y="${26.6 + index * 7}" width="10" height="2.8" rx="1.4"/>`,
  );
  return `
    <rect width="100" height="50" rx="7" fill="${light.surface}"/>
    ${drawLeaf(light.accent, 6, 5)}
    <rect x="6" y="14.5" width="38" height="7" rx="2.5" fill="${light.accent}"/>
    <g fill="${light.outline}"><rect x="13" y="6.6" width="24" height="2.8" rx="1.4"/>${rows.join('')}</g>`;
}

/** `content` is drawn in a coordinate system that is 100 units wide. */
async function writeImage(
  name: string,
  content: string,
  width = 1024,
  height = width,
): Promise<void> {
  const viewBox = `0 0 100 ${(100 * height) / width}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}">${content}</svg>`;
  await sharp(Buffer.from(svg)).toFile(path.join(import.meta.dirname, `${name}.png`));
}

await writeImage('icon', drawTile(light, 0));
// Launchers may crop an adaptive icon to the central 61%.
await writeImage('adaptive-icon', drawLeaf(light.onAccent, 42));
await writeImage('splash', drawTile(light, 28));
await writeImage('splash-dark', drawTile(dark, 28));
await writeImage('notification-icon', drawLeaf('#FFFFFF', 88), 96);
await writeImage('widget-preview', drawWidgetPreview(), 800, 400);

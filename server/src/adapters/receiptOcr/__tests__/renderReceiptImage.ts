import { createRequire } from 'node:module';

import sharp from 'sharp';

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
);
const IMAGE_WIDTH = 640;
const MARGIN = 40;
const ROW_HEIGHT = 48;

type ReceiptLine = readonly [label: string, price?: string];

/** Draws a receipt as a JPEG, with labels on the left and prices on the right. */
export async function renderReceiptImage(lines: readonly ReceiptLine[], clockwiseDegrees = 0) {
  const layers = [];
  for (const [index, [label, price]] of lines.entries()) {
    const top = MARGIN + index * ROW_HEIGHT;
    layers.push({ input: (await renderText(label)).data, top, left: MARGIN });
    if (price) {
      const { data, info } = await renderText(price);
      layers.push({ input: data, top, left: IMAGE_WIDTH - MARGIN - info.width });
    }
  }

  const height = 2 * MARGIN + lines.length * ROW_HEIGHT;
  const page = sharp({ create: { width: IMAGE_WIDTH, height, channels: 3, background: 'white' } });
  const uprightImage = await page.composite(layers).png().toBuffer();
  return sharp(uprightImage).rotate(clockwiseDegrees, { background: 'gray' }).jpeg().toBuffer();
}

function renderText(text: string) {
  const markup = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return sharp({ text: { text: markup, font: 'Inter 28', fontfile: FONT_PATH, rgba: true } })
    .png()
    .toBuffer({ resolveWithObject: true });
}

import { type Box, type Image, normalizeInputToRgb } from 'paddleocr';

import { getMean } from '../statistics';
import type { TextBox } from '../textBox';
import type { Models } from './loadModels';

/** Clockwise from the top left. */
type Corners = NonNullable<Box['points']>;

export type Region = Omit<TextBox, 'text' | 'confidence'> & { corners: Corners };

/**
 * The detector's input area. Limiting the long side instead would downscale long images too far.
 */
const DETECTION_PIXEL_COUNT = 800_000;

export async function detectRegions(models: Models, image: Image): Promise<Region[]> {
  const scale = Math.sqrt(DETECTION_PIXEL_COUNT / (image.width * image.height));
  const boxes = await models.detector.run(normalizeInputToRgb(image), {
    maxSideLength: Math.max(image.width, image.height) * scale,
  });
  return boxes.flatMap(({ points }) => (points ? [measureRegion(points)] : []));
}

function measureRegion(corners: Corners): Region {
  const [topLeft, topRight, , bottomLeft] = corners;
  return {
    corners,
    centerX: getMean(corners.map(({ x }) => x)),
    centerY: getMean(corners.map(({ y }) => y)),
    width: Math.hypot(topRight.x - topLeft.x, topRight.y - topLeft.y),
    height: Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y),
    slope: (topRight.y - topLeft.y) / Math.max(topRight.x - topLeft.x, 1),
  };
}

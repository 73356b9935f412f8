import type { Image } from 'paddleocr';

import { getMedian } from '../statistics';
import type { Region } from './detectRegions';
import type { Models } from './loadModels';
import { recognizeLine } from './recognizeLine';

const MIN_LINE_ASPECT_RATIO = 2.5;
const SAMPLE_LINE_COUNT = 5;

/** Returns the clockwise rotation, in degrees, that makes the text of `image` upright. */
export async function findRotation(
  models: Models,
  image: Image,
  regions: readonly Region[],
): Promise<number> {
  const wideLines = regions.filter(({ width, height }) => width > height * MIN_LINE_ASPECT_RATIO);
  const tallLines = regions.filter(({ width, height }) => height > width * MIN_LINE_ASPECT_RATIO);
  const isSideways = tallLines.length > wideLines.length;
  const lines = isSideways ? tallLines : wideLines;

  // `cropRotated` rotates a tall region by -90 degrees, so `isUpsideDown` receives horizontal text.
  const quarterTurnDegrees = isSideways ? -90 : 0;
  const halfTurnDegrees = (await isUpsideDown(models, image, lines)) ? 180 : 0;
  return quarterTurnDegrees + halfTurnDegrees - getSkewDegrees(lines);
}

function getSkewDegrees(lines: readonly Region[]): number {
  return (Math.atan(getMedian(lines.map(({ slope }) => slope))) * 180) / Math.PI;
}

/** Returns true if a sample of `lines` has a higher `confidence` when rotated by 180 degrees. */
async function isUpsideDown(
  models: Models,
  image: Image,
  lines: readonly Region[],
): Promise<boolean> {
  const stride = Math.ceil(lines.length / SAMPLE_LINE_COUNT);
  let confidenceGain = 0;
  for (const { corners } of lines.filter((_, index) => index % stride === 0)) {
    const lineImage = image.cropRotated(corners);
    const originalText = await recognizeLine(models, lineImage);
    const rotatedText = await recognizeLine(models, lineImage.rotate180());
    confidenceGain += rotatedText.confidence - originalText.confidence;
  }
  return confidenceGain > 0;
}

import type { Image } from 'paddleocr';

import type { TextBox } from '../textBox';
import { detectRegions, type Region } from './detectRegions';
import { findRotation } from './findRotation';
import { loadImage, rotateImage } from './loadImage';
import type { Models } from './loadModels';
import { recognizeLine } from './recognizeLine';

/** Reads all text of an image in any orientation. */
export async function readTextBoxes(models: Models, imagePath: string): Promise<TextBox[]> {
  const image = await loadImage(imagePath);
  const regions = await detectRegions(models, image);

  const rotationDegrees = await findRotation(models, image, regions);
  if (rotationDegrees === 0) {
    return recognizeRegions(models, image, regions);
  }

  const uprightImage = await rotateImage(image, rotationDegrees);
  return recognizeRegions(models, uprightImage, await detectRegions(models, uprightImage));
}

async function recognizeRegions(
  models: Models,
  image: Image,
  regions: readonly Region[],
): Promise<TextBox[]> {
  const textBoxes: TextBox[] = [];
  for (const { corners, ...geometry } of regions) {
    textBoxes.push({ ...geometry, ...(await recognizeLine(models, image.cropRotated(corners))) });
  }
  return textBoxes;
}

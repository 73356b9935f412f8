import type { Image } from 'paddleocr';

import type { TextBox } from '../textBox';
import { detectRegions, type Region } from './detectRegions';
import { findRotation } from './findRotation';
import { cropImage, loadImage, rotateImage } from './images';
import type { Models } from './loadModels';
import { recognizeLine } from './recognizeLine';

/** Up to this angle the image is not rotated, because `groupRows` compensates for the slope. */
const MAX_UNCORRECTED_DEGREES = 4;
/** Below this `textAreaRatio` the detector misses lines, so it runs again on the cropped image. */
const MIN_TEXT_AREA_RATIO = 0.4;

/** Returns the text boxes of `imagePath`. Repeats detection if the text is rotated or small. */
export async function readTextBoxes(models: Models, imagePath: string): Promise<TextBox[]> {
  const image = await loadImage(imagePath);
  const regions = await detectRegions(models, image);
  if (regions.length === 0) {
    return [];
  }

  const rotationDegrees = await findRotation(models, image, regions);
  const textImage = await cropImage(
    image,
    regions.flatMap(({ corners }) => corners),
  );
  const textAreaRatio = textImage.data.length / image.data.length;
  if (
    Math.abs(rotationDegrees) <= MAX_UNCORRECTED_DEGREES &&
    textAreaRatio >= MIN_TEXT_AREA_RATIO
  ) {
    return recognizeRegions(models, image, regions);
  }

  const uprightImage = await rotateImage(textImage, rotationDegrees);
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

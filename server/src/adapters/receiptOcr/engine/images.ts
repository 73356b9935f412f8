import { Image } from 'paddleocr';
import sharp, { type Sharp } from 'sharp';

/** Limits the area, because a limit on the long side would make a long receipt's text illegible. */
const MAX_PIXEL_COUNT = 2400 * 1800;
/**
 * The crop margin as a fraction of `sideLength`. It includes adjacent text that was not detected.
 */
const CROP_MARGIN_RATIO = 0.08;

// Each image is decoded once, so sharp's cache would use memory without any hits.
sharp.cache(false);

export async function loadImage(imagePath: string): Promise<Image> {
  const pipeline = sharp(imagePath, { autoOrient: true });
  const { width, height } = await pipeline.metadata();
  const scale = Math.sqrt(MAX_PIXEL_COUNT / (width * height));
  const maxSideLength = Math.round(Math.max(width, height) * scale);
  return renderGrayscale(
    pipeline
      .resize(maxSideLength, maxSideLength, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' }),
  );
}

/** Crops `image` to the bounding box of `points`, with a margin. */
export function cropImage(
  image: Image,
  points: readonly { x: number; y: number }[],
): Promise<Image> {
  const [left, width] = getPaddedRange(
    points.map(({ x }) => x),
    image.width,
  );
  const [top, height] = getPaddedRange(
    points.map(({ y }) => y),
    image.height,
  );
  return renderGrayscale(createPipeline(image).extract({ left, top, width, height }));
}

export function rotateImage(image: Image, clockwiseDegrees: number): Promise<Image> {
  return renderGrayscale(createPipeline(image).rotate(clockwiseDegrees, { background: 'white' }));
}

function getPaddedRange(
  coordinates: number[],
  sideLength: number,
): [start: number, length: number] {
  const margin = sideLength * CROP_MARGIN_RATIO;
  const start = Math.max(Math.floor(Math.min(...coordinates) - margin), 0);
  const end = Math.min(Math.ceil(Math.max(...coordinates) + margin), sideLength);
  return [start, end - start];
}

function createPipeline({ data, width, height }: Image): Sharp {
  return sharp(data, { raw: { width, height, channels: 1 } });
}

async function renderGrayscale(pipeline: Sharp): Promise<Image> {
  const { data, info } = await pipeline.grayscale().raw().toBuffer({ resolveWithObject: true });
  return new Image(info.width, info.height, info.channels, data);
}

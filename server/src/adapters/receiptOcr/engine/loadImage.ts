import { Image } from 'paddleocr';
import sharp, { type Sharp } from 'sharp';

const MAX_SIDE_LENGTH = 2400;

export function loadImage(imagePath: string): Promise<Image> {
  return renderGrayscale(
    sharp(imagePath, { autoOrient: true })
      .resize(MAX_SIDE_LENGTH, MAX_SIDE_LENGTH, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' }),
  );
}

export function rotateImage(image: Image, clockwiseDegrees: number): Promise<Image> {
  const { data, width, height } = image;
  const pipeline = sharp(data, { raw: { width, height, channels: 1 } });
  return renderGrayscale(pipeline.rotate(clockwiseDegrees, { background: 'white' }));
}

async function renderGrayscale(pipeline: Sharp): Promise<Image> {
  const { data, info } = await pipeline.grayscale().raw().toBuffer({ resolveWithObject: true });
  return new Image(info.width, info.height, info.channels, data);
}

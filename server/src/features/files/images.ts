import pLimit from 'p-limit';
import sharp from 'sharp';

import { createFieldError } from '../../http/ApiError';

const MAX_PIXEL_COUNT = 50_000_000;
const MAX_THUMBNAIL_SOURCE_PIXEL_COUNT = 65_000_000;
const THUMBNAIL_SIZE_PIXELS = 320;

// The cache would keep decoded images in memory, and erased files open.
sharp.cache(false);

/** Bounds the memory of decoding, and leaves Node's other threads to passwords and files. */
const runOneAtATime = pLimit(1);

function throwUndecodableImage(): never {
  throw createFieldError('unsupported_media_type', 'file', 'file is not a readable image');
}

/** Reads only the header, so that an oversized image is refused without being decoded. */
export async function validateImage(filePath: string): Promise<void> {
  const { width, height } = await sharp(filePath, { limitInputPixels: false })
    .metadata()
    .catch(throwUndecodableImage);
  if (width * height > MAX_PIXEL_COUNT) {
    const message = `file has ${width}x${height} pixels, more than ${MAX_PIXEL_COUNT} in all`;
    throw createFieldError('image_too_large', 'file', message);
  }
}

/** Returns an upright, square JPEG. */
export function createThumbnail(filePath: string): Promise<Buffer> {
  const thumbnail = sharp(filePath, {
    limitInputPixels: MAX_THUMBNAIL_SOURCE_PIXEL_COUNT,
    autoOrient: true,
    failOn: 'none',
  })
    .resize(THUMBNAIL_SIZE_PIXELS, THUMBNAIL_SIZE_PIXELS)
    .flatten({ background: 'white' })
    .jpeg();
  return runOneAtATime(() => thumbnail.toBuffer()).catch(throwUndecodableImage);
}

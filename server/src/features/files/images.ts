import sharp from 'sharp';

import { createFieldError } from '../../http/ApiError';

const MAX_PIXEL_COUNT = 50_000_000;
const THUMBNAIL_SIZE_PIXELS = 320;

function throwUndecodableImage(error: Error): never {
  throw createFieldError(
    'unsupported_media_type',
    'file',
    `file is not a readable image: ${error.message}`,
  );
}

/** Returns an upright, square JPEG. */
export function createThumbnail(content: Buffer): Promise<Buffer> {
  return sharp(content, { limitInputPixels: MAX_PIXEL_COUNT, autoOrient: true, failOn: 'none' })
    .resize(THUMBNAIL_SIZE_PIXELS, THUMBNAIL_SIZE_PIXELS)
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(throwUndecodableImage);
}

import { createFieldError } from '@dueleaf/domain';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';

const MAX_PIXEL_COUNT = 50_000_000;
const THUMBNAIL_SIZE_PIXELS = 320;

/** The limits for a thumbnail's source. A fully decoded image has all of its pixels in memory. */
const MAX_ROW_DECODED_PIXEL_COUNT = 65_000_000;
const MAX_FULLY_DECODED_PIXEL_COUNT = 13_000_000;

// The cache would keep decoded images in memory, and deleted files open.
sharp.cache(false);

/** Bounds the memory of decoding, and uses only one thread of libuv's thread pool. */
const runSerially = pLimit(1);

function throwUndecodableImage(): never {
  throw createFieldError('unsupported_media_type', 'file', 'file is not a readable image');
}

function readHeader(filePath: string): Promise<Metadata> {
  return sharp(filePath, { limitInputPixels: false }).metadata().catch(throwUndecodableImage);
}

function checkPixelCount({ width, height }: Metadata, maxPixelCount: number): void {
  if (width * height > maxPixelCount) {
    const message = `file has ${width}x${height} pixels, which exceeds maxPixelCount ${maxPixelCount}`;
    throw createFieldError('image_too_large', 'file', message);
  }
}

/** Reads only the header, so that an oversized image is refused without being decoded. */
export async function validateImage(filePath: string): Promise<void> {
  checkPixelCount(await readHeader(filePath), MAX_PIXEL_COUNT);
}

/** Returns a square JPEG with the EXIF orientation applied. */
export async function createThumbnail(filePath: string): Promise<Buffer> {
  const header = await readHeader(filePath);
  const isDecodedByRow = ['jpeg', 'png'].includes(header.format) && !header.isProgressive;
  checkPixelCount(
    header,
    isDecodedByRow ? MAX_ROW_DECODED_PIXEL_COUNT : MAX_FULLY_DECODED_PIXEL_COUNT,
  );

  const thumbnail = sharp(filePath, { autoOrient: true, failOn: 'none' })
    .resize(THUMBNAIL_SIZE_PIXELS, THUMBNAIL_SIZE_PIXELS)
    .flatten({ background: 'white' })
    .jpeg();
  return runSerially(() => thumbnail.toBuffer()).catch(throwUndecodableImage);
}

import { createFieldError } from '@dueleaf/domain';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';

import { createKeyedQueue } from '../security/keyedQueue';

const MAX_PIXEL_COUNT = 50_000_000;
const THUMBNAIL_SIZE_PIXELS = 320;

/** The limits for a thumbnail's source. A fully decoded image has all of its pixels in memory. */
const MAX_ROW_DECODED_PIXEL_COUNT = 65_000_000;
const MAX_FULLY_DECODED_PIXEL_COUNT = 13_000_000;

/** A decoder buffers hundreds of rows, so its memory depends on the row size, not the pixel count. */
const MAX_ROW_BYTES = 90_000;
const MAX_SIDE_PIXELS = 30_000;
const MAX_ASPECT_RATIO = 50;

// The cache would keep decoded images in memory, and deleted files open.
sharp.cache(false);

/** Bounds the memory of decoding, and uses only one thread of libuv's thread pool. */
const runSerially = pLimit(1);

/** Passes one thumbnail per lender to `runSerially`, so that lenders alternate. */
const enqueueByOwner = createKeyedQueue({ concurrency: 1 });

function throwUndecodableImage(): never {
  throw createFieldError('unsupported_media_type', 'file', 'file is not a readable image');
}

function readHeader(filePath: string): Promise<Metadata> {
  return sharp(filePath, { limitInputPixels: false }).metadata().catch(throwUndecodableImage);
}

function checkDimensions(
  { width, height, channels, depth }: Metadata,
  maxPixelCount: number,
): void {
  const longSidePixels = Math.max(width, height);
  const bytesPerPixel = channels * (depth === 'uchar' ? 1 : 2);
  const measures = [
    { name: 'pixelCount', value: width * height, limit: maxPixelCount },
    { name: 'longSidePixels', value: longSidePixels, limit: MAX_SIDE_PIXELS },
    {
      name: 'aspectRatio',
      value: longSidePixels / Math.min(width, height),
      limit: MAX_ASPECT_RATIO,
    },
    { name: 'rowBytes', value: width * bytesPerPixel, limit: MAX_ROW_BYTES },
  ];

  for (const { name, value, limit } of measures) {
    if (value > limit) {
      const message = `file has ${width}x${height} pixels, and its ${name} ${value} exceeds ${limit}`;
      throw createFieldError('image_too_large', 'file', message);
    }
  }
}

/** Reads only the header, so that an oversized image is refused without being decoded. */
export async function validateImage(filePath: string): Promise<void> {
  checkDimensions(await readHeader(filePath), MAX_PIXEL_COUNT);
}

/** Returns a square JPEG with the EXIF orientation applied. */
export async function createThumbnail(filePath: string, ownerId: string): Promise<Buffer> {
  const header = await readHeader(filePath);
  const isDecodedByRow = ['jpeg', 'png'].includes(header.format) && !header.isProgressive;
  checkDimensions(
    header,
    isDecodedByRow ? MAX_ROW_DECODED_PIXEL_COUNT : MAX_FULLY_DECODED_PIXEL_COUNT,
  );

  const thumbnail = sharp(filePath, { autoOrient: true, failOn: 'none' })
    .resize(THUMBNAIL_SIZE_PIXELS, THUMBNAIL_SIZE_PIXELS)
    .flatten({ background: 'white' })
    .jpeg();
  return enqueueByOwner(ownerId, () =>
    runSerially(() => thumbnail.toBuffer()).catch(throwUndecodableImage),
  );
}

/**
 * Limits `width * height`. A limit on the longer side would make a long receipt's text illegible.
 */
const MAX_PIXEL_COUNT = 4_000_000;

export const JPEG_QUALITY = 0.8;
export const PHOTO_FILE = { fileName: 'photo.jpg', mimeType: 'image/jpeg' };

export function getPhotoScale({ width, height }: { width: number; height: number }): number {
  return Math.min(1, Math.sqrt(MAX_PIXEL_COUNT / (width * height)));
}

import { MAX_FILE_BYTES } from '@dueleaf/domain';
import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { getPhotoScale, JPEG_QUALITY, PHOTO_FILE } from './photoFormat';
import type { LocalFile } from '../../shared/services/files';

const TRANSPARENT_FORMAT_PATTERN = /\.(png|webp|gif)$/i;

async function saveJpeg(image: ImageRef): Promise<LocalFile> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { ...PHOTO_FILE, uri, sizeBytes: new File(uri).size };
}

/** Falls back to JPEG above `MAX_FILE_BYTES`, a size that only a photograph reaches. */
async function savePng(image: ImageRef): Promise<LocalFile> {
  const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
  const sizeBytes = new File(uri).size;
  return sizeBytes > MAX_FILE_BYTES
    ? saveJpeg(image)
    : { fileName: 'photo.png', mimeType: 'image/png', uri, sizeBytes };
}

/**
 * Downscales the image at `sourceUri`, applies its EXIF orientation and removes its metadata. The
 * result is a JPEG, or a PNG if the source can be transparent: the JPEG encoder turns transparent
 * pixels black, and the manipulator can fill a background only on the web.
 */
export async function encodePhoto(sourceUri: string): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(sourceUri);
  // Only the decoded image has the dimensions that result from its EXIF orientation.
  const decodedImage = await context.renderAsync();
  const width = Math.round(decodedImage.width * getPhotoScale(decodedImage));
  const resizedImage = await context.resize({ width }).renderAsync();
  const saveImage = TRANSPARENT_FORMAT_PATTERN.test(sourceUri) ? savePng : saveJpeg;
  const file = await saveImage(resizedImage);

  [context, decodedImage, resizedImage].forEach((nativeObject) => nativeObject.release());
  return file;
}

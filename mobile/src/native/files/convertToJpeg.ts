import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { getPhotoScale, JPEG_QUALITY, PHOTO_FILE } from './photoFormat';
import type { LocalFile } from '../../shared/services/files';

/**
 * Re-encodes the image at `sourceUri` as a downscaled JPEG. Applies its EXIF orientation and
 * removes its metadata.
 */
export async function convertToJpeg(sourceUri: string): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(sourceUri);
  // Only the decoded image has the dimensions that result from its EXIF orientation.
  const decodedImage = await context.renderAsync();
  const width = Math.round(decodedImage.width * getPhotoScale(decodedImage));
  const resizedImage = await context.resize({ width }).renderAsync();
  const { uri } = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  [context, decodedImage, resizedImage].forEach((nativeObject) => nativeObject.release());
  return { ...PHOTO_FILE, uri, sizeBytes: new File(uri).size };
}

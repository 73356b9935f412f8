import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { getPhotoScale, JPEG_QUALITY, PHOTO_FILE } from './photoFormat';
import type { LocalFile } from '../../shared/services/files';

/** Encodes any image that the system can decode as an upright JPEG without metadata. */
export async function convertToJpeg(sourceUri: string): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(sourceUri);
  // Only the decoded image has the dimensions that result from its EXIF orientation.
  const original = await context.renderAsync();
  const width = Math.round(original.width * getPhotoScale(original));
  const reduced = await context.resize({ width }).renderAsync();
  const { uri } = await reduced.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  [context, original, reduced].forEach((nativeObject) => nativeObject.release());
  return { ...PHOTO_FILE, uri, sizeBytes: new File(uri).size };
}

import type { Attachment } from '@dueleaf/domain';

/** A stored attachment, or a picked file whose copy is saved under `id`. */
export type AttachedFile = Pick<Attachment, 'id' | 'fileName' | 'mimeType' | 'sizeBytes'>;

export function isImageFile(file: AttachedFile): boolean {
  return file.mimeType.startsWith('image/');
}

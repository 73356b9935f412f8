import { createSampleSpreadsheet, requestSpreadsheetChoice } from './sampleSpreadsheet';
import {
  getPhotoScale,
  JPEG_QUALITY,
  PHOTO_FILE,
} from '../../../mobile/src/native/files/photoFormat';
import type { FilePicker, LocalFile } from '../../../mobile/src/shared/services/files';

function selectFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export async function encodeJpeg(source: ImageBitmapSource): Promise<LocalFile> {
  const bitmap = await createImageBitmap(source);
  const scale = getPhotoScale(bitmap);
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  const context = canvas.getContext('2d');
  if (context) {
    // The JPEG encoder turns transparent pixels black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  }

  const blob = await canvas.convertToBlob({ type: PHOTO_FILE.mimeType, quality: JPEG_QUALITY });
  return { ...PHOTO_FILE, uri: URL.createObjectURL(blob), sizeBytes: blob.size };
}

async function pickPhoto(): Promise<LocalFile | null> {
  const file = await selectFile('image/*');
  return file && encodeJpeg(file);
}

export function convertToLocalFile(file: File): LocalFile {
  return {
    uri: URL.createObjectURL(file),
    fileName: file.name,
    mimeType: file.type,
    sizeBytes: file.size,
  };
}

async function pickDocument(accept: string): Promise<LocalFile | null> {
  const file = await selectFile(accept);
  return file && convertToLocalFile(file);
}

export const browserFilePicker: FilePicker = {
  takePhoto: pickPhoto,
  pickPhoto,
  pickPdf: () => pickDocument('application/pdf'),

  async pickSpreadsheet() {
    const choice = await requestSpreadsheetChoice();
    if (choice === 'sample') {
      return convertToLocalFile(createSampleSpreadsheet());
    }
    return choice === 'own' ? pickDocument('') : null;
  },
};

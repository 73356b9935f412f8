import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import { encodePhoto } from './encodePhoto';
import type { FilePicker, LocalFile } from '../../shared/services/files';

const PDF_MIME_TYPE = 'application/pdf';

async function convertPickedPhoto({ assets }: ImagePickerResult): Promise<LocalFile | null> {
  return assets?.[0] ? encodePhoto(assets[0].uri) : null;
}

async function pickDocument(typeFilter: string, mimeType: string): Promise<LocalFile | null> {
  const { assets } = await getDocumentAsync({ type: typeFilter, copyToCacheDirectory: true });
  if (!assets?.[0]) {
    return null;
  }

  const { uri, name } = assets[0];
  // Some Android document providers report no size, so it is read from the copy.
  return { uri, fileName: name, mimeType, sizeBytes: new File(uri).size };
}

export const filePicker: FilePicker = {
  takePhoto: async () => convertPickedPhoto(await launchCameraAsync({ mediaTypes: 'images' })),
  pickPhoto: async () =>
    convertPickedPhoto(await launchImageLibraryAsync({ mediaTypes: 'images' })),
  pickPdf: () => pickDocument(PDF_MIME_TYPE, PDF_MIME_TYPE),
  pickSpreadsheet: () => pickDocument('*/*', 'application/octet-stream'),
};

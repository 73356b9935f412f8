import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { filePicker } from '../files/filePicker';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 1234 })) }));
jest.mock('../files/encodePhoto', () => ({
  encodePhoto: async (uri) => ({ uri: `${uri}.jpg` }),
}));

const PHOTO_METHODS = [
  ['takePhoto', launchCameraAsync],
  ['pickPhoto', launchImageLibraryAsync],
];

it.each(PHOTO_METHODS)('%s converts the image', async (methodName, launchPicker) => {
  launchPicker.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a.heic' }] });

  expect(await filePicker[methodName]()).toEqual({ uri: 'file:///a.heic.jpg' });
});

it.each([...PHOTO_METHODS, ['pickPdf', getDocumentAsync]])(
  '%s returns null when cancelled',
  async (methodName, launchPicker) => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });

    expect(await filePicker[methodName]()).toBeNull();
  },
);

it('pickPdf measures a document whose provider reports no size', async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///1.pdf', name: 'Loan.pdf' }],
  });

  expect(await filePicker.pickPdf()).toEqual({
    uri: 'file:///1.pdf',
    fileName: 'Loan.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 1234,
  });
});

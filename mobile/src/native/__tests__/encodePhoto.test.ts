import { ImageManipulator } from 'expo-image-manipulator';

import { encodePhoto } from '../files/encodePhoto';

jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 1234 })) }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

function mockSourceImage(width, height) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: async ({ format }) => ({ uri: `file:///saved.${format}` }),
  };
  const context = {
    renderAsync: async () => image,
    resize: jest.fn(() => context),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

it('returns the saved JPEG with its size', async () => {
  mockSourceImage(800, 600);

  expect(await encodePhoto('file:///photo.heic')).toEqual({
    uri: 'file:///saved.jpeg',
    fileName: 'photo.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 1234,
  });
});

it.each([
  ['downscales a photo of 48 megapixels', 6000, 8000, 1732],
  ['keeps the width of a long screenshot', 800, 5000, 800],
  ['does not enlarge a small image', 640, 480, 640],
])('%s', async (_title, width, height, expectedWidth) => {
  const context = mockSourceImage(width, height);

  await encodePhoto('file:///photo.heic');

  expect(context.resize).toHaveBeenCalledWith({ width: expectedWidth });
});

it.each(['png', 'webp', 'GIF'])('keeps the transparency of a %s file', async (extension) => {
  mockSourceImage(800, 600);

  expect(await encodePhoto(`file:///photo.${extension}`)).toMatchObject({
    uri: 'file:///saved.png',
    mimeType: 'image/png',
  });
});

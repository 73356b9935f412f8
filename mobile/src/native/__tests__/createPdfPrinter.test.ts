import { printToFileAsync } from 'expo-print';

import { createPdfPrinter } from '../files/createPdfPrinter';

const mockMoveFile = jest.fn();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-file-system', () => {
  class Entry {
    parentDirectory = 'file:///cache/Print';
    create = jest.fn();

    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }

    move(destination) {
      mockMoveFile(this.uri, destination.uri);
    }
  }

  return { File: Entry, Directory: Entry };
});

beforeEach(() => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/output.pdf' });
});

it.each([
  ['DE', 595, 842],
  [null, 595, 842],
  ['US', 612, 792],
])('prints in region %s on %i by %i points', async (regionCode, width, height) => {
  await createPdfPrinter(regionCode).printToFile('<p>Record</p>', 'record');

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ html: '<p>Record</p>', width, height }),
  );
});

it('moves the output to a file with the given name', async () => {
  const file = await createPdfPrinter('DE').printToFile('', 'record');

  expect(mockMoveFile).toHaveBeenLastCalledWith('file:///cache/Print/output.pdf', file.uri);
  expect(file).toEqual({
    uri: 'file:///cache/Print/uuid/record.pdf',
    fileName: 'record.pdf',
    mimeType: 'application/pdf',
  });
});

import { Directory, File, Paths } from 'expo-file-system';

import { fileStore } from '../files/fileStore';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const DOWNLOAD = {
  url: 'https://dueleaf.example/attachments/1',
  token: 'secret',
  fileName: 'contract.pdf',
  cacheKey: '1',
};

function createPickedFile(fileName = 'contract.pdf') {
  const file = new File(Paths.cache, 'picked');
  file.create({ intermediates: true, overwrite: true });
  file.write('content');
  return { uri: file.uri, fileName, mimeType: 'application/pdf', sizeBytes: 7 };
}

beforeEach(async () => {
  await Promise.all([fileStore.deleteCopy('key'), fileStore.deleteTemporaryFiles()]);
  File.downloadFileAsync = jest.fn(async (_url, file) => file.write('downloaded'));
});

describe('a copy', () => {
  it('is readable after the picked file is deleted', async () => {
    const file = createPickedFile();
    await fileStore.saveCopy('key', file);

    new File(file.uri).delete();

    expect(await new File(await fileStore.getCopyUri('key')).text()).toBe('content');
  });

  it('is listed by its key', async () => {
    await fileStore.saveCopy('key', createPickedFile());

    expect(await fileStore.listCopyKeys()).toEqual(['key']);
  });

  it('has no URI after its deletion', async () => {
    await fileStore.saveCopy('key', createPickedFile());

    await fileStore.deleteCopy('key');

    expect(await fileStore.getCopyUri('key')).toBeNull();
  });

  it.each([
    ['../../session.pdf', '_._.._session.pdf'],
    ['50% [final] #2.pdf', '50_ _final_ _2.pdf'],
    [`${'借'.repeat(200)}.pdf`, `${'借'.repeat(56)}.pdf`],
  ])('gets a safe file name (%#)', async (fileName, expectedName) => {
    await fileStore.saveCopy('key', createPickedFile(fileName));

    expect(new File(await fileStore.getCopyUri('key')).name).toBe(expectedName);
  });
});

describe('a text file', () => {
  it('has the text', async () => {
    const { uri } = await fileStore.createTextFile('José\t25 €');

    expect(await new File(uri).text()).toBe('José\t25 €');
  });

  it('is deleted with the temporary files', async () => {
    const { uri } = await fileStore.createTextFile('Ana');

    await fileStore.deleteTemporaryFiles();

    expect(new File(uri).exists).toBe(false);
  });
});

it('describes a form part as React Native expects it', async () => {
  const file = { uri: 'file:///a', fileName: 'a.pdf', mimeType: 'application/pdf' };

  expect(await fileStore.createFormPart(file)).toEqual({
    uri: 'file:///a',
    name: 'a.pdf',
    type: 'application/pdf',
  });
});

describe('a download', () => {
  it('sends the token', async () => {
    await fileStore.downloadFile(DOWNLOAD);

    expect(File.downloadFileAsync).toHaveBeenCalledWith(DOWNLOAD.url, expect.any(File), {
      headers: { Authorization: 'Bearer secret' },
    });
  });

  it('is not repeated', async () => {
    await fileStore.downloadFile(DOWNLOAD);

    const uri = await fileStore.downloadFile(DOWNLOAD);

    expect(await new File(uri).text()).toBe('downloaded');
    expect(File.downloadFileAsync).toHaveBeenCalledTimes(1);
  });

  it('leaves no partial file when it is interrupted', async () => {
    File.downloadFileAsync.mockImplementationOnce(async (_url, file) => {
      file.write('down');
      throw new Error('Injected');
    });

    await expect(fileStore.downloadFile(DOWNLOAD)).rejects.toThrow('Injected');

    expect(new Directory(Paths.cache, 'downloads', '1').list()).toEqual([]);
  });

  it('is removed by deleteTemporaryFiles', async () => {
    const uri = await fileStore.downloadFile(DOWNLOAD);

    await fileStore.deleteTemporaryFiles();

    expect(new File(uri).exists).toBe(false);
  });
});

import { setStringAsync } from 'expo-clipboard';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { describePlatform } from '../../../test/describePlatform';
import { sharing } from '../sharing';

jest.mock('expo-clipboard');
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing');
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ contentUri: 'content://loan' })) }));

const FILE = { uri: 'file:///loan.pdf', fileName: 'loan.pdf', mimeType: 'application/pdf' };

it('copies text to the clipboard', async () => {
  await sharing.copyText('Hello');

  expect(setStringAsync).toHaveBeenCalledWith('Hello');
});

it('shares text as a message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareText('Hello');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Hello' });
});

it('shares a file with its type', async () => {
  await sharing.shareFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith('file:///loan.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'loan.pdf',
  });
});

describePlatform('android', () => {
  it('opens a file in a viewer that may read its content URI', async () => {
    await sharing.openFile(FILE);

    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: 'content://loan',
      type: 'application/pdf',
      flags: 1,
    });
  });
});

describePlatform('ios', () => {
  it('opens a file through the share sheet', async () => {
    await sharing.openFile(FILE);

    expect(shareAsync).toHaveBeenCalledWith('file:///loan.pdf', { mimeType: 'application/pdf' });
  });
});

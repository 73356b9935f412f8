import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { Sharing } from '../shared/services/Sharing';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export const sharing: Sharing = {
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareText(text) {
    const { action } = await Share.share({ message: text });
    return action === 'sharedAction';
  },
  async openFile({ uri, mimeType }) {
    if (Platform.OS === 'ios') {
      // The iOS share sheet previews the file and lists the apps that open it.
      return shareAsync(uri, { mimeType });
    }
    await startActivityAsync('android.intent.action.VIEW', {
      data: new File(uri).contentUri,
      type: mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  },
  shareFile: ({ uri, fileName, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),
};

import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../shared/services/Sharing';

export const sharing: Sharing = {
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  openFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
  shareFile: ({ uri, fileName, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),
};

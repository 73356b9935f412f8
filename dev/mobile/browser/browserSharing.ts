import type { Sharing } from '../../../mobile/src/shared/services/Sharing';

/** Shows shared text in a dialog, and saves a shared file as a download. */
export const browserSharing: Sharing = {
  copyText: (text) => navigator.clipboard.writeText(text),
  shareText(text) {
    alert(text);
    return Promise.resolve(true);
  },
  openFile({ uri }) {
    open(uri);
    return Promise.resolve();
  },
  shareFile({ uri, fileName }) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
    return Promise.resolve();
  },
};

import { useTranslation } from 'react-i18next';

import type { LocalFile } from '../../../shared/services/files';
import { useServices } from '../../../shared/services/useServices';
import { useLocalTime } from '../../../shared/time/useLocalTime';

/** Returns a function that names a photo by the local time, as in `photo_2027-03-01_11-00-05.jpg`. */
export function useNamePhoto(): (photo: LocalFile, subject: 'photo' | 'receipt') => LocalFile {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { getLocalDateTime } = useLocalTime();

  return (photo, subject) => {
    const now = clock.getNow();
    const dateTime = getLocalDateTime(now.toISOString()).replace('T', '_').replace(':', '-');
    const seconds = String(now.getUTCSeconds()).padStart(2, '0');
    const extension = photo.fileName.slice(photo.fileName.lastIndexOf('.'));
    const prefix = t(`attachments.fileNames.${subject}`);

    return { ...photo, fileName: `${prefix}_${dateTime}-${seconds}${extension}` };
  };
}

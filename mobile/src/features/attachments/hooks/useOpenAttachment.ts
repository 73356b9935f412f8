import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../shared/services/useServices';
import { useAppDispatch } from '../../../shared/store/storeHooks';
import { showToast } from '../../../shared/ui/feedback/showToast';
import { loadAttachment } from '../api/loadAttachment';
import { type AttachedFile, isImageFile } from '../model/attachedFile';

/** An image opens in the app, and a PDF in the system's viewer. */
export function useOpenAttachment(file: AttachedFile): {
  isOpening: boolean;
  openFile: () => void;
} {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { sharing } = useServices();
  const [isOpening, setIsOpening] = useState(false);

  function openFile(): void {
    if (isImageFile(file)) {
      navigation.navigate('ImageViewer', file);
      return;
    }
    setIsOpening(true);
    dispatch(loadAttachment(file, 'original'))
      .finally(() => setIsOpening(false))
      // `openFile` rejects when no PDF viewer is installed. The share sheet is the fallback.
      .then((uri) =>
        sharing.openFile({ ...file, uri }).catch(() => sharing.shareFile({ ...file, uri })),
      )
      .catch(() => showToast({ tone: 'error', message: t('attachments.downloadFailed') }));
  }

  return { isOpening, openFile };
}

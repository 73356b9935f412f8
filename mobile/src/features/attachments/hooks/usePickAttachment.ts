import { MAX_FILE_BYTES } from '@dueleaf/domain';
import { useTranslation } from 'react-i18next';

import { useNamePhoto } from './useNamePhoto';
import type { FilePicker } from '../../../shared/services/files';
import { useServices } from '../../../shared/services/useServices';
import { showToast } from '../../../shared/ui/feedback/showToast';
import { useConfirmation } from '../../../shared/ui/overlays/useConfirmation';
import type { AttachedFile } from '../model/attachedFile';

/** Returns a function that lets the lender pick a file, saves a copy, and passes it to `onPick`. */
export function usePickAttachment(
  onPick: (file: AttachedFile) => void,
): (source: keyof FilePicker) => void {
  const { t } = useTranslation();
  const { camera, filePicker, fileStore, generateUuid } = useServices();
  const requestConfirmation = useConfirmation();
  const namePhoto = useNamePhoto();

  async function pickAndCopyFile(source: keyof FilePicker): Promise<void> {
    if (source === 'takePhoto' && (await camera.permission.request()) !== 'granted') {
      requestConfirmation({
        title: t('attachments.cameraDenied.title'),
        message: t('attachments.cameraDenied.message'),
        confirmLabel: t('attachments.pickPhoto'),
        onConfirm: () => pickFile('pickPhoto'),
      });
      return;
    }

    const file = await filePicker[source]();
    if (!file) {
      return;
    }
    if (file.sizeBytes > MAX_FILE_BYTES) {
      showToast({ tone: 'error', message: t('errors.payload_too_large') });
    } else {
      const id = generateUuid();
      const { fileName } = source === 'pickPdf' ? file : namePhoto(file, 'photo');
      await fileStore.saveCopy(id, file);
      onPick({ id, fileName, mimeType: file.mimeType, sizeBytes: file.sizeBytes });
    }
    await fileStore.deletePickedFile(file);
  }

  function pickFile(source: keyof FilePicker): void {
    pickAndCopyFile(source).catch(() =>
      showToast({ tone: 'error', message: t('attachments.unreadable') }),
    );
  }

  return pickFile;
}

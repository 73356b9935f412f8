import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/useServices';
import { useAppStore } from '../../store/storeHooks';
import { useConfirmation } from '../../ui/overlays/useConfirmation';
import { selectUnsentWrites } from '../queue/queueSelectors';
import { useWriteSummary } from '../queue/useWriteSummary';
import { isUpload } from '../queue/writes';

/**
 * `startExport` sends the queued writes and then calls `onReady`. If some remain unsent, it lists
 * them and asks first, because a file from the server lacks them.
 */
export function useExportPreparation(): {
  isSending: boolean;
  startExport: (onReady: () => void) => void;
} {
  const { t } = useTranslation();
  const store = useAppStore();
  const { syncEngine } = useServices();
  const requestConfirmation = useConfirmation();
  const { formatWriteList } = useWriteSummary();
  const [isSending, setIsSending] = useState(false);

  async function prepareExport(onReady: () => void): Promise<void> {
    setIsSending(true);
    await syncEngine.synchronize().finally(() => setIsSending(false));

    const missingWrites = selectUnsentWrites(store.getState()).filter((write) => !isUpload(write));
    const count = missingWrites.length;
    if (count === 0) {
      onReady();
      return;
    }

    requestConfirmation({
      title: t('sync.exportDialog.title'),
      message: formatWriteList(t('sync.exportDialog.message', { count }), missingWrites),
      confirmLabel: t('sync.exportDialog.confirm'),
      onConfirm: onReady,
    });
  }

  return { isSending, startExport: (onReady) => void prepareExport(onReady) };
}

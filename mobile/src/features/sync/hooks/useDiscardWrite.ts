import { useTranslation } from 'react-i18next';

import { selectUnsentWrites } from '../../../shared/offline/queue/queueSelectors';
import { useWriteSummary } from '../../../shared/offline/queue/useWriteSummary';
import { findOrphanedWrites } from '../../../shared/offline/queue/writeDependencies';
import { writeDiscarded } from '../../../shared/offline/queue/writeQueueSlice';
import type { QueuedWrite } from '../../../shared/offline/queue/writes';
import { useAppStore } from '../../../shared/store/storeHooks';
import { useConfirmation } from '../../../shared/ui/overlays/useConfirmation';

/** Returns a function that, after confirmation, discards `write` and the writes that need it. */
export function useDiscardWrite(write: QueuedWrite): () => void {
  const { t } = useTranslation();
  const store = useAppStore();
  const requestConfirmation = useConfirmation();
  const { formatWriteList } = useWriteSummary();

  return () => {
    const orphanedWrites = findOrphanedWrites(selectUnsentWrites(store.getState()), write);
    const count = orphanedWrites.length;
    // Only a pending write can be stored already, if its response was lost.
    const messageKey = write.status === 'refused' ? 'refused' : 'message';

    requestConfirmation({
      title: t('sync.discardDialog.title'),
      message:
        count > 0
          ? formatWriteList(t('sync.discardDialog.withDependents', { count }), orphanedWrites)
          : t(`sync.discardDialog.${messageKey}`),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
      onConfirm: () => store.dispatch(writeDiscarded(write.idempotencyKey)),
    });
  };
}

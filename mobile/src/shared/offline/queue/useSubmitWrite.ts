import { useTranslation } from 'react-i18next';

import { enqueueWrite } from './enqueueWrite';
import { selectFoldedKeys } from './queueSelectors';
import { writeDiscarded } from './writeQueueSlice';
import type { Write } from './writes';
import { useAppDispatch, useAppStore } from '../../store/storeHooks';
import { showToast } from '../../ui/feedback/showToast';
import { selectBlockedCount, selectRefusalCount } from '../account/accountSelectors';

/** Returns false, after telling the lender, when the queue is full. */
type SubmitWrite = (write: Write, replacedKey?: string) => boolean;

export function useSubmitWrite(): SubmitWrite {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useAppStore();

  return (write, replacedKey) => {
    const isEmptyEdit = 'fields' in write && Object.keys(write.fields).length === 0;
    if (isEmptyEdit) {
      if (replacedKey) {
        const discardedKeys = [...selectFoldedKeys(store.getState(), replacedKey), replacedKey];
        discardedKeys.forEach((key) => dispatch(writeDiscarded(key)));
      }
      return true;
    }

    const blockedCount = selectBlockedCount(store.getState());
    const refusalCount = selectRefusalCount(store.getState());
    const isEnqueued = dispatch(enqueueWrite(write, replacedKey));
    if (!isEnqueued) {
      showToast({ tone: 'error', message: t('sync.queueFull') });
    } else if (selectBlockedCount(store.getState()) > blockedCount) {
      showToast({ tone: 'error', message: t('sync.blocked') });
    } else if (selectRefusalCount(store.getState()) > refusalCount) {
      showToast({ tone: 'error', message: t('sync.needsReview') });
    }
    return isEnqueued;
  };
}

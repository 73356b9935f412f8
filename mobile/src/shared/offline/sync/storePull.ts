import { storageWriteSettled } from './syncStatusSlice';
import type { AppThunk } from '../../store/rootState';
import { type Pull, pullStored, type RecordsState } from '../cache/recordsSlice';
import { writeAllRecords, writeChangedRecords } from '../cache/storedRecords';

/**
 * Stores a `pull` that has been applied to `previousRecords`. Its accepted writes stay in the queue
 * until this succeeds, so that a restart finds each of them in the records or in the queue.
 */
export function storePull(pull: Pull, previousRecords: RecordsState): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, isStorageStopped }) => {
    if (isStorageStopped()) {
      return;
    }

    const { recordStore } = services;
    const { cache, syncStatus } = getState();
    try {
      if (syncStatus.storageFailures.records) {
        // `recordStore` lacks an earlier pull, so `pull.changeSets` alone would leave a gap.
        await writeAllRecords(recordStore, cache.records);
      } else if (cache.records !== previousRecords) {
        await writeChangedRecords(recordStore, cache.records, pull.changeSets);
      }
    } catch {
      dispatch(storageWriteSettled({ key: 'records', hasFailed: true }));
      return;
    }

    dispatch(storageWriteSettled({ key: 'records', hasFailed: false }));
    dispatch(pullStored(pull));
  };
}

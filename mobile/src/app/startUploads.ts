import type { AppStore, StartListening } from './createStore';
import { changesPulled } from '../shared/offline/recordsSlice';
import { sendQueuedUploads } from '../shared/offline/sendQueuedUploads';
import { isUpload } from '../shared/offline/writes';
import type { FileStore } from '../shared/services/files';
import type { RuntimeServices } from '../shared/services/useServices';
import { signedOut } from '../shared/session/sessionSlice';
import type { RootState } from '../shared/store/rootState';

function listUploadKeys(state: RootState): string[] {
  return state.writeQueue.writes.filter(isUpload).map((upload) => upload.recordId);
}

/** Deletes each of the copies with `keys` that no queued upload needs. */
async function deleteUnusedCopies(
  keys: string[],
  store: AppStore,
  fileStore: FileStore,
): Promise<void> {
  const usedKeys = new Set(listUploadKeys(store.getState()));
  await Promise.all(
    keys.filter((key) => !usedKeys.has(key)).map((key) => fileStore.deleteCopy(key)),
  );
}

/** Uploads queued files beside the sync engine, so that a slow upload delays no other write. */
export function startUploads(
  store: AppStore,
  startListening: StartListening,
  { syncEngine, fileStore }: RuntimeServices,
): void {
  async function deleteAllUnusedCopies(): Promise<void> {
    await deleteUnusedCopies(await fileStore.listCopyKeys(), store, fileStore);
  }

  startListening({
    actionCreator: changesPulled,
    effect: async (_action, listener) => {
      listener.unsubscribe();
      const settledCount = await store
        .dispatch(sendQueuedUploads())
        .finally(() => listener.subscribe());
      if (settledCount > 0) {
        await syncEngine.synchronize();
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      state.writeQueue.writes.length < previousState.writeQueue.writes.length,
    effect: (_action, listener) =>
      deleteUnusedCopies(listUploadKeys(listener.getOriginalState()), store, fileStore),
  });

  startListening({
    actionCreator: signedOut,
    effect: () => fileStore.deleteDownloads().finally(() => void deleteAllUnusedCopies()),
  });

  // A form that was left unsaved leaves its copies behind.
  void deleteAllUnusedCopies();
}

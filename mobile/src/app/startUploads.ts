import type { AppStore, StartListening } from './createStore';
import { changesPulled } from '../shared/offline/cache/recordsSlice';
import { selectSendableUploads } from '../shared/offline/queue/queueSelectors';
import { isUpload } from '../shared/offline/queue/writes';
import { sendUpload } from '../shared/offline/sync/sendUpload';
import type { FileStore } from '../shared/services/files';
import type { RuntimeServices } from '../shared/services/useServices';
import { signedOut } from '../shared/session/sessionSlice';
import type { RootState } from '../shared/store/rootState';

function listUploadKeys(state: RootState): string[] {
  return state.writeQueue.writes.filter(isUpload).map((upload) => upload.recordId);
}

/** Deletes the file copy of each key in `keys` that no queued upload refers to. */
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

/**
 * Sends queued uploads concurrently with the sync engine, so that a slow upload does not block
 * other writes.
 */
export function startUploads(
  store: AppStore,
  startListening: StartListening,
  { syncEngine, fileStore }: RuntimeServices,
): void {
  async function deleteAllUnusedCopies(): Promise<void> {
    await deleteUnusedCopies(await fileStore.listCopyKeys(), store, fileStore);
  }

  let isUploading = false;

  /**
   * Runs after every pull. A settled upload triggers a pull, which starts the next upload. A failed
   * upload is retried after the next pull.
   */
  async function sendNextUpload(): Promise<void> {
    const [upload] = selectSendableUploads(store.getState());
    if (!upload || isUploading) {
      return;
    }

    isUploading = true;
    const controller = new AbortController();
    const unsubscribe = store.subscribe(() => {
      if (!selectSendableUploads(store.getState()).includes(upload)) {
        controller.abort();
      }
    });
    const failure = await store.dispatch(sendUpload(upload, controller)).finally(() => {
      unsubscribe();
      isUploading = false;
    });

    if (!failure) {
      await syncEngine.synchronize();
    }
  }

  startListening({ actionCreator: changesPulled, effect: sendNextUpload });

  startListening({
    predicate: (_action, state, previousState) =>
      state.writeQueue.writes.length < previousState.writeQueue.writes.length,
    effect: (_action, listener) =>
      deleteUnusedCopies(listUploadKeys(listener.getOriginalState()), store, fileStore),
  });

  startListening({
    actionCreator: signedOut,
    effect: () => fileStore.deleteTemporaryFiles().finally(() => void deleteAllUnusedCopies()),
  });

  // Deletes the copies of files that were picked in a form that was never saved.
  void deleteAllUnusedCopies();
}

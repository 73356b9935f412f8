import type { AppStore, StartListening } from './createStore';
import { changesPulled } from '../shared/offline/cache/recordsSlice';
import { selectNextUpload } from '../shared/offline/queue/queueSelectors';
import { isUpload } from '../shared/offline/queue/writes';
import { sendUpload } from '../shared/offline/sync/sendUpload';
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

  let isUploading = false;

  /** The pull after a settled upload starts the next one, and any later pull retries a failed one. */
  async function sendNextUpload(): Promise<void> {
    const upload = selectNextUpload(store.getState());
    if (!upload || isUploading) {
      return;
    }

    isUploading = true;
    const controller = new AbortController();
    const unsubscribe = store.subscribe(() => {
      if (!listUploadKeys(store.getState()).includes(upload.recordId)) {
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

  // A form that was left unsaved leaves its copies behind.
  void deleteAllUnusedCopies();
}

import type { StateStorage } from '../shared/services/AppServices';

interface RetryingStorage extends StateStorage {
  retryFailedWrites(): Promise<unknown>;
}

/**
 * Wraps `storage` and retains the value of each failed `setItem` for `retryFailedWrites`, because
 * redux-persist writes a key only when its value changes.
 */
export function createRetryingStorage(
  storage: StateStorage,
  onWriteSettled: (result: { key: string; hasFailed: boolean }) => void,
): RetryingStorage {
  const unwrittenValues = new Map<string, string>();

  async function setItem(key: string, value: string): Promise<void> {
    unwrittenValues.set(key, value);
    const [{ status }] = await Promise.allSettled([storage.setItem(key, value)]);
    if (status === 'fulfilled' && unwrittenValues.get(key) === value) {
      unwrittenValues.delete(key);
    }
    onWriteSettled({ key, hasFailed: status === 'rejected' });
  }

  return {
    setItem,
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    retryFailedWrites: () =>
      Promise.all(Array.from(unwrittenValues, ([key, value]) => setItem(key, value))),
  };
}

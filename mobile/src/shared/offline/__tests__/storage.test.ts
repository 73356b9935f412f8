import { createDevice } from '../../../../test/device';
import { buildDebtCreation, buildDebtorCreation, startTestRuntime } from '../../../../test/runtime';
import { createLender } from '../../../../test/server';
import { selectUnsentWrites } from '../queue/queueSelectors';

async function startOffline() {
  const lender = await createLender();
  const device = await createDevice(lender);
  device.network.disconnect();
  const runtime = await startTestRuntime(device);
  return { lender, device, runtime, storage: device.services.stateStorage };
}

describe('reading the stored queue', () => {
  async function storeOneWrite() {
    const context = await startOffline();
    context.runtime.enqueue(buildDebtorCreation());
    await context.runtime.stop();
    return context;
  }

  it('waits for a read that exceeds the 5 s default timeout of redux-persist', async () => {
    const { device, storage } = await storeOneWrite();
    let resolveRead;
    const pendingRead = new Promise((resolve) => (resolveRead = resolve));
    jest
      .spyOn(storage, 'getItem')
      .mockImplementationOnce((key) => pendingRead.then(() => storage.values.get(key)));

    jest.useFakeTimers();
    const startup = startTestRuntime(device);
    await jest.advanceTimersByTimeAsync(5500);
    jest.useRealTimers();
    resolveRead();
    const runtime = await startup;

    expect(runtime.select(selectUnsentWrites)).toHaveLength(1);
  });

  it('writes nothing after a failed read', async () => {
    const { device, storage } = await storeOneWrite();
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Disk I/O error'));
    const setItem = jest.spyOn(storage, 'setItem');

    await expect(startTestRuntime(device)).rejects.toThrow('Disk I/O error');

    expect(setItem).not.toHaveBeenCalled();
  });

  it('restores the queue when the cache is corrupt', async () => {
    const { device, storage } = await storeOneWrite();
    storage.values.set('persist:responses', '{"recentEvents');

    const runtime = await startTestRuntime(device);

    expect(runtime.select(selectUnsentWrites)).toHaveLength(1);
  });
});

describe('a failed write of the queue', () => {
  it('is repeated at the next synchronization', async () => {
    const { runtime, storage } = await startOffline();
    const write = buildDebtorCreation();
    const setItem = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));
    runtime.enqueue(write);
    await runtime.synchronize();

    setItem.mockRestore();
    await runtime.synchronize();

    expect(storage.values.get('persist:writeQueue')).toContain(write.recordId);
  });
});

describe('a full queue', () => {
  async function fillQueue() {
    const { runtime, storage } = await startOffline();
    const enqueueResults = Array.from({ length: 300 }, () =>
      runtime.enqueue(buildDebtCreation({ notes: '借'.repeat(2000) })),
    );
    await runtime.stop();
    return { enqueueResults, storage };
  }

  it('refuses further writes', async () => {
    const { enqueueResults } = await fillQueue();

    expect(enqueueResults.at(-1)).toBe(false);
  });

  it('is stored in under 1.5 MB', async () => {
    const { storage } = await fillQueue();

    expect(Buffer.byteLength(storage.values.get('persist:writeQueue'))).toBeLessThan(1_500_000);
  });
});

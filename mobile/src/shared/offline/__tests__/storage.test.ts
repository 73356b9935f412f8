import { createDevice } from '../../../../test/device';
import { buildDebt } from '../../../../test/records';
import { buildDebtCreation, buildDebtorCreation, startTestRuntime } from '../../../../test/runtime';
import { createLender } from '../../../../test/server';
import { selectBalances, selectDebtorBalances, selectDebts } from '../account/accountSelectors';
import { changesPulled } from '../cache/recordsSlice';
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
    storage.values.set('persist:cache', '{"records');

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

describe('an account of 10,000 debts', () => {
  /** Every second debt is paid, and the debt with the highest index is the newest. */
  async function startWithLargeAccount() {
    const { lender, device, runtime, storage } = await startOffline();
    const debts = Array.from({ length: 10_000 }, (_, index) =>
      buildDebt({
        title: `Debt ${index}`,
        amountMinor: 100,
        notes: '"借"'.repeat(30),
        status: index % 2 === 0 ? 'active' : 'paid',
        createdAt: new Date(index * 1000).toISOString(),
      }),
    );
    const changeSet = await lender.callApi('GET', '/changes');
    const changeSets = [{ ...changeSet, debts, debtors: [{ id: 'debtor-1' }] }];
    runtime.dispatch(changesPulled({ changeSets, acceptedKeys: [] }));
    return { device, storage, runtime, debts };
  }

  async function restartWithLargeAccount() {
    const { device, storage, runtime } = await startWithLargeAccount();
    await runtime.stop();
    return { device, storage, runtime: await startTestRuntime(device) };
  }

  it('is stored in under 1.5 MB', async () => {
    const { storage } = await restartWithLargeAccount();

    expect(Buffer.byteLength(storage.values.get('persist:cache'))).toBeLessThan(1_500_000);
  });

  it('keeps open debts first, newest first', async () => {
    const { runtime } = await restartWithLargeAccount();

    const titles = runtime.select(selectDebts).map((debt) => debt.title);

    expect(titles.slice(0, 3)).toEqual(['Debt 9998', 'Debt 9996', 'Debt 9994']);
  });

  it('counts the omitted debts in the total balance', async () => {
    const { runtime } = await restartWithLargeAccount();

    expect(runtime.select(selectBalances)).toEqual([{ currency: 'EUR', amountMinor: 500_000 }]);
  });

  it('counts the omitted debts in their debtor’s balance', async () => {
    const { runtime } = await restartWithLargeAccount();

    expect(runtime.select((state) => selectDebtorBalances(state, 'debtor-1'))).toEqual([
      { currency: 'EUR', amountMinor: 500_000 },
    ]);
  });

  it('applies an unsent change to its oldest debt after a restart', async () => {
    const { device, runtime, debts } = await startWithLargeAccount();
    runtime.enqueue({ type: 'changeDebtStatus', recordId: debts[0].id, action: 'mark-paid' });
    await runtime.synchronize();
    await runtime.stop();

    const restartedRuntime = await startTestRuntime(device);

    expect(restartedRuntime.select(selectBalances)).toEqual([
      { currency: 'EUR', amountMinor: 499_900 },
    ]);
  });

  it('is replaced by a complete pull once online', async () => {
    const { device, runtime } = await restartWithLargeAccount();

    device.network.reconnect();
    await runtime.synchronize();

    expect(runtime.select(selectBalances)).toEqual([]);
  });
});

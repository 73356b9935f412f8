import { randomUUID } from 'node:crypto';

import { createDevice } from '../../../../test/device';
import { buildDebt } from '../../../../test/records';
import { startTestRuntime } from '../../../../test/runtime';
import { createLender } from '../../../../test/server';
import * as httpClient from '../../api/createHttpClient';
import {
  selectAccount,
  selectAreRecordsLoaded,
  selectBalances,
  selectDebtors,
  selectDebts,
  selectSeriesList,
} from '../account/accountSelectors';
import { selectHasStorageFailed } from '../sync/syncStatusSlice';

afterEach(() => httpClient.createHttpClient.mockRestore?.());

async function startSynchronizedRuntime(device) {
  const runtime = await startTestRuntime(device);
  await runtime.synchronize();
  return runtime;
}

async function startWithDebt() {
  const lender = await createLender();
  const debt = await lender.createDebt({ title: 'Rent' });
  const device = await createDevice(lender);
  return {
    lender,
    debt,
    device,
    runtime: await startSynchronizedRuntime(device),
    ...device.services,
  };
}

async function restartOffline(runtime, device) {
  await runtime.stop();
  device.network.disconnect();
  return startTestRuntime(device);
}

/** Makes the next runtime receive `pages` from `/changes`, and a network error afterwards. */
async function stubChangePages(lender, pages) {
  const emptyPage = { ...(await lender.callApi('GET', '/changes')), debtors: [], debts: [] };
  const results = pages.map((page, index) => ({
    data: { ...emptyPage, isReset: index === 0, cursor: `page-${index}`, ...page },
  }));
  jest
    .spyOn(httpClient, 'createHttpClient')
    .mockReturnValueOnce(async () => results.shift() ?? { error: { code: 'network_error' } });
}

function listTitles(runtime) {
  return runtime.select(selectDebts).map((debt) => debt.title);
}

function buildTitleEdit(debt, title) {
  return { type: 'updateDebt', recordId: debt.id, fields: { title } };
}

it('restarts offline with every list of an account of 10,000 debts complete', async () => {
  const lender = await createLender();
  const device = await createDevice(lender);
  const buildRecords = (length) =>
    Array.from({ length }, () => ({ id: randomUUID(), name: 'Ana' }));
  const pages = Array.from({ length: 25 }, (_, index) => ({
    debts: Array.from({ length: 400 }, () => buildDebt({ amountMinor: 100 })),
    debtors: buildRecords(40),
    payments: buildRecords(30),
    attachments: buildRecords(20),
    series: buildRecords(10),
    hasMore: index < 24,
  }));
  await stubChangePages(lender, pages);

  const runtime = await restartOffline(await startSynchronizedRuntime(device), device);

  expect(runtime.select(selectDebts).length).toBe(10_000);
  expect(runtime.select(selectDebtors).length).toBe(1000);
  expect(runtime.select(selectSeriesList).length).toBe(250);
  expect(Object.keys(runtime.select(selectAccount).payments).length).toBe(750);
  expect(Object.keys(runtime.select(selectAccount).attachments).length).toBe(500);
  expect(runtime.select(selectBalances)).toEqual([{ currency: 'EUR', amountMinor: 1_000_000 }]);
});

describe('a poll', () => {
  it('writes nothing when nothing has changed', async () => {
    const { runtime, recordStore } = await startWithDebt();
    const writePages = jest.spyOn(recordStore, 'writePages');

    await runtime.synchronize();

    expect(writePages).not.toHaveBeenCalled();
  });

  it('writes only the changed record', async () => {
    const { lender, runtime, recordStore } = await startWithDebt();
    const writePages = jest.spyOn(recordStore, 'writePages');
    await lender.createDebtor({ name: 'Ben' });

    await runtime.synchronize();

    expect(writePages.mock.lastCall[0]).toMatchObject([
      { lists: { debtors: [{ name: 'Ben' }], debts: [] } },
    ]);
  });
});

describe('a pull that fails after its first page', () => {
  const firstPage = { debts: [buildDebt({ title: 'Taxi' })], hasMore: true };

  it('leaves a new device without loaded records', async () => {
    const lender = await createLender();
    const device = await createDevice(lender);
    await stubChangePages(lender, [firstPage]);

    const runtime = await restartOffline(await startSynchronizedRuntime(device), device);

    expect(runtime.select(selectAreRecordsLoaded)).toBe(false);
  });

  it('keeps the records from before a reset', async () => {
    const { lender, device, runtime } = await startWithDebt();
    await runtime.stop();
    await stubChangePages(lender, [firstPage]);

    const restartedRuntime = await restartOffline(await startSynchronizedRuntime(device), device);

    expect(listTitles(restartedRuntime)).toEqual(['Rent']);
  });
});

describe('a crash after a pull is stored and before the queue is', () => {
  /** The stored queue keeps an edit to "Taxi", and the stored records a later edit to "Fuel". */
  async function restartAfterCrash() {
    const { lender, debt, device, runtime, stateStorage } = await startWithDebt();
    device.network.injectFaults(({ method }) => (method === 'GET' ? 'droppedRequest' : 'none'));
    runtime.enqueue(buildTitleEdit(debt, 'Taxi'));
    await runtime.synchronize();
    await runtime.stop();
    const storedQueue = stateStorage.values.get('persist:writeQueue');

    await lender.callApi('PATCH', `/debts/${debt.id}`, { title: 'Fuel' });
    await stubChangePages(lender, [await lender.callApi('GET', '/changes')]);
    await (await startSynchronizedRuntime(device)).stop();
    stateStorage.values.set('persist:writeQueue', storedQueue);

    return { device, runtime: await startTestRuntime(device) };
  }

  it('does not apply an accepted write again', async () => {
    const { runtime } = await restartAfterCrash();

    expect(listTitles(runtime)).toEqual(['Fuel']);
  });

  it('removes the write from the queue at the next pull', async () => {
    const { device, runtime } = await restartAfterCrash();

    device.network.reconnect();
    await runtime.synchronize();

    expect(runtime.select((state) => state.writeQueue.writes)).toEqual([]);
  });
});

describe('a record store that cannot be written', () => {
  async function editWithFailingStore() {
    const context = await startWithDebt();
    jest.spyOn(context.recordStore, 'writePages').mockRejectedValue(new Error('Disk full'));
    context.runtime.enqueue(buildTitleEdit(context.debt, 'Taxi'));
    await context.runtime.synchronize();
    return context;
  }

  it('is reported', async () => {
    const { runtime } = await editWithFailingStore();

    expect(runtime.select(selectHasStorageFailed)).toBe(true);
  });

  it('does not hide later changes from the server', async () => {
    const { lender, debt, runtime } = await editWithFailingStore();
    await lender.callApi('PATCH', `/debts/${debt.id}`, { title: 'Fuel' });

    await runtime.synchronize();

    expect(listTitles(runtime)).toEqual(['Fuel']);
  });

  it('keeps an accepted write visible after a restart', async () => {
    const { device, runtime } = await editWithFailingStore();

    expect(listTitles(await restartOffline(runtime, device))).toEqual(['Taxi']);
  });

  it('receives the missed changes when it recovers', async () => {
    const { runtime, recordStore } = await editWithFailingStore();
    recordStore.writePages.mockRestore();

    await runtime.synchronize();

    expect((await recordStore.readRecords()).lists.debts).toMatchObject([{ title: 'Taxi' }]);
  });
});

describe('starting', () => {
  it('fetches the records again if the record store cannot be read', async () => {
    const { device, runtime, recordStore } = await startWithDebt();
    await runtime.stop();
    jest.spyOn(recordStore, 'readRecords').mockRejectedValue(new Error('Disk I/O error'));

    expect(listTitles(await startSynchronizedRuntime(device))).toEqual(['Rent']);
  });

  it('erases the records that an interrupted sign-out left', async () => {
    const { device, runtime, recordStore, sessionStorage } = await startWithDebt();
    await sessionStorage.deleteSession();

    await restartOffline(runtime, device);

    expect(await recordStore.readRecords()).toBeNull();
  });
});

import { readFileSync, writeFileSync } from 'node:fs';

import { createTestRecordStore } from '../../../test/recordStore';

const RENT = { id: 'debt-1', title: 'Rent' };
const TAXI = { id: 'debt-2', title: 'Taxi' };

let store;

function buildPage(debts, fields = {}) {
  return { isReset: false, lists: { debts }, deletedIds: [], ...fields };
}

beforeEach(async () => {
  store = createTestRecordStore();
  await store.writePages([buildPage([RENT])], { cursor: '1' });
});

it('reads null from a new database', async () => {
  expect(await createTestRecordStore().readRecords()).toBeNull();
});

it('reads the records by table, with the latest metadata', async () => {
  const lists = { debts: [TAXI], debtors: [{ id: 'debtor-1' }] };

  await store.writePages([buildPage([], { lists })], { cursor: '2' });

  expect(await store.readRecords()).toEqual({
    lists: { debts: [RENT, TAXI], debtors: [{ id: 'debtor-1' }] },
    metadata: { cursor: '2' },
  });
});

it('replaces a record, and preserves its text and numbers exactly', async () => {
  const debt = {
    id: RENT.id,
    title: `'); -- "借" 🎸\\\n\0`,
    amountMinor: 2 ** 53 - 1,
    notes: null,
  };

  await store.writePages([buildPage([debt])], {});

  expect((await store.readRecords()).lists).toEqual({ debts: [debt] });
});

it('deletes a record that an earlier page added', async () => {
  await store.writePages([buildPage([TAXI]), buildPage([], { deletedIds: [TAXI.id] })], {});

  expect((await store.readRecords()).lists).toEqual({ debts: [RENT] });
});

it('deletes the earlier records at a reset', async () => {
  await store.writePages([buildPage([TAXI], { isReset: true })], {});

  expect((await store.readRecords()).lists).toEqual({ debts: [TAXI] });
});

it('rolls back every page and the cursor when one page fails', async () => {
  const pages = [buildPage([TAXI], { isReset: true }), buildPage([{ id: null }])];

  await expect(store.writePages(pages, { cursor: '2' })).rejects.toThrow('NOT NULL');

  expect(await store.readRecords()).toEqual({
    lists: { debts: [RENT] },
    metadata: { cursor: '1' },
  });
});

it('erases a write that is still in progress', async () => {
  await Promise.all([store.writePages([buildPage([TAXI])], {}), store.eraseRecords()]);

  expect(await store.readRecords()).toBeNull();
});

it('leaves no erased text in the file', async () => {
  await store.eraseRecords();

  expect(readFileSync(store.filePath).includes('Rent')).toBe(false);
});

it('replaces a corrupt file', async () => {
  writeFileSync(store.filePath, 'corrupt'.repeat(1000));
  await expect(store.readRecords()).rejects.toThrow('file is not a database');

  await store.writePages([buildPage([TAXI])], {});

  expect((await store.readRecords()).lists).toEqual({ debts: [TAXI] });
});

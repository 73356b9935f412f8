import { expect, it } from 'vitest';

import { buildSplitRequest, createDebts, createDebtor } from '../../../../test/factories';
import { listStoredKeys, uploadReceipt } from '../../../../test/files';
import { setUpLender } from '../../../../test/fixtures';
import { fetchAllItems, fetchFieldValues } from '../../../../test/queries';

/** `submitSplit` creates one debt for each of two debtors. */
async function setUpReceipt() {
  const { server, lender } = await setUpLender();
  const { body: receipt } = await uploadReceipt(lender);
  const request = buildSplitRequest([
    (await createDebtor(lender)).id,
    (await createDebtor(lender)).id,
  ]);
  const submitSplit = (headers = {}) =>
    lender.post(`/receipts/${receipt.id}/debts`, request, headers);
  return { server, lender, receipt, request, submitSplit };
}

it('responds with the edited receipt and its debts', async () => {
  const { receipt, request, submitSplit } = await setUpReceipt();

  expect(await submitSplit()).toMatchObject({
    status: 201,
    body: { items: request.items, debts: [{ receiptId: receipt.id }, { receiptId: receipt.id }] },
  });
});

it('attaches the image to each debt', async () => {
  const { lender, receipt, submitSplit } = await setUpReceipt();

  await submitSplit();

  expect((await lender.get('/changes')).body.attachments).toMatchObject([
    { storageKey: receipt.imageKey },
    { storageKey: receipt.imageKey },
  ]);
});

it('is refused when the last debt exceeds the free limit', async () => {
  const { lender, submitSplit } = await setUpReceipt();
  await createDebts(lender, 4);

  const response = await submitSplit();

  expect(response.body.code).toBe('plan_limit_reached');
});

it('creates no debt when the last one exceeds the free limit', async () => {
  const { lender, submitSplit } = await setUpReceipt();
  await createDebts(lender, 4);

  await submitSplit();

  expect(await fetchAllItems(lender, '/debts')).toHaveLength(4);
});

it('refuses a second split', async () => {
  const { submitSplit } = await setUpReceipt();
  await submitSplit();

  expect(await submitSplit()).toMatchObject({ status: 409, body: { code: 'invalid_status' } });
});

it('responds to a replay with success', async () => {
  const { submitSplit } = await setUpReceipt();
  await submitSplit({ 'idempotency-key': 'key-1' });

  expect((await submitSplit({ 'idempotency-key': 'key-1' })).status).toBe(201);
});

it.each([
  ['keeps the image beyond 30 days while one debt remains', 1, 1],
  ['deletes the image with the last debt', 2, 0],
])('%s', async (_description, deletedCount, expectedFileCount) => {
  const { server, lender, submitSplit } = await setUpReceipt();
  await submitSplit();
  const debtIds = await fetchFieldValues(lender, '/debts', 'id');
  await Promise.all(debtIds.slice(0, deletedCount).map((id) => lender.delete(`/debts/${id}`)));

  await server.runJobsAt('2027-05-01T00:00:00Z');

  expect(await listStoredKeys(server)).toHaveLength(expectedFileCount);
});

/** Splits the receipt, and removes its image from one of the two debts. */
async function setUpLastAttachment() {
  const { server, lender, submitSplit } = await setUpReceipt();
  await submitSplit();
  const [removedAttachment, attachment] = (await lender.get('/changes')).body.attachments;
  await lender.delete(`/attachments/${removedAttachment.id}`);
  return { server, lender, attachment };
}

it('keeps the image while it is attached to one debt', async () => {
  const { server } = await setUpLastAttachment();

  await server.runJobsAt('2027-05-01T00:00:00Z');

  expect(await listStoredKeys(server)).toHaveLength(1);
});

it('deletes the image once it is removed from all debts', async () => {
  const { server, lender, attachment } = await setUpLastAttachment();

  await lender.delete(`/attachments/${attachment.id}`);
  await server.runJobsAt('2027-05-01T00:00:00Z');

  expect(await listStoredKeys(server)).toEqual([]);
});

it('deletes the image with the last debt to which it is attached', async () => {
  const { server, lender, attachment } = await setUpLastAttachment();

  await lender.delete(`/debts/${attachment.debtId}`);
  await server.runJobsAt('2027-05-01T00:00:00Z');

  expect(await listStoredKeys(server)).toEqual([]);
});

it('accepts 200 items that are each shared by 50 people', async () => {
  const { lender } = await setUpLender({ lender: { plan: 'pro' } });
  const { body: receipt } = await uploadReceipt(lender);
  const debtors = Array.from({ length: 50 }, () => ({
    id: crypto.randomUUID(),
    name: 'Guest',
    email: 'guest@example.com',
  }));
  const request = buildSplitRequest(debtors.map(({ id }) => id));
  const items = Array.from({ length: 200 }, () => request.items[0]);

  const response = await lender.post(`/receipts/${receipt.id}/debts`, {
    ...request,
    items,
    debtors,
  });

  expect(response.status).toBe(201);
});

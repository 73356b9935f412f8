import { describe, expect, it } from 'vitest';

import account from './fixtures/account.json';
import downloads from './fixtures/downloads.json';
import responses from './fixtures/responses.json';
import { startUpgradedServer } from './upgradedServer';
import { buildSplitRequest } from '../factories';

const SPLIT_REQUEST = buildSplitRequest([account.debtorId]);

describe('the records of the release', () => {
  it.each(Object.entries(responses))('answer GET %s as recorded', async (url, expectedBody) => {
    const { lender } = await startUpgradedServer();

    expect((await lender.get(url)).body).toMatchObject(expectedBody);
  });

  it.each(downloads)('download $fileName byte for byte', async ({ url, base64Content }) => {
    const { lender } = await startUpgradedServer();

    expect((await lender.get(url)).bytes.toString('base64')).toBe(base64Content);
  });
});

it('counts each file of the release once towards the storage quota', async () => {
  const { server } = await startUpgradedServer();

  const users = await server.database.selectFrom('users').select('storedBytes').execute();

  expect(users.reduce((sum, user) => sum + user.storedBytes, 0)).toBe(392);
});

describe('a receipt of the release', () => {
  it('attaches its image to the debts of its first split', async () => {
    const { lender } = await startUpgradedServer();

    const split = await lender.post(`/receipts/${account.unusedReceiptId}/debts`, SPLIT_REQUEST);

    const attachments = await lender.get(`/debts/${split.body.debts[0].id}/attachments`);
    const image = await lender.get(`/attachments/${attachments.body.items[0].id}`);
    expect(image.bytes.toString('base64')).toBe(account.unusedReceiptBase64Content);
  });

  it('refuses a second split', async () => {
    const { lender } = await startUpgradedServer();

    const { body } = await lender.post(`/receipts/${account.splitReceiptId}/debts`, SPLIT_REQUEST);

    expect(body.code).toBe('invalid_status');
  });
});

describe('the account of the release', () => {
  it('signs in with its password', async () => {
    const { server } = await startUpgradedServer();
    const { email, password } = account;

    const { body } = await server.post('/auth/email/signin', { email, password });

    expect(body.user.id).toBe(account.userId);
  });

  it('signs in with its Google identity', async () => {
    const { server } = await startUpgradedServer();

    const { body } = await server.post('/auth/google', { idToken: account.googleIdToken });

    expect(body.user.id).toBe(account.userId);
  });

  it('continues /changes from its cursor', async () => {
    const { lender } = await startUpgradedServer();
    await lender.delete(`/debts/${account.claimedDebtId}`);

    const { body } = await lender.get(`/changes?cursor=${account.changesCursor}`);

    expect(body).toMatchObject({ isReset: false, deletedIds: [account.claimedDebtId] });
  });
});

describe('a link that the release sent', () => {
  it('opens the debt', async () => {
    const { server } = await startUpgradedServer();

    expect((await server.get(account.debtorPagePath)).body).toContain('Concert tickets');
  });

  it('opts the debtor out', async () => {
    const { server, lender } = await startUpgradedServer();

    await server.submitForm(account.optOutPath);

    const { body } = await lender.get(`/debtors/${account.debtorId}`);
    expect(body.optedOutChannels).toEqual(['email']);
  });
});

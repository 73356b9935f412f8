import { randomUUID } from 'node:crypto';

import { buildImportBatch, reviewImportRows } from '@dueleaf/domain';
import { describe, expect, it } from 'vitest';

import {
  createDebt,
  createDebtor,
  createLender,
  type TestLender,
} from '../../../../test/factories';
import { buildUpload } from '../../../../test/files';
import { setUpDebt, setUpLender } from '../../../../test/fixtures';
import { readImportSample } from '../../../../test/importPreviews';

const TIME = { now: '2027-03-01T10:00:00.000Z', today: '2027-03-01' };

async function requestPreview(lender: TestLender, content: string | Buffer) {
  const upload = buildUpload(content, { lenderName: 'Lena Fischer' });
  return (await lender.post('/imports/preview', upload)).body;
}

async function listPreselectedRows(lender: TestLender, content: string | Buffer) {
  const { rows } = await requestPreview(lender, content);
  const records = (await lender.get('/changes')).body;
  return reviewImportRows(rows, records, 'Imported').filter(({ isDuplicate }) => !isDuplicate);
}

async function importFile(lender: TestLender, content: string | Buffer) {
  const batch = buildImportBatch(await listPreselectedRows(lender, content), TIME, randomUUID);
  expect((await lender.post('/debts/batch', batch)).status).toBe(201);
}

describe.each(['/export/debts.csv', '/export/account.xlsx'])('importing %s', (url) => {
  it('gives a new account the same balances', async () => {
    const { server, lender, debt } = await setUpDebt({ lender: { plan: 'pro' } });
    await lender.post(`/debts/${debt.id}/payments`, { amountMinor: 1205 });
    const debtorId = (await createDebtor(lender, { name: '山田 花子' })).id;
    for (const status of ['claimed', 'scheduled', 'paid', 'cancelled'] as const) {
      await createDebt(lender, { debtorId, status, currency: 'JPY' });
    }
    const newLender = await createLender(server);

    await importFile(newLender, (await lender.get(url)).bytes);

    expect((await newLender.get('/debtors')).body.items).toMatchObject([
      { name: 'Sam Carter', balances: [{ currency: 'EUR', amountMinor: 3795 }] },
      { name: '山田 花子', balances: [{ currency: 'JPY', amountMinor: 5000 }] },
    ]);
    expect((await newLender.get('/balance')).body).toEqual((await lender.get('/balance')).body);
  });

  it('lists paid and cancelled debts as left out', async () => {
    const { lender } = await setUpDebt({ debt: { status: 'paid' } });
    await createDebt(lender, { status: 'cancelled' });

    const { problems } = await requestPreview(lender, (await lender.get(url)).bytes);

    expect(problems.map(({ code }: { code: string }) => code).sort()).toEqual([
      'already_paid',
      'cancelled',
    ]);
  });

  it("keeps a scheduled debt's start date", async () => {
    const { lender } = await setUpDebt({ debt: { status: 'scheduled' } });

    const { rows } = await requestPreview(lender, (await lender.get(url)).bytes);

    expect(rows).toMatchObject([{ loanDate: null, startDate: '2027-03-04' }]);
  });

  it('keeps text that resembles a total, a placeholder or a formula', async () => {
    const { lender } = await setUpDebt({
      debtor: { name: 'Total' },
      debt: { title: '-', notes: '=1+1; "a"\nb' },
    });

    const { rows } = await requestPreview(lender, (await lender.get(url)).bytes);

    expect(rows).toMatchObject([{ debtorName: 'Total', title: '-', notes: '=1+1; "a"\nb' }]);
  });
});

it.each(['lessons.csv', 'splitwise.csv'])(
  'selects no row of %s the second time',
  async (fileName) => {
    const { lender } = await setUpLender({ lender: { plan: 'pro' } });
    await importFile(lender, readImportSample(fileName));

    expect(await listPreselectedRows(lender, readImportSample(fileName))).toEqual([]);
  },
);

it('sends no reminder for imported debts', async () => {
  const { server, lender } = await setUpLender({ lender: { plan: 'pro' } });
  await importFile(lender, readImportSample('lessons.csv'));

  await server.runJobsAt('2027-04-10T10:00:00Z');

  expect(server.emails).toEqual([]);
});

it('adds every one of 2,000 rows to the balance', async () => {
  const { lender } = await setUpLender({ lender: { plan: 'pro' } });

  await importFile(lender, 'Ana,€5\nBen,€7\n'.repeat(1000));

  expect((await lender.get('/balance')).body.balances).toEqual([
    { currency: 'EUR', amountMinor: 1_200_000 },
  ]);
});

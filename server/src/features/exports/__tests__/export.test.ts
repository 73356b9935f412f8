import { expect, it } from 'vitest';

import { setUpDebt, setUpLender } from '../../../../test/fixtures';
import { createCsvStream } from '../csvStream';

it('exports debts with a BOM, decimal amounts and ISO dates', async () => {
  const { lender, debt } = await setUpDebt({
    lender: { timeZone: 'America/Los_Angeles' },
    debtor: { name: 'Zoë' },
    debt: { title: 'Taxi', notes: 'a, "b"\nc' },
  });

  expect((await lender.get('/export/debts.csv')).body.split('\r\n')).toEqual([
    '\uFEFF"debtor","title","amount","outstanding","currency","status","loan_date","start_date","due_date","recurrence","notes","debt_id","installment_amount","installment_cadence","installment_first_due_date","amount_due","reminder_tone","reminder_message","acknowledged_date","group"',
    `"Zoë","Taxi","50.00","50.00","EUR","active",,"2027-03-01","2027-06-01","none","a, ""b""\nc","${debt.id}",,,,"50.00","friendly",,,`,
    '',
  ]);
});

it('exports payments', async () => {
  const { lender, debt } = await setUpDebt({
    debt: { title: 'Taxi', currency: 'JPY', status: 'paid' },
  });

  const [, row] = (await lender.get('/export/payments.csv')).body.split('\r\n');

  expect(row).toBe(`"Sam Carter","Taxi","5000","JPY","2027-03-01",,"${debt.id}","money",,,`);
});

it('exports the header for an empty account', async () => {
  const { lender } = await setUpLender();

  expect((await lender.get('/export/debts.csv')).body).toMatch(/^\uFEFF"debtor",.*\r\n$/);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)'])('keeps the title %s as text', async (title) => {
  const { lender } = await setUpDebt({ debt: { title } });

  expect((await lender.get('/export/debts.csv')).body).toContain(`"'${title}"`);
});

it('exports every page', async () => {
  const { server, lender, debt } = await setUpDebt();
  const payment = {
    ownerId: lender.id,
    debtId: debt.id,
    amountMinor: 1,
    currency: 'EUR',
    paidDate: '2027-03-01',
    createdAt: debt.createdAt,
  };
  await server.database.insertInto('payments').values(Array(501).fill(payment)).execute();

  const { body } = await lender.get('/export/payments.csv');

  expect(body.match(/"0\.01"/g)).toHaveLength(501);
});

it('fails instead of ending early when a page cannot be loaded', async () => {
  async function* generateRows() {
    yield ['1'];
    throw new Error('connection lost');
  }

  const stream = createCsvStream({ headers: ['id'], rows: generateRows() });

  await expect(stream.toArray()).rejects.toThrow('connection lost');
});

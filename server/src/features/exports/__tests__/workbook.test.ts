import readExcelFile from 'read-excel-file/node';
import { expect, it } from 'vitest';

import type { TestLender } from '../../../../test/factories';
import { setUpDebt } from '../../../../test/fixtures';

/** Returns each sheet's rows as objects whose keys are the headers. */
async function downloadSheets(lender: TestLender) {
  const sheets = await readExcelFile((await lender.get('/export/account.xlsx')).bytes);
  return Object.fromEntries(
    sheets.map(({ sheet, data: [headers, ...rows] }) => [
      sheet,
      rows.map((row) => Object.fromEntries(row.map((cell, index) => [headers[index], cell]))),
    ]),
  );
}

it('writes amounts as numbers and dates as dates', async () => {
  const installmentPlan = {
    amountMinor: 1205,
    cadence: 'weekly',
    firstDueDate: '2027-04-01',
  } as const;
  const { lender } = await setUpDebt({ debt: { installmentPlan } });

  expect((await downloadSheets(lender)).Debts).toMatchObject([
    {
      amount: 50,
      loan_date: null,
      start_date: new Date('2027-03-01'),
      installment_amount: 12.05,
      installment_first_due_date: new Date('2027-04-01'),
      amount_due: 12.05,
    },
  ]);
});

it('keeps text as text', async () => {
  const { lender } = await setUpDebt({
    debtor: { name: '007' },
    debt: { title: '=1+1', notes: '</t>&amp;' },
  });

  expect((await downloadSheets(lender)).Debts).toMatchObject([
    { debtor: '007', title: '=1+1', notes: '</t>&amp;' },
  ]);
});

it("exports a payment's kind and received amount", async () => {
  const { lender, debt } = await setUpDebt();
  await lender.post(`/debts/${debt.id}/payments`, {
    amountMinor: 1000,
    receivedAmountMinor: 1600,
    receivedCurrency: 'JPY',
  });

  expect((await downloadSheets(lender)).Payments).toMatchObject([
    { amount: 10, kind: 'money', received_amount: 1600, received_currency: 'JPY' },
  ]);
});

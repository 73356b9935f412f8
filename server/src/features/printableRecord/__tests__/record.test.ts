import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createDebt, createDebtor, createDebts } from '../../../../test/factories';
import {
  type FixtureOptions,
  setUpDebtor,
  setUpLender,
  setUpRemindedDebt,
} from '../../../../test/fixtures';
import { fetchPageText } from '../../../../test/pages';

async function setUpRecord(options?: FixtureOptions) {
  const fixture = await setUpRemindedDebt(options);
  const { debt } = fixture;
  return {
    ...fixture,
    path: `/d/${debt.viewToken}`,
    debtUrl: `/debts/${debt.id}`,
    recordUrl: `/debtors/${debt.debtorId}/record`,
  };
}

it('ends the ledger at the balance', async () => {
  const { lender, debtUrl, recordUrl } = await setUpRecord();

  await lender.post(`${debtUrl}/payments`, { amountMinor: 2000 });

  expect(await fetchPageText(lender, recordUrl)).toMatch(
    /Outstanding €30\.00.*Ledger.*-€20\.00 €30\.00/,
  );
});

it("lists a lump sum's debts in the order of their numbers", async () => {
  const { lender, debtor } = await setUpDebtor();
  for (const [index, title] of ['Pizza', 'Taxi', 'Rent', 'Gas'].entries()) {
    await createDebt(lender, { debtorId: debtor.id, title, loanDate: `2027-01-0${index + 1}` });
  }

  await lender.post(`/debtors/${debtor.id}/payments`, { amountMinor: 20_000, currency: 'EUR' });

  expect(await fetchPageText(lender, `/debtors/${debtor.id}/record`)).toMatch(
    /Payment received · Pizza[^·]+· Taxi[^·]+· Rent[^·]+· Gas/,
  );
});

it('lists reminders, views, acknowledgements and replies', async () => {
  const { server, lender, path, recordUrl } = await setUpRecord();
  await server.get(path);
  await server.submitForm(`${path}/acknowledge`);
  await server.submitForm(`${path}/dispute`, { message: 'It was <40>' });

  expect(await fetchPageText(lender, recordUrl)).toMatch(
    /Reminder sent by email.*Page viewed.*Acknowledged.*Problem reported It was &lt;40&gt;/,
  );
});

it('shows an old amount in its old currency', async () => {
  const { lender, debtUrl, recordUrl } = await setUpRecord();

  await lender.patch(debtUrl, { amountMinor: 8000, currency: 'JPY' });

  expect(await fetchPageText(lender, recordUrl)).toContain('Amount: €50.00 → ¥8,000');
});

it('states the terms of installments', async () => {
  const { lender, recordUrl } = await setUpRecord({
    debt: {
      installmentPlan: { amountMinor: 2000, cadence: 'monthly', firstDueDate: '2027-04-01' },
    },
  });

  expect(await fetchPageText(lender, recordUrl)).toContain(
    '€20.00 a month from Apr 1, 2027. Instalments: 3, the last of €10.00 on Jun 1, 2027.',
  );
});

it("uses the lender's language and time zone", async () => {
  const { lender, recordUrl } = await setUpRecord({
    lender: { locale: 'de-DE', timeZone: 'Europe/Berlin' },
    debtor: { language: 'es' },
  });

  expect(await fetchPageText(lender, recordUrl)).toContain('Stand: 01.03.2027, 11:00');
});

it('omits a link token, also from a message', async () => {
  const { server, lender, debt, path, recordUrl } = await setUpRecord();

  await server.submitForm(`${path}/dispute`, { message: `See https://dueleaf.example${path}` });

  expect((await lender.get(recordUrl)).body).not.toContain(debt.viewToken);
});

it('includes events without a recipientVersion while the recipient is unchanged', async () => {
  const { server, lender, recordUrl } = await setUpRecord();

  await server.database.updateTable('auditEvents').set({ recipientVersion: null }).execute();

  expect(await fetchPageText(lender, recordUrl)).toContain('Reminder sent by email');
});

it('shows nothing from before a change of debtor', async () => {
  const { server, lender, path, debtUrl } = await setUpRecord();
  await server.submitForm(`${path}/dispute`, { message: 'Not mine' });
  const debtor = await createDebtor(lender, { name: 'Dan', email: 'dan@example.com' });
  await lender.patch(debtUrl, { debtorId: debtor.id, title: 'Taxi' });

  const text = await fetchPageText(lender, `/debtors/${debtor.id}/record`);

  expect(text).toContain('Debtor: Dan');
  expect(text).not.toMatch(/Sam Carter|Concert tickets|Not mine|Reminder sent/);
});

describe('debtId', () => {
  it('limits the record to one debt', async () => {
    const { lender, debt, recordUrl } = await setUpRecord();
    await createDebt(lender, { debtorId: debt.debtorId, title: 'Taxi' });

    const text = await fetchPageText(lender, `${recordUrl}?debtId=${debt.id}`);

    expect(text).toContain('Concert tickets');
    expect(text).not.toContain('Taxi');
  });

  it("responds with 404 to another debtor's debt", async () => {
    const { lender, recordUrl } = await setUpRecord();
    const otherDebt = await createDebt(lender);

    expect((await lender.get(`${recordUrl}?debtId=${otherDebt.id}`)).status).toBe(404);
  });
});

it.each([
  ['record', (debtor) => `/debtors/${debtor.id}/record`],
  ['statement', (debtor) => `/s/${debtor.statementToken}`],
])('runs as many queries for the %s of 10 debts as for 2', async (_name, getUrl) => {
  const { lender } = await setUpLender({ lender: { plan: 'pro' } });
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => querySpy.mockRestore());

  async function countQueries(debtCount: number) {
    const debtor = await createDebtor(lender);
    for (const { id } of await createDebts(lender, debtCount, { debtorId: debtor.id })) {
      await lender.post(`/debts/${id}/share`);
      await lender.post(`/debts/${id}/payments`, { amountMinor: 100 });
    }
    querySpy.mockClear();
    await lender.get(getUrl(debtor));
    return querySpy.mock.calls.length;
  }

  expect(await countQueries(10)).toBe(await countQueries(2));
  expect(querySpy).toHaveBeenCalled();
});

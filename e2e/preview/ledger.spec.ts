import { expect } from '@playwright/test';

import { test } from './fixtures';
import {
  collectEmailDates,
  createProLender,
  createServerClient,
  createWeeklyDebts,
  exportRecord,
  followStatementLink,
  openLedger,
  signIn,
} from './ledgerSteps';
import { confirmClaim, fetchLatestEmail, pressButton } from './steps';

/** They sum to €360.00. The dates are in the past, so no job of the sample accounts becomes due. */
const DEBTS = [
  { title: 'Pizza', amountMinor: 1000, startDate: '2026-03-02' },
  { title: 'Taxi', amountMinor: 2000, startDate: '2026-03-03' },
  { title: 'Internet', amountMinor: 3000, startDate: '2026-03-04' },
  { title: 'Groceries', amountMinor: 4000, startDate: '2026-03-05' },
  { title: 'Electricity', amountMinor: 5000, startDate: '2026-03-06' },
  { title: 'Cleaner', amountMinor: 6000, startDate: '2026-03-07' },
  { title: 'Concert', amountMinor: 7000, startDate: '2026-03-08' },
  { title: 'Heating', amountMinor: 8000, startDate: '2026-03-09' },
];
const FOLLOWING_DATES = Array.from({ length: 15 }, (_, index) => `2026-03-${10 + index}`);

test.use({ timezoneId: 'Europe/Berlin' });

// The specs of a worker share one dev server.
test.afterEach(({ page, preview }) => createServerClient(page, preview.apiUrl).resetClock());

test('one transfer for eight weekly debts leaves the same remainder everywhere', async ({
  page,
  context,
  preview: { apiUrl },
}) => {
  const anonymousClient = createServerClient(page, apiUrl);
  await anonymousClient.setDate('2026-03-01');
  const lender = await createProLender(anonymousClient);
  const server = createServerClient(page, apiUrl, lender.token);
  const debtorEmail = await createWeeklyDebts(server, DEBTS);

  await test.step('the debtor gets one email a week, with the total', async () => {
    const emailDates = await collectEmailDates(server, debtorEmail, FOLLOWING_DATES);

    expect(emailDates).toEqual(['2026-03-16', '2026-03-23']);
    expect((await fetchLatestEmail(page, apiUrl, debtorEmail)).text).toContain(
      'Total due: €360.00',
    );
  });

  const statementPage = await followStatementLink(
    context,
    await fetchLatestEmail(page, apiUrl, debtorEmail),
  );

  await test.step('the debtor reports one transfer on the statement', async () => {
    await statementPage.getByLabel(/Amount/).fill('125');
    await pressButton(statementPage, "I've paid");

    await expect(statementPage.getByText('You reported paying €125.00')).toBeVisible();
  });

  await test.step('the lender confirms once, and the ledger has one payment', async () => {
    await signIn(page, lender.email);
    await openLedger(page);
    await confirmClaim(page);

    await expect(page.getByRole('button', { name: '−€125.00' })).toContainText('Balance €235.00');
    await expect(page.getByRole('button', { name: 'Confirm', exact: true })).toBeHidden();
  });

  await test.step('the record has the remainder', async () => {
    const recordPage = await exportRecord(page, context);

    await expect(recordPage.locator('.total')).toHaveText('€235.00');
  });

  await test.step('the balance has the remainder', async () => {
    await pressButton(page, 'Back');
    await page.getByTestId('tab-Home').click();

    await expect(page.getByTestId('balance')).toContainText('€235.00');
  });

  await test.step('the statement has the remainder', async () => {
    await statementPage.reload();

    await expect(statementPage.locator('.summary')).toContainText('€235.00');
  });

  await test.step('the next reminder has the remainder', async () => {
    // Sends the payment notice first.
    await server.setDate('2026-03-25');

    const emailDates = await collectEmailDates(server, debtorEmail, [
      '2026-03-29',
      '2026-03-30',
      '2026-03-31',
    ]);

    expect(emailDates).toEqual(['2026-03-30']);
    expect((await fetchLatestEmail(page, apiUrl, debtorEmail)).text).toContain(
      'Total due: €235.00',
    );
  });
});

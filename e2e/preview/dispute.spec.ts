import { expect } from '@playwright/test';

import { test } from './fixtures';
import {
  addEuroDebt,
  advanceClock,
  claimPaid,
  confirmClaim,
  enterText,
  fetchEmails,
  fetchLatestEmail,
  followEmailLink,
  pressButton,
  signUp,
  triggerSync,
} from './steps';

const ANSWER = 'You are right, it was <40> & not 50. Sorry!';

test.use({ timezoneId: 'Europe/Berlin' });

test('a disputed debt is corrected, acknowledged and paid, and the debtor is thanked', async ({
  page,
  context,
  preview: { apiUrl },
}) => {
  await signUp(page);
  const debtorEmail = await addEuroDebt(page, '50');
  const followLatestLink = async () =>
    followEmailLink(context, await fetchLatestEmail(page, apiUrl, debtorEmail));

  await test.step('the debtor reports a problem on day 3', async () => {
    await advanceClock(page, apiUrl, 3);
    const debtorPage = await followLatestLink();

    await debtorPage.getByText('Something is wrong').click();
    await debtorPage.getByLabel('What’s the problem?').fill('My ticket cost 40');
    await pressButton(debtorPage, 'Send report');

    await expect(debtorPage.getByText('Report sent')).toBeVisible();
  });

  await test.step('the reminder of day 7 is held', async () => {
    await advanceClock(page, apiUrl, 5);

    expect(await fetchEmails(page, apiUrl, debtorEmail)).toHaveLength(1);
  });

  await test.step('the lender lowers the amount', async () => {
    await pressButton(page, 'Edit debt');
    await enterText(page, 'Amount', '40');
    await pressButton(page, 'Save');

    await expect(page.getByText('Amount: €50.00 → €40.00').filter({ visible: true })).toBeVisible();
  });

  await test.step("the lender's answer releases the reminder", async () => {
    await pressButton(page, 'Answer');
    await expect(page.getByText('Ana Ruiz wrote: “My ticket cost 40”')).toBeVisible();
    await enterText(page, 'Message (optional)', ANSWER);
    const response = page.waitForResponse('**/dismiss-dispute');
    await pressButton(page, 'Mark as resolved');
    await response;
    await advanceClock(page, apiUrl, 1);

    expect((await fetchLatestEmail(page, apiUrl, debtorEmail)).text).toContain('€40.00');
  });

  await test.step('the debtor reads the answer, acknowledges and pays', async () => {
    const debtorPage = await followLatestLink();
    await expect(debtorPage.getByText(ANSWER).first()).toBeInViewport();

    await pressButton(debtorPage, 'Yes, that’s right');
    await debtorPage.getByText('You agreed that this is right').waitFor();
    await claimPaid(debtorPage);
    await triggerSync(page);

    await expect(page.getByText('Acknowledged', { exact: true })).toBeVisible();
  });

  await test.step('the lender confirms, and the debtor is thanked', async () => {
    const response = page.waitForResponse('**/confirm');
    await confirmClaim(page);
    await response;
    await advanceClock(page, apiUrl, 1);

    expect(await fetchLatestEmail(page, apiUrl, debtorEmail)).toMatchObject({
      subject: 'Thank you: you’ve settled “Concert tickets” with Lena Lender',
      text: expect.stringContaining('€40.00 received'),
    });
  });
});

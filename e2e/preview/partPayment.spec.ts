import { expect } from '@playwright/test';

import { test } from './fixtures';
import {
  addEuroDebt,
  advanceClock,
  claimPaid,
  confirmClaim,
  fetchLatestEmail,
  followEmailLink,
  pressButton,
  signUp,
} from './steps';

test.use({ timezoneId: 'Europe/Berlin' });

test('a confirmed claim of 30.00 on 80.00 leaves 50.00 in the balance, the page and the next reminder', async ({
  page,
  context,
  preview,
}) => {
  await signUp(page);
  const debtorEmail = await addEuroDebt(page, '80');
  const debtorPage = await followEmailLink(
    context,
    await fetchLatestEmail(page, preview.apiUrl, debtorEmail),
  );

  await debtorPage.getByLabel(/Amount/).fill('30');
  await claimPaid(debtorPage);
  await confirmClaim(page);
  await pressButton(page, 'Back');
  await page.getByText('You recorded a payment of €30.00').waitFor();
  await debtorPage.reload();
  await advanceClock(page, preview.apiUrl, 8);

  await expect(page.getByTestId('balance')).toContainText('€50.00');
  await expect(debtorPage.getByText('€50.00', { exact: true })).toBeVisible();
  expect((await fetchLatestEmail(page, preview.apiUrl, debtorEmail)).text).toContain('€50.00');
});

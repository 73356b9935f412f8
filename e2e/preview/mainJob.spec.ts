import { expect } from '@playwright/test';

import { test } from './fixtures';
import {
  addEuroDebt,
  claimPaid,
  confirmClaim,
  fetchLatestEmail,
  followEmailLink,
  pressButton,
  signUp,
} from './steps';

test('a debt that the debtor claims and the lender confirms leaves a balance of 0', async ({
  page,
  context,
  preview,
}) => {
  await signUp(page);
  const debtorEmail = await addEuroDebt(page, '50.00');
  const email = await fetchLatestEmail(page, preview.apiUrl, debtorEmail);
  const debtorPage = await followEmailLink(context, email);

  await claimPaid(debtorPage);
  await confirmClaim(page);
  await pressButton(page, 'Back');

  await expect(page.getByText('Ana Ruiz paid back €50.00')).toBeVisible();
  await expect(page.getByTestId('balance')).toContainText('€0.00');
});

import { expect } from '@playwright/test';

import { test } from './fixtures';
import {
  addEuroDebt,
  fetchLatestEmail,
  followEmailLink,
  pressButton,
  signUp,
  triggerPoll,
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

  await pressButton(debtorPage, "I've paid");
  await expect(debtorPage.getByRole('button', { name: "I've paid" })).toBeHidden();
  await triggerPoll(page);
  await pressButton(page, 'Confirm');
  await pressButton(page, 'Yes, it’s paid');
  await pressButton(page, 'Back');

  await expect(page.getByText('Ana Ruiz paid back €50.00')).toBeVisible();
  await expect(page.getByTestId('balance')).toContainText('€0.00');
});

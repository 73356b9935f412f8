import { expect } from '@playwright/test';

import { test } from './fixtures';
import { createDebt } from '../../server/test/factories';

test('asks for an amount when Enter is pressed in the empty field', async ({ page, lender }) => {
  const debt = await createDebt(lender);
  await page.goto(`/d/${debt.viewToken}`);

  await page.getByLabel('Amount').press('Enter');

  await expect(page.getByRole('alert')).toContainText('Enter what you paid');
});

test('claims a typed amount when Enter is pressed', async ({ page, lender }) => {
  const debt = await createDebt(lender);
  await page.goto(`/d/${debt.viewToken}`);

  await page.getByLabel('Amount').fill('20');
  await page.getByLabel('Amount').press('Enter');

  await expect(page.getByText('You reported paying €20.00')).toBeVisible();
});

test('claims a changed amount on the second press, without retyping', async ({ page, lender }) => {
  const debt = await createDebt(lender);
  await page.goto(`/d/${debt.viewToken}`);
  await lender.patch(`/debts/${debt.id}`, { amountMinor: 8000 });
  await page.getByLabel('Message (optional)').fill('By transfer');
  await page.getByRole('button', { name: "I've paid" }).click();
  await page.getByText('The amount has changed').waitFor();

  await page.getByRole('button', { name: "I've paid" }).click();

  await expect(page.getByRole('main')).toContainText(/You reported paying €80\.00.*By transfer/s);
});

test('offers the claim form again after a withdrawal', async ({ page, lender }) => {
  const debt = await createDebt(lender, { status: 'claimed' });
  await page.goto(`/d/${debt.viewToken}`);

  await page.getByRole('button', { name: 'Withdraw report' }).click();

  await expect(page.getByRole('button', { name: "I've paid" })).toBeVisible();
});

test('acknowledges the debt with one tap', async ({ page, lender }) => {
  const debt = await createDebt(lender);
  await page.goto(`/d/${debt.viewToken}`);

  await page.getByRole('button', { name: 'Yes, that’s right' }).click();

  await expect(page.getByText('You agreed that this is right')).toBeVisible();
});

test('stops reminders', async ({ page, lender }) => {
  const debt = await createDebt(lender);
  await page.goto(`/d/${debt.viewToken}`);

  await page.getByText('Reminders are on').click();
  await page.getByRole('button', { name: 'Stop reminders' }).click();

  await expect(page.getByText('Reminders are off')).toBeVisible();
});

test("disables every control in the lender's preview", async ({ page, lender }) => {
  const debt = await createDebt(lender);

  await page.goto(`/d/${debt.viewToken}?preview=1`);

  await expect(page.getByRole('button', { name: "I've paid" })).toBeDisabled();
  await expect(page.locator(':enabled:not([type=hidden])')).toHaveCount(0);
});

test('selects the whole IBAN with one click', async ({ page, lender }) => {
  const iban = 'DE89 3704 0044 0532 0130 00';
  await lender.patch('/me', {
    paymentMethods: [{ type: 'bank_transfer', accountHolder: 'Lena', iban }],
  });
  const debt = await createDebt(lender);
  await page.goto(`/d/${debt.viewToken}`);

  await page.getByText(iban).click();

  expect(await page.evaluate('getSelection().toString().trim()')).toBe(iban);
});

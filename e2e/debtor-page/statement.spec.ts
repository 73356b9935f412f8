import { expect } from '@playwright/test';

import { test } from './fixtures';
import { createDebt, createDebtor } from '../../server/test/factories';

test.beforeEach(async ({ page, lender }) => {
  const debtor = await createDebtor(lender);
  for (const title of ['Pizza', 'W'.repeat(100)]) {
    const debt = await createDebt(lender, { debtorId: debtor.id, title });
    await lender.post(`/debts/${debt.id}/share`);
  }
  await page.goto(`/s/${debtor.statementToken}`);
});

test('reports one transfer for all debts', async ({ page }) => {
  await page.getByRole('button', { name: "I've paid" }).click();

  await expect(page.getByText('You reported paying')).toHaveText('You reported paying €100.00');
});

test("opens a debt's own page", async ({ page }) => {
  await page.getByRole('link', { name: 'Pizza' }).click();

  await expect(page.getByText('Something is wrong')).toBeVisible();
});

test('fits a width of 320 px', async ({ page }) => {
  await expect(page.locator('html')).toHaveJSProperty('scrollWidth', 320);
});

test('prints without its forms', async ({ page }) => {
  await page.emulateMedia({ media: 'print' });

  await expect(page.getByRole('button')).toHaveCount(0);
});

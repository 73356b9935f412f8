import { expect } from '@playwright/test';

import { test } from './fixtures';
import { addEuroDebt, pressButton, signUp } from './steps';

async function typeIntoFocusedField(page, name, text) {
  await expect(page.getByRole('textbox', { name, exact: true })).toBeFocused();
  await page.keyboard.type(text);
}

test('a debt for an existing debtor takes four taps from Home, plus typing', async ({ page }) => {
  await signUp(page);
  await addEuroDebt(page, '50');
  await pressButton(page, 'Back');

  await pressButton(page, 'Add debt');
  await typeIntoFocusedField(page, 'Amount', '12');
  await pressButton(page, /^Who owes you/);
  await page.getByRole('radio', { name: 'Ana Ruiz' }).click();
  await typeIntoFocusedField(page, 'What is it for?', 'Taxi');
  await pressButton(page, 'Save');

  await expect(page.getByText('12.00 for Ana Ruiz').filter({ visible: true })).toBeVisible();
});

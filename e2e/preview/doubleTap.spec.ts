import { expect } from '@playwright/test';

import { test } from './fixtures';
import { enterText, pressButton, signUp } from './steps';

test('a double tap on Save in New debtor does not save the debt behind it', async ({ page }) => {
  await signUp(page);
  await pressButton(page, 'Add debt');
  await enterText(page, 'Amount', '50');
  await enterText(page, 'What is it for?', 'Concert tickets');
  await pressButton(page, /^Who owes you/);
  await pressButton(page, 'New debtor');
  await enterText(page, 'Name', 'Ana Ruiz');
  await enterText(page, 'Email', 'ana@example.com');

  await page.getByRole('button', { name: 'Save', exact: true }).dblclick({ delay: 80 });

  await expect(page.getByRole('button', { name: /^Who owes you.*Ana Ruiz/ })).toBeVisible();
});

import { expect } from '@playwright/test';

import { test } from './fixtures';
import { addEuroDebt, pressButton, signUp } from './steps';

test.use({ viewport: { width: 320, height: 568 } });

function listTruncatedTexts(container) {
  return container
    .locator('[dir=auto]')
    .evaluateAll((elements) =>
      elements
        .filter((element) => element.scrollWidth > element.clientWidth)
        .map((element) => element.textContent),
    );
}

test('the German tab labels fit', async ({ page }) => {
  await signUp(page);
  await page.getByRole('tab', { name: 'Settings' }).click();

  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await expect(page.getByRole('tab', { name: 'Einstellungen' })).toBeInViewport({ ratio: 0.99 });
  expect(await listTruncatedTexts(page.getByRole('tablist'))).toEqual([]);
});

test('the balance shows the largest amount in full', async ({ page }) => {
  await signUp(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /^Home currency/);
  await page.getByRole('radio', { name: 'CAD' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();

  await addEuroDebt(page, '10000000');
  await pressButton(page, 'Back');

  await page.getByText('Converted at the rates of').waitFor();
  expect(await listTruncatedTexts(page.getByTestId('balance'))).toEqual([]);
});

test('the two buttons of Debt detail share a row equally', async ({ page }) => {
  await signUp(page);

  await addEuroDebt(page, '50');

  await expect(page.getByRole('button', { name: 'Send now' })).toHaveCSS('width', '140px');
  await expect(page.getByRole('button', { name: 'Mark paid' })).toHaveCSS('width', '140px');
});

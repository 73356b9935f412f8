import { expect } from '@playwright/test';

import { test } from './fixtures';
import { enterText, pressButton, signUp } from './steps';

const PAUSE_OFFSET_MS = 60_000;

/** Pauses the page's timers, so that a slow machine cannot lengthen the time between the taps. */
async function doubleTapButton(page, name) {
  await page.clock.pauseAt(Date.now() + PAUSE_OFFSET_MS);
  await page.getByRole('button', { name, exact: true }).dblclick({ delay: 80 });
  await page.clock.resume();
}

test.beforeEach(({ context }) => context.clock.install());

test('a double tap on Save in New debtor does not save the debt behind it', async ({ page }) => {
  await signUp(page);
  await pressButton(page, 'Add debt');
  await enterText(page, 'Amount', '50');
  await enterText(page, 'What is it for?', 'Concert tickets');
  await pressButton(page, /^Who owes you/);
  await pressButton(page, 'New debtor');
  await enterText(page, 'Name', 'Ana Ruiz');
  await enterText(page, 'Email', 'ana@example.com');

  await doubleTapButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^Who owes you.*Ana Ruiz/ })).toBeVisible();
});

import { expect } from '@playwright/test';

import { test } from './fixtures';
import { createDebt } from '../../server/test/factories';

const A4_CONTENT_WIDTH_PX = 672;

test.use({ viewport: { width: A4_CONTENT_WIDTH_PX, height: 1000 } });

test('fits the longest values in the printed width', async ({ page, lender }) => {
  const debt = await createDebt(lender, {
    title: 'W'.repeat(100),
    notes: '借'.repeat(2000),
    amountMinor: 1_000_000_000,
  });
  await page.emulateMedia({ media: 'print' });

  await page.setContent((await lender.get(`/debtors/${debt.debtorId}/record`)).body);

  await expect(page.locator('html')).toHaveJSProperty('scrollWidth', A4_CONTENT_WIDTH_PX);
});

test('needs no request', async ({ page, lender }) => {
  const debt = await createDebt(lender);
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await page.setContent((await lender.get(`/debtors/${debt.debtorId}/record`)).body);

  expect(requestedUrls).toEqual([]);
});

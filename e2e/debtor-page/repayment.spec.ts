import { expect, type Page } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';

import { test } from './fixtures';
import { createDebt, type DebtOptions, type TestLender } from '../../server/test/factories';

const PAYMENT_METHODS = [
  { type: 'bank_transfer', accountHolder: 'Léna Fischer', iban: 'DE89 3704 0044 0532 0130 00' },
  { type: 'paypal', handle: 'lena' },
  { type: 'revolut', handle: 'lena' },
  { type: 'upi', handle: 'lena@bank' },
  { type: 'other', text: 'Cash is fine too.' },
];

/** Opens a debt of 80.00, of which 30.00 has been paid. */
async function openDebt(page: Page, lender: TestLender, options?: DebtOptions) {
  await lender.patch('/me', { paymentMethods: PAYMENT_METHODS });
  const debt = await createDebt(lender, { title: 'Taxi', amountMinor: 8000, ...options });
  await lender.post(`/debts/${debt.id}/payments`, { amountMinor: 3000 });
  return page.goto(`/d/${debt.viewToken}`);
}

async function decodeQrCode(page: Page) {
  const screenshot = await page.getByRole('img', { name: 'QR code' }).screenshot();
  const { data, info } = await sharp(screenshot)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

test.use({ deviceScaleFactor: 2, colorScheme: 'dark' });

test('shows the outstanding amount and what has been repaid', async ({ page, lender }) => {
  await openDebt(page, lender);

  await expect(page.getByRole('main')).toContainText(/Lena Fischer\s*€50\.00.*€30\.00 of €80\.00/s);
});

for (const [currency, expectedPayload] of [
  ['EUR', 'BCD\n002\n1\nSCT\n\nLéna Fischer\nDE89370400440532013000\nEUR50.00\n\n\nTaxi'],
  ['INR', 'upi://pay?pa=lena@bank&pn=Lena%20Fischer&am=50.00&cu=INR&tn=Taxi'],
] as const) {
  test(`shows a QR code with the account and amount in ${currency}`, async ({ page, lender }) => {
    await openDebt(page, lender, { currency });

    expect(await decodeQrCode(page)).toBe(expectedPayload);
  });
}

test('links to a payment with the amount filled in', async ({ page, lender }) => {
  await openDebt(page, lender);

  await expect(page.getByRole('link', { name: 'Pay with PayPal' })).toHaveAttribute(
    'href',
    'https://paypal.me/lena/50.00EUR',
  );
});

test('stays under 30 kB with payment methods and the longest texts', async ({ page, lender }) => {
  const response = await openDebt(page, lender, {
    title: 'ü'.repeat(100),
    notes: 'ü'.repeat(2000),
  });

  expect((await response!.body()).length).toBeLessThan(30_000);
});

test('submits a claim for part of the amount', async ({ page, lender }) => {
  await openDebt(page, lender);

  await page.getByLabel('Amount').fill('12,50');
  await page.getByRole('button', { name: "I've paid" }).click();

  await expect(page.getByRole('main')).toContainText(/You reported paying\s*€12\.50/);
});

test('refuses a claim above the outstanding amount', async ({ page, lender }) => {
  await openDebt(page, lender);

  await page.getByLabel('Amount').fill('60');
  await page.getByRole('button', { name: "I've paid" }).click();

  await expect(page.getByLabel('Amount')).toHaveAccessibleDescription(/more than the €50\.00/);
});

test('keeps the message when the amount is refused', async ({ page, lender }) => {
  await openDebt(page, lender);

  await page.getByLabel('Amount').fill('60');
  await page.getByLabel('Message (optional)').fill('By transfer');
  await page.getByRole('button', { name: "I've paid" }).click();
  await page.getByText(/more than the €50\.00/).waitFor();

  await expect(page.getByLabel('Message (optional)')).toHaveValue('By transfer');
});

test('submits a promised date', async ({ page, lender }) => {
  await openDebt(page, lender);

  await page.getByText('I need more time').click();
  await page.getByLabel('I’ll pay by').fill('2027-03-20');
  await page.getByRole('button', { name: 'Send date' }).click();

  await expect(page.getByRole('status')).toContainText('you’ll pay by March 20, 2027');
});

test('submits a dispute', async ({ page, lender }) => {
  await openDebt(page, lender);

  await page.getByText('Something is wrong').click();
  await page.getByLabel('What’s the problem?').fill('It was 40');
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByRole('status')).toContainText('Report sent');
});

import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

const DAY_MS = 24 * 60 * 60 * 1000;

/** The label "Save" also matches the debt editor's longer labels, such as "Save and email Ana". */
export function pressButton(page, label) {
  const name = label === 'Save' ? /^Save( and .+)?$/ : label;
  return page.getByRole('button', { name, exact: true }).click();
}

export function enterText(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function signUp(page) {
  await pressButton(page, 'Continue with email');
  await enterText(page, 'Your name', 'Lena Lender');
  await enterText(page, 'Email', `${randomUUID()}@example.com`);
  await enterText(page, 'Password', 'correct horse battery');
  await pressButton(page, 'Create account');
}

/** Adds a debt in euros for a new debtor, and returns the debtor's email address. */
export async function addEuroDebt(page, amount) {
  const debtorEmail = `${randomUUID()}@example.com`;
  await pressButton(page, 'Add debt');
  await enterText(page, 'Amount', amount);
  await enterText(page, 'What is it for?', 'Concert tickets');
  await pressButton(page, /^Currency/);
  await page.getByRole('radio', { name: 'EUR' }).click();
  await pressButton(page, /^Who owes you/);
  await pressButton(page, 'New debtor');
  await enterText(page, 'Name', 'Ana Ruiz');
  await enterText(page, 'Email', debtorEmail);
  await pressButton(page, 'Save');
  await page.getByRole('heading', { name: 'New debt', exact: true }).waitFor();
  await pressButton(page, 'Save');
  await pressButton(page, 'Turn on');
  await page.getByText('Reminder emailed to Ana Ruiz').filter({ visible: true }).waitFor();
  return debtorEmail;
}

export async function fetchEmails(page, apiUrl, address) {
  const { emails } = await (await page.request.get(`${apiUrl}/dev/messages`)).json();
  return emails.filter((email) => email.to === address);
}

export async function fetchLatestEmail(page, apiUrl, address) {
  return (await fetchEmails(page, apiUrl, address)).at(-1);
}

/** Sets the server's clock to 12:00 UTC, `dayCount` days later, and waits for the due jobs. */
export async function advanceClock(page, apiUrl, dayCount) {
  const { now } = await (await page.request.get(`${apiUrl}/dev/clock`)).json();
  const date = new Date(Date.parse(now) + dayCount * DAY_MS).toISOString().slice(0, 10);
  await page.request.post(`${apiUrl}/dev/clock`, { data: { now: `${date}T12:00:00Z` } });
}

/** Makes the app synchronize at once, instead of at its next poll. */
export function triggerSync(page) {
  return page.evaluate(() => dispatchEvent(new Event('online')));
}

/** Shows `email` in a new tab and follows its link to the debtor page. */
export async function followEmailLink(context, email) {
  const debtorPage = await context.newPage();
  await debtorPage.setContent(email.html);
  await debtorPage.locator('a[href*="/d/"]').first().click();
  await expect(debtorPage).toHaveURL(/\/d\//);
  return debtorPage;
}

export async function claimPaid(debtorPage) {
  await pressButton(debtorPage, "I've paid");
  await expect(debtorPage.getByRole('button', { name: "I've paid" })).toBeHidden();
}

export async function confirmClaim(page) {
  await triggerSync(page);
  await pressButton(page, 'Confirm');
  await pressButton(page, 'Yes, it’s paid');
}

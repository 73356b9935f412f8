import { describe, expect, it } from 'vitest';

import { countSeptets, isGsmText } from '../../text/gsmAlphabet';
import type { DebtSummary, ReminderContent } from '../reminderContent';
import { composeReminderSms } from '../reminderSms';

const DEBT_URL = `https://dueleaf.example.com/d/${'d'.repeat(32)}`;
const UNSUBSCRIBE_URL = `https://dueleaf.example.com/u/${'u'.repeat(32)}`;

function composeText(overrides: Partial<ReminderContent & DebtSummary> = {}) {
  const debt: DebtSummary = {
    title: 'Taxi',
    amountMinor: 125_000,
    outstandingMinor: 125_000,
    installmentPlan: null,
    currency: 'EUR',
    dueDate: '2027-06-01',
    lastDueDate: '2027-06-01',
    overdueDayCount: 0,
    answers: [],
    debtUrl: DEBT_URL,
    ...overrides,
  };
  return composeReminderSms({
    wording: 'upcoming',
    locale: 'en-US',
    lenderName: 'Lena Fischer',
    debtorName: 'Sam Carter',
    tone: 'friendly',
    personalLines: [],
    debts: [debt],
    paymentMethods: [],
    statementUrl: null,
    unsubscribeUrl: UNSUBSCRIBE_URL,
    ...overrides,
  });
}

it('states the debt and both links', () => {
  expect(composeText()).toBe(
    `A reminder from Lena Fischer: €1,250.00 for "Taxi" is due Jun 1, 2027. Details: ${DEBT_URL}\n` +
      `Opt out: ${UNSUBSCRIBE_URL}`,
  );
});

describe.each(['en-US', 'es-ES', 'de-DE'])('in %s', (locale) => {
  it.each([
    ['friendly', 'first'],
    ['friendly', 'upcoming'],
    ['friendly', 'overdue'],
    ['firm', 'first'],
    ['firm', 'upcoming'],
    ['firm', 'overdue'],
  ] as const)('fits the longest %s %s text in two segments', (tone, wording) => {
    const text = composeText({
      tone,
      wording,
      locale,
      lenderName: 'n'.repeat(80),
      title: '[t]'.repeat(33),
      amountMinor: 999_999_999,
      outstandingMinor: 1_000_000_000,
      dueDate: '2027-09-30',
      overdueDayCount: 1000,
      currency: 'CHF',
    });

    expect(isGsmText(text)).toBe(true);
    expect(countSeptets(text)).toBeLessThanOrEqual(306);
  });
});

it.each([
  [{ locale: 'fr-FR' }, '1 250,00 €'],
  [{ locale: 'en-IN', currency: 'INR' }, 'INR 1250.00'],
  [{ locale: 'ru-RU' }, 'due 2027-06-01'],
  [{ lenderName: 'José María Wałęsa' }, 'José Maria Walesa'],
  [{ title: 'Sam’s share – May' }, "Sam's share - May"],
  [{ title: 'Ana´s «Dîner» • 2×' }, `Ana's "Diner" - 2x`],
] as const)('keeps %j within GSM-7 as %j', (overrides, expectedText) => {
  const text = composeText(overrides);

  expect(text).toContain(expectedText);
  expect(isGsmText(text)).toBe(true);
});

it('keeps a name in another script', () => {
  expect(composeText({ lenderName: 'Андрей' })).toContain('from Андрей:');
});

it('does not split an emoji when it shortens a name', () => {
  const emoji = '\u{1F469}\u200D\u{1F52C}';

  const text = composeText({ lenderName: `${'n'.repeat(36)}${emoji.repeat(6)}` });

  expect(text).toContain(`n${emoji}...:`);
});

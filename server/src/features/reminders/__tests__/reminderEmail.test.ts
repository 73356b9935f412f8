import { expect, it } from 'vitest';

import { type FixtureOptions, setUpRemindedDebt } from '../../../../test/fixtures';
import { getUnsubscribePath } from '../../../../test/queries';

async function receiveFirstEmail(options?: FixtureOptions) {
  const { server, debt } = await setUpRemindedDebt(options);
  return { ...server.emails[0], viewToken: debt.viewToken };
}

it.each(['text', 'html'] as const)('states the debt and its link in the %s part', async (part) => {
  const email = await receiveFirstEmail({
    lender: { displayName: 'Lena Fischer', timeZone: 'America/Los_Angeles' },
    debt: { title: 'Concert tickets', amountMinor: 5000, dueDate: '2027-06-01' },
  });

  expect(email[part]).toContain('Lena Fischer');
  expect(email[part]).toContain('Concert tickets');
  expect(email[part]).toContain('€50.00');
  expect(email[part]).toContain('June 1, 2027');
  expect(email[part]).toContain(`https://dueleaf.example/d/${email.viewToken}`);
});

it('uses different subjects for the first, upcoming and overdue wordings', async () => {
  const { server } = await setUpRemindedDebt({ debt: { title: 'Taxi', dueDate: '2027-03-04' } });

  await server.runJobsAt('2027-03-04T10:00:00Z');
  await server.runJobsAt('2027-03-07T10:00:00Z');

  expect(server.emails.map((email) => email.subject)).toEqual([
    'Lena Fischer sent you a payment request for “Taxi”',
    'A reminder from Lena Fischer about “Taxi”',
    'Your payment to Lena Fischer for “Taxi” is overdue',
  ]);
});

it('has one-click unsubscribe headers', async () => {
  const email = await receiveFirstEmail();

  expect(email.headers).toMatchObject({
    'list-unsubscribe': `<https://dueleaf.example${getUnsubscribePath(email)}>`,
    'list-unsubscribe-post': 'List-Unsubscribe=One-Click',
  });
});

it.each([
  [true, 'lena@example.com'],
  [false, undefined],
])('with isEmailVerified %s, sets Reply-To to %s', async (isEmailVerified, expectedReplyTo) => {
  const email = await receiveFirstEmail({ lender: { email: 'lena@example.com', isEmailVerified } });

  expect(email.headers['reply-to']).toBe(expectedReplyTo);
});

it('escapes markup in the HTML part', async () => {
  const markup = '<i>text</i>';
  const email = await receiveFirstEmail({
    lender: { displayName: markup, isEmailVerified: true },
    debtor: { name: markup },
    debt: { title: markup, reminderMessage: markup },
  });

  expect(email.html).not.toContain(markup);
});

it.each(['{{title}}', '$t(email.greeting)', "$& $' $1"])(
  'keeps the name %s as text',
  async (displayName) => {
    const email = await receiveFirstEmail({ lender: { displayName }, debt: { title: 'Taxi' } });

    expect(email.subject).toBe(`${displayName} sent you a payment request for “Taxi”`);
  },
);

it('has the escaped answer to a claim in the next email only', async () => {
  const { server, lender, debt } = await setUpRemindedDebt({
    lender: { isEmailVerified: true },
    debt: { status: 'claimed' },
  });
  await lender.post(`/debts/${debt.id}/reject`, { message: '<b>Not yet' });

  await server.runJobsAt('2027-03-02T09:00:00Z');
  await server.runJobsAt('2027-03-05T09:00:00Z');

  expect(server.emails.map(({ html }) => html.includes('&lt;b&gt;Not yet'))).toEqual([true, false]);
});

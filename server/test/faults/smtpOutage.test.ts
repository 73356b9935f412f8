import { expect, it } from 'vitest';

import { setUpProduction } from './processFixtures';
import { fetchEventTypes } from '../queries';

it.each([
  ['is down', 'disconnect'],
  ['accepts a message and then hangs', 'hangAfterNextEmail'],
] as const)(
  'audits a failure when the SMTP server %s, and sends again once it recovers',
  async (_description, faultName) => {
    const { production, lender, createDebtFor, waitForEvent } = await setUpProduction({
      smtpQuery: 'socketTimeout=3000',
    });

    void production.smtp[faultName]();
    const debt = await createDebtFor('sam@example.com');
    await waitForEvent(debt, 'reminder_failed');
    production.smtp.restore();
    await production.sendRequest('POST', `/debts/${debt.id}/remind`);
    await waitForEvent(debt, 'reminder_sent');

    expect(await fetchEventTypes(lender)).toEqual(['created', 'reminder_failed', 'reminder_sent']);
  },
);

import { expect, it } from 'vitest';

import { lockAllLenders } from './databaseLocks';
import { setUpProduction } from './processFixtures';
import { createTestServer } from '../createTestServer';
import { setUpDebt } from '../fixtures';
import { fetchBalances, fetchEventTypes, reloadDebt } from '../queries';
import type { TestServer } from '../startTestServer';

/** Both operations read the same state, and then write in the order of the parameters. */
async function runRace<First, Second>(first: () => Promise<First>, second: () => Promise<Second>) {
  const lock = await lockAllLenders();
  const firstResult = first();
  await lock.waitForBlockedQueries(1);
  const secondResult = second();
  await lock.waitForBlockedQueries(2);
  await lock.release();
  return Promise.all([firstResult, secondResult]);
}

it.each([
  ['claim', 'cancel', 'active', [303, 200], 'cancelled', ['claimed_paid', 'cancelled']],
  ['cancel', 'claim', 'active', [200, 409], 'cancelled', ['cancelled']],
  ['confirm', 'reject', 'claimed', [200, 409], 'paid', ['claimed_paid', 'paid']],
  ['reject', 'confirm', 'claimed', [200, 409], 'active', ['claimed_paid', 'claim_rejected']],
] as const)(
  'has one valid outcome when %s commits before a concurrent %s',
  async (firstAction, secondAction, initialStatus, statusCodes, status, eventTypes) => {
    const { server, lender, debt } = await setUpDebt({ debt: { status: initialStatus } });
    // Within one server, the second request would wait in memory instead of for the row lock.
    const otherServer = await createTestServer();
    const headers = { authorization: `Bearer ${lender.token}` };
    const sendAction = (target: TestServer, action: string) =>
      action === 'claim'
        ? target.submitForm(`/d/${debt.viewToken}/claim`)
        : target.post(`/debts/${debt.id}/${action}`, undefined, headers);

    const responses = await runRace(
      () => sendAction(server, firstAction),
      () => sendAction(otherServer, secondAction),
    );

    expect({
      statusCodes: responses.map((response) => response.status),
      status: (await reloadDebt(lender, debt)).status,
      eventTypes: await fetchEventTypes(lender),
    }).toEqual({ statusCodes, status, eventTypes: ['created', ...eventTypes] });
  },
);

it('sends nothing when a delete commits before a concurrent send job', async () => {
  const { server, lender, debt } = await setUpDebt();

  const [response] = await runRace(() => lender.delete(`/debts/${debt.id}`), server.runDueJobs);

  expect([response.status, server.emails]).toEqual([204, []]);
});

it('sends one email for "Send now" on two processes', async () => {
  const { production, lender, createDebtFor, waitForEvent } = await setUpProduction();
  const debt = await createDebtFor('sam@example.com', { remindersPaused: true });
  const url = `/debts/${debt.id}/remind`;

  const responses = await runRace(
    () => production.sendRequest('POST', url),
    () => lender.post(url),
  );
  await waitForEvent(debt, 'reminder_sent');
  await production.terminate('SIGTERM');

  expect(responses.map((response) => response.status)).toEqual([202, 429]);
  expect(production.smtp.recipients).toEqual(['sam@example.com']);
});

it('never deadlocks while two processes and a worker write to the same debts', async () => {
  const { production, lender, createDebtFor } = await setUpProduction();
  const debts = await Promise.all(
    Array.from({ length: 4 }, (_, index) => createDebtFor(`debtor-${index}@example.com`)),
  );

  const responses = await Promise.all(
    debts.flatMap(({ id, debtorId, viewToken }) =>
      [production.sendRequest, lender.request].flatMap((sendRequest) => [
        sendRequest('POST', `/debts/${id}/remind`),
        sendRequest('GET', `/d/${viewToken}`),
        sendRequest('POST', `/debts/${id}/payments`, { amountMinor: 100 }),
        sendRequest('POST', `/d/${viewToken}/claim`),
        sendRequest('PATCH', '/me', { timeZone: 'Asia/Tokyo' }),
        sendRequest('PATCH', `/debtors/${debtorId}`, { email: 'new@example.com' }),
        sendRequest('POST', `/debts/${id}/reject`),
        sendRequest('POST', `/debts/${id}/confirm`),
        sendRequest('DELETE', `/debts/${id}`),
        sendRequest('DELETE', `/debtors/${debtorId}`),
      ]),
    ),
  );
  const { output } = await production.terminate('SIGTERM');

  expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  expect(output).not.toContain('deadlock');
  expect(await fetchBalances(lender)).toEqual([]);
});

import { expect, it, vi } from 'vitest';

import { lockAuditEvents } from './databaseLocks';
import { setUpProduction, WAIT_OPTIONS } from './processFixtures';
import { buildDebtRequest, createDebt, createDebtor, createLender } from '../factories';
import { fetchBalances } from '../queries';

it('returns 503 until the database is reachable again', async () => {
  const { production, createDebtFor } = await setUpProduction();
  const { viewToken } = await createDebtFor('sam@example.com');
  async function fetchStatuses() {
    const responses = await Promise.all([
      production.sendRequest('GET', '/health'),
      production.sendRequest('GET', '/changes'),
      production.sendRequest('GET', `/d/${viewToken}`),
      production.sendRequest('PATCH', '/me', { displayName: 'Lena' }),
    ]);
    return responses.map(({ status }) => status);
  }
  // Fills the connection pool.
  await fetchStatuses();

  production.database.disconnect();
  const statusesDuringOutage = await fetchStatuses();
  production.database.restore();

  expect(statusesDuringOutage).toEqual([503, 503, 503, 503]);
  expect(await fetchStatuses()).toEqual([200, 200, 200, 200]);
});

it('applies a write once when it loses its connection midway and is retried', async () => {
  const { production, lender, debtDates } = await setUpProduction();
  const request = buildDebtRequest((await createDebtor(lender)).id, debtDates);
  const sendWrite = () => production.sendRequest('POST', '/debts', request);
  const lock = await lockAuditEvents();
  const interruptedWrite = sendWrite();
  await lock.waitForBlockedQueries(1);

  production.database.disconnect();
  const interruptedResponse = await interruptedWrite;
  production.database.restore();
  await lock.release();
  const retryResponse = await sendWrite();

  expect([interruptedResponse.status, retryResponse.status]).toEqual([500, 201]);
  expect(await fetchBalances(lender)).toEqual([{ currency: 'EUR', amountMinor: 5000 }]);
});

it('runs jobs again after one has ended during an outage', async () => {
  const { production, createDebtFor, startHangingSend, waitForEvent } = await setUpProduction();
  await startHangingSend('before@example.com');

  production.database.disconnect();
  production.smtp.restore();
  await production.waitForOutput('A job failed');
  await production.waitForOutput('Failed to complete jobs');
  production.database.restore();
  await waitForEvent(await createDebtFor('after@example.com'), 'reminder_sent');

  expect(production.smtp.recipients).toContain('after@example.com');
});

it('runs jobs again after four have ended at different times during an outage', async () => {
  const { production, server, debtDates, createDebtFor, startHangingSend, waitForEvent } =
    await setUpProduction({
      smtpQuery: 'socketTimeout=4000',
    });
  const otherLenders = await Promise.all([1, 2, 3].map(() => createLender(server)));
  await startHangingSend('first@example.com');
  for (const [index, otherLender] of otherLenders.entries()) {
    await createDebt(otherLender, debtDates);
    await vi.waitUntil(() => production.smtp.countConnections() === index + 2, WAIT_OPTIONS);
  }

  production.database.disconnect();
  await production.waitForOutput('A job failed', 4);
  production.database.restore();
  production.smtp.restore();
  await waitForEvent(await createDebtFor('after@example.com'), 'reminder_sent');

  expect(production.smtp.recipients).toContain('after@example.com');
});

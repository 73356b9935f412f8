import { expect, it, vi } from 'vitest';

import { lockAllLenders } from './databaseLocks';
import { setUpProduction, WAIT_OPTIONS } from './processFixtures';
import { fetchEventTypes } from '../queries';

function waitUntilNotReady(url: string) {
  return vi.waitUntil(
    () =>
      fetch(`${url}/health`, { method: 'HEAD' }).then(
        (response) => !response.ok,
        () => true,
      ),
    WAIT_OPTIONS,
  );
}

it('responds to the request in flight on a keep-alive connection, then exits', async () => {
  const { production } = await setUpProduction();
  const lock = await lockAllLenders();
  const response = production.sendRequest('POST', '/debtors', { name: 'Sam Carter' });
  await lock.waitForBlockedQueries(1);

  const exit = production.terminate('SIGTERM');
  await waitUntilNotReady(production.url);
  await lock.release();

  expect((await response).status).toBe(201);
  expect((await exit).exitCode).toBe(0);
});

it('records the send in flight, then exits', async () => {
  const { production, lender, startHangingSend } = await setUpProduction();
  await startHangingSend('sam@example.com');

  const exit = production.terminate('SIGTERM');
  await waitUntilNotReady(production.url);
  production.smtp.restore();

  expect((await exit).exitCode).toBe(0);
  expect(await fetchEventTypes(lender)).toEqual(['created', 'reminder_sent']);
});

it('exits while the database is unreachable', async () => {
  const { production, startHangingSend } = await setUpProduction();
  await startHangingSend('sam@example.com');
  production.database.disconnect();
  production.smtp.restore();

  const { exitCode } = await production.terminate('SIGTERM');

  expect(exitCode).toBe(0);
});

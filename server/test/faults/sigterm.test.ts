import { expect, it, vi } from 'vitest';

import { startStalledUpload } from './stalledUpload';
import { buildUpload, createPdf, listStoredKeys } from '../files';
import { failJobCompletion, lockAllLenders } from './databaseLocks';
import { setUpProduction, WAIT_OPTIONS } from './processFixtures';
import { fetchEventTypes, fetchFieldValues } from '../queries';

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

it('exits despite a stalled upload, and keeps the upload that it accepted', async () => {
  const { production, lender, createDebtFor } = await setUpProduction({
    settings: { SHUTDOWN_TIMEOUT_SECONDS: '10' },
  });
  const url = `/debts/${(await createDebtFor('sam@example.com')).id}/attachments`;
  const { id } = (await production.sendRequest('POST', url, buildUpload(createPdf()))).body;
  startStalledUpload(production.url + url, lender.token);
  await vi.waitUntil(async () => (await listStoredKeys(production)).length === 2, WAIT_OPTIONS);

  const { exitCode } = await production.terminate('SIGTERM');

  expect(exitCode).toBe(0);
  expect(await fetchFieldValues(lender, url, 'id')).toEqual([id]);
});

it('exits with status 1 at the timeout while the database does not respond', async () => {
  const { production, startHangingSend } = await setUpProduction({
    settings: { SHUTDOWN_TIMEOUT_SECONDS: '1' },
  });
  await startHangingSend('sam@example.com');
  production.database.bufferResponses();
  production.smtp.restore();

  expect(await production.terminate('SIGTERM')).toEqual({
    exitCode: 1,
    output: expect.stringContaining('The shutdown exceeded timeoutMs 1000'),
  });
});

it('records the send in flight of a job runner that was replaced, then exits', async () => {
  const { production, lender, createDebtFor, startHangingSend } = await setUpProduction();
  const debt = await startHangingSend('sam@example.com');
  const restoreJobCompletion = await failJobCompletion();
  // This debt's job ends without sending, because the hanging job holds the lender's channel.
  await createDebtFor('maya@example.com');
  await production.waitForOutput('Failed to complete jobs');
  await restoreJobCompletion();

  const exit = production.terminate('SIGTERM');
  await waitUntilNotReady(production.url);
  production.smtp.restore();

  expect((await exit).exitCode).toBe(0);
  expect(await fetchFieldValues(lender, `/activity?debtId=${debt.id}`, 'type')).toEqual([
    'reminder_sent',
    'created',
  ]);
});

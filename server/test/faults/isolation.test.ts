import { once } from 'node:events';

import { expect, it, onTestFinished, vi } from 'vitest';

import { lockDebtorBalances, lockLender, lockPayments } from './databaseLocks';
import { startStalledUpload } from './stalledUpload';
import { createJobRunner } from '../../src/app/jobRunner';
import { createHttpApp } from '../../src/http/createHttpApp';
import { testDatabaseUrl } from '../createTestServer';
import { buildDebtRequest, createDebt, createLender } from '../factories';
import { buildUpload } from '../files';
import { setUpDebt, setUpLender } from '../fixtures';

/** Sends one request more than the limit. While a lock is held, only that one gets a response. */
async function exceedLimit<Response>(sendRequest: () => Promise<Response>) {
  const requests = Array.from({ length: 101 }, sendRequest);
  return { refusal: await Promise.race(requests), responses: Promise.all(requests) };
}

async function setUpWaitingWrites() {
  const { server, lender } = await setUpDebt();
  const otherLender = await createLender(server);
  const lock = await lockLender(lender.id);
  const burst = await exceedLimit(() => lender.post('/debtors', { name: 'Sam' }));
  return { otherLender, lock, ...burst };
}

it("returns 429 for a lender's 101st concurrent write", async () => {
  const { refusal, lock, responses } = await setUpWaitingWrites();
  await lock.release();
  await responses;

  expect(refusal).toMatchObject({ status: 429, headers: { 'retry-after': '1' } });
});

it('applies the 100 writes that waited', async () => {
  const { lock, responses } = await setUpWaitingWrites();

  await lock.release();

  expect((await responses).filter(({ status }) => status === 201)).toHaveLength(100);
});

it("serves another lender while a lender's writes wait", async () => {
  const { otherLender, lock, responses } = await setUpWaitingWrites();

  const response = await otherLender.post('/debtors', { name: 'Maya' });
  await lock.release();
  await responses;

  expect(response.status).toBe(201);
});

it("serves another lender while a lender's reads wait", async () => {
  const { server, lender } = await setUpDebt();
  const otherLender = await createLender(server);
  const lock = await lockDebtorBalances();
  const { refusal, responses } = await exceedLimit(() => lender.get('/debtors'));

  const response = await otherLender.get('/me');
  await lock.release();
  await responses;

  expect([refusal.status, response.status]).toEqual([429, 200]);
});

it("uses one connection for the waiting requests of a lender and a debtor's link", async () => {
  const { server, lender, debt } = await setUpDebt();
  const lock = await lockLender(lender.id);
  const views = await exceedLimit(() => server.get(`/d/${debt.viewToken}`));
  const writes = await exceedLimit(() => lender.post('/debtors', { name: 'Sam' }));
  await lock.waitForBlockedQueries(1);

  const blockedQueryCount = await lock.countBlockedQueries();
  await lock.release();
  await Promise.all([views.responses, writes.responses]);

  expect(blockedQueryCount).toBe(1);
});

it('accepts the lender and another link while one link is over its limit', async () => {
  const { server, lender, debt } = await setUpDebt();
  const otherDebt = await createDebt(lender);
  const lock = await lockLender(lender.id);
  const bursts = [
    await exceedLimit(() => server.submitForm(`/d/${debt.viewToken}/claim`)),
    await exceedLimit(() => server.submitForm(`/d/${otherDebt.viewToken}/claim`)),
    await exceedLimit(() => lender.post('/debtors', { name: 'Sam' })),
  ];

  await lock.release();

  const results = await Promise.all(bursts.map((burst) => burst.responses));
  const acceptedCounts = results.map(
    (responses) => responses.filter(({ status }) => status < 400).length,
  );
  expect(acceptedCounts).toEqual([100, 100, 100]);
});

it('accepts the lender while a statement link is over its limit', async () => {
  const { server, lender, debtor } = await setUpDebt();
  const lock = await lockLender(lender.id);
  const views = await exceedLimit(() => server.get(`/s/${debtor.statementToken}`));
  const writes = await exceedLimit(() => lender.post('/debtors', { name: 'Sam' }));

  await lock.release();

  const [responses] = await Promise.all([writes.responses, views.responses]);
  expect(responses.filter(({ status }) => status === 201)).toHaveLength(100);
});

it.each(['/debtors/:id/record', '/export/payments.csv'])(
  "serves another lender while a lender's requests for %s wait",
  async (route) => {
    const { server, lender, debtor } = await setUpDebt();
    const otherLender = await createLender(server);
    const lock = await lockPayments();
    const { refusal, responses } = await exceedLimit(() =>
      lender.get(route.replace(':id', debtor.id)),
    );

    const response = await otherLender.get('/me');
    await lock.release();
    await responses;

    expect([refusal.status, response.status]).toEqual([429, 200]);
  },
);

it("reads the bodies of only 4 of a lender's waiting batches", async () => {
  const app = await createHttpApp({ logging: { level: 'silent' } });
  const parsedUrls: string[] = [];
  app.addHook('preValidation', async ({ url }) => void parsedUrls.push(url));
  const { lender, debtor } = await setUpDebt({ app, lender: { plan: 'pro' } });
  const lock = await lockLender(lender.id);
  const { responses } = await exceedLimit(() =>
    lender.post('/debts/batch', { debtors: [], debts: [buildDebtRequest(debtor.id)] }),
  );
  await lock.waitForBlockedQueries(1);

  const parsedBatchCount = parsedUrls.filter((url) => url === '/debts/batch').length;
  await lock.release();
  await responses;

  expect(parsedBatchCount).toBe(4);
});

it("keeps a job's transactions out of the request queue, which can refuse them", async () => {
  const { server } = await setUpDebt();
  const lenderLockQueue = vi.fn().mockRejectedValue(new Error('The queue is full'));
  const jobRunner = createJobRunner({
    databaseUrl: testDatabaseUrl,
    serverContext: { ...server.context, lenderLockQueue },
    concurrency: 1,
  });
  onTestFinished(jobRunner.stop);

  jobRunner.start();

  await expect.poll(() => server.emails.length, { timeout: 10_000 }).toBe(1);
});

it('accepts an import preview after a full queue of stalled ones was aborted', async () => {
  const { server, lender } = await setUpLender();
  const origin = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const uploads = Array.from({ length: 101 }, () =>
    startStalledUpload(`${origin}/imports/preview`, lender.token),
  );
  await Promise.any(uploads.map((upload) => once(upload, 'response')));

  uploads.forEach((upload) => upload.destroy());

  await expect
    .poll(() => lender.post('/imports/preview', buildUpload('Name,Amount\nSam,5')), {
      timeout: 10_000,
    })
    .toMatchObject({ status: 200 });
});

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { startProcess } from '../../../server/test/childProcess';
import { buildDebtRequest, buildSignUpRequest } from '../../../server/test/factories';
import { fakeReceiptOcr } from '../../../server/test/fakeReceiptOcr';
import { generateTestDatabaseUrl } from '../../../server/test/testDatabase';
import { createDatabaseIfMissing, dropDatabase } from '../localDatabase';
import { startDevServer } from '../startDevServer';

const databaseUrl = generateTestDatabaseUrl();
let devServer: Awaited<ReturnType<typeof startDevServer>>;

beforeAll(async () => {
  await createDatabaseIfMissing(databaseUrl);
  devServer = await startDevServer({
    databaseUrl,
    storageDirectory: '.storage',
    receiptOcr: fakeReceiptOcr,
    host: '127.0.0.1',
    port: 0,
  });
});

afterAll(async () => {
  await devServer.close();
  await dropDatabase(databaseUrl);
});

async function requestJson(path: string, { body, token }: { body?: object; token?: string } = {}) {
  const response = await fetch(devServer.localUrl + path, {
    method: body ? 'POST' : 'GET',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  });
  return response.json();
}

async function fetchDebtStatuses(email: string) {
  const { token } = await requestJson('/auth/email/signin', {
    body: { email, password: 'dueleaf-dev' },
  });
  const { items } = await requestJson('/debts', { token });
  return items.map((debt) => debt.status).sort();
}

describe('the seeded data', () => {
  it('gives the free login four open debts and two closed ones', async () => {
    expect(await fetchDebtStatuses('free@example.com')).toEqual([
      'active',
      'active',
      'cancelled',
      'claimed',
      'paid',
      'scheduled',
    ]);
  });

  it('links its messages to the real port', async () => {
    const { sms } = await requestJson('/dev/messages');

    expect(sms[0].text).toContain(`${devServer.localUrl}/d/`);
  });

  it('is not added again by a second start', async () => {
    const child = startProcess('dev/server/main.ts', { DATABASE_URL: databaseUrl });

    await child.waitForUrl();

    expect(await fetchDebtStatuses('pro@example.com')).toHaveLength(20);
  });
});

describe('the dev routes', () => {
  it('lets a browser on another origin read a 401', async () => {
    const response = await fetch(`${devServer.localUrl}/me`, {
      headers: { origin: 'http://localhost:8081' },
    });

    expect([response.status, response.headers.get('access-control-allow-origin')]).toEqual([
      401,
      '*',
    ]);
  });

  it('lists sent messages on the page', async () => {
    const response = await fetch(`${devServer.localUrl}/dev`);

    expect(await response.text()).toContain(
      'Lena Fischer sent you a payment request for “Groceries”',
    );
  });

  it('stores the outcome of the next purchase', async () => {
    await requestJson('/dev/billing', { body: { outcome: 'cancelled' } });

    expect(await requestJson('/dev/billing')).toEqual({ outcome: 'cancelled' });
  });

  it('changes the plan of an account', async () => {
    const { token, user } = await requestJson('/auth/email/signup', { body: buildSignUpRequest() });

    await requestJson('/dev/plan', { body: { email: user.email, plan: 'pro' } });

    expect((await requestJson('/me', { token })).plan).toBe('pro');
  });

  it('runs the due jobs before it responds to a clock change', async () => {
    await requestJson('/dev/clock', { body: { now: '2020-03-01T10:00:00Z' } });
    const { token } = await requestJson('/auth/email/signup', { body: buildSignUpRequest() });
    const debtor = await requestJson('/debtors', {
      token,
      body: { name: 'Sam', email: 'sam@example.com' },
    });
    await requestJson('/debts', {
      token,
      body: buildDebtRequest(debtor.id, { startDate: '2020-03-04' }),
    });

    await requestJson('/dev/clock', { body: { now: '2020-03-04T09:00:00Z' } });

    expect((await requestJson('/dev/messages')).emails.at(-1).to).toBe('sam@example.com');
  });
});

import { describe, expect, it } from 'vitest';

import { createTestServer } from '../../../test/createTestServer';
import { buildSignUpRequest } from '../../../test/factories';
import { setUpDebt, setUpLender, setUpRemindedDebt } from '../../../test/fixtures';
import { getUnsubscribePath } from '../../../test/queries';

const JSON_HEADER = { 'content-type': 'application/json' };

describe('requests', () => {
  it('accepts an empty body that is declared as JSON', async () => {
    const { lender, debt } = await setUpDebt();

    const response = await lender.post(`/debts/${debt.id}/cancel`, '', JSON_HEADER);

    expect(response.status).toBe(200);
  });

  it.each([
    ['malformed JSON', '{"name":', JSON_HEADER, 400, 'invalid_input'],
    ['a missing body', '', JSON_HEADER, 400, 'invalid_input'],
    ['an oversized body', `"${'a'.repeat(300_000)}"`, JSON_HEADER, 413, 'payload_too_large'],
    ['XML', '<name/>', { 'content-type': 'application/xml' }, 415, 'unsupported_media_type'],
  ])('refuses %s', async (_description, body, headers, status, code) => {
    const { lender } = await setUpLender();

    const response = await lender.post('/debtors', body, headers);

    expect(response).toMatchObject({ status, body: { code } });
  });

  it.each([
    ['/unknown', 404, 'not_found'],
    ['/debts/%zz', 400, 'invalid_input'],
  ])('responds to GET %s with %i', async (url, status, code) => {
    const server = await createTestServer();

    expect(await server.get(url)).toMatchObject({ status, body: { code } });
  });
});

describe('responses', () => {
  it.each(['/changes', '/balance', '/activity'])('returns 304 for an unchanged %s', async (url) => {
    const { lender } = await setUpDebt();
    const { headers } = await lender.get(url);

    const response = await lender.get(url, { 'if-none-match': headers.etag! });

    expect(response.status).toBe(304);
  });

  it('hides the cause of a server fault', async () => {
    const purchaseVerifier = { verifyPurchase: () => Promise.reject(new Error('internal detail')) };
    const { lender } = await setUpLender({ services: { purchaseVerifier } });

    const response = await lender.post('/billing/purchases', { purchaseToken: 'token' });

    expect(response).toMatchObject({
      status: 500,
      body: { code: 'internal_error', message: 'The request failed on the server' },
    });
  });
});

describe('per-IP limits', () => {
  const ipRateLimits = { signUpsPerHour: 1, authRequestsPerMinute: 1, pageRequestsPerMinute: 1 };
  const credentials = { email: 'lena@example.com', password: 'wrong password' };

  it.each([
    ['uses X-Forwarded-For of a loopback proxy by default', undefined, '127.0.0.1', 401],
    ['ignores X-Forwarded-For of another address by default', undefined, '203.0.113.1', 429],
    [
      'ignores X-Forwarded-For of loopback if another proxy is set',
      '203.0.113.1',
      '127.0.0.1',
      429,
    ],
    ['uses X-Forwarded-For of a trusted proxy', '203.0.113.1', '203.0.113.1', 401],
  ])('%s', async (_description, trustedProxies, remoteAddress, expectedStatus) => {
    const server = await createTestServer({ ipRateLimits, trustedProxies });
    const signInFrom = (clientAddress: string) =>
      server.app.inject({
        method: 'POST',
        url: '/auth/email/signin',
        payload: credentials,
        headers: { 'x-forwarded-for': clientAddress },
        remoteAddress,
      });
    await signInFrom('192.0.2.1');

    const response = await signInFrom('192.0.2.2');

    expect(response.statusCode).toBe(expectedStatus);
  });

  it('limits sign-ups', async () => {
    const { server } = await setUpLender({ ipRateLimits });

    const response = await server.post('/auth/email/signup', buildSignUpRequest());

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  });

  it('tells a debtor over the limit when to retry', async () => {
    const server = await createTestServer({ ipRateLimits });
    await server.get('/d/unknown');

    const response = await server.get('/d/unknown');

    expect(response).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
      body: expect.stringContaining('Please wait a minute'),
    });
  });
});

describe('logs', () => {
  it('names the route', async () => {
    const { server, debt } = await setUpDebt();

    await server.get(`/d/${debt.viewToken}`);

    expect(server.logLines.join('')).toContain('"route":"/d/:viewToken"');
  });

  it('contains no token or password', async () => {
    const { server, lender, debtor, debt } = await setUpRemindedDebt({
      lender: { password: 'secret-password' },
    });
    const unsubscribePath = getUnsubscribePath(server.emails[0]);

    await server.get(`/d/${debt.viewToken}`);
    await server.get(`/d/${debt.viewToken}/unknown`);
    await server.get(`/s/${debtor.statementToken}`);
    await server.get(unsubscribePath);

    const log = server.logLines.join('');
    const secrets = [
      'secret-password',
      lender.token,
      debt.viewToken,
      debtor.statementToken,
      unsubscribePath,
    ];
    expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  });
});

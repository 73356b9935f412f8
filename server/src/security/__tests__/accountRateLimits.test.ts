import { describe, expect, it } from 'vitest';

import { createTestServer } from '../../../test/createTestServer';
import { setUpLender } from '../../../test/fixtures';
import { receiveCode } from '../../../test/queries';
import type { TestServer } from '../../../test/startTestServer';

const CREDENTIALS = { email: 'lena@example.com', password: 'correct horse' };

describe('sign-in', () => {
  async function setUpFailedAttempts(attemptCount: number) {
    const { server } = await setUpLender({ now: '2027-03-01T10:00:00Z', lender: CREDENTIALS });
    const failSignIn = () =>
      server.post('/auth/email/signin', { ...CREDENTIALS, password: 'wrong' });
    await Promise.all(Array.from({ length: attemptCount }, failSignIn));
    return server;
  }

  it('is blocked on another process after 10 failures', async () => {
    await setUpFailedAttempts(10);
    const otherServer = await createTestServer({ now: '2027-03-01T10:05:00Z' });

    const response = await otherServer.post('/auth/email/signin', CREDENTIALS);

    expect(response).toMatchObject({ status: 429, headers: { 'retry-after': '600' } });
  });

  it('is allowed again after 15 minutes', async () => {
    const server = await setUpFailedAttempts(10);
    server.setTime('2027-03-01T10:15:00Z');

    expect((await server.post('/auth/email/signin', CREDENTIALS)).status).toBe(200);
  });

  it('is allowed again after a password reset', async () => {
    const server = await setUpFailedAttempts(10);
    await server.post('/auth/email/reset', CREDENTIALS);
    await server.post('/auth/email/reset/confirm', {
      ...CREDENTIALS,
      code: await receiveCode(server),
    });

    expect((await server.post('/auth/email/signin', CREDENTIALS)).status).toBe(200);
  });

  it('resets the counter after a success', async () => {
    const server = await setUpFailedAttempts(9);
    await server.post('/auth/email/signin', CREDENTIALS);

    expect((await server.post('/auth/email/signin', CREDENTIALS)).status).toBe(200);
  });
});

describe.each(['lena@example.com', 'unknown@example.com'])('reset requests for %s', (email) => {
  /** Returns how many of 7 requests at `instant` are accepted. */
  async function requestResets(server: TestServer, instant: string) {
    server.setTime(instant);
    const responses = await Promise.all(
      Array.from({ length: 7 }, () => server.post('/auth/email/reset', { email })),
    );
    return responses.filter((response) => response.status === 202).length;
  }

  it('are limited to 5 an hour', async () => {
    const { server } = await setUpLender({ lender: CREDENTIALS });

    expect(await requestResets(server, '2027-03-01T10:00:00Z')).toBe(5);
  });

  it('are limited to 10 a day', async () => {
    const { server } = await setUpLender({ lender: CREDENTIALS });
    let acceptedCount = 0;

    for (const hour of [10, 11, 12]) {
      acceptedCount += await requestResets(server, `2027-03-01T${hour}:00:00Z`);
    }

    expect(acceptedCount).toBe(10);
  });
});

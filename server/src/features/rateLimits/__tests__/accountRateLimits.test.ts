import { describe, expect, it } from 'vitest';

import { createTestServer } from '../../../../test/createTestServer';
import { setUpLender } from '../../../../test/fixtures';
import { receiveCode } from '../../../../test/queries';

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

  it('starts counting again after a success', async () => {
    const server = await setUpFailedAttempts(9);
    await server.post('/auth/email/signin', CREDENTIALS);

    expect((await server.post('/auth/email/signin', CREDENTIALS)).status).toBe(200);
  });
});

describe('reset requests', () => {
  it.each(['lena@example.com', 'unknown@example.com'])(
    'are limited to 5 an hour and 10 a day for %s',
    async (email) => {
      const { server } = await setUpLender({ lender: CREDENTIALS });
      const acceptedCounts = [];

      for (const hour of [10, 11, 12]) {
        server.setTime(`2027-03-01T${hour}:00:00Z`);
        const responses = await Promise.all(
          Array.from({ length: 7 }, () => server.post('/auth/email/reset', { email })),
        );
        acceptedCounts.push(responses.filter((response) => response.status === 202).length);
      }

      expect(acceptedCounts).toEqual([5, 5, 0]);
    },
  );
});

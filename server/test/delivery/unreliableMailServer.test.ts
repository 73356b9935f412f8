import { expect, it } from 'vitest';

import { createLenderWithDebts, RATE_LIMIT_REPLY, runJobsUntil } from './deliveryFixtures';
import { createTestServer } from '../createTestServer';
import { startMailServer } from '../mailServer';

const EMAILS_PER_MINUTE = 200;
const ATTEMPTS_PER_DISCONNECT = 97;

it(
  'delivers 1,000 reminders once each through throttling, lost connections and an outage',
  { timeout: 300_000 },
  async () => {
    // With one connection, a disconnect cannot interrupt the confirmation of another message.
    const mailServer = await startMailServer({ maxConnectionCount: 1 });
    const server = await createTestServer({ services: mailServer.services, jobConcurrency: 4 });
    for (let lenderIndex = 0; lenderIndex < 4; lenderIndex += 1) {
      const lender = await createLenderWithDebts(server, 250);
      await lender.patch('/me', { alertEmailsEnabled: false });
    }
    const attemptCountsByMinute = new Map<string, number>();
    mailServer.setRejection(() => {
      if (mailServer.attemptedAddresses.length % ATTEMPTS_PER_DISCONNECT === 0) {
        mailServer.disconnect();
        mailServer.restore();
      }
      const minute = server.context.clock.getTime().slice(0, 16);
      const attemptCount = (attemptCountsByMinute.get(minute) ?? 0) + 1;
      attemptCountsByMinute.set(minute, attemptCount);
      return attemptCount > EMAILS_PER_MINUTE ? RATE_LIMIT_REPLY : null;
    });

    await server.runJobsAt('2027-03-02T09:00:00Z');
    mailServer.disconnect();
    await runJobsUntil(server, '2027-03-02T12:15:00Z', 15);
    mailServer.restore();
    await runJobsUntil(server, '2027-03-03T12:00:00Z', 30);

    const addresses = mailServer.emails.map(({ to }) => to);
    expect({ emailCount: addresses.length, addressCount: new Set(addresses).size }).toEqual({
      emailCount: 1000,
      addressCount: 1000,
    });
  },
);

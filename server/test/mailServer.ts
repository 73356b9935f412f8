import { EventEmitter } from 'node:events';

import { onTestFinished } from 'vitest';

import { startTcpProxy } from './faults/tcpProxy';
import { type ReceivedEmail, startSmtpSink } from '../../dev/server/fakes/smtpSink';
import { createSmtpEmailSender } from '../src/adapters/smtpEmailSender';

/** A loopback SMTP server whose replies a test can change, and the production sender for it. */
export async function startMailServer({ maxConnectionCount = Infinity, query = '' } = {}) {
  const emails: ReceivedEmail[] = [];
  const attemptedAddresses: string[] = [];
  const events = new EventEmitter();
  let findRejection: (address: string) => string | null = () => null;

  const sink = await startSmtpSink({
    maxConnectionCount,
    findRejection(address) {
      attemptedAddresses.push(address);
      return findRejection(address);
    },
    onEmail(email) {
      emails.push(email);
      events.emit('email');
    },
  });
  onTestFinished(sink.close);
  const proxy = await startTcpProxy({ host: '127.0.0.1', port: Number(new URL(sink.url).port) });
  const emailSender = createSmtpEmailSender(
    `smtp://${proxy.host}?${query}`,
    'Dueleaf <reminders@dueleaf.example>',
  );
  onTestFinished(emailSender.close);

  return {
    ...proxy,
    emails,
    events,
    attemptedAddresses,
    services: { emailSender },
    setRejection(rejection: typeof findRejection | string | null) {
      findRejection = typeof rejection === 'function' ? rejection : () => rejection;
    },
  };
}

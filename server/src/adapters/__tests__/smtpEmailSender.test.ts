import { createServer, type Socket } from 'node:net';

import { expect, it, onTestFinished, vi } from 'vitest';

import { startSmtpSink } from '../../../../dev/server/fakes/smtpSink';
import { listenOnLoopback } from '../../../test/loopbackServer';
import { createSmtpEmailSender } from '../smtpEmailSender';

const MESSAGE = { to: 'sam@example.com', subject: 'Subject', text: 'Text', html: 'Text' };

async function sendToStub(onConnection: (socket: Socket) => void, timeoutMs?: number) {
  const host = await listenOnLoopback(createServer(onConnection));
  const sender = createSmtpEmailSender(`smtp://${host}`, 'reminders@example.com', { timeoutMs });
  onTestFinished(sender.close);
  return sender.sendEmail(MESSAGE);
}

it('times out when the server greets and then hangs', async () => {
  const send = sendToStub((socket) => socket.write('220 stub ESMTP\r\n'), 100);

  await expect(send).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});

it('does not resend by itself after a lost connection', async () => {
  const closeConnection = vi.fn((socket: Socket) => socket.end());

  await expect(sendToStub(closeConnection)).rejects.toThrow();

  expect(closeConnection).toHaveBeenCalledTimes(1);
});

it('gives the next free connection to a message of normal priority', async () => {
  const subjects: string[] = [];
  const sink = await startSmtpSink({
    acceptsRecipient: () => true,
    onEmail: ({ subject }) => subjects.push(subject),
  });
  onTestFinished(sink.close);
  const sender = createSmtpEmailSender(`${sink.url}?maxConnections=1`, 'reminders@example.com');
  onTestFinished(sender.close);

  await Promise.all([
    sender.sendEmail({ ...MESSAGE, subject: 'Low 1', isLowPriority: true }),
    sender.sendEmail({ ...MESSAGE, subject: 'Low 2', isLowPriority: true }),
    sender.sendEmail({ ...MESSAGE, subject: 'Normal' }),
  ]);

  expect(subjects.at(-1)).toBe('Low 2');
});

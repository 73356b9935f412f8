import { createServer, type Socket } from 'node:net';

import { expect, it, onTestFinished } from 'vitest';

import { listenOnLoopback } from '../../../test/loopbackServer';
import { startMailServer } from '../../../test/mailServer';
import { createSmtpEmailSender, requiresStartTls } from '../smtpEmailSender';

const MESSAGE = { to: 'sam@example.com', subject: 'Subject', text: 'Text', html: 'Text' };

async function sendToStub(onConnection: (socket: Socket) => void, timeoutMs?: number) {
  const host = await listenOnLoopback(createServer(onConnection));
  const sender = createSmtpEmailSender(`smtp://${host}`, 'reminders@example.com', { timeoutMs });
  onTestFinished(sender.close);
  return sender.sendEmail(MESSAGE);
}

it('times out when the server greets and then hangs', async () => {
  const send = sendToStub((socket) => socket.write('220 stub ESMTP\r\n'), 100);

  await expect(send).rejects.toMatchObject({ result: 'failed', message: 'Timeout' });
});

it('does not repeat a message whose connection is lost after its content was sent', async () => {
  const mailServer = await startMailServer();
  const { emailSender } = mailServer.services;
  await emailSender.sendEmail(MESSAGE);
  mailServer.events.once('email', () => {
    mailServer.disconnect();
    mailServer.restore();
  });

  await expect(emailSender.sendEmail(MESSAGE)).rejects.toMatchObject({ result: 'failed' });

  expect(mailServer.emails).toHaveLength(2);
});

it.each([
  ['smtp://user:secret@mail.example.com', true],
  ['smtp://mail.example.com?auth.user=user&auth.pass=secret', true],
  ['smtp://user:secret@127.0.0.1.example.com', true],
  ['smtp://mail.example.com', false],
  ['smtp://user:secret@localhost', false],
  ['smtp://user:secret@127.0.0.1:25', false],
  ['smtp://user:secret@[::1]', false],
])('requiresStartTls(%s) is %s', (url, expected) => {
  expect(requiresStartTls(new URL(url))).toBe(expected);
});

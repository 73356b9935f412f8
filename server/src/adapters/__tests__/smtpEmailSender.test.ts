import { createServer, type Socket } from 'node:net';

import { expect, it, onTestFinished, vi } from 'vitest';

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

it('does not retry after a lost connection', async () => {
  const closeConnection = vi.fn((socket: Socket) => socket.end());

  await expect(sendToStub(closeConnection)).rejects.toThrow();

  expect(closeConnection).toHaveBeenCalledTimes(1);
});

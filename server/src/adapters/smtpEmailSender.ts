import { createTransport } from 'nodemailer';

import type { EmailSender } from '../services';

const DEFAULT_CONNECTION_COUNT = 10;
const DEFAULT_TIMEOUT_MS = 30_000;

function createUnsubscribeHeaders(unsubscribeUrl: string): Record<string, string> {
  return {
    'List-Unsubscribe': `<${unsubscribeUrl}>`,
    'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
  };
}

export function createSmtpEmailSender(
  smtpUrl: string,
  from: string,
  { timeoutMs = DEFAULT_TIMEOUT_MS } = {},
): EmailSender {
  const maxConnections =
    Number(new URL(smtpUrl).searchParams.get('maxConnections')) || DEFAULT_CONNECTION_COUNT;
  const transport = createTransport({
    url: smtpUrl,
    pool: true,
    maxConnections,
    // Only the scheduler retries. A requeue by the pool could deliver a message twice.
    maxRequeues: 0,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    connectionCount: maxConnections,
    async sendEmail({ unsubscribeUrl, ...message }) {
      const headers = unsubscribeUrl ? createUnsubscribeHeaders(unsubscribeUrl) : {};
      const { messageId } = await transport.sendMail({ ...message, from, headers });
      return { providerMessageId: messageId };
    },
    close: () => transport.close(),
  };
}

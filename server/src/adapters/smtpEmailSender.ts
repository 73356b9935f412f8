import { createTransport } from 'nodemailer';

import { classifySmtpError } from './classifySmtpError';
import { computeSha256 } from '../security/tokens';
import type { EmailSender } from '../services';

const DEFAULT_CONNECTION_COUNT = 10;
const DEFAULT_TIMEOUT_MS = 30_000;
const MESSAGE_ID_BYTE_COUNT = 16;
const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

function createUnsubscribeHeaders(unsubscribeUrl: string): Record<string, string> {
  return {
    'List-Unsubscribe': `<${unsubscribeUrl}>`,
    'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
  };
}

/** Credentials are never sent unencrypted over a network. */
export function requiresStartTls({ protocol, username, searchParams, hostname }: URL): boolean {
  const hasCredentials = username !== '' || searchParams.has('auth.user');
  return protocol === 'smtp:' && hasCredentials && !LOOPBACK_HOST_PATTERN.test(hostname);
}

/** `messageKey` can hold a link token, so the Message-ID has only its hash. */
function buildMessageId(messageKey: string, from: string): string {
  const domain = from.slice(from.lastIndexOf('@') + 1).replace(/[>\s].*/, '');
  return `<${computeSha256(messageKey).toString('hex', 0, MESSAGE_ID_BYTE_COUNT)}@${domain}>`;
}

export function createSmtpEmailSender(
  smtpUrl: string,
  from: string,
  { timeoutMs = DEFAULT_TIMEOUT_MS } = {},
): EmailSender {
  const url = new URL(smtpUrl);
  if (requiresStartTls(url)) {
    url.searchParams.set('requireTLS', 'true');
  }

  const maxConnections = Number(url.searchParams.get('maxConnections')) || DEFAULT_CONNECTION_COUNT;
  const transport = createTransport({
    url: url.href,
    pool: true,
    maxConnections,
    // The pool requeues only a message of which no content was sent. Without one requeue, it would
    // report a 421 on a reused connection as an error without `responseCode`.
    maxRequeues: 1,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    connectionCount: maxConnections,
    async sendEmail({ unsubscribeUrl, messageKey, ...message }) {
      const headers = unsubscribeUrl ? createUnsubscribeHeaders(unsubscribeUrl) : {};
      const messageId = messageKey && buildMessageId(messageKey, from);

      const sentMail = await transport
        .sendMail({ ...message, from, headers, messageId })
        .catch((error: Error) => {
          throw classifySmtpError(error);
        });
      return { providerMessageId: sentMail.messageId };
    },
    close: () => transport.close(),
  };
}

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedEmail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** Unfolded values by lowercase name. */
  headers: Record<string, string>;
}

interface SmtpSinkOptions {
  /** Returns the reply that rejects `RCPT TO`, such as `550 5.1.1 Unknown user`, or null. */
  findRejection?: (address: string) => string | null;
  /** Further connections are rejected with 421. */
  maxConnectionCount?: number;
  onEmail: (email: ReceivedEmail) => void;
}

interface SmtpSink {
  url: string;
  close: () => Promise<void>;
}

function convertMail(
  { subject = '', text = '', html, headerLines }: ParsedMail,
  to: string,
): ReceivedEmail {
  const headers = headerLines.map(({ key, line }): [string, string] => {
    const foldedValue = line.slice(`${key}:`.length);
    return [key, foldedValue.replace(/\r?\n/g, '').trim()];
  });
  return { to, subject, text, html: html || '', headers: Object.fromEntries(headers) };
}

function createReplyError(reply: string): Error {
  const [code, ...words] = reply.split(' ');
  return Object.assign(new Error(words.join(' ')), { responseCode: Number(code) });
}

/** Starts an SMTP server on a free loopback port. It relays nothing. */
export async function startSmtpSink({
  findRejection,
  maxConnectionCount,
  onEmail,
}: SmtpSinkOptions): Promise<SmtpSink> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    maxClients: maxConnectionCount,
    onRcptTo({ address }, _session, done): void {
      const reply = findRejection?.(address);
      done(reply ? createReplyError(reply) : null);
    },
    onData(stream, { envelope }, done): void {
      simpleParser(stream).then((mail) => {
        envelope.rcptTo.forEach(({ address }) => onEmail(convertMail(mail, address)));
        done();
      }, done);
    },
  });
  // A sender that is killed resets its connection, which must not end this process.
  smtpServer.on('error', () => {});

  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

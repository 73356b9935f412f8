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
  acceptsRecipient: (address: string) => boolean;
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

/** Starts an SMTP server on a free loopback port. It relays nothing. */
export async function startSmtpSink({
  acceptsRecipient,
  onEmail,
}: SmtpSinkOptions): Promise<SmtpSink> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done): void {
      done(acceptsRecipient(address) ? null : new Error('Mailbox unavailable'));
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

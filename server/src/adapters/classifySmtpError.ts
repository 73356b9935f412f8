import { SendError } from '../sending/SendError';

/** The properties that Nodemailer adds to an error that is caused by the server's reply. */
interface SmtpError extends Error {
  responseCode?: number;
  response?: string;
  command?: string;
}

/** The enhanced status codes of RFC 3463. x.1.7 and x.1.8 are about the sender's address. */
const RECIPIENT_ADDRESS_PATTERN = /^\d{3}[ -][45]\.1\.(?![78]\b)\d/;
const MAILBOX_STATUS_PATTERN = /^\d{3}[ -]4\.2\.\d/;

export function classifySmtpError(error: SmtpError): SendError {
  const { message, command, response = '', responseCode = 0 } = error;
  const isAboutAddress = command === 'RCPT TO' && RECIPIENT_ADDRESS_PATTERN.test(response);

  if (responseCode >= 400 && responseCode < 500) {
    const isThrottled = !isAboutAddress && !MAILBOX_STATUS_PATTERN.test(response);
    return new SendError('deferred', message, isThrottled);
  }
  return new SendError(isAboutAddress ? 'refused' : 'failed', message);
}

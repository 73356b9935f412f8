import { EventEmitter, once } from 'node:events';

import type { EmailMessage } from '../src/services';

/** An `EmailSender` whose sends hang until `release` is called. */
export function createBlockingEmailSender(connectionCount = 1) {
  const events = new EventEmitter();
  const released = once(events, 'release');
  const startedMessages: EmailMessage[] = [];
  return {
    connectionCount,
    startedMessages,
    release: () => events.emit('release'),
    async sendEmail(message: EmailMessage) {
      startedMessages.push(message);
      await released;
      return { providerMessageId: null };
    },
    close() {},
  };
}

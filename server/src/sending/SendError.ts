import type { SendOutcome } from '@dueleaf/domain';

/** A provider's rejection, classified by its adapter. Any other error of a send is `failed`. */
export class SendError extends Error {
  override name = 'SendError';
  readonly result: Exclude<SendOutcome, 'sent'>;
  /** The rejection is about the server's volume of messages, and not about this recipient. */
  readonly isThrottled: boolean;

  constructor(result: SendError['result'], message: string, isThrottled = false) {
    super(message);
    this.result = result;
    this.isThrottled = isThrottled;
  }
}

import type { ReminderSubject } from '@dueleaf/domain';

import type { LenderTransaction } from '../../database/lenderTransaction';
import type { SendResult } from '../../sending/attemptSend';
import type { SendAcknowledgement, Services } from '../../services';

/** A reminder or payment notice that has passed its checks and is sent next. */
export interface PreparedMessage {
  recipientId: string;
  /** Whether the address is refused, and the provider's acceptance would show that it works. */
  canClearRefusal: boolean;
  sendMessage: (services: Services) => Promise<SendAcknowledgement>;
  /** The lender was not locked during the send, so each record may have changed or been deleted. */
  saveResult: (transaction: LenderTransaction, sendResult: SendResult) => Promise<void>;
}

export function getMessageSender({
  lender,
  isEmailVerified,
}: LenderTransaction): ReminderSubject['lender'] {
  return { ...lender, emailVerified: isEmailVerified };
}

import {
  buildReminderContent,
  type Channel,
  composeReminderEmail,
  composeReminderSms,
  createUserTimeZone,
  type Debtor,
  type ExpectedReminder,
  getChannelAddress,
  getLocalDate,
  type Instant,
  type User,
} from '@dueleaf/domain';

export interface MessagePreview {
  channel: Channel;
  sendAt: Instant;
  /** Null if the debtor has no address for `channel`. */
  to: string | null;
  /** Null for an SMS. */
  subject: string | null;
  text: string;
}

interface PreviewContext {
  lender: User;
  debtor: Debtor;
  publicUrl: string;
}

/** Has the length of an issued token, because link length determines how an SMS is truncated. */
const PLACEHOLDER_TOKEN = 'placeholder'.padEnd(32, '0');

/** Composes `reminder` as the server will. A token that the app does not have is shown as `…`. */
export function composePreview(
  { channel, sendAt, debts }: ExpectedReminder,
  { lender, debtor, publicUrl }: PreviewContext,
): MessagePreview {
  const content = buildReminderContent(
    {
      lender,
      debtor: { ...debtor, statementToken: debtor.statementToken || PLACEHOLDER_TOKEN },
      channel,
      debts: debts.map((debt) => ({ ...debt, viewToken: debt.viewToken || PLACEHOLDER_TOKEN })),
      today: getLocalDate(sendAt, createUserTimeZone(lender)),
      unsubscribeToken: PLACEHOLDER_TOKEN,
    },
    publicUrl,
  );
  const { subject, text } =
    channel === 'email'
      ? composeReminderEmail(content)
      : { subject: null, text: composeReminderSms(content) };

  return {
    channel,
    sendAt,
    to: getChannelAddress(debtor, channel),
    subject,
    text: text.replaceAll(PLACEHOLDER_TOKEN, '…').trimEnd(),
  };
}

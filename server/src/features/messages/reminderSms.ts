import { formatAmount, formatDecimalAmount, isolateText } from '@dueleaf/domain';

import type { ReminderContent } from './reminderContent';
import { formatDate } from '../../i18n/formatDate';
import { getTranslator } from '../../i18n/translator';
import type { SmsMessage } from '../../services';
import { convertToGsm, countSeptets, isGsmText } from '../../text/gsmAlphabet';
import { truncateText } from '../../text/truncateText';

const TWO_SEGMENT_SEPTET_COUNT = 2 * 153;

/** Bounds for the lender's name and the title, in graphemes. */
const MAX_FIELD_LENGTH = 100;
const MIN_FIELD_LENGTH = 12;
const UCS2_FIELD_LENGTH = 40;

/** A currency symbol or month name outside GSM-7 would more than double the segment count. */
function formatGsmValues(content: ReminderContent): { amount: string; dueDate: string } {
  const { outstandingMinor, currency, dueDate, locale } = content;
  return {
    amount:
      convertToGsm(formatAmount(outstandingMinor, currency, locale)) ??
      `${currency} ${formatDecimalAmount(outstandingMinor, currency)}`,
    dueDate: convertToGsm(formatDate(dueDate, locale, 'medium')) ?? dueDate,
  };
}

/** Latin text is shortened to two GSM-7 segments. Other scripts are kept, and sent as UCS-2. */
export function composeReminderSms(content: ReminderContent): SmsMessage {
  const { to, debtUrl, unsubscribeUrl } = content;
  const t = getTranslator(content.locale);
  const values = { ...formatGsmValues(content), debtUrl, unsubscribeUrl };

  function composeText(fieldLength: number): string {
    const text = t(`sms.${content.wording}`, {
      ...values,
      lenderName: isolateText(truncateText(content.lenderName, fieldLength)),
      title: isolateText(truncateText(content.title, fieldLength)),
    });
    return convertToGsm(text) ?? text;
  }

  let fieldLength = MAX_FIELD_LENGTH;
  let text = composeText(fieldLength);
  if (!isGsmText(text)) {
    return { to, text: composeText(UCS2_FIELD_LENGTH) };
  }
  while (countSeptets(text) > TWO_SEGMENT_SEPTET_COUNT && fieldLength > MIN_FIELD_LENGTH) {
    fieldLength -= 1;
    text = composeText(fieldLength);
  }
  return { to, text };
}

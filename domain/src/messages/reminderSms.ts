import { fillTemplate, getMessageTexts } from './messageTexts';
import type { DebtSummary, ReminderContent } from './reminderContent';
import { formatDate } from '../dates/formatDate';
import { formatAmount, formatDecimalAmount } from '../money/formatAmount';
import { isolateText, truncateText } from '../text/displayText';
import { convertToGsm, countSeptets, isGsmText } from '../text/gsmAlphabet';

const TWO_SEGMENT_SEPTET_COUNT = 2 * 153;

/** Bounds for the lender's name and the title, in graphemes. */
const MAX_FIELD_LENGTH = 100;
const MIN_FIELD_LENGTH = 12;
const UCS2_FIELD_LENGTH = 40;
const DIGEST_FIELD_LENGTH = 24;

/** A currency symbol or month name outside GSM-7 would more than double the segment count. */
function formatGsmValues(
  { outstandingMinor, currency, dueDate }: DebtSummary,
  locale: string,
): { amount: string; dueDate: string } {
  return {
    amount:
      convertToGsm(formatAmount(outstandingMinor, currency, locale)) ??
      `${currency} ${formatDecimalAmount(outstandingMinor, currency)}`,
    dueDate: convertToGsm(formatDate(dueDate, locale, 'medium')) ?? dueDate,
  };
}

function composeText(content: ReminderContent, fieldLength: number): string {
  const { wording, locale, debts, unsubscribeUrl } = content;
  const texts = getMessageTexts(locale).sms;
  const lenderName = isolateText(truncateText(content.lenderName, fieldLength));
  const debtLines = debts.map((debt) =>
    fillTemplate(texts[wording], {
      ...formatGsmValues(debt, locale),
      lenderName,
      title: isolateText(truncateText(debt.title, fieldLength)),
      debtUrl: debt.debtUrl,
    }),
  );
  const headingLines =
    wording === 'digest' ? [fillTemplate(texts.digestHeading, { lenderName })] : [];
  const text = [...headingLines, ...debtLines, fillTemplate(texts.optOut, { unsubscribeUrl })].join(
    '\n',
  );
  return convertToGsm(text) ?? text;
}

/** Latin text about one debt is shortened to two GSM-7 segments. Other scripts are sent as UCS-2. */
export function composeReminderSms(content: ReminderContent): string {
  if (content.wording === 'digest') {
    return composeText(content, DIGEST_FIELD_LENGTH);
  }

  let fieldLength = MAX_FIELD_LENGTH;
  let text = composeText(content, fieldLength);
  if (!isGsmText(text)) {
    return composeText(content, UCS2_FIELD_LENGTH);
  }
  while (countSeptets(text) > TWO_SEGMENT_SEPTET_COUNT && fieldLength > MIN_FIELD_LENGTH) {
    fieldLength -= 1;
    text = composeText(content, fieldLength);
  }
  return text;
}

import { fillTemplate, formatDelay, getMessageTexts } from './messageTexts';
import type { DebtSummary, ReminderContent } from './reminderContent';
import { formatDate } from '../dates/formatDate';
import { sumByCurrency } from '../money/balances';
import type { Currency } from '../money/currencies';
import { formatAmount, formatDecimalAmount } from '../money/formatAmount';
import { isolateText, truncateText } from '../text/displayText';
import { convertToGsm, countSeptets, isGsmText } from '../text/gsmAlphabet';

const TWO_SEGMENT_SEPTET_COUNT = 2 * 153;

/** Bounds for the lender's name and the title, in graphemes. */
const MAX_FIELD_LENGTH = 100;
const MIN_FIELD_LENGTH = 12;
const UCS2_FIELD_LENGTH = 40;
const DIGEST_FIELD_LENGTH = 24;

/** A currency symbol outside GSM-7 would more than double the segment count. */
function formatGsmAmount(amountMinor: number, currency: Currency, locale: string): string {
  return (
    convertToGsm(formatAmount(amountMinor, currency, locale)) ??
    `${currency} ${formatDecimalAmount(amountMinor, currency)}`
  );
}

function formatGsmValues(debt: DebtSummary, locale: string): Record<string, string> {
  const { currency, dueDate, amountMinor, outstandingMinor } = debt;
  const amount = formatGsmAmount(amountMinor, currency, locale);
  const outstanding = formatGsmAmount(outstandingMinor, currency, locale);

  return {
    amount:
      amountMinor < outstandingMinor
        ? fillTemplate(getMessageTexts(locale).sms.partAmount, { amount, outstanding })
        : amount,
    dueDate: convertToGsm(formatDate(dueDate, locale, 'medium')) ?? dueDate,
    delay: formatDelay(debt.overdueDayCount, locale),
  };
}

function composeText(content: ReminderContent, fieldLength: number): string {
  const { wording, tone, locale, debts, statementUrl, unsubscribeUrl } = content;
  const texts = getMessageTexts(locale).sms;
  const lenderName = isolateText(truncateText(content.lenderName, fieldLength));

  function composeDebtLine(debt: DebtSummary): string {
    const digestLine = debt.overdueDayCount > 0 ? texts.overdueLine : texts.upcomingLine;
    return fillTemplate(wording === 'digest' ? digestLine : texts[tone][wording], {
      ...formatGsmValues(debt, locale),
      lenderName,
      title: isolateText(truncateText(debt.title, fieldLength)),
      debtUrl: debt.debtUrl,
    });
  }

  const total = sumByCurrency(debts)
    .map(({ amountMinor, currency }) => formatGsmAmount(amountMinor, currency, locale))
    .join(' + ');
  const text = [
    wording === 'digest' && fillTemplate(texts[tone].digest, { lenderName, total }),
    ...debts.map(composeDebtLine),
    statementUrl && fillTemplate(texts.statement, { statementUrl }),
    fillTemplate(texts.optOut, { unsubscribeUrl }),
  ]
    .filter(Boolean)
    .join('\n');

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

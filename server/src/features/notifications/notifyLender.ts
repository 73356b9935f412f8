import {
  formatAmount,
  formatDate,
  getTextLocale,
  isolateText,
  type LenderAlert,
} from '@dueleaf/domain';

import type { LenderTransaction } from '../../database/lenderTransaction';
import { getTranslator } from '../../i18n/translator';

export async function notifyLender(
  transaction: LenderTransaction,
  { type, debt, channel }: LenderAlert,
): Promise<void> {
  const { lender } = transaction;
  if (lender.disabledNotificationTypes.includes(type)) {
    return;
  }

  const locale = getTextLocale(lender.locale);
  const t = getTranslator(locale);
  const values = {
    debtorName: isolateText(debt.debtorName),
    title: isolateText(debt.title),
    amount: formatAmount(
      debt.claimedAmountMinor ?? (debt.outstandingMinor || debt.amountMinor),
      debt.currency,
      locale,
    ),
    promisedDate: debt.promisedDate ? formatDate(debt.promisedDate, locale, 'medium') : '',
    addressType: channel ? t(`addressTypes.${channel}`) : '',
  };
  await transaction.pushSender.sendPush(transaction, {
    debtId: debt.id,
    type,
    title: t(`push.${type}.title`, values),
    body: t(`push.${type}.body`, values),
  });
}

import { type Channel, formatAmount, isolateText, type NotificationType } from '@dueleaf/domain';

import { throwNotFound } from '../../http/ApiError';
import { formatDate } from '../../i18n/formatDate';
import { getTextLocale } from '../../i18n/locales';
import { getTranslator } from '../../i18n/translator';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { findDebt } from '../debts/debtResponseRepository';

interface NotificationEvent {
  type: NotificationType;
  channel?: Channel;
}

/** Describes the debt as it is stored, so it must be called after the change that it reports. */
export async function notifyLender(
  transaction: LenderTransaction,
  debtId: string,
  { type, channel }: NotificationEvent,
): Promise<void> {
  const { lender } = transaction;
  if (lender.disabledNotificationTypes.includes(type)) {
    return;
  }

  const debt = (await findDebt(transaction, debtId)) ?? throwNotFound('debt', debtId);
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
    debtId,
    type,
    title: t(`push.${type}.title`, values),
    body: t(`push.${type}.body`, values),
  });
}

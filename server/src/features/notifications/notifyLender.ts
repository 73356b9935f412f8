import {
  type Channel,
  type Debt,
  formatAmount,
  isolateText,
  type NotificationType,
} from '@dueleaf/domain';

import { getTranslator } from '../../i18n/translator';
import type { LenderTransaction } from '../accounts/lenderTransaction';

interface NotificationEvent {
  type: NotificationType;
  channel?: Channel;
}

export async function notifyLender(
  transaction: LenderTransaction,
  debt: Pick<Debt, 'id' | 'debtorName' | 'title' | 'outstandingMinor' | 'currency'>,
  { type, channel }: NotificationEvent,
): Promise<void> {
  const { locale, disabledNotificationTypes } = transaction.lender;
  if (disabledNotificationTypes.includes(type)) {
    return;
  }

  const t = getTranslator(locale);
  const values = {
    debtorName: isolateText(debt.debtorName),
    title: isolateText(debt.title),
    amount: formatAmount(debt.outstandingMinor, debt.currency, locale),
    addressType: channel ? t(`addressTypes.${channel}`) : '',
  };
  await transaction.pushSender.sendPush(transaction, {
    debtId: debt.id,
    type,
    title: t(`push.${type}.title`, values),
    body: t(`push.${type}.body`, values),
  });
}

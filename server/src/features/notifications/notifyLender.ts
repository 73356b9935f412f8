import {
  type CalendarDate,
  type Debt,
  formatAmount,
  formatDate,
  getAmountDueMinor,
  getClaimedMinor,
  getTextLocale,
  isolateText,
  type LenderAlert,
  type NotificationType,
} from '@dueleaf/domain';

import type { LenderTransaction } from '../../database/lenderTransaction';
import { getTranslator } from '../../i18n/translator';

function isClaimAlert(type: NotificationType): boolean {
  return type === 'claimed_paid' || type === 'claim_unanswered';
}

function getAlertAmountMinor(type: NotificationType, debt: Debt, today: CalendarDate): number {
  if (isClaimAlert(type)) {
    return getClaimedMinor(debt);
  }
  return debt.status === 'paid' ? debt.amountMinor : getAmountDueMinor(debt, today);
}

export async function notifyLender(
  transaction: LenderTransaction,
  alert: LenderAlert,
): Promise<void> {
  const { type, debt, channel, isAboutNotice, failure } = alert;
  const { lender } = transaction;
  if (lender.disabledNotificationTypes.includes(type)) {
    return;
  }

  const locale = getTextLocale(lender.locale);
  const t = getTranslator(locale);
  const values = {
    debtorName: isolateText(debt.debtorName),
    title: isolateText(debt.title),
    amount: formatAmount(getAlertAmountMinor(type, debt, transaction.today), debt.currency, locale),
    promisedDate: debt.promisedDate ? formatDate(debt.promisedDate, locale, 'medium') : '',
    addressType: channel ? t(`addressTypes.${channel}`) : '',
  };

  const textKey = isAboutNotice ? 'notice_failed' : type;
  let body: string = t(`push.${textKey}.body`, values);
  if (failure === 'failed') {
    body = t('push.providerFailureBody', values);
  } else if (isClaimAlert(type) && debt.claimTotalMinor) {
    body = t('push.statementClaimBody', values);
  }

  const title = t(`push.${textKey}.title`, values);
  await transaction.pushSender.sendPush(transaction, { debtId: debt.id, type, title, body });
}

import {
  type CalendarDate,
  formatAmount,
  formatDate,
  getLocalDate,
  getMaxPromisedDate,
  getPaidMinor,
  getPayableMinor,
  type Instant,
  isActionLimitReached,
  isDebtOverdue,
  isolateText,
  isOpenStatus,
  listPaymentOptions,
  type PaymentOption,
} from '@dueleaf/domain';
import type { FastifyReply } from 'fastify';
import QRCode from 'qrcode';

import type { LinkedDebt } from './debtLinkRepository';
import { type FormError, MAX_MESSAGE_LENGTH, type ReplyForm } from './replyForm';
import { sendPage } from '../../http/pages';
import { getTimeZone } from '../../time/timeZones';

/** The form that led to this page. A refused one is shown again with its input and error. */
interface Submission {
  action?: string;
  form?: ReplyForm;
  error?: FormError;
}

async function addQrCode(option: PaymentOption): Promise<PaymentOption & { qrSvg?: string }> {
  const qrSvg =
    option.qrPayload &&
    (await QRCode.toString(option.qrPayload, { type: 'svg', errorCorrectionLevel: 'M' }));
  return { ...option, qrSvg };
}

/** Returns the values for the page's translations. */
function formatValues({ debt, lender, locale }: LinkedDebt, today: CalendarDate): object {
  const formatMinor = (amountMinor: number): string =>
    formatAmount(amountMinor, debt.currency, locale);
  const formatLongDate = (date: CalendarDate): string => formatDate(date, locale, 'long');
  return {
    lenderName: isolateText(lender.displayName),
    amount: formatMinor(isOpenStatus(debt.status) ? debt.outstandingMinor : debt.amountMinor),
    totalAmount: formatMinor(debt.amountMinor),
    paidAmount: formatMinor(getPaidMinor(debt)),
    claimedAmount: debt.claimedAmountMinor && formatMinor(debt.claimedAmountMinor),
    loanDate: debt.loanDate && formatLongDate(debt.loanDate),
    startDate: formatLongDate(debt.startDate),
    dueDate: formatLongDate(debt.dueDate),
    promisedDate: debt.promisedDate && formatLongDate(debt.promisedDate),
    maxPromisedDate: formatLongDate(getMaxPromisedDate(today)),
    maxLength: MAX_MESSAGE_LENGTH,
  };
}

export async function sendDebtPage(
  reply: FastifyReply,
  link: LinkedDebt,
  now: Instant,
  submission: Submission,
): Promise<void> {
  const { debt, lender, locale } = link;
  const today = getLocalDate(now, getTimeZone(lender.timeZone));
  const { displayName: lenderName, paymentMethods } = lender;
  const paymentOptions = listPaymentOptions({
    ...debt,
    amountMinor: getPayableMinor(debt, today),
    lenderName,
    paymentMethods,
  });
  await sendPage(reply, 'debt', locale, {
    debt,
    submission,
    values: formatValues(link, today),
    statusLabel: isDebtOverdue(debt, today) ? 'overdue' : debt.status,
    isOpen: isOpenStatus(debt.status),
    canDispute: !isActionLimitReached(debt, 'dispute', today),
    promiseRange: { min: today, max: getMaxPromisedDate(today) },
    paymentOptions: await Promise.all(paymentOptions.map(addQrCode)),
  });
}

import {
  allowBlank,
  formatAmount,
  type Instant,
  isDebtOverdue,
  isolateText,
  isOpenStatus,
  multilineTextSchema,
} from '@dueleaf/domain';
import type { FastifyReply } from 'fastify';

import type { LinkedDebt } from './debtLinkRepository';
import { sendPage } from '../../http/pages';
import { formatDate } from '../../i18n/formatDate';
import { getLocalDate } from '../../time/timeZones';

const MAX_MESSAGE_LENGTH = 500;

export const claimMessageSchema = allowBlank(multilineTextSchema.max(MAX_MESSAGE_LENGTH));

/** `invalidMessage` is a refused submission, which the form shows again with the error. */
export function sendDebtPage(
  reply: FastifyReply,
  debt: LinkedDebt,
  now: Instant,
  invalidMessage?: string,
): FastifyReply {
  const { status, locale } = debt;
  const amountMinor = isOpenStatus(status) ? debt.outstandingMinor : debt.amountMinor;
  return sendPage(reply, 'debt', locale, {
    status,
    statusLabel: isDebtOverdue(debt, getLocalDate(now, debt.timeZone)) ? 'overdue' : status,
    values: {
      lenderName: isolateText(debt.lenderName),
      startDate: formatDate(debt.startDate, locale, 'long'),
      maxLength: MAX_MESSAGE_LENGTH,
    },
    title: debt.title,
    amount: formatAmount(amountMinor, debt.currency, locale),
    dueDate: formatDate(debt.dueDate, locale, 'long'),
    notes: debt.notes,
    claimMessage: debt.claimMessage,
    viewToken: debt.viewToken,
    invalidMessage,
  });
}

import {
  applyClaim,
  applyDispute,
  applyPromise,
  calendarDateSchema,
  type Changes,
  type Debt,
  getMaxPromisedDate,
  getNextStatus,
  isOpenStatus,
  parseAmount,
  type RuleContext,
} from '@dueleaf/domain';

import { FormError, parseMessage, type ReplyForm } from './replyForm';

interface Reply {
  form: ReplyForm;
  /** The locale of the page, in which the debtor typed the amount. */
  locale: string;
}

/** A blank amount claims all that is outstanding. */
function parseClaimedAmount(debt: Debt, { form, locale }: Reply): number {
  if (!form.amount?.trim()) {
    return debt.outstandingMinor;
  }

  const result = parseAmount(form.amount, debt.currency, locale);
  if (!result.ok) {
    throw new FormError('amount', result.reason);
  }
  if (result.amountMinor > debt.outstandingMinor) {
    throw new FormError('amount', 'too_large');
  }
  return result.amountMinor;
}

export function applyClaimForm(debt: Debt, reply: Reply, context: RuleContext): Changes {
  if (!getNextStatus(debt.status, 'claim')) {
    return {};
  }

  const claim = { amountMinor: parseClaimedAmount(debt, reply), message: parseMessage(reply.form) };
  return applyClaim([debt], claim, context);
}

export function applyPromiseForm(debt: Debt, { form }: Reply, context: RuleContext): Changes {
  if (debt.status !== 'active') {
    return {};
  }

  const date = calendarDateSchema.safeParse(form.promisedDate?.trim()).data;
  if (!date || date < context.today || date > getMaxPromisedDate(context.today)) {
    throw new FormError('promisedDate', 'date_out_of_range');
  }
  return applyPromise(debt, date, context);
}

export function applyDisputeForm(debt: Debt, { form }: Reply, context: RuleContext): Changes {
  if (!isOpenStatus(debt.status)) {
    return {};
  }

  const message = parseMessage(form);
  if (!message) {
    throw new FormError('message', 'message_missing');
  }
  return applyDispute(debt, message, context);
}

import type { DebtShare } from './allocateAmount';
import type { PaymentWithDebt } from './applyPaymentDeletion';
import { allowsPaymentNotice, getPaymentNoticeTime } from './paymentNotices';
import type { PaymentFields } from './paymentSchemas';
import { validatePayment, validateReceivedAmount } from './validatePayment';
import type { Instant } from '../dates/calendarDate';
import type { Debt } from '../debts/debtSchemas';
import { NO_PROMISE, setDebtStatus } from '../debts/debtState';
import { splitAmountProportionally } from '../money/splitAmount';
import { recomputeNextReminder, resumeAfterInterval } from '../reminders/reminderSchedule';
import { isPromiseKept } from '../replies/applyPromise';
import { removeClaimAnswer } from '../replies/claims';
import { type Changes, groupEvents, type NewAuditEvent } from '../rules/changes';
import { deriveRecordId, type RuleContext } from '../rules/ruleContext';

interface Allocation {
  shares: DebtShare[];
  /** The claimed debts whose claim the payment answers. They need not have a share. */
  answeredDebts: Debt[];
}

/** A share that closes a claimed debt ends its claim, even if `answeredDebts` is empty. */
function findAnsweredClaimTime(
  { debt, amountMinor }: DebtShare,
  answeredDebt: Debt | undefined,
): Instant | null {
  if (answeredDebt) {
    return answeredDebt.claimedAt;
  }
  return amountMinor === debt.outstandingMinor ? debt.claimedAt : null;
}

/** One share is stored under `fields.id`. Several are stored as a lump sum with that id. */
function buildPayments(
  { shares, answeredDebts }: Allocation,
  fields: Partial<PaymentFields>,
  context: RuleContext,
): PaymentWithDebt[] {
  const { id = deriveRecordId('payment', context), receivedAmountMinor, notifyDebtor } = fields;
  const isLumpSum = shares.length > 1;
  const answeredDebtsById = new Map(answeredDebts.map((debt) => [debt.id, debt]));
  const receivedAmounts = receivedAmountMinor
    ? splitAmountProportionally(
        receivedAmountMinor,
        shares.map((share) => share.amountMinor),
      )
    : [];

  return shares.map(({ debt, amountMinor }, index) => ({
    debt,
    payment: {
      id: isLumpSum ? deriveRecordId(`payment/${debt.id}`, context) : id,
      lumpSumId: isLumpSum ? id : null,
      debtId: debt.id,
      amountMinor,
      currency: debt.currency,
      kind: fields.kind ?? 'money',
      receivedAmountMinor: receivedAmounts[index] ?? null,
      receivedCurrency: fields.receivedCurrency ?? null,
      paidDate: fields.paidDate ?? context.today,
      note: fields.note ?? null,
      claimedAt: findAnsweredClaimTime(
        { debt, amountMinor },
        answeredDebtsById.get(debt.id) ?? answeredDebts[0],
      ),
      planVersion: debt.planVersion,
      noticeAt: notifyDebtor && allowsPaymentNotice(debt) ? getPaymentNoticeTime(context) : null,
      noticeRetry: null,
      createdAt: context.now,
    },
  }));
}

function clearKeptPromise(debt: Debt): Debt {
  return isPromiseKept(debt) ? { ...debt, ...NO_PROMISE } : debt;
}

function subtractPayment(
  previous: Debt,
  amountMinor: number,
  answersClaim: boolean,
  context: RuleContext,
): Debt {
  const debt = clearKeptPromise({
    ...previous,
    outstandingMinor: previous.outstandingMinor - amountMinor,
    unsentAnswers: removeClaimAnswer(previous.unsentAnswers),
  });

  if (debt.outstandingMinor === 0) {
    return setDebtStatus(debt, 'paid', context);
  }

  // The reminder that a rejection has scheduled would ask for the next installment early.
  const outdatesRejection =
    debt.installmentPlan !== null && debt.unsentAnswers.length < previous.unsentAnswers.length;
  return answersClaim || outdatesRejection
    ? resumeAfterInterval(debt, context)
    : recomputeNextReminder(debt, context);
}

/** Records one payment per share. Every rule that records a payment calls this function. */
export function recordShares(
  allocation: Allocation,
  fields: Partial<PaymentFields>,
  context: RuleContext,
): Changes {
  const items = buildPayments(allocation, fields, context);
  validateReceivedAmount(fields);
  items.forEach(({ debt, payment }) => validatePayment(debt, payment, context));

  const answeredIds = new Set(allocation.answeredDebts.map((debt) => debt.id));
  const updatedDebts = new Map(
    allocation.answeredDebts.map((debt) => [debt.id, resumeAfterInterval(debt, context)]),
  );
  for (const { debt, payment } of items) {
    updatedDebts.set(
      debt.id,
      subtractPayment(debt, payment.amountMinor, answeredIds.has(debt.id), context),
    );
  }

  const events = items.map(({ debt, payment }): NewAuditEvent => ({
    type: payment.amountMinor === debt.outstandingMinor ? 'paid' : 'payment_recorded',
    actor: 'lender',
    debt,
    amountMinor: payment.amountMinor,
    paymentKind: payment.kind,
  }));
  return {
    newPayments: items.map(({ payment }) => payment),
    updatedDebts: [...updatedDebts.values()],
    events: groupEvents(events, context),
  };
}

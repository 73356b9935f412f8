// A reference model of a loan that is repaid in monthly installments. Times are local wall-clock
// times, as in debtModel.ts.

const DAY_MS = 24 * 60 * 60 * 1000;
const INSTALLMENT_MINOR = 25_000;
const INSTALLMENT_COUNT = 12;

/** The last day of each month of 2027. */
const DUE_TIMES = Array.from({ length: INSTALLMENT_COUNT }, (_, index) =>
  Date.UTC(2027, index + 1, 0),
);

export const LOAN_FIELDS = {
  amountMinor: INSTALLMENT_COUNT * INSTALLMENT_MINOR,
  installmentPlan: {
    amountMinor: INSTALLMENT_MINOR,
    cadence: 'monthly',
    firstDueDate: '2027-01-31',
  },
  reminderIntervalDays: 7,
} as const;

/** What a debtor pays for each installment, and how many days after its date. */
const PAYMENT_PATTERNS = {
  onTime: { delayDays: 0, amountMinor: INSTALLMENT_MINOR },
  early: { delayDays: -10, amountMinor: INSTALLMENT_MINOR },
  late: { delayDays: 12, amountMinor: INSTALLMENT_MINOR },
  inPart: { delayDays: 0, amountMinor: 20_000 },
};

export type PaymentPattern = keyof typeof PAYMENT_PATTERNS;

export interface LoanModel {
  paymentPattern: PaymentPattern;
  paymentCount: number;
}

/** Returns the amount of the debtor's next payment, or null if `wallTime` is before its date. */
export function findDuePayment({ paymentPattern, paymentCount }: LoanModel, wallTime: number) {
  const { delayDays, amountMinor } = PAYMENT_PATTERNS[paymentPattern];
  const paymentTime = (DUE_TIMES[paymentCount] ?? Infinity) + delayDays * DAY_MS;
  return paymentTime <= wallTime ? amountMinor : null;
}

export function getLoanReminderTime(
  { paymentPattern, paymentCount }: LoanModel,
  lastReminderTime: number,
  intervalEndTime: number,
) {
  const paidMinor = paymentCount * PAYMENT_PATTERNS[paymentPattern].amountMinor;
  const uncoveredTimes = DUE_TIMES.slice(Math.floor(paidMinor / INSTALLMENT_MINOR));
  const reminderTimes = uncoveredTimes
    .flatMap((dueTime) => [dueTime - 3 * DAY_MS, dueTime + DAY_MS])
    .filter((time) => time > lastReminderTime);
  const wasInArrears = uncoveredTimes[0] + DAY_MS <= lastReminderTime;
  return Math.min(...reminderTimes, wasInArrears ? intervalEndTime : Infinity);
}

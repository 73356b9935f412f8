import {
  buildLedger,
  type CalendarDate,
  type Currency,
  formatAmount,
  formatDate,
  getArrearsMinor,
  getLocalDate,
  getTextLocale,
  type Instant,
  isUnpaidStatus,
  listInstallments,
  MINUTE_MS,
  sortPaymentsByDate,
  sumByCurrency,
  type TimeZone,
} from '@dueleaf/domain';

import { formatFieldChanges, formatPlanTerms } from './fieldChanges';
import type { PrintableRecord } from './loadRecord';
import type { RecordEvent } from './recordEventRepository';
import { renderTemplate } from '../../templates/renderTemplate';
import { getTimeZone } from '../../time/timeZones';
import { groupByDebtId } from '../debts/groupByDebtId';

/** Matches the token of a link that was pasted into a note or message. */
const LINK_TOKEN_PATTERN = /(?<=\/[dsu]\/)[\w-]{32}/g;

/** Returns a function that formats an instant as the lender's local date and time. */
function createInstantFormatter(timeZone: TimeZone, locale: string): (instant: Instant) => string {
  const formatter = new Intl.DateTimeFormat(locale, {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone: 'UTC',
  });
  return (instant) =>
    formatter.format(Date.parse(instant) + timeZone.getUtcOffsetMinutes(instant) * MINUTE_MS);
}

export function renderRecord(record: PrintableRecord): string {
  const { lender, debts, payments, events, createdAt } = record;
  const locale = getTextLocale(lender.locale, null);
  const timeZone = getTimeZone(lender.timeZone);
  const today = getLocalDate(createdAt, timeZone);

  const paymentsByDebtId = groupByDebtId(sortPaymentsByDate(payments));
  const eventsByDebtId = groupByDebtId(events);
  const sections = debts.map((debt, index) => ({
    debt,
    number: index + 1,
    payments: paymentsByDebtId.get(debt.id) ?? [],
    events: eventsByDebtId.get(debt.id) ?? [],
    planTerms: debt.installmentPlan && formatPlanTerms(debt.installmentPlan, debt.currency, locale),
    lastInstallment: listInstallments(debt).at(-1),
    arrearsMinor: isUnpaidStatus(debt.status) ? getArrearsMinor(debt, today) : 0,
  }));

  // A lump sum lists its debts in the order of its payments.
  const orderedPayments = sections.flatMap((section) => section.payments);
  const ledger = buildLedger(debts, orderedPayments, timeZone);

  const html = renderTemplate('record/record', locale, {
    ...record,
    ledger,
    balances: sumByCurrency(ledger),
    sectionsByDebtId: new Map(sections.map((section) => [section.debt.id, section])),
    formatAmount: (amountMinor: number, currency: Currency) =>
      formatAmount(amountMinor, currency, locale),
    formatDate: (date: CalendarDate) => formatDate(date, locale, 'medium'),
    formatInstant: createInstantFormatter(timeZone, locale),
    formatFieldChanges: (event: RecordEvent) => formatFieldChanges(event, locale),
  });
  return html.replace(LINK_TOKEN_PATTERN, '…');
}

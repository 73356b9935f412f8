import type { ImportRow } from './importSchemas';
import { ADDRESS_FIELD_NAMES, type ImportDebtor, type ReviewedRow } from './reviewImportRows';
import { addDays, type CalendarDate } from '../dates/calendarDate';
import type { AddressAddition, CreateDebtorRequest } from '../debtors/debtorSchemas';
import { DEFAULT_REMINDER_INTERVAL_DAYS, DEFAULT_TERM_DAYS } from '../debts/debtDefaults';
import type { CreateDebtBatchRequest, CreateDebtRequest } from '../debts/debtRequestSchemas';
import type { DebtFields } from '../debts/debtSchemas';
import { pickFields } from '../rules/recordFields';
import type { RuleContext } from '../rules/ruleContext';

export interface ImportBatch extends CreateDebtBatchRequest {
  debtors: (CreateDebtorRequest & { id: string })[];
  debts: (CreateDebtRequest & DebtFields & { id: string })[];
}

/** The result passes the debt rules even if `today` differs from the date of the preview. */
export function getImportedDates(
  row: ImportRow,
  today: CalendarDate,
): Pick<DebtFields, 'loanDate' | 'startDate' | 'dueDate'> {
  const latestStartDate = row.startDate ?? row.loanDate ?? today;
  const startDate = latestStartDate > today ? latestStartDate : today;
  const dueDate = row.dueDate ?? addDays(startDate, DEFAULT_TERM_DAYS);

  // Only a debt with a `loanDate` can have a `dueDate` before its `startDate`.
  const earliestDate = row.loanDate ?? row.startDate ?? dueDate;
  const isOlderLoan = earliestDate < startDate && earliestDate <= today;
  return { loanDate: isOlderLoan ? earliestDate : null, startDate, dueDate };
}

/** Lists the addresses that the file adds to existing debtors. */
function listAddedAddresses(selectedRows: readonly ReviewedRow[]): AddressAddition[] {
  const debtors = new Set(selectedRows.map(({ debtor }) => debtor));

  return [...debtors].flatMap(({ existingDebtor, ...debtor }) => {
    const fieldNames = ADDRESS_FIELD_NAMES.filter(
      (name) => debtor[name] && !existingDebtor?.[name],
    );
    return existingDebtor && fieldNames.length > 0
      ? [{ debtorId: existingDebtor.id, ...pickFields(debtor, fieldNames) }]
      : [];
  });
}

/** Builds the body of `POST /debts/batch`. No reminder is sent for its debts. */
export function buildImportBatch(
  selectedRows: readonly ReviewedRow[],
  { now, today }: Pick<RuleContext, 'now' | 'today'>,
  createId: () => string,
): ImportBatch {
  const newDebtorIds = new Map<ImportDebtor, string>();

  function assignDebtorId(debtor: ImportDebtor): string {
    const id = newDebtorIds.get(debtor) ?? createId();
    newDebtorIds.set(debtor, id);
    return id;
  }

  const debts = selectedRows.map(({ row, debtor }): ImportBatch['debts'][number] => ({
    id: createId(),
    debtorId: debtor.existingDebtor?.id ?? assignDebtorId(debtor),
    title: row.title,
    amountMinor: row.amountMinor,
    currency: row.currency,
    ...getImportedDates(row, today),
    notes: row.notes,
    recurrence: 'none',
    reminderIntervalDays: DEFAULT_REMINDER_INTERVAL_DAYS,
    channels: [],
    remindersPaused: true,
    reminderTone: 'friendly',
    reminderMessage: null,
    installmentPlan: null,
    submittedAt: now,
  }));
  const debtors = Array.from(newDebtorIds, ([{ name, email, phone }, id]) => ({
    id,
    name,
    email,
    phone,
  }));
  return { debtors, debts, addedAddresses: listAddedAddresses(selectedRows) };
}

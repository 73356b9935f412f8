import { type CalendarDate, getInitialStatus, pickFields } from '@dueleaf/domain';

import type { DebtDraft } from './debtDraft';
import type { Write } from '../../../shared/offline/queue/writes';

/** Returns why a new debt cannot be saved with a positive `repaidMinor`, or null if it can. */
export function findRepaymentError(
  { fields, repaidMinor }: DebtDraft,
  today: CalendarDate,
): 'repaidInFull' | 'repaidBeforeStart' | null {
  if (repaidMinor >= fields.amountMinor) {
    return 'repaidInFull';
  }
  return getInitialStatus(fields.startDate, today) === 'scheduled' ? 'repaidBeforeStart' : null;
}

/**
 * Lists the writes that are queued directly after the creation of a debt. The sync engine holds the
 * first reminder until they are accepted.
 */
export function listFollowUpWrites(
  { fields, repaidMinor }: DebtDraft,
  { debtId, paymentId }: { debtId: string; paymentId: string },
  today: CalendarDate,
): Write[] {
  if (repaidMinor === 0) {
    return [];
  }

  const payment: Write = {
    type: 'createPayment',
    recordId: paymentId,
    debtId,
    fields: { amountMinor: repaidMinor, paidDate: today, note: null },
    expected: pickFields(fields, ['debtorId', 'currency']),
  };
  return [payment];
}

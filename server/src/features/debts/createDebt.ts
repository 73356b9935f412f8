import type { CreateDebtRequest } from '@dueleaf/domain';

import { storeNewDebt } from './storeNewDebt';
import { validateDebt } from './validateDebt';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { checkOpenDebtLimit } from '../plans/planChecks';
import { queueFirstReminder } from '../reminders/queueReminders';
import { createSeries } from '../series/seriesOfDebt';

export async function createDebt(
  transaction: LenderTransaction,
  { submittedAt, ...fields }: CreateDebtRequest & { receiptId?: string },
): Promise<string> {
  await validateDebt(transaction, fields, { submittedAt });
  await checkOpenDebtLimit(transaction);

  const parentSeriesId =
    fields.recurrence === 'none'
      ? null
      : await createSeries(transaction, fields, fields.recurrence);
  const debt = await storeNewDebt(transaction, { ...fields, parentSeriesId }, 'lender');

  await queueFirstReminder(transaction, debt, submittedAt);
  return debt.id;
}

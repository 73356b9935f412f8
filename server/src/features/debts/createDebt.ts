import type { CreateDebtRequest } from '@dueleaf/domain';

import { storeNewDebt } from './storeNewDebt';
import { validateDebt } from './validateDebt';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { checkOpenDebtLimit } from '../plans/planChecks';
import { planFirstReminder, queueLenderDeliveries } from '../reminders/queueReminders';
import { getInitialSchedule } from '../schedule/debtSchedule';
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
  const values = { ...fields, ...getInitialSchedule(transaction, fields), parentSeriesId };
  const { schedule, immediateChannels } = planFirstReminder(transaction, values, submittedAt);

  const debt = await storeNewDebt(transaction, { ...values, ...schedule }, 'lender');
  if (immediateChannels) {
    await queueLenderDeliveries(transaction, debt, immediateChannels);
  }
  return debt.id;
}

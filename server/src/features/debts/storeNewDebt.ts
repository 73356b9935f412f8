import type { DebtFields } from '@dueleaf/domain';

import { type DebtRow, insertDebt } from './debtRepository';
import { throwIdTaken } from '../../http/ApiError';
import { createLinkToken } from '../../security/tokens';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { insertAuditEvent } from '../activity/activityRepository';
import { getInitialSchedule } from '../schedule/debtSchedule';

/** Stores and audits a debt whose `fields` are valid. */
export async function storeNewDebt(
  transaction: LenderTransaction,
  fields: DebtFields & { id?: string; receiptId?: string; parentSeriesId: string | null },
  actor: 'lender' | 'system',
): Promise<DebtRow> {
  const values = {
    ...fields,
    ...getInitialSchedule(transaction, fields),
    viewToken: createLinkToken(),
  };
  const debt = (await insertDebt(transaction, values)) ?? throwIdTaken(fields.id);
  await insertAuditEvent(transaction, debt, { type: 'created', actor });
  return debt;
}

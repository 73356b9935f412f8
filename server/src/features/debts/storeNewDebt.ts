import { type DebtRow, insertDebt, type NewDebt } from './debtRepository';
import { throwIdTaken } from '../../http/ApiError';
import { createLinkToken } from '../../security/tokens';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { insertAuditEvent } from '../activity/activityRepository';

/** Stores and audits a debt whose `fields` are valid. */
export async function storeNewDebt(
  transaction: LenderTransaction,
  fields: Omit<NewDebt, 'viewToken'>,
  actor: 'lender' | 'system',
): Promise<DebtRow> {
  const values = { ...fields, viewToken: createLinkToken() };
  const debt = (await insertDebt(transaction, values)) ?? throwIdTaken(fields.id);
  await insertAuditEvent(transaction, debt, { type: 'created', actor });
  return debt;
}

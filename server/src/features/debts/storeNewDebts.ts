import { insertDebts, type NewDebt } from './debtRepository';
import { throwIdTaken } from '../../http/ApiError';
import { createLinkToken } from '../../security/tokens';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { insertAuditEvents } from '../activity/activityRepository';

export type DebtValues = Omit<NewDebt, 'viewToken'> & { id: string };

/** Stores and audits `debts`, which must be valid. */
export async function storeNewDebts(
  transaction: LenderTransaction,
  debts: DebtValues[],
  actor: 'lender' | 'system',
): Promise<void> {
  const storedDebts = await insertDebts(
    transaction,
    debts.map((debt) => ({ ...debt, viewToken: createLinkToken() })),
  );

  const ids = debts.map((debt) => debt.id);
  const storedIds = storedDebts.map((debt) => debt.id);
  const conflictingId = ids.find((id) => !storedIds.includes(id));
  const repeatedId = ids.find((id, index) => ids.indexOf(id) < index);
  if (conflictingId || repeatedId) {
    throwIdTaken(conflictingId ?? repeatedId);
  }

  await insertAuditEvents(
    transaction,
    storedDebts.map((debt) => ({ debt, type: 'created', actor })),
  );
}

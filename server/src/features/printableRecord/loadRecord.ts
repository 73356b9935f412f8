import {
  type Debt,
  type Debtor,
  type Instant,
  type Payment,
  sortByKey,
  throwNotFound,
} from '@dueleaf/domain';

import { listRecordEvents, type RecordEvent } from './recordEventRepository';
import type { OwnerScope } from '../../database/connection';
import type { UserRow } from '../../database/tables';
import { findUserRow } from '../accounts/userRepository';
import { findDebtor, getDebtor } from '../debts/repositories/debtorRepository';
import { getDebt, listDebtsOfDebtor } from '../debts/repositories/debtRepository';
import { listPaymentsOfDebts } from '../debts/repositories/paymentRepository';

export interface PrintableRecord {
  lender: UserRow;
  debtor: Pick<Debtor, 'name' | 'email' | 'phone'>;
  /** In order of loan date. */
  debts: Debt[];
  payments: Payment[];
  events: RecordEvent[];
  isSingleDebt: boolean;
  createdAt: Instant;
}

/** A closed debt keeps its record after its debtor is deleted. */
async function loadDebtorAndDebts(
  scope: OwnerScope,
  debtorId: string,
  debtId?: string,
): Promise<Pick<PrintableRecord, 'debtor' | 'debts'>> {
  if (!debtId) {
    return {
      debtor: await getDebtor(scope, debtorId),
      debts: await listDebtsOfDebtor(scope, debtorId),
    };
  }

  const debt = await getDebt(scope, debtId);
  if (debt.debtorId !== debtorId) {
    throwNotFound('debt', debtId);
  }
  const debtor = await findDebtor(scope, debtorId);
  return { debtor: debtor ?? { name: debt.debtorName, email: null, phone: null }, debts: [debt] };
}

/** Reads one snapshot, so that the payments add up to the debts' outstanding amounts. */
export function loadRecord(
  requestScope: OwnerScope,
  debtorId: string,
  debtId?: string,
): Promise<PrintableRecord> {
  const { ownerId, now } = requestScope;
  const transaction = requestScope.database.transaction().setIsolationLevel('repeatable read');

  return transaction.execute(async (database) => {
    const scope = { database, ownerId, now };
    const { debtor, debts } = await loadDebtorAndDebts(scope, debtorId, debtId);
    return {
      lender: (await findUserRow(database, ownerId)) ?? throwNotFound('user', ownerId),
      debtor,
      debts: sortByKey(
        debts,
        (debt) => `${debt.loanDate ?? debt.startDate} ${debt.createdAt} ${debt.id}`,
      ),
      payments: await listPaymentsOfDebts(scope, debts),
      events: await listRecordEvents(scope, debts),
      isSingleDebt: debtId !== undefined,
      createdAt: now,
    };
  });
}

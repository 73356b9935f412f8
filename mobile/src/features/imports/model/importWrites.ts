import {
  buildImportBatch,
  EMPTY_IMPORT_PREVIEW,
  getDebtFields,
  type ImportPreview,
  type ImportRow,
  type ReviewedRow,
  type RuleContext,
} from '@dueleaf/domain';

import { getRecord } from '../../../shared/offline/account/account';
import type { WriteOfType } from '../../../shared/offline/queue/writes';

export type ImportWrite = WriteOfType<'createDebtBatch'>;

export function buildImportWrite(
  selectedRows: readonly ReviewedRow[],
  context: RuleContext,
  createId: () => string,
): ImportWrite {
  const { debtors, debts, addedAddresses } = buildImportBatch(selectedRows, context, createId);
  const selectedDebtors = new Set(selectedRows.map(({ debtor }) => debtor));

  return {
    type: 'createDebtBatch',
    source: 'import',
    recordId: createId(),
    debtors,
    // Omits each debt's `submittedAt`, which the queue stores once for the write.
    debts: debts.map((debt) => ({ id: debt.id, ...getDebtFields(debt) })),
    addedAddresses,
    existingDebtors: [...selectedDebtors].flatMap(({ existingDebtor, ...fields }) =>
      existingDebtor ? [{ id: existingDebtor.id, ...fields }] : [],
    ),
  };
}

/** Returns the debts of a refused `write` as rows. `rowNumber` is the debt's index plus 1. */
export function restorePreview({
  debts,
  debtors = [],
  existingDebtors = [],
}: ImportWrite): ImportPreview {
  const debtorsById = Object.fromEntries(
    [...debtors, ...existingDebtors].map((debtor) => [debtor.id, debtor]),
  );
  const rows = debts.map((debt, index): ImportRow => {
    const { name, email = null, phone = null } = getRecord(debtorsById, debt.debtorId);
    return { ...debt, rowNumber: index + 1, debtorName: name, email, phone };
  });

  return { ...EMPTY_IMPORT_PREVIEW, rows };
}

/**
 * Gives the records of `write` their ids in `refusedWrite`, to which later writes may refer.
 * `selectedRows` are the rows of `restorePreview(refusedWrite)` from which `write` was built.
 */
export function restoreIds(
  write: ImportWrite,
  selectedRows: readonly ReviewedRow[],
  refusedWrite: ImportWrite,
): ImportWrite {
  const refusedDebts = selectedRows.map(({ row }) => refusedWrite.debts[row.rowNumber - 1]);
  const newDebtorIds = new Set(write.debtors?.map(({ id }) => id));
  const unusedDebtorIds = new Set(refusedWrite.debtors?.map(({ id }) => id));

  const restoredDebtorIds = new Map<string, string>();
  write.debts.forEach(({ debtorId }, index) => {
    const refusedId = refusedDebts[index]?.debtorId ?? '';
    if (newDebtorIds.has(debtorId) && unusedDebtorIds.has(refusedId)) {
      restoredDebtorIds.set(debtorId, refusedId);
      unusedDebtorIds.delete(refusedId);
    }
  });

  return {
    ...write,
    debtors: write.debtors?.map((debtor) => ({
      ...debtor,
      id: restoredDebtorIds.get(debtor.id) ?? debtor.id,
    })),
    debts: write.debts.map((debt, index) => ({
      ...debt,
      id: refusedDebts[index]?.id ?? debt.id,
      debtorId: restoredDebtorIds.get(debt.debtorId) ?? debt.debtorId,
    })),
  };
}

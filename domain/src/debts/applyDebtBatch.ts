import { applyDebtCreation } from './applyDebtCreation';
import type { CreateDebtBatchRequest } from './debtRequestSchemas';
import { throwNotFound } from '../api/ApiError';
import { addMissingAddresses } from '../debtors/addMissingAddresses';
import { buildDebtor } from '../debtors/debtorRules';
import type { Debtor } from '../debtors/debtorSchemas';
import { type Changes, mergeChanges } from '../rules/changes';
import { deriveRecordId, type RuleContext } from '../rules/ruleContext';

interface BatchRecords {
  /** The stored debtors that the request refers to. */
  debtors: Debtor[];
  openDebtCount: number;
}

export function getBatchId(context: RuleContext): string {
  return deriveRecordId('batch', context);
}

/** Creates all of the request's debtors and debts, or throws. */
export function applyDebtBatch(
  records: BatchRecords,
  {
    debtors = [],
    debts,
    groupTitle,
    addedAddresses = [],
    receiptId,
  }: CreateDebtBatchRequest & { receiptId?: string },
  context: RuleContext,
): Changes {
  const newDebtors = debtors.map((request, index) =>
    buildDebtor(
      { ...request, id: request.id ?? deriveRecordId(`debtor/${index}`, context) },
      context,
    ),
  );
  const updatedDebtors = addMissingAddresses(records.debtors, addedAddresses);
  const debtorsById = new Map(
    [...records.debtors, ...updatedDebtors, ...newDebtors].map((debtor) => [debtor.id, debtor]),
  );
  const sharedValues = {
    batchId: getBatchId(context),
    groupTitle: groupTitle ?? null,
    receiptId: receiptId ?? null,
  };

  const debtChanges = debts.map((request, index) => {
    const debtor = debtorsById.get(request.debtorId) ?? throwNotFound('debtor', request.debtorId);
    const openDebtCount = records.openDebtCount + index;
    const id = request.id ?? deriveRecordId(`debt/${index}`, context);
    return applyDebtCreation(
      { debtor, openDebtCount },
      { ...request, ...sharedValues, id },
      context,
    );
  });
  return mergeChanges([{ newDebtors, updatedDebtors }, ...debtChanges]);
}

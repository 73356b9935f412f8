import { isCreation, isDeletion, type QueuedWrite } from './writes';

/** Returns the ids of the records that `write` changes or refers to. */
export function getReferencedIds(write: QueuedWrite): string[] {
  if (write.type === 'createDebt' || write.type === 'updateDebt') {
    return [write.recordId, write.fields.debtorId].filter((id) => id !== undefined);
  }
  if (write.type === 'createReceiptDebts') {
    return write.debts.flatMap((debt) => [debt.id, debt.debtorId]);
  }
  return 'debtId' in write ? [write.recordId, write.debtId] : [write.recordId];
}

export function getCreatedIds(write: QueuedWrite): string[] {
  if (write.type === 'createReceiptDebts') {
    return write.debts.map((debt) => debt.id);
  }
  return isCreation(write) ? [write.recordId] : [];
}

export function getChangedIds(write: QueuedWrite): string[] {
  const isPayment = write.type === 'createPayment' || write.type === 'deletePayment';
  return [isPayment ? write.debtId : write.recordId, ...getCreatedIds(write)];
}

/**
 * Returns the writes of `queue` that must not overtake one of `prerequisites`: those that need a
 * record which it creates, and later changes to a record which it edits.
 */
export function findDependentWrites(
  queue: readonly QueuedWrite[],
  prerequisites: readonly QueuedWrite[],
): QueuedWrite[] {
  const missingIds = new Set<string>();
  const editedIds = new Set<string>();
  const dependentWrites: QueuedWrite[] = [];

  function isDependent(write: QueuedWrite): boolean {
    const followsEdit = getChangedIds(write).some((id) => editedIds.has(id)) && !isDeletion(write);
    return followsEdit || getReferencedIds(write).some((id) => missingIds.has(id));
  }

  function trackUnsentWrite(write: QueuedWrite): void {
    if (isCreation(write)) {
      getCreatedIds(write).forEach((id) => missingIds.add(id));
    } else if ('fields' in write && write.type !== 'updateUser') {
      editedIds.add(write.recordId);
    }
  }

  for (const write of queue) {
    if (prerequisites.includes(write)) {
      trackUnsentWrite(write);
    } else if (isDependent(write)) {
      trackUnsentWrite(write);
      dependentWrites.push(write);
    }
  }
  return dependentWrites;
}

/** Returns the writes that are void without `write`. Those behind an edit can still be sent. */
export function findOrphanedWrites(
  queue: readonly QueuedWrite[],
  write: QueuedWrite,
): QueuedWrite[] {
  return isCreation(write) ? findDependentWrites(queue, [write]) : [];
}

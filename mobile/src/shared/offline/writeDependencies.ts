import { isCreation, isDeletion, type QueuedWrite } from './writes';

/** Returns the ids of the records that `write` changes or refers to. */
export function getReferencedIds(write: QueuedWrite): string[] {
  const isDebtForm = write.type === 'createDebt' || write.type === 'updateDebt';
  return isDebtForm && write.fields.debtorId
    ? [write.recordId, write.fields.debtorId]
    : [write.recordId];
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
    const followsEdit = editedIds.has(write.recordId) && !isDeletion(write);
    return followsEdit || getReferencedIds(write).some((id) => missingIds.has(id));
  }

  function trackUnsentWrite(write: QueuedWrite): void {
    if (isCreation(write)) {
      missingIds.add(write.recordId);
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

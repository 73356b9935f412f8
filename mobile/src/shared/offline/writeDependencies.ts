import { isCreation, type QueuedWrite } from './writes';

function getReferencedIds(write: QueuedWrite): string[] {
  const isDebtForm = write.type === 'createDebt' || write.type === 'updateDebt';
  return isDebtForm && write.fields.debtorId
    ? [write.recordId, write.fields.debtorId]
    : [write.recordId];
}

/** Returns the writes of `queue` that need a record which one of `prerequisites` creates. */
export function findDependentWrites(
  queue: readonly QueuedWrite[],
  prerequisites: readonly QueuedWrite[],
): QueuedWrite[] {
  const missingIds = new Set(prerequisites.filter(isCreation).map((write) => write.recordId));
  const dependentWrites: QueuedWrite[] = [];

  for (const write of queue) {
    if (
      getReferencedIds(write).some((id) => missingIds.has(id)) &&
      !prerequisites.includes(write)
    ) {
      dependentWrites.push(write);
      if (isCreation(write)) {
        missingIds.add(write.recordId);
      }
    }
  }
  return dependentWrites;
}

import type { QueuedUpload, QueuedWrite } from './writes';
import {
  getChangedIds,
  getCreatedIds,
  getReferencedIds,
  getWriteType,
  isCreation,
  isDeletion,
} from '../writeTypes/writeTypes';

/**
 * Returns the writes of `queue` that must be sent after one of `prerequisites`: those that need a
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
    } else if (getWriteType(write).kind === 'edit') {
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

/** Returns the writes that need a record which `write` creates. */
export function findOrphanedWrites(
  queue: readonly QueuedWrite[],
  write: QueuedWrite,
): QueuedWrite[] {
  return isCreation(write) ? findDependentWrites(queue, [write]) : [];
}

/** Whether `write` deletes the attachment that `upload` creates, or its debt. */
export function cancelsUpload(write: QueuedWrite, upload: QueuedUpload): boolean {
  return isDeletion(write) && getReferencedIds(upload).includes(write.recordId);
}

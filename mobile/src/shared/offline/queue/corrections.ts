import { findDependentWrites } from './writeDependencies';
import type { QueuedWrite } from './writes';
import type { Account } from '../account/account';
import { getWrittenValues } from '../writeTypes/fieldValues';
import type { Correction } from '../writeTypes/WriteType';
import { getWriteType, isEdit } from '../writeTypes/writeTypes';

/** Lists the edits of the record of `write` that follow it in `queue`. */
export function findLaterEdits(queue: readonly QueuedWrite[], write: QueuedWrite): QueuedWrite[] {
  return findDependentWrites(queue, [write]).filter(
    (item) => item.recordId === write.recordId && isEdit(item),
  );
}

/** Returns `write` with the fields of its later edits, which its correction replaces too. */
function foldLaterEdits(queue: readonly QueuedWrite[], write: QueuedWrite): QueuedWrite {
  const laterEdits = findLaterEdits(queue, write);
  if (laterEdits.length === 0) {
    return write;
  }

  const fields = laterEdits.reduce(
    (values, edit) => ({ ...values, ...getWrittenValues(edit) }),
    getWrittenValues(write),
  );
  return { ...write, fields } as QueuedWrite;
}

/** Returns how `write` is corrected and the write that fills its form, or null if it has no form. */
export function findCorrection(
  queue: readonly QueuedWrite[],
  write: QueuedWrite,
  account: Account,
): (Correction & { draft: QueuedWrite }) | null {
  const foldedWrite = foldLaterEdits(queue, write);
  const correction = getWriteType(foldedWrite).getCorrection(foldedWrite, account);
  return (
    correction && { ...correction, draft: { ...foldedWrite, ...correction.draft } as QueuedWrite }
  );
}

import type { Instant } from '@dueleaf/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { cancelsUpload, findDependentWrites, findOrphanedWrites } from './writeDependencies';
import { isUpload, type QueuedWrite } from './writes';
import type { FailureCode } from '../../api/requestResult';
import { pullStored } from '../cache/recordsSlice';

/** A debt whose first reminder the server may be holding until this device releases it. */
export interface ReminderHold {
  debtId: string;
  ownerId: string;
  submittedAt: Instant;
  /** Whether the first email would have been sent at once, and not in the send window. */
  isImmediate: boolean;
}

export interface WriteQueueState {
  /** Oldest first. Writes of a signed-out account wait here for its next sign-in. */
  writes: QueuedWrite[];
  reminderHolds: ReminderHold[];
}

interface Submission {
  write: QueuedWrite;
  /** The refused write that `write` corrects. Its dependents move behind `write`. */
  replacedKey?: string;
  /** The dependents that `write` includes, which are removed. */
  foldedKeys?: string[];
}

const initialState: WriteQueueState = { writes: [], reminderHolds: [] };

function findWrite(queue: WriteQueueState, idempotencyKey: string): QueuedWrite | undefined {
  return queue.writes.find((write) => write.idempotencyKey === idempotencyKey);
}

function removeWrites(queue: WriteQueueState, removedWrites: QueuedWrite[]): void {
  queue.writes = queue.writes.filter((write) => !removedWrites.includes(write));
}

function removeHolds(queue: WriteQueueState, holds: ReminderHold[]): void {
  const debtIds = new Set(holds.map(({ debtId }) => debtId));
  queue.reminderHolds = queue.reminderHolds.filter(({ debtId }) => !debtIds.has(debtId));
}

export const writeQueueSlice = createSlice({
  name: 'writeQueue',
  initialState,
  reducers: {
    writeEnqueued(queue, action: PayloadAction<Submission>) {
      const { write, replacedKey, foldedKeys = [] } = action.payload;
      const replacedWrite = replacedKey ? findWrite(queue, replacedKey) : undefined;
      const dependents = replacedWrite ? findDependentWrites(queue.writes, [replacedWrite]) : [];
      if (replacedWrite) {
        removeWrites(queue, [replacedWrite, ...dependents]);
      }
      queue.writes.push(
        write,
        ...dependents.filter(({ idempotencyKey }) => !foldedKeys.includes(idempotencyKey)),
      );
    },

    /** Replaces the write with the same `idempotencyKey`, at its position. */
    writeRebased(queue, { payload: write }: PayloadAction<QueuedWrite>) {
      queue.writes = queue.writes.map((item) =>
        item.idempotencyKey === write.idempotencyKey ? write : item,
      );
    },
    writeAccepted(queue, { payload: idempotencyKey }: PayloadAction<string>) {
      const write = findWrite(queue, idempotencyKey);
      if (write) {
        write.status = 'accepted';
        removeWrites(
          queue,
          queue.writes.filter((item) => isUpload(item) && cancelsUpload(write, item)),
        );
      }
    },

    writeRefused(queue, action: PayloadAction<{ idempotencyKey: string; code: FailureCode }>) {
      const write = findWrite(queue, action.payload.idempotencyKey);
      if (write) {
        write.status = 'refused';
        write.refusalCode = action.payload.code;
      }
    },

    writeDiscarded(queue, { payload: idempotencyKey }: PayloadAction<string>) {
      const write = findWrite(queue, idempotencyKey);
      if (write) {
        removeWrites(queue, [write, ...findOrphanedWrites(queue.writes, write)]);
      }
    },

    remindersHeld(queue, { payload: holds }: PayloadAction<ReminderHold[]>) {
      // A held edit must not defer the email of a held creation.
      const immediateIds = new Set(
        [...queue.reminderHolds, ...holds]
          .filter(({ isImmediate }) => isImmediate)
          .map(({ debtId }) => debtId),
      );
      removeHolds(queue, holds);
      queue.reminderHolds.push(
        ...holds.map((hold) => ({ ...hold, isImmediate: immediateIds.has(hold.debtId) })),
      );
    },
    remindersReleased(queue, { payload: holds }: PayloadAction<ReminderHold[]>) {
      removeHolds(queue, holds);
    },
    ownerWritesDiscarded(queue, { payload: ownerId }: PayloadAction<string>) {
      queue.writes = queue.writes.filter((write) => write.ownerId !== ownerId);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(pullStored, (queue, action) => {
      const acceptedKeys = new Set(action.payload.acceptedKeys);
      if (acceptedKeys.size > 0) {
        queue.writes = queue.writes.filter((write) => !acceptedKeys.has(write.idempotencyKey));
      }
    });
  },
});

export const {
  writeEnqueued,
  writeRebased,
  remindersHeld,
  remindersReleased,
  writeAccepted,
  writeRefused,
  writeDiscarded,
  ownerWritesDiscarded,
} = writeQueueSlice.actions;

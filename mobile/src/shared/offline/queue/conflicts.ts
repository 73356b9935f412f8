import { listChangedFields, pickFields } from '@dueleaf/domain';
import isEqual from 'lodash.isequal';

import type { QueuedWrite, SubmittedWrite, Write } from './writes';
import type { Account } from '../account/account';
import {
  type FieldName,
  type FieldValues,
  getWrittenValues,
  listFieldNames,
} from '../writeTypes/fieldValues';
import { getWriteType, isCreation } from '../writeTypes/writeTypes';

/** `amountMinor` and `installmentPlan` depend on `currency`, so they are confirmed together. */
const MONEY_FIELDS: FieldName[] = ['amountMinor', 'currency', 'installmentPlan'];

/** The versions of a record that the lender compares after `record_changed`. */
export interface Conflict {
  /** As shown when the write was confirmed. */
  oldValues: FieldValues;
  newValues: FieldValues;
  /** The values that the write sets on that record. */
  ownValues: FieldValues;
  /** The fields of `expected` that now have another value. */
  changedFields: FieldName[];
}

function getExpectedValues(write: Write): FieldValues {
  return ('expected' in write ? { ...write.expected } : {}) as FieldValues;
}

/** Returns null if the record that `write.expected` describes does not exist. */
export function findConflict(write: SubmittedWrite, account: Account): Conflict | null {
  const newValues = getWriteType(write).getCurrentValues(write, account);
  if (!newValues) {
    return null;
  }

  const expectedValues = getExpectedValues(write);
  return {
    oldValues: { ...write.snapshot, ...expectedValues },
    newValues,
    ownValues: isCreation(write) ? {} : getWrittenValues(write),
    changedFields: listChangedFields(newValues, expectedValues),
  };
}

/** Whether the write sets a field that has changed, so that there are two values to choose from. */
export function hasCompetingValues({ changedFields, ownValues }: Conflict): boolean {
  return changedFields.some((name) => name in ownValues);
}

/** Whether `write` would combine its own amount or currency with one that it did not show. */
function hasUnconfirmedMoney(write: Write, { oldValues, newValues }: Conflict): boolean {
  const writtenValues = getWrittenValues(write);
  return (
    MONEY_FIELDS.some((name) => name in writtenValues) &&
    MONEY_FIELDS.some(
      (name) =>
        !(name in writtenValues) && name in oldValues && !isEqual(oldValues[name], newValues[name]),
    )
  );
}

/** Returns `write` expecting the current values, or null if it must go back to its form. */
export function rebaseWrite<Item extends SubmittedWrite>(
  write: Item,
  account: Account,
): Item | null {
  const conflict = findConflict(write, account);
  if (!conflict || hasUnconfirmedMoney(write, conflict)) {
    return null;
  }

  return {
    ...write,
    expected: pickFields(conflict.newValues, listFieldNames(getExpectedValues(write))),
    ...getWriteType<Write['type']>(write).getCurrentPreconditions?.(write, account),
  };
}

/** Returns the rebased `write` if each changed field already has the value that it sets. */
export function resolveEqualConflict<Item extends SubmittedWrite>(
  write: Item,
  account: Account,
): Item | null {
  const { changedFields = [], ownValues = {}, newValues = {} } = findConflict(write, account) ?? {};
  const areValuesEqual =
    changedFields.length > 0 &&
    changedFields.every((name) => isEqual(ownValues[name], newValues[name]));
  return areValuesEqual ? rebaseWrite(write, account) : null;
}

/** Returns the part of an edit that overwrites no newer value, or null if nothing is left. */
export function omitConflictingFields(edit: QueuedWrite, account: Account): QueuedWrite | null {
  const conflict = findConflict(edit, account);
  if (!conflict) {
    return null;
  }

  const { changedFields, ownValues } = conflict;
  const hasMoneyChanged =
    hasUnconfirmedMoney(edit, conflict) ||
    changedFields.some((name) => MONEY_FIELDS.includes(name));
  const omittedFields = hasMoneyChanged ? [...changedFields, ...MONEY_FIELDS] : changedFields;
  const remainingFields = listFieldNames(ownValues).filter((name) => !omittedFields.includes(name));
  if (remainingFields.length === 0) {
    return null;
  }

  return rebaseWrite(
    { ...edit, fields: pickFields(ownValues, remainingFields) } as QueuedWrite,
    account,
  );
}

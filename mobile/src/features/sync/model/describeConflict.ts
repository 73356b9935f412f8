import type { RuleContext } from '@dueleaf/domain';

import type { Account, AccountChanges } from '../../../shared/offline/account/account';
import { predictChanges } from '../../../shared/offline/account/applyWrites';
import { type Conflict, rebaseWrite } from '../../../shared/offline/queue/conflicts';
import type { QueuedWrite } from '../../../shared/offline/queue/writes';
import {
  type FormatContext,
  formatField,
  listVisibleFields,
  type VisibleFieldName,
} from '../../activity/model/formatFields';

export interface FieldComparison {
  name: VisibleFieldName;
  oldText: string;
  newText: string;
  /** Absent unless the write sets the field. */
  ownText?: string;
}

/** Compares texts, because an amount also differs when only its currency has changed. */
export function compareFields(
  { oldValues, newValues, ownValues }: Conflict,
  context: FormatContext,
): FieldComparison[] {
  return listVisibleFields(oldValues)
    .map((name) => ({
      name,
      oldText: formatField(name, oldValues, context),
      newText: formatField(name, newValues, context),
      ownText: name in ownValues ? formatField(name, ownValues, context) : undefined,
    }))
    .filter(({ oldText, newText }) => oldText !== newText);
}

/** Returns what confirming `write` again would store, or null if it cannot be confirmed as it is. */
export function predictConfirmation(
  write: QueuedWrite,
  account: Account,
  context: RuleContext,
): AccountChanges | null {
  const rebasedWrite = rebaseWrite(write, account);
  const prediction =
    rebasedWrite && predictChanges(account, rebasedWrite, { ...context, now: write.submittedAt });
  return prediction?.refusalCode ? null : prediction;
}

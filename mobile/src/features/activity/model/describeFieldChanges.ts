import type { AuditEvent } from '@dueleaf/domain';

import { type FormatContext, formatField, listVisibleFields } from './formatFields';
import type { FieldValues } from '../../../shared/offline/writeTypes/fieldValues';

export type FieldChanges = NonNullable<AuditEvent['fieldChanges']>;

/** The audit trail stores a change of debtor as `debtorName`, which is formatted like `name`. */
function getFieldValues(fieldChanges: FieldChanges, key: 'oldValue' | 'newValue'): FieldValues {
  return Object.fromEntries(
    fieldChanges.map((change) => [
      change.field === 'debtorName' ? 'name' : change.field,
      change[key],
    ]),
  );
}

/** Returns a line such as "Amount: €50.00 → €40.00" for each changed field. */
export function describeFieldChanges(fieldChanges: FieldChanges, context: FormatContext): string[] {
  const oldValues = getFieldValues(fieldChanges, 'oldValue');
  const newValues = getFieldValues(fieldChanges, 'newValue');

  return listVisibleFields(newValues).map((field) =>
    context.t('activity.fieldChange', {
      label: context.t(`sync.fields.${field === 'name' ? 'debtorId' : field}`),
      oldValue: formatField(field, oldValues, context),
      newValue: formatField(field, newValues, context),
    }),
  );
}

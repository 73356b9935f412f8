import type { QueuedWrite } from '../../../shared/offline/queue/writes';
import { getWriteType, isEdit } from '../../../shared/offline/writeTypes/writeTypes';
import {
  type FormatContext,
  formatField,
  listVisibleFields,
} from '../../activity/model/formatFields';

export interface FieldText {
  label: string;
  text: string;
}

/** Lists what the lender entered in `write`, with one group of fields for each record. */
export function describeContent(write: QueuedWrite, context: FormatContext): FieldText[][] {
  // In an edit, null clears a field. In any other write, it is a field that was left empty.
  return getWriteType(write)
    .getContent(write)
    .map((values) =>
      listVisibleFields(values)
        .filter((name) => values[name] !== null || isEdit(write))
        .map((name) => ({
          label: context.t(`sync.fields.${name}`),
          text: formatField(name, values, context),
        })),
    )
    .filter((fields) => fields.length > 0);
}

export function hasContent(write: QueuedWrite): boolean {
  return getWriteType(write)
    .getContent(write)
    .some((values) => listVisibleFields(values).length > 0);
}

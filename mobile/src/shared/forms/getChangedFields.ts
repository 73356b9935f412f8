import { pickFields } from '@dueleaf/domain';
import isEqual from 'lodash.isequal';

/** Returns the entries of `fields` that differ from `previousFields`. */
export function getChangedFields<Fields extends object>(
  fields: Fields,
  previousFields: NoInfer<Fields>,
): Partial<Fields> {
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => !isEqual(value, previousFields[name as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

/** Returns the values that `record` has for the keys of `changedFields`. */
export function getPreviousValues<Item extends object>(
  changedFields: Partial<NoInfer<Item>>,
  record: Item,
): Partial<Item> {
  return pickFields(record, Object.keys(changedFields) as (keyof Item)[]);
}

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

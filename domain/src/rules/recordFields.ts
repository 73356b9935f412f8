import isEqual from 'lodash.isequal';

/** Returns the names of the properties of `values` that differ from those of `record`. */
export function listChangedFields<Fields extends object>(
  record: Fields,
  values: Partial<Fields>,
): (keyof Fields & string)[] {
  const fields = Object.keys(values) as (keyof Fields & string)[];
  return fields.filter((field) => !isEqual(values[field], record[field]));
}

export function pickFields<Item, Field extends keyof Item>(
  record: Item,
  fields: readonly Field[],
): Pick<Item, Field> {
  return Object.fromEntries(fields.map((field) => [field, record[field]])) as Pick<Item, Field>;
}

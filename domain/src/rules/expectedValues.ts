import { z } from 'zod';

import { listChangedFields } from './recordFields';
import { ApiError } from '../api/ApiError';

const scalarSchema = z.union([z.string(), z.number(), z.boolean(), z.null()]);

/** A field's value as a response has it. It is compared, so no input rule applies to it. */
export const expectedValueSchema = z.union([
  scalarSchema,
  z.array(scalarSchema),
  z.record(z.string(), scalarSchema),
]);

/** The field values that a client showed when the lender confirmed a write. */
export type ExpectedValues<Item> = Partial<Record<keyof Item, unknown>>;

export function createExpectedSchema<Shape extends z.ZodRawShape>(
  recordSchema: z.ZodObject<Shape>,
): z.ZodOptional<z.ZodType<ExpectedValues<Shape>>> {
  const fieldSchema = z.enum(Object.keys(recordSchema.shape));
  const schema = z.partialRecord(fieldSchema, expectedValueSchema) as z.ZodType<
    ExpectedValues<Shape>
  >;
  return schema.optional().describe('The write is refused unless the record has these values');
}

/** Throws `record_changed` unless `record` has all of the `expected` values. */
export function checkExpectedValues<Item extends object>(
  record: Item,
  expected: ExpectedValues<Item> = {},
): void {
  const changedFields = listChangedFields<ExpectedValues<Item>>(record, expected);
  if (changedFields.length === 0) {
    return;
  }

  const fieldErrors = Object.fromEntries(
    changedFields.map((field) => [
      field,
      `${field} is ${JSON.stringify(record[field])}, expected ${JSON.stringify(expected[field])}`,
    ]),
  );
  throw new ApiError('record_changed', `The record has changed: ${changedFields.join(', ')}`, {
    fieldErrors,
  });
}

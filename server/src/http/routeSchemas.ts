import { idSchema } from '@dueleaf/domain';
import { z } from 'zod';

export const idParamsSchema = z.object({ id: idSchema });

export const noContentSchema = z.undefined().describe('No content');

/** A query parameter with one or more values, comma-separated or repeated. */
export function createListFilterSchema<Value>(valueSchema: z.ZodType<Value>): z.ZodType<Value[]> {
  return z.preprocess((values) => [...new Set(String(values).split(','))], z.array(valueSchema));
}

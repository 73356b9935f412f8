import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { exchangeRatesSchema, isCurrency } from '@dueleaf/domain';
import { z } from 'zod';

import type { RateSource } from '../services';

const BUNDLED_RATES_FILE = path.join(import.meta.dirname, '../../data/exchangeRates.json');

const rateSchema = z.coerce
  .string()
  .regex(/^(?=.*[1-9])\d+(\.\d+)?$/, 'must be a positive decimal');

const ratesFileSchema = exchangeRatesSchema.pick({ base: true, rateDate: true }).extend({
  rates: z
    .record(z.string(), rateSchema)
    .transform((rates) => Object.entries(rates).filter(([code]) => isCurrency(code)))
    .refine((entries) => entries.length > 0, 'must contain a supported currency')
    .transform((entries) => Object.fromEntries(entries)),
});

/** Reads `filePath` on every call, so that the operator can replace it without a restart. */
export function createFileRateSource(filePath = BUNDLED_RATES_FILE): RateSource {
  return {
    loadRates: async () => ratesFileSchema.parse(JSON.parse(await readFile(filePath, 'utf8'))),
  };
}

import { readFileSync } from 'node:fs';

import type { ImportAnswers } from '@dueleaf/domain';
import writeExcelFile from 'write-excel-file/node';

import type { ImportContext } from '../src/features/imports/importContext';
import { previewImport } from '../src/features/imports/previewImport';

export function readImportSample(fileName: string) {
  return readFileSync(new URL(`importSamples/${fileName}`, import.meta.url), 'utf8');
}

/** By default the lender is in Germany, and today is 2027-03-01. */
export function previewFile(
  content: string | Buffer,
  answers: ImportAnswers = {},
  overrides: Partial<ImportContext> = {},
) {
  return previewImport(Buffer.from(content), {
    answers,
    homeCurrency: 'EUR',
    regionCode: 'DE',
    today: '2027-03-01',
    ...overrides,
  });
}

export function createWorkbook(sheets: Record<string, (string | number | Date | null)[][]>) {
  return writeExcelFile(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data, dateFormat: 'dd/mm/yyyy' })),
  ).toBuffer();
}

import { ApiError, EMPTY_IMPORT_PREVIEW, type ImportPreview } from '@dueleaf/domain';

import { hasLegacyEncoding, readSheets } from './files/readSheets';
import type { Sheet } from './files/sheet';
import type { ImportContext } from './importContext';
import { previewSplitwise } from './splitwise/previewSplitwise';
import { findSplitwiseExport } from './splitwise/splitwiseExport';
import { findTable, isDataRow } from './table/findTable';
import { isPaymentExport, isSpliitExport } from './table/knownExports';
import { previewTable } from './table/previewTable';

function listImportableSheets(allSheets: Sheet[]): Sheet[] {
  const filledSheets = allSheets.filter((sheet) => findTable(sheet).dataRows.length > 0);
  if (filledSheets.length === 0) {
    throw new ApiError('import_empty', 'file has no data rows');
  }

  const sheets = filledSheets.filter((sheet) => !isPaymentExport(sheet));
  if (sheets.length === 0) {
    throw new ApiError('import_payments_export', 'file is an export of payments, expected debts');
  }
  return sheets;
}

/** Returns undefined if the lender has to choose. */
function selectSheet(sheets: Sheet[], sheetName: string | undefined): Sheet | undefined {
  if (sheetName !== undefined && sheets.length > 1) {
    return sheets.find(({ name }) => name === sheetName);
  }
  const sheetsWithAmounts = sheets.filter(({ rows }) => rows.some(isDataRow));
  return sheetsWithAmounts.length > 1 ? undefined : (sheetsWithAmounts[0] ?? sheets[0]);
}

function previewSheet(sheet: Sheet, context: ImportContext): Partial<ImportPreview> {
  if (isSpliitExport(sheet)) {
    const message = 'file is a Spliit export, whose cells do not sum to balances';
    throw new ApiError('import_spliit_export', message);
  }
  const splitwiseExport = findSplitwiseExport(sheet);
  return splitwiseExport
    ? previewSplitwise(splitwiseExport, context.answers)
    : previewTable(sheet, context);
}

/** Reads the debts in `file`. Throws an `ApiError` if the whole file is unusable. */
export async function previewImport(file: Buffer, context: ImportContext): Promise<ImportPreview> {
  const sheets = listImportableSheets(await readSheets(file));
  const sheetNames = sheets.flatMap(({ name }) => name ?? []);
  const preview = {
    ...EMPTY_IMPORT_PREVIEW,
    sheets: sheetNames,
    isEncodingGuessed: hasLegacyEncoding(file),
  };

  const sheet = selectSheet(sheets, context.answers.sheet);
  return sheet
    ? { ...preview, sheet: sheet.name, ...previewSheet(sheet, context) }
    : { ...preview, questions: [{ field: 'sheet', options: sheetNames }] };
}

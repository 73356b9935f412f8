import { isUtf8 } from 'node:buffer';

// Like `checkUnpackedSize`, this entry point reads the archive through its central directory.
import readExcelFile from 'read-excel-file/universal';

import { checkSheetSize, throwUnreadableWorkbook } from './fileLimits';
import { readTextRows } from './readTextRows';
import { type Cell, isFilledCell, type Sheet } from './sheet';

const ZIP_SIGNATURE = 'PK\x03\x04';

/** Spreadsheets show 15 significant digits. The remaining ones are floating-point error. */
const SIGNIFICANT_DIGIT_COUNT = 15;

export function isZipArchive(file: Buffer): boolean {
  return file.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
}

/** Such an encoding cannot be identified with certainty. UTF-16 text has NUL bytes. */
export function hasLegacyEncoding(file: Buffer): boolean {
  return !isZipArchive(file) && !isUtf8(file) && !file.includes(0);
}

type CellValue = string | number | boolean | Date | null;

function convertToCell(value: CellValue): Cell {
  if (typeof value === 'number') {
    return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  }
  if (value instanceof Date && !Number.isNaN(value.getTime())) {
    return value.toISOString().replace(/T.*/, '');
  }
  // PostgreSQL can store neither NUL nor an unpaired surrogate.
  return String(value ?? '')
    .replace(/[\0\p{Surrogate}]/gu, '')
    .trim();
}

function buildSheet(name: string | null, rowValues: CellValue[][]): Sheet {
  checkSheetSize(rowValues);

  const rows = rowValues
    .map((values, index) => ({ rowNumber: index + 1, cells: values.map(convertToCell) }))
    .filter(({ cells }) => cells.some(isFilledCell));
  return { name, rows };
}

/** The content determines the format. The file's name and declared type are ignored. */
export async function readSheets(file: Buffer): Promise<Sheet[]> {
  if (!isZipArchive(file)) {
    return [buildSheet(null, readTextRows(file))];
  }
  const sheets = await readExcelFile(file).catch(throwUnreadableWorkbook);
  return sheets.map(({ sheet, data }) => buildSheet(sheet, data));
}

import { ApiError, MAX_IMPORT_ROW_COUNT } from '@dueleaf/domain';
import yauzl from 'yauzl';

/** Unlike `MAX_IMPORT_ROW_COUNT`, it includes blank lines, paid debts and Splitwise's expenses. */
const MAX_LINE_COUNT = 20_000;
const MAX_COLUMN_COUNT = 200;
const MAX_UNPACKED_BYTES = 25 * 1024 * 1024;
const MAX_ARCHIVE_ENTRY_COUNT = 1000;

function throwTooManyLines(): never {
  throw new ApiError(
    'import_too_many_rows',
    `file has more than ${MAX_LINE_COUNT} lines, expected at most ${MAX_IMPORT_ROW_COUNT} rows`,
  );
}

/** Needs no decoding, so it refuses a long text file immediately. */
export function checkLineCount(file: Buffer): void {
  const lines = file.toString('latin1').split(/\r\n?|\n/, MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT) {
    throwTooManyLines();
  }
}

export function checkSheetSize(rows: unknown[][]): void {
  if (rows.length > MAX_LINE_COUNT) {
    throwTooManyLines();
  }
  if (rows.some((cells) => cells.length > MAX_COLUMN_COUNT)) {
    throw new ApiError('payload_too_large', `file has more than ${MAX_COLUMN_COUNT} columns`);
  }
}

export function checkRowCount(rowCount: number): void {
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    const message = `file has ${rowCount} rows, expected at most ${MAX_IMPORT_ROW_COUNT}`;
    throw new ApiError('import_too_many_rows', message);
  }
}

export function throwUnreadableWorkbook(cause: Error): never {
  const message = `file is not a readable .xlsx workbook: ${cause.message}`;
  throw new ApiError('unsupported_media_type', message, { cause });
}

/** Inflates the entries and discards their bytes, because a declared size can be false. */
async function exceedsUnpackedLimits(file: Buffer): Promise<boolean> {
  const archive = await yauzl.fromBufferPromise(file, { validateEntrySizes: false });
  if (archive.entryCount > MAX_ARCHIVE_ENTRY_COUNT) {
    return true;
  }

  let declaredBytes = 0;
  let inflatedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    declaredBytes += entry.uncompressedSize;
    if (declaredBytes > MAX_UNPACKED_BYTES) {
      return true;
    }
    for await (const chunk of await archive.openReadStreamPromise(entry)) {
      inflatedBytes += (chunk as Buffer).length;
      if (inflatedBytes > MAX_UNPACKED_BYTES) {
        return true;
      }
    }
  }
  return false;
}

export async function checkUnpackedSize(file: Buffer): Promise<void> {
  if (await exceedsUnpackedLimits(file).catch(throwUnreadableWorkbook)) {
    throw new ApiError(
      'payload_too_large',
      `file unpacks to more than ${MAX_UNPACKED_BYTES} bytes or ${MAX_ARCHIVE_ENTRY_COUNT} entries`,
    );
  }
}

import type { ReviewedRow } from '@dueleaf/domain';

import type { ImportWrite } from './importWrites';
import { getStoredByteCount } from '../../../shared/offline/cache/storedSize';

const ROW_COUNT_STEP = 100;

/** Covers the properties that the queue adds to a write, of which `subject` is the largest. */
const RESERVED_BYTE_COUNT = 5000;

/** Returns how many leading `rows` fit in `freeByteCount`: all, or a multiple of `ROW_COUNT_STEP`. */
export function countFittingRows(
  rows: readonly ReviewedRow[],
  buildWrite: (rows: readonly ReviewedRow[]) => ImportWrite,
  freeByteCount: number,
): number {
  function getByteCount(rowCount: number): number {
    return getStoredByteCount(buildWrite(rows.slice(0, rowCount))) + RESERVED_BYTE_COUNT;
  }

  let rowCount = rows.length;
  while (rowCount > 0 && getByteCount(rowCount) > freeByteCount) {
    rowCount = Math.floor((rowCount - 1) / ROW_COUNT_STEP) * ROW_COUNT_STEP;
  }
  return rowCount;
}

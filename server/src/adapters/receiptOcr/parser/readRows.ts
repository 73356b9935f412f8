import { getMedian } from '../statistics';
import { type AmountFormat, type AmountMatch, findAmounts, findDamagedAmount } from './findAmounts';
import type { BoxRow } from './groupRows';
import type { TextRow } from './rows';

/** The fraction of the distance from the left margin to the prices at which their column starts. */
const PRICE_COLUMN_START = 0.8;

/** Splits each row into its label and its amount. */
export function readRows(boxRows: readonly BoxRow[], format: AmountFormat): TextRow[] {
  const priceColumnX = findPriceColumnX(boxRows, format);

  return boxRows.map((boxRow) => {
    const text = getText(boxRow);
    const amounts = findAmounts(text, format);
    const match = amounts.at(-1) ?? findDamagedAmount(text, format);
    const isUncertain = amounts.length === 0;
    const isInPriceColumn = match !== undefined && getEndX(boxRow, match) >= priceColumnX;
    if (!match || (isUncertain && !isInPriceColumn)) {
      return { label: text, amount: null };
    }

    return {
      label: removeAmounts(text.slice(0, match.startIndex), amounts.slice(0, -1)),
      amount: {
        amountMinor: match.amountMinor,
        isUncertain,
        isInPriceColumn,
        hasOtherAmounts: amounts.length > 1,
      },
    };
  });
}

function findPriceColumnX(boxRows: readonly BoxRow[], format: AmountFormat): number {
  const extents = boxRows.flatMap((boxRow) => {
    const match = findAmounts(getText(boxRow), format).at(-1);
    const startX = Math.min(...boxRow.map(({ centerX, width }) => centerX - width / 2));
    return match ? [{ startX, endX: getEndX(boxRow, match) }] : [];
  });
  const marginX = getMedian(extents.map(({ startX }) => startX));
  const priceEndX = getMedian(extents.map(({ endX }) => endX));
  return marginX + (priceEndX - marginX) * PRICE_COLUMN_START;
}

function getText(boxRow: BoxRow): string {
  return boxRow.map(({ text }) => text).join(' ');
}

/** Estimates where `match` ends, assuming that the characters of a box are equally wide. */
function getEndX(boxRow: BoxRow, match: AmountMatch): number {
  let characterCount = match.endIndex;
  for (const { text, centerX, width } of boxRow) {
    if (characterCount <= text.length) {
      return centerX + width * (characterCount / text.length - 0.5);
    }
    characterCount -= text.length + 1;
  }
  throw new RangeError(`endIndex ${match.endIndex} is beyond the text of boxRow`);
}

function removeAmounts(text: string, amounts: readonly AmountMatch[]): string {
  return amounts
    .reduceRight(
      (rest, { startIndex, endIndex }) => rest.slice(0, startIndex) + rest.slice(endIndex),
      text,
    )
    .trim();
}

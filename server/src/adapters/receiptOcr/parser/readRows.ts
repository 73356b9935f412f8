import { getMedian } from '../statistics';
import { type AmountFormat, type AmountMatch, findAmounts, findDamagedAmount } from './findAmounts';
import type { BoxRow } from './groupRows';
import { KEYWORDS } from './keywords';
import { containsName, matchesKeywords } from './matchKeywords';
import type { TextRow } from './rows';

/** Where the price column starts, as a fraction of the distance from the margin to its end. */
const PRICE_COLUMN_START = 0.8;

/** Splits each row into its label and its amount. */
export function readRows(boxRows: readonly BoxRow[], format: AmountFormat): TextRow[] {
  const priceColumnX = findPriceColumnX(boxRows, format);
  return boxRows.flatMap((boxRow) => readRow(boxRow, format, priceColumnX));
}

function readRow(boxRow: BoxRow, format: AmountFormat, priceColumnX: number): TextRow[] {
  const text = getText(boxRow);
  const amounts = findAmounts(text, format);
  const isUncertain = amounts.length === 0;
  const matches = isUncertain ? findDamagedAmount(text, format) : amounts;

  const fields = matches.map((match, index) => ({
    label: text.slice(matches[index - 1]?.endIndex, match.startIndex).trim(),
    amount: {
      amountMinor: match.amountMinor,
      isUncertain,
      isInPriceColumn: getEndX(boxRow, match) >= priceColumnX,
      hasOtherAmounts: matches.length > 1,
    },
  }));
  const labels = fields.map(({ label }) => label);
  const amount = fields.at(-1)?.amount;

  if (!amount || (isUncertain && !amount.isInPriceColumn)) {
    return [{ label: text, amount: null }];
  }
  return areSummaryLabels(labels) ? fields : [{ label: labels.join(' ').trim(), amount }];
}

/** Whether a line holds several rows of the summary, as in `Tax 1.60 Total 21.60`. */
function areSummaryLabels(labels: string[]): boolean {
  const [firstLabel = ''] = labels;
  return (
    labels.length > 1 &&
    labels.every(containsName) &&
    [KEYWORDS.total, KEYWORDS.tax].some((keywords) => matchesKeywords(firstLabel, keywords))
  );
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

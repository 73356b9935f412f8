import { getMedian } from '../statistics';
import {
  type AmountFormat,
  type AmountMatch,
  findAmounts,
  findMalformedAmount,
} from './findAmounts';
import type { BoxRow } from './groupRows';
import { KEYWORDS } from './keywords';
import { containsName, matchesKeywords } from './matchKeywords';
import type { TextRow } from './rows';

/** The start of the price column, as a fraction of the distance from `marginX` to `priceEndX`. */
const PRICE_COLUMN_START_RATIO = 0.8;

/** Splits each row into its label and its amount. */
export function parseTextRows(boxRows: readonly BoxRow[], format: AmountFormat): TextRow[] {
  const priceColumnX = findPriceColumnX(boxRows, format);
  const boxHeight = getMedian(boxRows.flat().map(({ height }) => height));
  return boxRows.flatMap((boxRow) =>
    parseFields(boxRow, format, priceColumnX).map((field) => ({
      ...field,
      indent: getStartX(boxRow) / boxHeight,
    })),
  );
}

function parseFields(
  boxRow: BoxRow,
  format: AmountFormat,
  priceColumnX: number,
): Omit<TextRow, 'indent'>[] {
  const text = getText(boxRow);
  const amounts = findAmounts(text, format);
  const isMalformed = amounts.length === 0;
  const matches = isMalformed ? findMalformedAmount(text, format) : amounts;

  const fields = matches.map((match, index) => ({
    label: text.slice(matches[index - 1]?.endIndex, match.startIndex).trim(),
    amount: {
      amountMinor: match.amountMinor,
      isMalformed,
      isInPriceColumn: getEndX(boxRow, match) >= priceColumnX,
      hasOtherAmounts: matches.length > 1,
    },
  }));
  const labels = fields.map(({ label }) => label);
  const amount = fields.at(-1)?.amount;

  if (!amount || (isMalformed && !amount.isInPriceColumn)) {
    return [{ label: text, amount: null }];
  }
  return areSummaryLabels(labels) ? fields : [{ label: labels.join(' ').trim(), amount }];
}

/**
 * Returns true if `labels` belong to several summary fields on one line: `Tax 1.60 Total 21.60`.
 */
function areSummaryLabels(labels: string[]): boolean {
  const [firstLabel = ''] = labels;
  return (
    labels.length > 1 &&
    labels.every(containsName) &&
    !matchesKeywords(firstLabel, KEYWORDS.inclusionQualifier) &&
    [KEYWORDS.total, KEYWORDS.tax].some((keywords) => matchesKeywords(firstLabel, keywords))
  );
}

function findPriceColumnX(boxRows: readonly BoxRow[], format: AmountFormat): number {
  const extents = boxRows.flatMap((boxRow) => {
    const match = findAmounts(getText(boxRow), format).at(-1);
    return match ? [{ startX: getStartX(boxRow), endX: getEndX(boxRow, match) }] : [];
  });
  const marginX = getMedian(extents.map(({ startX }) => startX));
  const priceEndX = getMedian(extents.map(({ endX }) => endX));
  return marginX + (priceEndX - marginX) * PRICE_COLUMN_START_RATIO;
}

function getText(boxRow: BoxRow): string {
  return boxRow.map(({ text }) => text).join(' ');
}

function getStartX(boxRow: BoxRow): number {
  return Math.min(...boxRow.map(({ centerX, width }) => centerX - width / 2));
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
  throw new RangeError(
    `endIndex ${match.endIndex} exceeds the text length of boxRow, ${getText(boxRow).length}`,
  );
}

import { KEYWORDS } from './keywords';
import { matchesKeywords } from './matchKeywords';
import { type AmountRow, hasKind, isCharge, isSum, type TextRow } from './rows';

/** An itemized receipt often has one such row, the name of the card. */
const MIN_KEYWORD_ROW_COUNT = 2;

/** Returns the only amount of a card terminal slip, or null if `textRows` are not such a slip. */
export function findCardSlipTotal(
  textRows: readonly TextRow[],
  amountRows: readonly AmountRow[],
): number | null {
  // A malformed sum or charge may be handwritten. Other malformed amounts are reference numbers.
  const rows = amountRows.filter((row) => !row.isMalformed || isSum(row) || isCharge(row));
  const [firstRow] = rows;
  if (
    !firstRow ||
    firstRow.isMalformed ||
    !hasKind(firstRow, 'item', 'subtotal', 'total', 'tendered')
  ) {
    return null;
  }

  const hasOneAmount = rows.every(({ amountMinor }) => amountMinor === firstRow.amountMinor);
  const keywordRows = textRows.filter(({ label }) => matchesKeywords(label, KEYWORDS.cardSlip));
  const isFollowedByTax = matchesKeywords(
    textRows[firstRow.rowIndex + 1]?.label ?? '',
    KEYWORDS.tax,
  );
  const isCardSlip =
    hasOneAmount && keywordRows.length >= MIN_KEYWORD_ROW_COUNT && !isFollowedByTax;
  return isCardSlip ? firstRow.amountMinor : null;
}

import {
  type Currency,
  getMaxAmountMinor,
  getMinorDigits,
  MAX_RECEIPT_ITEM_COUNT,
} from '@dueleaf/domain';

import type { RecognizedReceipt } from '../../../services';
import type { TextBox } from '../textBox';
import { classifyRows } from './classifyRows';
import { cleanLabel } from './cleanLabel';
import { correctKinds } from './correctKinds';
import { getAmountFormats } from './findAmounts';
import { findItems } from './findItems';
import { findTotal } from './findTotal';
import { groupRows } from './groupRows';
import { joinWrappedRows } from './joinWrappedRows';
import { readRows } from './readRows';
import { repairNumbers } from './repairNumbers';
import type { AmountRow, TextRow } from './rows';
import { splitSections } from './splitSections';

type ParseResult = {
  receipt: RecognizedReceipt;
  /** Arithmetic confirms both the items and the total. */
  isConfirmed: boolean;
  /** Ranks results for the same receipt. */
  score: number;
};

const MIN_CONFIDENCE = 0.5;
const CONFIRMED_ITEMS_SCORE = 3;
/** On curled paper, the prices may lie this many box heights above or below their labels. */
const PRICE_OFFSETS = [0, -0.5, 0.5];

/** Parses the boxes in each possible layout and number format, and keeps the result that adds up. */
export function parseReceipt(textBoxes: readonly TextBox[], currency: Currency): RecognizedReceipt {
  const boxes = textBoxes
    .filter(({ confidence }) => confidence >= MIN_CONFIDENCE)
    .map((box) => ({ ...box, text: repairNumbers(box.text) }));
  const texts = boxes.map(({ text }) => text);
  const layouts = PRICE_OFFSETS.map((offset) => groupRows(boxes, offset));

  const results = getAmountFormats(texts, getMinorDigits(currency)).map((format) =>
    selectBestResult(layouts.map((boxRows) => parseRows(readRows(boxRows, format), currency))),
  );
  // Only arithmetic can justify a format other than the most likely one.
  const candidates = results.filter((result, index) => index === 0 || result.isConfirmed);
  return selectBestResult(candidates).receipt;
}

/** Prefers the earlier of two results with equal scores. */
function selectBestResult(results: readonly ParseResult[]): ParseResult {
  return results.reduce((best, result) => (result.score > best.score ? result : best));
}

function parseRows(textRows: readonly TextRow[], currency: Currency): ParseResult {
  const rows = correctKinds(classifyRows(joinWrappedRows(textRows)));
  const sections = splitSections(rows);
  const total = findTotal(sections);
  const items = findItems(sections, total.amountMinor);

  const itemScore = items.isConfirmed ? CONFIRMED_ITEMS_SCORE : 0;
  return {
    receipt: createReceipt(items.rows, total.amountMinor, getMaxAmountMinor(currency)),
    isConfirmed: total.isConfirmed && items.isConfirmed,
    score: total.score + itemScore - textRows.filter(isLonePrice).length,
  };
}

/** A price with nothing else in its row suggests that the rows are misaligned. */
function isLonePrice({ label, amount }: TextRow): boolean {
  return label === '' && amount !== null && !amount.isUncertain && !amount.hasOtherAmounts;
}

function createReceipt(
  itemRows: AmountRow[],
  totalMinor: number | null,
  maxAmountMinor: number,
): RecognizedReceipt {
  return {
    items: itemRows
      .filter(({ amountMinor }) => Math.abs(amountMinor) <= maxAmountMinor)
      .slice(0, MAX_RECEIPT_ITEM_COUNT)
      .map(({ label, amountMinor }, index) => ({
        label: cleanLabel(label) || `#${index + 1}`,
        amountMinor,
      })),
    totalMinor: totalMinor !== null && totalMinor <= maxAmountMinor ? totalMinor : null,
  };
}

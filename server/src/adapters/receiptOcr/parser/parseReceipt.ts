import { type Currency, getMaxAmountMinor, MAX_RECEIPT_ITEM_COUNT } from '@dueleaf/domain';

import { classifyRows } from './classifyRows';
import { correctKinds } from './correctKinds';
import { removeAmbiguousCode } from './currencyCodes';
import { type AmountFormat, getAmountFormats } from './findAmounts';
import { findCardSlipTotal } from './findCardSlipTotal';
import { findCharges } from './findCharges';
import { findItems } from './findItems';
import { findTotal } from './findTotal';
import { type BoxRow, groupRows } from './groupRows';
import { joinItemNames } from './joinItemNames';
import { joinWrappedRows } from './joinWrappedRows';
import { parseTextRows } from './parseTextRows';
import { repairNumbers } from './repairNumbers';
import type { AmountRow, TextRow } from './rows';
import { splitSections } from './splitSections';
import type { RecognizedReceipt } from '../../../services';
import type { TextBox } from '../textBox';

type ParseResult = {
  receipt: RecognizedReceipt;
  /** True if both `findTotal` and `findItems` returned `isConfirmed`. */
  isConfirmed: boolean;
  /** Comparable only between results for the same receipt. Higher is better. */
  score: number;
};

const MIN_CONFIDENCE = 0.5;
const CONFIRMED_ITEMS_SCORE = 3;
/** Vertical offsets of the prices from their labels, in box heights, as caused by curled paper. */
const PRICE_OFFSETS = [0, -0.5, 0.5];

/**
 * Parses `textBoxes` with each row layout and amount format, and returns the highest-scoring
 * result.
 */
export function parseReceipt(textBoxes: readonly TextBox[], currency: Currency): RecognizedReceipt {
  const boxes = textBoxes
    .filter(({ confidence }) => confidence >= MIN_CONFIDENCE)
    .map((box) => ({ ...box, text: repairNumbers(removeAmbiguousCode(box.text, currency)) }));
  const texts = boxes.map(({ text }) => text);
  const layouts = PRICE_OFFSETS.map((offset) => groupRows(boxes, offset));

  const results = getAmountFormats(texts, currency).map((format) =>
    selectBestResult(layouts.map((boxRows) => parseLayout(boxRows, format, currency))),
  );
  // A format other than the most likely one (index 0) is a candidate only if `isConfirmed`.
  const candidates = results.filter((result, index) => index === 0 || result.isConfirmed);
  return selectBestResult(candidates).receipt;
}

/** Prefers the earlier of two results with equal scores. */
function selectBestResult(results: readonly ParseResult[]): ParseResult {
  return results.reduce((best, result) => (result.score > best.score ? result : best));
}

function parseLayout(
  boxRows: readonly BoxRow[],
  format: AmountFormat,
  currency: Currency,
): ParseResult {
  const textRows = parseTextRows(boxRows, format);
  const joinedRows = joinWrappedRows(textRows);
  const rows = correctKinds(classifyRows(joinedRows));
  const sections = splitSections(rows);
  const total = findTotal(sections);
  const items = findItems(sections, total.amountMinor);

  // With `allowsIntegerAmounts`, a slip's only amount could be a reference number.
  const slipTotalMinor =
    total.amountMinor === null && !format.allowsIntegerAmounts
      ? findCardSlipTotal(joinedRows, rows)
      : null;
  const itemRows = slipTotalMinor === null ? joinItemNames(items.rows, joinedRows) : [];

  const totalMinor = total.amountMinor ?? slipTotalMinor;
  const receipt = createReceipt(itemRows, totalMinor, getMaxAmountMinor(currency));

  const itemScore = items.isConfirmed ? CONFIRMED_ITEMS_SCORE : 0;
  return {
    receipt: { ...receipt, chargesMinor: findCharges(sections, itemRows, receipt.totalMinor) },
    isConfirmed: total.isConfirmed && items.isConfirmed,
    score: total.score + itemScore - textRows.filter(isUnlabelledPrice).length,
  };
}

/** A price with an empty `label` indicates misaligned rows, so each one lowers `score` by 1. */
function isUnlabelledPrice({ label, amount }: TextRow): boolean {
  return label === '' && amount !== null && !amount.isMalformed && !amount.hasOtherAmounts;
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
        label: label || `#${index + 1}`,
        amountMinor,
      })),
    totalMinor: totalMinor !== null && totalMinor <= maxAmountMinor ? totalMinor : null,
  };
}

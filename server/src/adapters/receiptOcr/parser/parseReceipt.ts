import { type Currency, getMaxAmountMinor, getMinorDigits } from '@dueleaf/domain';

import type { ParsedReceipt } from '../parsedReceipt';
import type { TextBox } from '../textBox';
import { classifyRows } from './classifyRows';
import { cleanLabel } from './cleanLabel';
import { findAmounts, repairNumbers } from './findAmounts';
import { findItems } from './findItems';
import { findTotal } from './findTotal';
import { groupRows } from './groupRows';
import { joinWrappedRows } from './joinWrappedRows';
import { readRows } from './readRows';

const MIN_CONFIDENCE = 0.5;
const MAX_ITEM_COUNT = 200;

export function parseReceipt(textBoxes: readonly TextBox[], currency: Currency): ParsedReceipt {
  const boxes = textBoxes
    .filter(({ confidence }) => confidence >= MIN_CONFIDENCE)
    .map((box) => ({ ...box, text: repairNumbers(box.text) }));
  const minorDigits = getMinorDigits(currency);
  const hasDecimals =
    minorDigits > 0 &&
    boxes.some(({ text }) => findAmounts(text, { minorDigits, hasDecimals: true }).length > 0);

  const textRows = joinWrappedRows(readRows(groupRows(boxes), { minorDigits, hasDecimals }));
  const rows = classifyRows(textRows).filter(
    ({ amountMinor }) => Math.abs(amountMinor) <= getMaxAmountMinor(currency),
  );
  const total = findTotal(rows);
  return {
    items: findItems(rows, total)
      .rows.slice(0, MAX_ITEM_COUNT)
      .map(({ label, amountMinor }, index) => ({
        label: cleanLabel(label) || `#${index + 1}`,
        amountMinor,
      })),
    totalMinor: total?.amountMinor ?? null,
  };
}

import { parseReceipt } from '../parseReceipt';
import { createTextBoxes } from './createTextBoxes';

export function parseTotal(lines: readonly string[]) {
  return parseReceipt(createTextBoxes(lines), 'USD').totalMinor;
}

/** Returns each item as `label: amountMinor`. */
export function parseItems(lines: readonly string[]) {
  const { items } = parseReceipt(createTextBoxes(lines), 'USD');
  return items.map(({ label, amountMinor }) => `${label}: ${amountMinor}`);
}

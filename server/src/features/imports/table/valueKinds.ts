import { listMarkerCurrencies } from '@dueleaf/domain';

import { type Cell, formatSample } from '../files/sheet';
import { splitAmountCell } from '../values/amounts';
import { parseDate } from '../values/dates';

const VALUE_KINDS = ['email', 'date', 'phone', 'amount', 'currency', 'text'] as const;
export type ValueKind = (typeof VALUE_KINDS)[number];

/** A number with a calling code, a trunk prefix, an area code in parentheses, or hyphens. */
const PHONE_PATTERN = /^'?(?=[+0]|\(\d+\).|\d+-)[+\d(][\d\s()./-]{6,}\d$/;

/** Requires a symbol or upper case, because names such as Bob are also currency codes. */
const CURRENCY_PATTERN = /^[A-Z]{3}$|\p{Sc}/u;

export function getValueKind(cell: Cell): ValueKind {
  const text = formatSample(cell);
  if (typeof cell === 'number' || /^[1-9]\d*$/.test(text)) {
    return 'amount';
  }
  if (/\S@\S+\.\S/.test(text)) {
    return 'email';
  }
  if (parseDate(text)) {
    return 'date';
  }
  if (PHONE_PATTERN.test(text)) {
    return 'phone';
  }
  if (splitAmountCell(text)) {
    return 'amount';
  }
  return CURRENCY_PATTERN.test(text) && listMarkerCurrencies(text).length > 0 ? 'currency' : 'text';
}

/** Returns the kind of at least half of `cells`, if there is one. */
export function findColumnKind(cells: Cell[]): ValueKind | undefined {
  const kinds = cells.map(getValueKind);
  const minCount = Math.max(1, kinds.length / 2);
  return VALUE_KINDS.find((kind) => kinds.filter((other) => other === kind).length >= minCount);
}

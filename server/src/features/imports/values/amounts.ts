import {
  DECIMAL_SEPARATORS,
  type DecimalSeparator,
  listMarkerCurrencies,
  normalizeAmountText,
} from '@dueleaf/domain';

import type { Cell } from '../files/sheet';

interface AmountParts {
  /** The digits with their separators. */
  numberText: string;
  isNegative: boolean;
  /** The currency symbols, codes or names before and after the number. */
  markers: string[];
}

const MAX_AMOUNT_LENGTH = 64;

/** The point in `$.50` belongs to the number, unlike the one in `Rs.50`. */
const AMOUNT_PATTERN = /^(\D*?)((?:(?<!\p{L})[.,])?\d(?:[\d.,'’ ]*\d)?)(\D*)$/u;

/** The suffix of `50,-` and `50/-`, which both mean 50.00. */
const WHOLE_AMOUNT_SUFFIX_PATTERN = /^[.,/][-–=]+/;

/** A minus sign, or the parentheses of the accounting format. */
const NEGATIVE_SIGN_PATTERN = /[-−–()]/g;

/** Returns null unless `cell` is a number, with or without a known currency. */
export function splitAmountCell(cell: Cell): AmountParts | null {
  const text = normalizeAmountText(String(cell)).replace(/^'/, '');
  const match = text.length <= MAX_AMOUNT_LENGTH ? AMOUNT_PATTERN.exec(text) : null;
  const [, prefix = '', numberText, suffix = ''] = match ?? [];
  if (!numberText) {
    return null;
  }

  const affixes = [prefix, suffix.replace(WHOLE_AMOUNT_SUFFIX_PATTERN, '')];
  const isNegative = affixes.some((affix) => affix.match(NEGATIVE_SIGN_PATTERN));
  const markers = affixes
    .map((affix) => affix.replace(NEGATIVE_SIGN_PATTERN, '').replace(/^\+/, '').trim())
    .filter((marker) => marker !== '');
  const areMarkersKnown = markers.every((marker) => listMarkerCurrencies(marker).length > 0);
  return areMarkersKnown ? { numberText, isNegative, markers } : null;
}

/** Lists the decimal separators that `cell` allows. The list is empty if they have no effect. */
export function listDecimalSeparators(cell: Cell): DecimalSeparator[] {
  const numberText = typeof cell === 'string' ? (splitAmountCell(cell)?.numberText ?? '') : '';
  const separators = numberText.match(/[.,]/g) ?? [];
  if (separators.length === 0) {
    return [];
  }
  if (/^(?!0)\d{1,3}[.,]\d{3}$/u.test(numberText)) {
    return [...DECIMAL_SEPARATORS];
  }

  const lastSeparator = separators.at(-1);
  const isGrouping = separators.at(-2) === lastSeparator;
  return DECIMAL_SEPARATORS.filter((separator) =>
    isGrouping ? separator !== lastSeparator : separator === lastSeparator,
  );
}

/** `fileSeparator` applies unless `cell` allows only one separator. */
export function getCellDecimalSeparator(
  cell: Cell,
  fileSeparator: DecimalSeparator = '.',
): DecimalSeparator {
  const [separator = '.', otherSeparator] = listDecimalSeparators(cell);
  return otherSeparator ? fileSeparator : separator;
}

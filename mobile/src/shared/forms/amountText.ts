import {
  type AmountError,
  type Currency,
  formatDecimalAmount,
  getDecimalSeparator,
} from '@dueleaf/domain';
import type { TFunction } from 'i18next';
import { formatWithMask, type MaskArray } from 'react-native-mask-input';

/** A thin space, which cannot be mistaken for a decimal separator in any locale. */
const GROUP_SEPARATOR = '\u2009';

/**
 * Returns a mask that groups the leading digits of `text` in threes and preserves every other
 * character, so that `parseAmount` validates the complete input.
 */
export function createAmountMask(text = ''): MaskArray {
  const characters = text.replaceAll(GROUP_SEPARATOR, '');
  const digitCount = characters.search(/^0|\D|$/);

  return characters.split('').flatMap((_character, index) => {
    const startsGroup = index > 0 && index < digitCount && (digitCount - index) % 3 === 0;
    return startsGroup ? [GROUP_SEPARATOR, /\d/] : [/[^\u2009]/];
  });
}

/** Formats a stored amount as the text of an amount field. */
export function formatAmountText(amountMinor: number, currency: Currency, locale: string): string {
  const text = formatDecimalAmount(amountMinor, currency).replace('.', getDecimalSeparator(locale));
  return formatWithMask({ text, mask: createAmountMask }).masked;
}

/**
 * Like `formatAmountText`, but returns '' if `amountMinor` is 0, so that the placeholder is shown.
 */
export function formatInitialAmountText(
  amountMinor: number,
  currency: Currency,
  locale: string,
): string {
  return amountMinor > 0 ? formatAmountText(amountMinor, currency, locale) : '';
}

export function formatAmountError(error: AmountError, currency: Currency, t: TFunction): string {
  return error.reason === 'currency_mismatch'
    ? t('money.amountErrors.currency_mismatch', { typedCurrency: error.typedCurrency, currency })
    : t(`money.amountErrors.${error.reason}`);
}

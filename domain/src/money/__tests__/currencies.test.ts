import isoList from 'currency-codes';
import { expect, it } from 'vitest';

import { CURRENCIES, getMinorDigits, isCurrency } from '../currencies';

it('differs from the minor digits of the ISO list of June 2024 only by a newer currency', () => {
  const differingCodes = CURRENCIES.filter(
    (currency) => getMinorDigits(currency) !== isoList.code(currency)?.digits,
  );

  expect(differingCodes).toEqual(['XCG']);
});

it.each(['AED', 'NGN', 'UZS', 'ZWG'])('includes %s', (code) => {
  expect(isCurrency(code)).toBe(true);
});

it.each(['ANG', 'BGN', 'CUC', 'XAU', 'CLF', 'XXX'])('excludes %s', (code) => {
  expect(isCurrency(code)).toBe(false);
});

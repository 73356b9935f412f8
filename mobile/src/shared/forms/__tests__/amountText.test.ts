import { formatWithMask } from 'react-native-mask-input';

import { createAmountMask, formatAmountText } from '../amountText';

describe('createAmountMask', () => {
  it.each([
    ['1250', '1\u2009250'],
    ['1234567,8', '1\u2009234\u2009567,8'],
    ['1\u200925', '125'],
    ['12,45', '12,45'],
    ['1250.125', '1\u2009250.125'],
    ['2.340,75 €', '2.340,75 €'],
    ['-5k', '-5k'],
    ['£120', '£120'],
    ['50 USD', '50 USD'],
  ])('formats %j as %j', (text, expected) => {
    expect(formatWithMask({ text, mask: createAmountMask }).masked).toBe(expected);
  });
});

describe('formatAmountText', () => {
  it('uses the decimal separator of the locale', () => {
    expect(formatAmountText(125050, 'EUR', 'de-DE')).toBe('1\u2009250,50');
  });
});

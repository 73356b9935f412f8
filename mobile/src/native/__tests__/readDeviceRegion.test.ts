import { getCalendars, getLocales } from 'expo-localization';

import { formatAmountText } from '../../shared/forms/amountText';
import { getInputLocale } from '../../shared/i18n/getInputLocale';
import { readDeviceRegion } from '../readDeviceRegion';

jest.mock('expo-localization');

it.each([
  ['de-DE-u-mu-celsius', 'de-DE'],
  ['zh-Hans-CN', 'zh-Hans-CN'],
])('reads the language tag %s as %s', (languageTag, expectedTag) => {
  getLocales.mockReturnValue([{ languageTag }]);
  getCalendars.mockReturnValue([{}]);

  expect(readDeviceRegion().languageTag).toBe(expectedTag);
});

it.each([
  ['en-US', ',', '12,50'],
  ['de-DE', '.', '12.50'],
  ['de-DE', null, '12,50'],
  ['ar-EG', '٫', '12.50'],
])(
  'on a %s device with the separator %p, writes an amount as %s',
  (languageTag, decimalSeparator, expectedText) => {
    getLocales.mockReturnValue([{ languageTag, decimalSeparator }]);
    getCalendars.mockReturnValue([{}]);

    expect(formatAmountText(1250, 'EUR', getInputLocale(readDeviceRegion()))).toBe(expectedText);
  },
);

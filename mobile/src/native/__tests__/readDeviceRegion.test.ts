import { getCalendars, getLocales } from 'expo-localization';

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

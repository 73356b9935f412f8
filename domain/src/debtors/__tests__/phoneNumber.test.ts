import { describe, expect, it } from 'vitest';

import { normalizePhoneNumber } from '../phoneNumber';

describe('normalizePhoneNumber', () => {
  it.each([
    ['020 7946 0123', 'GB', '+442079460123'],
    ['+44 (0)20 7946 0123', 'US', '+442079460123'],
    ['0044 20 7946 0123', 'DE', '+442079460123'],
    ['\u202A(202) 555\u20110123\u202C', 'US', '+12025550123'],
    ['+15555550123', null, '+15555550123'],
  ])('converts %j in region %s to %s', (text, regionCode, expected) => {
    expect(normalizePhoneNumber(text, regionCode)).toBe(expected);
  });

  it.each([
    ['12', 'GB'],
    ['call me', 'GB'],
    ['020 7946 0123', null],
  ])('returns null for %j in region %s', (text, regionCode) => {
    expect(normalizePhoneNumber(text, regionCode)).toBeNull();
  });
});

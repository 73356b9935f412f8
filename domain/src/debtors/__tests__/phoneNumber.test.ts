import { describe, expect, it } from 'vitest';

import {
  addTrunkPrefix,
  findPhoneNumberError,
  normalizePhoneNumber,
  removeTrunkPrefix,
} from '../phoneNumber';

describe('normalizePhoneNumber', () => {
  it.each([
    ['020 7946 0123', 'GB', '+442079460123'],
    ['+44 (0)20 7946 0123', 'US', '+442079460123'],
    ['0044 20 7946 0123', 'DE', '+442079460123'],
    ['\u202A(202) 555\u20110123\u202C', 'US', '+12025550123'],
    ['+52 1 55 5555 0142', 'US', '+525555550142'],
    ['044 55 5555 0142', 'MX', '+525555550142'],
    ['९८७६५ ४३२१०', 'IN', '+919876543210'],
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

it.each([
  ['112', 'GB', 'TOO_SHORT'],
  ['020 7946 0123 45678', 'GB', 'TOO_LONG'],
  ['020 7946 0123', null, 'INVALID_COUNTRY'],
  ['call me', 'GB', 'NOT_A_NUMBER'],
  ['+52 1 55 5555 0142', 'GB', null],
])('returns the error of %j in region %s: %s', (text, regionCode, expected) => {
  expect(findPhoneNumberError(text, regionCode)).toBe(expected);
});

it.each([
  ['+8109055550142', '+819055550142'],
  ['+390212345678', '+390212345678'],
  ['+9990000000', '+9990000000'],
])('stores %s as %s', (e164Number, expected) => {
  expect(removeTrunkPrefix(e164Number)).toBe(expected);
});

it('adds no trunk prefix where a leading zero is part of the number', () => {
  expect(addTrunkPrefix('+39331234567')).toBeNull();
});

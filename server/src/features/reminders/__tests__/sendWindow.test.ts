import { getNextWindowStart, moveIntoSendWindow } from '@dueleaf/domain';
import { expect, it } from 'vitest';

import { getTimeZone } from '../../../time/timeZones';

it.each([
  ['2027-03-01T08:59:59.999Z', 'UTC', '2027-03-01T09:00:00.000Z'],
  ['2027-03-01T09:00:00.000Z', 'UTC', '2027-03-01T09:00:00.000Z'],
  ['2027-03-01T19:59:59.999Z', 'UTC', '2027-03-01T19:59:59.999Z'],
  ['2027-03-01T20:00:00.000Z', 'UTC', '2027-03-02T09:00:00.000Z'],
  ['2027-03-01T14:30:00.000Z', 'Asia/Kolkata', '2027-03-02T03:30:00.000Z'],
  ['2027-03-27T21:00:00.000Z', 'Europe/Berlin', '2027-03-28T07:00:00.000Z'],
])('moves %s in %s to %s', (instant, timeZone, expected) => {
  expect(moveIntoSendWindow(instant, getTimeZone(timeZone))).toBe(expected);
});

it('finds the next window start on the following day at exactly 09:00', () => {
  expect(getNextWindowStart('2027-03-01T09:00:00.000Z', getTimeZone('UTC'))).toBe(
    '2027-03-02T09:00:00.000Z',
  );
});

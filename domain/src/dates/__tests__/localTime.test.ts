import { expect, it } from 'vitest';

import { addLocalDays, createUserTimeZone, getInstantAtHour, getLocalDate } from '../localTime';

const BERLIN = createUserTimeZone({
  utcOffsetMinutes: 60,
  utcOffsetPeriods: [
    { endsAt: '2027-03-28T01:00:00.000Z', utcOffsetMinutes: 60 },
    { endsAt: '2027-10-31T01:00:00.000Z', utcOffsetMinutes: 120 },
  ],
});

it('returns the previous date west of UTC before local midnight', () => {
  const timeZone = createUserTimeZone({ utcOffsetMinutes: -420 });

  expect(getLocalDate('2027-09-06T03:30:00.000Z', timeZone)).toBe('2027-09-05');
});

it('keeps the local time of day across a daylight saving shift', () => {
  expect(addLocalDays('2027-03-27T09:00:00.000Z', 1, BERLIN)).toBe('2027-03-28T08:00:00.000Z');
});

it('resolves a skipped hour to the hour after it', () => {
  expect(getInstantAtHour('2027-03-28', 2, BERLIN)).toBe('2027-03-28T01:00:00.000Z');
});

it('resolves a repeated hour to its first occurrence', () => {
  expect(getInstantAtHour('2027-10-31', 2, BERLIN)).toBe('2027-10-31T00:00:00.000Z');
});

import { describe, expect, it } from 'vitest';

import { getCycleDate } from '../cycleDates';

describe('getCycleDate', () => {
  it.each([
    ['monthly', '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
    ['monthly', '2028-01-31', ['2028-02-29', '2028-03-31', '2028-04-30']],
    ['biweekly', '2027-12-20', ['2028-01-03', '2028-01-17', '2028-01-31']],
  ])('counts %s cycles from the anchor %s', (cadence, anchorDate, expected) => {
    expect([1, 2, 3].map((index) => getCycleDate(anchorDate, cadence, index))).toEqual(expected);
  });
});

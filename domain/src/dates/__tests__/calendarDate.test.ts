import { describe, expect, it } from 'vitest';

import { calendarDateSchema, instantSchema } from '../calendarDate';

describe('calendarDateSchema', () => {
  it.each(['2027-02-30', '0000-01-01', '9999-12-31', '01/02/2027'])('rejects %s', (text) => {
    expect(calendarDateSchema.safeParse(text).success).toBe(false);
  });
});

describe('instantSchema', () => {
  it('normalizes an offset to UTC with milliseconds', () => {
    expect(instantSchema.parse('2027-03-01T10:00:00+01:00')).toBe('2027-03-01T09:00:00.000Z');
  });

  it('rejects text that is not a date', () => {
    expect(instantSchema.safeParse('2027-soon').success).toBe(false);
  });
});

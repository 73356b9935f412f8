import { expect, it } from 'vitest';

import { createClaimedDebt, createSentDebt, START_TIME } from '../../../test/builders';
import { getPayableMinor, isOnStatement } from '../statement';

it.each([
  [{ status: 'active' }, true],
  [{ status: 'claimed' }, true],
  [{ status: 'scheduled' }, false],
  [{ disclosedAt: null }, false],
  [{ status: 'paid', closedAt: '2026-12-01T10:00:00.000Z' }, true],
  [{ status: 'paid', closedAt: '2026-11-30T10:00:00.000Z' }, false],
] as const)('isOnStatement of a debt with %j is %s', (fields, expected) => {
  expect(isOnStatement(createSentDebt(fields), START_TIME)).toBe(expected);
});

it('excludes the claimed amount from the payable amount', () => {
  expect(getPayableMinor(createClaimedDebt(6000), '2027-03-01')).toBe(4000);
});

import { describe, expect, it } from 'vitest';

import { exceedsOpenDebtLimit, findAddedProFeature } from '../planLimits';

describe('exceedsOpenDebtLimit', () => {
  it.each([
    ['free', 5, false],
    ['free', 6, true],
    ['pro', 6, false],
  ])('on the %s plan with %i open debts is %s', (plan, openDebtCount, expected) => {
    expect(exceedsOpenDebtLimit(plan, openDebtCount)).toBe(expected);
  });
});

describe('findAddedProFeature', () => {
  it.each([
    [{ recurrence: 'none', channels: ['email'] }, null],
    [{ recurrence: 'monthly', channels: ['email'] }, 'recurrence'],
    [{ recurrence: 'none', channels: ['sms'] }, 'sms'],
  ])('for new settings %j is %s', (settings, expected) => {
    expect(findAddedProFeature(settings)).toBe(expected);
  });

  it('ignores features that the previous settings already had', () => {
    const settings = { recurrence: 'monthly', channels: ['sms'] };

    expect(findAddedProFeature(settings, settings)).toBeNull();
  });
});

import { expect, it } from 'vitest';

import { START_TIME } from '../../../test/builders';
import { isAlertCurrent } from '../alertEmails';

it.each([
  [['reminder_failed'], true],
  [['reminder_failed', 'reminder_sent'], false],
  [['reminder_sent', 'reminder_failed'], true],
  [['notice_failed', 'notice_sent'], false],
  [['notice_failed', 'reminder_sent'], true],
] as const)('isAlertCurrent of a failure alert with the events %j is %s', (types, expected) => {
  const alert = {
    type: 'reminder_failed' as const,
    createdAt: START_TIME,
    claimedAt: null,
    disputedAt: null,
    events: types.map((type) => ({ type, detail: 'email' })),
  };

  expect(isAlertCurrent(alert, START_TIME)).toBe(expected);
});

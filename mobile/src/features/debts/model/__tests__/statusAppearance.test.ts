import { buildDebt } from '../../../../../test/records';
import { getStatusAppearance } from '../statusAppearance';

function getIcon(debtFields, optedOutChannels = []) {
  return getStatusAppearance(buildDebt(debtFields), { optedOutChannels }, '2027-03-01').icon;
}

describe('the icon of an active debt', () => {
  it('is a bell while Dueleaf sends reminders', () => {
    expect(getIcon({})).toBe('notifications-outline');
  });

  it('is a crossed-out bell after an opt-out from its only channel', () => {
    expect(getIcon({ channels: ['email'] }, ['email'])).toBe('notifications-off-outline');
  });

  it('is a bell after an opt-out from one of its two channels', () => {
    expect(getIcon({ channels: ['email', 'sms'] }, ['email'])).toBe('notifications-outline');
  });

  it('is a crossed-out bell while reminders are paused', () => {
    expect(getIcon({ remindersPaused: true })).toBe('notifications-off-outline');
  });

  it('is a person if the lender sends the reminders', () => {
    expect(getIcon({ channels: [], remindersPaused: true })).toBe('person-outline');
  });
});

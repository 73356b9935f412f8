import { previewReminderDates } from '../previewReminderDates';

const SETTINGS = { startDate: '2027-03-01', reminderIntervalDays: 3, channels: ['email'] };
const NOON = { now: '2027-03-01T11:00:00.000Z', utcOffsetMinutes: 60 };
const NIGHT = { now: '2027-03-01T21:00:00.000Z', utcOffsetMinutes: 60 };

describe('previewReminderDates', () => {
  it('starts on a future start date', () => {
    const dates = previewReminderDates({ ...SETTINGS, startDate: '2027-03-10' }, NOON);

    expect(dates).toEqual(['2027-03-10', '2027-03-13', '2027-03-16']);
  });

  it('sends the first email at night and moves the second to the next morning', () => {
    expect(previewReminderDates(SETTINGS, NIGHT)).toEqual([
      '2027-03-01',
      '2027-03-05',
      '2027-03-08',
    ]);
  });

  it('makes the first SMS wait for the morning', () => {
    const dates = previewReminderDates({ ...SETTINGS, channels: ['sms'] }, NIGHT);

    expect(dates).toEqual(['2027-03-02', '2027-03-05', '2027-03-08']);
  });

  it('counts a changed interval from the last reminder of a stored debt', () => {
    const debt = { nextReminderAt: '2027-03-07T10:00:00.000Z', reminderIntervalDays: 7 };

    const dates = previewReminderDates(SETTINGS, { ...NOON, debt });

    expect(dates).toEqual(['2027-03-03', '2027-03-06', '2027-03-09']);
  });
});

import { expect, it } from 'vitest';

import { createContext, createSentDebt, editTestDebt } from '../../../test/builders';
import { applyDowngrade } from '../applyDowngrade';
import { editSeriesFields } from '../applySeriesEdit';
import { deactivateSeries } from '../cycles';
import { buildSeries } from '../seriesOfDebt';

const DEBT = createSentDebt({ recurrence: 'monthly', reminderMessage: 'Hi Ana' });
const SERIES = buildSeries(DEBT, 'monthly', '2027-03-01', createContext());

it('does not change the series when only the debt is edited', () => {
  expect(editTestDebt(DEBT, { amountMinor: 1 }, { series: SERIES }).updatedSeries).toBeUndefined();
});

it.each([
  [{ amountMinor: 1 }, { template: { amountMinor: 1 } }],
  [{ remindersPaused: true }, { template: { remindersPaused: true } }],
  [{ dueDate: '2027-03-11' }, { dueOffsetDays: 10 }],
  [{ debtorId: 'dan' }, { debtorId: 'dan', template: { reminderMessage: null } }],
])('applies %j to the series as %j', (fields, expectedSeries) => {
  const changes = editTestDebt(DEBT, { ...fields, applyToSeries: true }, { series: SERIES });

  expect(changes.updatedSeries).toMatchObject([expectedSeries]);
});

it('clears the personal line when the series gets another debtor', () => {
  expect(
    editSeriesFields(SERIES, { debtorId: 'dan' }, '2027-03-02').template.reminderMessage,
  ).toBeNull();
});

it.each([
  ['2027-05-02', '2027-05-15'],
  ['2027-05-15', '2027-05-29'],
])('counts a cadence set on %s from the latest cycle, to %s', (today, expectedDate) => {
  const series = { ...SERIES, latestCycleDate: '2027-05-01' };

  expect(editSeriesFields(series, { cadence: 'biweekly' }, today).nextCycleDate).toBe(expectedDate);
});

it('uses a cadence that was set while the series was off', () => {
  const series = editSeriesFields(deactivateSeries(SERIES), { cadence: 'biweekly' }, '2027-03-02');

  expect(editSeriesFields(series, { active: true }, '2027-03-03').nextCycleDate).toBe('2027-03-15');
});

it('alerts the lender to a series that a downgrade turns off', () => {
  expect(applyDowngrade([SERIES], [DEBT]).alerts).toMatchObject([{ type: 'series_paused' }]);
});

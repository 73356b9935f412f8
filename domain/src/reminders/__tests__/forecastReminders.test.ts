import { expect, it } from 'vitest';

import {
  createContext,
  createSentDebt,
  createTestDebtor,
  createUnsentDebt,
} from '../../../test/builders';
import { buildSeries } from '../../recurrence/seriesOfDebt';
import { type ForecastInput, forecastReminders } from '../forecastReminders';

function forecastTimes(overrides: Partial<ForecastInput>) {
  const input = {
    debt: createSentDebt(),
    debtor: createTestDebtor(),
    otherDebts: [],
    ...overrides,
  };
  return forecastReminders(input, 2, createContext()).map(({ sendAt }) => sendAt.slice(5, 16));
}

it('predicts nothing after an opt-out', () => {
  expect(forecastTimes({ debtor: createTestDebtor({ optedOutChannels: ['email'] }) })).toEqual([]);
});

it('predicts nothing during a pause', () => {
  expect(forecastTimes({ debt: createSentDebt({ remindersPaused: true }) })).toEqual([]);
});

it('includes the wait for a daily limit', () => {
  const messageCounts = { date: '2027-03-01', lenderMessageCount: 500, addresses: [] };

  expect(forecastTimes({ debt: createUnsentDebt(), messageCounts })).toEqual([
    '03-02T09:00',
    '03-09T09:00',
  ]);
});

it('includes the reminder that a future cycle shares', () => {
  const series = buildSeries(
    createSentDebt({ startDate: '2027-02-04' }),
    'monthly',
    '2027-03-01',
    createContext(),
  );

  expect(forecastTimes({ series: [series] })).toEqual(['03-04T09:00', '03-11T09:00']);
});

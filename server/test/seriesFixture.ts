import type { DebtOptions } from './factories';
import { setUpRemindedDebt } from './fixtures';
import { fetchFieldValues } from './queries';

/** By default, a monthly series that is anchored on 2027-03-01. */
export async function setUpSeries(debt: DebtOptions = {}, now?: string) {
  const fixture = await setUpRemindedDebt({
    now,
    lender: { plan: 'pro' },
    debt: { recurrence: 'monthly', ...debt },
  });
  return {
    ...fixture,
    seriesUrl: `/series/${fixture.debt.parentSeriesId}`,
    fetchStartDates: async () =>
      (await fetchFieldValues(fixture.lender, '/debts', 'startDate')).sort(),
  };
}

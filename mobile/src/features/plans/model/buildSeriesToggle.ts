import type { Series } from '@dueleaf/domain';

import type { Write } from '../../../shared/offline/queue/writes';

/** Returns the write that turns `series` off, or on with the debtor and amount that were shown. */
export function buildSeriesToggle({ id, debtorId, template }: Series, active: boolean): Write {
  const { amountMinor, currency } = template;

  return {
    type: 'updateSeries',
    recordId: id,
    fields: { active },
    expected: active ? { debtorId, amountMinor, currency } : undefined,
  };
}

import { randomUUID } from 'node:crypto';

import { INITIAL_DEBT_STATE } from '@dueleaf/domain';

import { buildDebtFields } from './server';

/** Builds a debt as the server reports it. */
export function buildDebt(fields = {}) {
  return {
    ...INITIAL_DEBT_STATE,
    ...buildDebtFields(),
    id: randomUUID(),
    debtorId: 'debtor-1',
    debtorName: 'Ana Ruiz',
    outstandingMinor: fields.amountMinor ?? 5000,
    status: 'active',
    failedChannels: [],
    createdAt: '2027-03-01T10:00:00.000Z',
    ...fields,
  };
}

import type { Balance } from '@dueleaf/domain';

import type { OwnerScope } from '../../../database/connection';

export function listBalances({ database, ownerId }: OwnerScope): Promise<Balance[]> {
  return database
    .selectFrom('lenderBalances')
    .select(['currency', 'amountMinor'])
    .where('ownerId', '=', ownerId)
    .where('amountMinor', '<>', 0)
    .orderBy('currency')
    .execute();
}

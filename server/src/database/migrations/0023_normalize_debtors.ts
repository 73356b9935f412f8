import { normalizeSearchText, removeTrunkPrefix } from '@dueleaf/domain';

import type { Database } from '../connection';
import { rehashRecipients } from '../rehashRecipients';

/** Recomputes `search_name`, and removes trunk prefixes from `phone`. SQL can do neither. */
export async function normalizeDebtors(database: Database): Promise<void> {
  const debtors = await database
    .selectFrom('debtors')
    .select(['id', 'ownerId', 'name', 'searchName', 'phone'])
    .execute();

  for (const { id, ownerId, name, ...stored } of debtors) {
    const searchName = normalizeSearchText(name);
    const phone = stored.phone && removeTrunkPrefix(stored.phone);

    if (searchName !== stored.searchName || phone !== stored.phone) {
      await database
        .updateTable('debtors')
        .set({ searchName, phone })
        .where('id', '=', id)
        .execute();
    }
    if (phone && stored.phone && phone !== stored.phone) {
      await rehashRecipients({ database, ownerId }, [{ phone, legacyPhone: stored.phone }]);
    }
  }
}

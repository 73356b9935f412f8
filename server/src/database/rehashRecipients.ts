import { addTrunkPrefix, type Debtor } from '@dueleaf/domain';
import { sql } from 'kysely';

import type { OwnerScope } from './connection';

interface PhoneSpellings {
  phone: string;
  /** The same number with a prefix that earlier versions stored. */
  legacyPhone: string;
}

/**
 * Moves the recipient of each `legacyPhone` to `phone`, with its opt-out and unsubscribe token. If
 * both have a recipient, only the opt-out is moved.
 */
export async function rehashRecipients(
  { database, ownerId }: Pick<OwnerScope, 'database' | 'ownerId'>,
  spellings: PhoneSpellings[],
): Promise<void> {
  if (spellings.length === 0) {
    return;
  }
  const phones = spellings.map(({ phone }) => phone);
  const legacyPhones = spellings.map(({ legacyPhone }) => legacyPhone);

  await sql`
    WITH pairs AS (
      SELECT legacy.id AS legacy_id, legacy.opted_out_at, target.id AS target_id, phone
      FROM unnest(${phones}::text[], ${legacyPhones}::text[]) AS spellings (phone, legacy_phone)
      JOIN recipients AS legacy
        ON legacy.owner_id = ${ownerId} AND legacy.address_hash = hash_address(legacy_phone)
      LEFT JOIN recipients AS target
        ON target.owner_id = ${ownerId} AND target.address_hash = hash_address(phone)
    ), rehashed AS (
      UPDATE recipients SET address_hash = hash_address(phone)
      FROM pairs WHERE id = legacy_id AND target_id IS NULL
    ), cleared AS (
      UPDATE recipients SET opted_out_at = NULL
      FROM pairs WHERE id = legacy_id AND target_id IS NOT NULL
    )
    UPDATE recipients SET opted_out_at = pairs.opted_out_at
    FROM pairs WHERE id = target_id AND pairs.opted_out_at IS NOT NULL
  `.execute(database);
}

/**
 * A recipient stores only a hash, so one that outlived its debtor cannot be migrated until a debtor
 * has its number again.
 */
export function rehashRecipientsOfDebtors(scope: OwnerScope, debtors: Debtor[]): Promise<void> {
  const spellings = debtors.flatMap(({ phone }) => {
    const legacyPhone = phone && addTrunkPrefix(phone);
    return phone && legacyPhone ? [{ phone, legacyPhone }] : [];
  });
  return rehashRecipients(scope, spellings);
}

import type { Instant, User } from '@dueleaf/domain';

import { findUserRow, type UserRow } from './userRepository';
import type { OwnerScope } from '../../database/connection';
import { getUtcOffsetMinutes } from '../../time/timeZones';

export function serializeUser(row: UserRow, now: Instant): User {
  return {
    id: row.id,
    authUid: row.authUid,
    email: row.email,
    displayName: row.displayName,
    homeCurrency: row.homeCurrency,
    timeZone: row.timeZone,
    utcOffsetMinutes: getUtcOffsetMinutes(now, row.timeZone),
    locale: row.locale,
    plan: row.plan,
    createdAt: row.createdAt,
  };
}

export async function findUser({ database, ownerId, now }: OwnerScope): Promise<User | undefined> {
  const row = await findUserRow(database, ownerId);
  return row && serializeUser(row, now);
}

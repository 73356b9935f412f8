import { type Instant, NOTIFICATION_TYPES, type User } from '@dueleaf/domain';

import { findUserRow, type UserRow } from './userRepository';
import type { OwnerScope } from '../../database/connection';
import { getUtcOffsetMinutes } from '../../time/timeZones';

export function getNotificationSettings(row: UserRow): User['notificationSettings'] {
  const entries = NOTIFICATION_TYPES.map((type) => [
    type,
    !row.disabledNotificationTypes.includes(type),
  ]);
  return Object.fromEntries(entries) as User['notificationSettings'];
}

export function serializeUser(row: UserRow, now: Instant): User {
  return {
    id: row.id,
    authUid: row.authUid,
    email: row.email,
    emailVerified: row.emailVerifiedAt !== null,
    hasPassword: row.passwordHash !== null,
    displayName: row.displayName,
    homeCurrency: row.homeCurrency,
    timeZone: row.timeZone,
    utcOffsetMinutes: getUtcOffsetMinutes(now, row.timeZone),
    locale: row.locale,
    plan: row.plan,
    paymentMethods: row.paymentMethods,
    pushToken: row.pushToken,
    notificationSettings: getNotificationSettings(row),
    createdAt: row.createdAt,
  };
}

export async function findUser({ database, ownerId, now }: OwnerScope): Promise<User | undefined> {
  const row = await findUserRow(database, ownerId);
  return row && serializeUser(row, now);
}

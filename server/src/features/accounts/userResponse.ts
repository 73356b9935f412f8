import {
  addMilliseconds,
  DAY_MS,
  type Instant,
  NOTIFICATION_TYPES,
  throwNotFound,
  type User,
} from '@dueleaf/domain';

import { findUserRow } from './userRepository';
import type { OwnerScope } from '../../database/connection';
import type { UserRow } from '../../database/tables';
import { getTimeZone, listUtcOffsetPeriods } from '../../time/timeZones';

const OFFSET_HORIZON_MS = 2 * 365 * DAY_MS;

function getNotificationSettings(row: UserRow): User['notificationSettings'] {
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
    utcOffsetMinutes: getTimeZone(row.timeZone).getUtcOffsetMinutes(now),
    utcOffsetPeriods: listUtcOffsetPeriods(
      row.timeZone,
      row.createdAt,
      addMilliseconds(now, OFFSET_HORIZON_MS),
    ),
    locale: row.locale,
    plan: row.plan,
    paymentMethods: row.paymentMethods,
    pushToken: row.pushToken,
    notificationSettings: getNotificationSettings(row),
    alertEmailsEnabled: row.alertEmailsEnabled,
    createdAt: row.createdAt,
  };
}

export async function getUser({ database, ownerId, now }: OwnerScope): Promise<User> {
  const row = (await findUserRow(database, ownerId)) ?? throwNotFound('user', ownerId);
  return serializeUser(row, now);
}

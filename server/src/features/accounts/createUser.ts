import type { Instant, Profile } from '@dueleaf/domain';

import { insertUser } from './userRepository';
import { validateTimeZone } from './validateTimeZone';
import type { Database } from '../../database/connection';
import type { UserRow } from '../../database/tables';
import { getTranslator } from '../../i18n/translator';

const DEFAULT_PROFILE: Omit<Profile, 'displayName'> = {
  homeCurrency: 'EUR',
  timeZone: 'UTC',
  locale: 'en-US',
};

/** Returns undefined when `account.email` is taken. */
export function createUser(
  database: Database,
  createdAt: Instant,
  profile: Partial<Profile>,
  account: Partial<Pick<UserRow, 'email' | 'emailVerifiedAt' | 'passwordHash' | 'plan'>>,
): Promise<UserRow | undefined> {
  const { homeCurrency, timeZone, locale } = { ...DEFAULT_PROFILE, ...profile };
  validateTimeZone(timeZone);
  const displayName = profile.displayName ?? getTranslator(locale)('defaultDisplayName');
  return insertUser(database, {
    ...account,
    displayName,
    homeCurrency,
    timeZone,
    locale,
    createdAt,
  });
}

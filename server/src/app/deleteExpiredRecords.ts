import { addDays, getLocalDate } from '@dueleaf/domain';

import { deleteExpiredSessions } from '../features/accounts/sessions';
import { deleteExpiredEmailCodes } from '../features/emailCodes/emailCodeRepository';
import { deleteMessageCountsBefore } from '../features/reminders/messageCountRepository';
import { deleteExpiredSmsReports } from '../features/reminders/smsReportRepository';
import { deleteExpiredCounters } from '../security/rateLimitRepository';
import type { ServerContext } from '../services';
import { getTimeZone } from '../time/timeZones';

/** The hourly job. Readers check expiry themselves, so it only frees storage. */
export async function deleteExpiredRecords({ database, clock }: ServerContext): Promise<void> {
  const now = clock.getTime();
  await deleteExpiredCounters(database, now);
  await deleteExpiredEmailCodes(database, now);
  await deleteExpiredSessions(database, now);
  await deleteExpiredSmsReports(database, now);
  // No time zone is more than a day behind UTC.
  await deleteMessageCountsBefore(database, addDays(getLocalDate(now, getTimeZone('UTC')), -1));
}

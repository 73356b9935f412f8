import { addDays, getDateAtOffset } from '@dueleaf/domain';

import type { ServerContext } from '../../services';
import { deleteExpiredSessions } from '../accounts/sessions';
import { deleteExpiredEmailCodes } from '../emailCodes/emailCodeRepository';
import { deleteExpiredCounters } from '../rateLimits/rateLimitRepository';
import { deleteMessageCountsBefore } from '../recipients/messageCountRepository';

/** The hourly job that removes rows which already have no effect. */
export async function deleteExpiredRecords({ database, clock }: ServerContext): Promise<void> {
  const now = clock.getTime();
  await deleteExpiredCounters(database, now);
  await deleteExpiredEmailCodes(database, now);
  await deleteExpiredSessions(database, now);
  // No time zone is more than a day behind UTC.
  await deleteMessageCountsBefore(database, addDays(getDateAtOffset(now, 0), -1));
}

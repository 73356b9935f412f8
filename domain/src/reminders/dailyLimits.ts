import { z } from 'zod';

import { channelSchema } from './reminderSettings';
import { calendarDateSchema } from '../dates/calendarDate';
import { idSchema } from '../text/textSchemas';

export const dailyLimitSchema = z.enum(['address_limit', 'lender_limit', 'unverified_limit']);
export type DailyLimit = z.infer<typeof dailyLimitSchema>;

/** The number of messages on the lender's current local date. */
export interface MessageCounts {
  addressMessageCount: number;
  lenderMessageCount: number;
}

/** The messages of one local date, as `GET /changes` reports them. */
export const dailyMessageCountsSchema = z.object({
  date: calendarDateSchema,
  lenderMessageCount: z.int(),
  addresses: z.array(
    z.object({ debtorId: idSchema, channel: channelSchema, messageCount: z.int() }),
  ),
});
export type DailyMessageCounts = z.infer<typeof dailyMessageCountsSchema>;

const ADDRESS_DAILY_LIMIT = 10;
const LENDER_DAILY_LIMIT = 500;
const UNVERIFIED_LENDER_DAILY_LIMIT = 30;

export function getLenderDailyLimit(isEmailVerified: boolean): number {
  return isEmailVerified ? LENDER_DAILY_LIMIT : UNVERIFIED_LENDER_DAILY_LIMIT;
}

/** Returns the limit that forbids another message today, or null. */
export function findReachedLimit(
  { addressMessageCount, lenderMessageCount }: MessageCounts,
  isEmailVerified: boolean,
): DailyLimit | null {
  if (addressMessageCount >= ADDRESS_DAILY_LIMIT) {
    return 'address_limit';
  }
  if (!isEmailVerified && lenderMessageCount >= UNVERIFIED_LENDER_DAILY_LIMIT) {
    return 'unverified_limit';
  }
  return lenderMessageCount >= LENDER_DAILY_LIMIT ? 'lender_limit' : null;
}

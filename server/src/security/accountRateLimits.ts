import {
  addMilliseconds,
  ApiError,
  DAY_MS,
  getElapsedMs,
  HOUR_MS,
  MINUTE_MS,
} from '@dueleaf/domain';

import { deleteCounter, incrementCounter } from './rateLimitRepository';
import { computeSha256 } from './tokens';
import type { OwnerScope } from '../database/connection';

/** These limits are counted in the database, so they hold across processes. */
const RATE_LIMITS = {
  passwordAttempts: { maxCount: 10, windowMs: 15 * MINUTE_MS },
  hourlyCodeRequests: { maxCount: 5, windowMs: HOUR_MS },
  dailyCodeRequests: { maxCount: 10, windowMs: DAY_MS },
  receiptUploads: { maxCount: 100, windowMs: HOUR_MS },
};

export type RateLimitScope = Pick<OwnerScope, 'database' | 'now'>;

type LimitName = keyof typeof RATE_LIMITS;

function hashCounterKey(limitName: LimitName, key: string): Buffer {
  return computeSha256(`${limitName}:${key}`);
}

/** Counts one request for `key`, such as an email or a user id, and throws if it is over the limit. */
export async function consumeRateLimit(
  { database, now }: RateLimitScope,
  limitName: LimitName,
  key: string,
): Promise<void> {
  const { maxCount, windowMs } = RATE_LIMITS[limitName];
  const keyHash = hashCounterKey(limitName, key);
  const counter = await incrementCounter(database, keyHash, now, addMilliseconds(now, windowMs));
  if (counter.requestCount > maxCount) {
    throw new ApiError('rate_limited', `${limitName} exceeds the limit of ${maxCount}`, {
      retryAfterMs: getElapsedMs(now, counter.expiresAt),
    });
  }
}

export function resetRateLimit(
  { database }: RateLimitScope,
  limitName: LimitName,
  key: string,
): Promise<void> {
  return deleteCounter(database, hashCounterKey(limitName, key));
}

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
import type { Tables } from '../database/tables';

/** Counted in the database, so they hold across processes. A `total` limit is across clients. */
const RATE_LIMITS = {
  passwordAttempts: { maxCount: 10, windowMs: 15 * MINUTE_MS },
  hourlyCodeRequests: { maxCount: 5, windowMs: HOUR_MS },
  dailyCodeRequests: { maxCount: 10, windowMs: DAY_MS },
  resetCodeAttempts: { maxCount: 5, windowMs: HOUR_MS },
  dailyResetAttempts: { maxCount: 20, windowMs: DAY_MS },
  totalPasswordAttempts: { maxCount: 50, windowMs: 15 * MINUTE_MS },
  totalHourlyResetRequests: { maxCount: 25, windowMs: HOUR_MS },
  totalDailyResetRequests: { maxCount: 100, windowMs: DAY_MS },
  totalDailyResetAttempts: { maxCount: 200, windowMs: DAY_MS },
  receiptUploads: { maxCount: 100, windowMs: HOUR_MS },
};

export type RateLimitScope = Pick<OwnerScope, 'database' | 'now'>;

type LimitName = keyof typeof RATE_LIMITS;

function hashCounterKey(limitName: LimitName, key: string): Buffer {
  return computeSha256(`${limitName}:${key}`);
}

function countRequest(
  { database, now }: RateLimitScope,
  limitName: LimitName,
  key: string,
): Promise<Tables['rateLimitCounters']> {
  const expiresAt = addMilliseconds(now, RATE_LIMITS[limitName].windowMs);
  return incrementCounter(database, hashCounterKey(limitName, key), now, expiresAt);
}

/** Counts one request for `key`, such as an email or a user id, and throws if it is over the limit. */
export async function consumeRateLimit(
  scope: RateLimitScope,
  limitName: LimitName,
  key: string,
): Promise<void> {
  const { maxCount } = RATE_LIMITS[limitName];
  const counter = await countRequest(scope, limitName, key);
  if (counter.requestCount > maxCount) {
    throw new ApiError('rate_limited', `${limitName} exceeds the limit of ${maxCount}`, {
      retryAfterMs: getElapsedMs(scope.now, counter.expiresAt),
    });
  }
}

/** Like `consumeRateLimit`, but returns false instead of throwing. */
export async function tryConsumeRateLimit(
  scope: RateLimitScope,
  limitName: LimitName,
  key: string,
): Promise<boolean> {
  const { requestCount } = await countRequest(scope, limitName, key);
  return requestCount <= RATE_LIMITS[limitName].maxCount;
}

export function resetRateLimit(
  { database }: RateLimitScope,
  limitName: LimitName,
  key: string,
): Promise<void> {
  return deleteCounter(database, hashCounterKey(limitName, key));
}

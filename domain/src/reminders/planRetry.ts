import type { RetryState } from './retryStateSchema';
import { getNextWindowStart, moveIntoSendWindow } from './sendWindow';
import type { Instant } from '../dates/calendarDate';
import { addMilliseconds, getElapsedMs, HOUR_MS, MINUTE_MS } from '../dates/instants';
import type { RuleContext } from '../rules/ruleContext';

/** `refused` is a failure because of the address, and `failed` one because of the provider. */
export type SendFailure = 'refused' | 'failed';

/** `deferred` is a temporary rejection. */
export type SendOutcome = 'sent' | 'deferred' | SendFailure;

export interface AttemptResult {
  result: SendOutcome;
  /** A random number from 0 to 1, which spreads the retries of deferred messages. */
  jitter?: number;
}

export interface RetryPlan {
  /** Null while the message is deferred. */
  failure: SendFailure | null;
  alertsLender: boolean;
  /** Null if the message is discarded. */
  nextAttempt: (RetryState & { sendAt: Instant }) | null;
}

const RETRY_DELAY_MS = HOUR_MS;
const MIN_BACKOFF_MS = MINUTE_MS;
const MAX_BACKOFF_MS = 15 * MINUTE_MS;
const MAX_DEFERRAL_MS = 4 * HOUR_MS;

/** Half of `deferredMs`, within bounds, of which `jitter` removes up to half. */
function getBackoffMs(deferredMs: number, jitter: number): number {
  const backoffMs = Math.min(Math.max(deferredMs / 2, MIN_BACKOFF_MS), MAX_BACKOFF_MS);
  return Math.min(backoffMs * (1 - jitter / 2), MAX_DEFERRAL_MS - deferredMs);
}

/** Decides what follows an attempt whose `result` is not `sent`. */
export function planRetry(
  { isRetry, deferredSince, ignoresRefusal }: RetryState,
  { result, jitter = 0 }: AttemptResult,
  { now, timeZone }: RuleContext,
): RetryPlan {
  const deferredMs = getElapsedMs(deferredSince ?? now, now);
  if (result === 'deferred' && deferredMs < MAX_DEFERRAL_MS) {
    const sendAt = addMilliseconds(now, getBackoffMs(deferredMs, jitter));
    const nextAttempt = { sendAt, isRetry, deferredSince: deferredSince ?? now, ignoresRefusal };
    return { failure: null, alertsLender: false, nextAttempt };
  }

  const failure = result === 'refused' ? 'refused' : 'failed';
  if (!isRetry) {
    const nextAttempt = {
      sendAt: moveIntoSendWindow(addMilliseconds(now, RETRY_DELAY_MS), timeZone),
      isRetry: true,
      deferredSince,
      ignoresRefusal: ignoresRefusal || failure === 'refused',
    };
    return { failure, alertsLender: false, nextAttempt };
  }

  if (failure === 'refused') {
    return { failure, alertsLender: true, nextAttempt: null };
  }

  const sendAt = getNextWindowStart(now, timeZone);
  const nextAttempt = { sendAt, isRetry: false, deferredSince: undefined, ignoresRefusal };
  return { failure, alertsLender: true, nextAttempt };
}

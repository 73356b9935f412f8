import {
  consumeRateLimit,
  type RateLimitScope,
  resetRateLimit,
  tryConsumeRateLimit,
} from '../../security/accountRateLimits';
import { limitCodeRequests, throwInvalidCode } from '../emailCodes/emailCodes';

/**
 * Each limit on `email` has a counter per client and a larger one across clients. The client's is
 * consumed first, so that its refused requests do not count against other clients.
 */
export interface CredentialAttempt {
  email: string;
  /** An IPv4 address or an IPv6 /64 prefix. */
  clientAddress: string;
}

function buildClientKey({ email, clientAddress }: CredentialAttempt): string {
  return `${email} ${clientAddress}`;
}

export async function limitSignInAttempts(
  scope: RateLimitScope,
  attempt: CredentialAttempt,
): Promise<void> {
  await consumeRateLimit(scope, 'passwordAttempts', buildClientKey(attempt));
  await consumeRateLimit(scope, 'totalPasswordAttempts', attempt.email);
}

export async function clearSignInAttempts(
  scope: RateLimitScope,
  attempt: CredentialAttempt,
): Promise<void> {
  await resetRateLimit(scope, 'passwordAttempts', buildClientKey(attempt));
  await resetRateLimit(scope, 'totalPasswordAttempts', attempt.email);
}

/** An accepted request also resets the client's `resetCodeAttempts`, because it replaces the code. */
export async function limitResetRequests(
  scope: RateLimitScope,
  attempt: CredentialAttempt,
): Promise<void> {
  await limitCodeRequests(scope, 'reset_password', buildClientKey(attempt));
  await consumeRateLimit(scope, 'totalHourlyResetRequests', attempt.email);
  await consumeRateLimit(scope, 'totalDailyResetRequests', attempt.email);

  await resetRateLimit(scope, 'resetCodeAttempts', buildClientKey(attempt));
}

export async function limitResetAttempts(
  scope: RateLimitScope,
  attempt: CredentialAttempt,
): Promise<void> {
  // Not `rate_limited`, because the client can request a new code without waiting.
  if (!(await tryConsumeRateLimit(scope, 'resetCodeAttempts', buildClientKey(attempt)))) {
    throwInvalidCode();
  }
  await consumeRateLimit(scope, 'dailyResetAttempts', buildClientKey(attempt));
  await consumeRateLimit(scope, 'totalDailyResetAttempts', attempt.email);
}

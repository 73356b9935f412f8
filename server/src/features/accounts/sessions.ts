import {
  addMilliseconds,
  ApiError,
  DAY_MS,
  getElapsedMs,
  HOUR_MS,
  type Instant,
  type Session,
} from '@dueleaf/domain';

import {
  deleteSession,
  deleteSessionsUnusedSince,
  findSessionUser,
  insertSession,
  renewSession,
} from './sessionRepository';
import { serializeUser } from './userResponse';
import type { Database, OwnerScope } from '../../database/connection';
import type { LenderScope } from '../../database/lenderTransaction';
import { computeSha256, createSessionToken } from '../../security/tokens';
import type { ServerContext } from '../../services';

const IDLE_TIMEOUT_MS = 90 * DAY_MS;

/** Renewing on every request would turn each read into a write. */
const RENEWAL_INTERVAL_MS = HOUR_MS;

export async function createSession(scope: LenderScope): Promise<Session> {
  const token = createSessionToken();
  await insertSession(scope, computeSha256(token));
  return { token, user: serializeUser(scope.lender, scope.now) };
}

export async function authenticateSession(
  { database, clock }: ServerContext,
  token: string,
): Promise<LenderScope> {
  const now = clock.getTime();
  const tokenHash = computeSha256(token);
  const lender = await findSessionUser(database, tokenHash);
  if (!lender || getElapsedMs(lender.lastUsedAt, now) >= IDLE_TIMEOUT_MS) {
    throw new ApiError('not_signed_in', 'The bearer token is missing, unknown or expired');
  }

  const scope = { database, ownerId: lender.id, lender, now };
  if (getElapsedMs(lender.lastUsedAt, now) >= RENEWAL_INTERVAL_MS) {
    await renewSession(scope, tokenHash);
  }
  return scope;
}

export function revokeSession(scope: OwnerScope, token: string): Promise<void> {
  return deleteSession(scope, computeSha256(token));
}

export function deleteExpiredSessions(database: Database, now: Instant): Promise<void> {
  return deleteSessionsUnusedSince(database, addMilliseconds(now, -IDLE_TIMEOUT_MS));
}

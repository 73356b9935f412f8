import { ApiError, type Instant, type Profile, type Session } from '@dueleaf/domain';

import { createUser } from './createUser';
import { findUserByIdentity, type IdentityKey, insertIdentity } from './identityRepository';
import { createSession } from './sessions';
import { findUserByEmail } from './userRepository';
import { runWithAdvisoryLock } from '../../database/advisoryLock';
import type { Database } from '../../database/connection';
import type { UserRow } from '../../database/tables';
import type { IdentityVerifier, ProviderIdentity, ServerContext } from '../../services';

type Provider = IdentityKey['provider'];

function throwAccountExists(): never {
  const message =
    'email has an account, and linking requires that both the account and the provider verified it';
  throw new ApiError('account_exists', message);
}

async function verifyCredentials<Credentials>(
  provider: Provider,
  verifier: IdentityVerifier<Credentials> | null,
  credentials: Credentials,
): Promise<ProviderIdentity> {
  if (!verifier) {
    throw new ApiError('provider_unavailable', `provider ${provider} is not configured`);
  }
  const identity = await verifier.verifyIdentity(credentials).catch((cause: unknown) => {
    throw new ApiError('service_unavailable', `provider ${provider} is unreachable`, { cause });
  });
  if (!identity) {
    throw new ApiError('invalid_provider_token', `The token is not valid for provider ${provider}`);
  }
  return identity;
}

/** Returns the existing or new account to which an identity is linked at its first sign-in. */
async function resolveAccount(
  { database, defaultPlan }: ServerContext,
  now: Instant,
  { email, isEmailVerified, displayName }: ProviderIdentity,
  profile: Partial<Profile>,
): Promise<UserRow> {
  const existingUser = email && (await findUserByEmail(database, email));
  if (existingUser) {
    return isEmailVerified && existingUser.emailVerifiedAt ? existingUser : throwAccountExists();
  }
  const credentials = email && isEmailVerified ? { email, emailVerifiedAt: now } : {};
  return (
    (await createUser(
      database,
      now,
      { displayName, ...profile },
      { ...credentials, plan: defaultPlan },
    )) ?? throwAccountExists()
  );
}

export async function signInWithProvider<Credentials>(
  context: ServerContext,
  provider: Provider,
  verifier: IdentityVerifier<Credentials> | null,
  request: NoInfer<Credentials> & Partial<Profile>,
): Promise<Session> {
  const identity = await verifyCredentials(provider, verifier, request);
  const key = { provider, subject: identity.subject };

  async function startSession(database: Database): Promise<Session> {
    const now = context.clock.getTime();
    let lender = await findUserByIdentity(database, key);
    if (!lender) {
      lender = await resolveAccount({ ...context, database }, now, identity, request);
      await insertIdentity(database, { ...key, ownerId: lender.id });
    }
    return createSession({ database, ownerId: lender.id, lender, now });
  }

  // An advisory lock serializes concurrent first sign-ins, which have no `users` row to lock.
  return runWithAdvisoryLock(
    context.database,
    `identity:${provider}:${key.subject}`,
    (connection) => connection.transaction().execute(startSession),
  );
}

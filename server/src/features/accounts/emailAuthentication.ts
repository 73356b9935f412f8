import type { Profile, Session, SignInRequest, SignUpRequest } from '@dueleaf/domain';

import { createSession } from './sessions';
import { findUserByEmail, insertUser } from './userRepository';
import { validateTimeZone } from './validateTimeZone';
import { ApiError, createFieldError } from '../../http/ApiError';
import { hashPassword, verifyPassword } from '../../security/passwords';
import type { ServerContext } from '../../services';

const DEFAULT_PROFILE: Omit<Profile, 'displayName'> = {
  homeCurrency: 'EUR',
  timeZone: 'UTC',
  locale: 'en-US',
};

export async function signUpWithEmail(
  context: ServerContext,
  { email, password, ...profileFields }: SignUpRequest,
): Promise<Session> {
  const profile = { ...DEFAULT_PROFILE, ...profileFields };
  validateTimeZone(profile.timeZone);
  const passwordHash = await hashPassword(password);

  return context.database.transaction().execute(async (database) => {
    const createdAt = context.clock.getTime();
    const user = await insertUser(database, { ...profile, email, passwordHash, createdAt });
    if (!user) {
      throw createFieldError('email_taken', 'email', `email ${email} already has an account`);
    }
    return createSession({ ...context, database }, user);
  });
}

export async function signInWithEmail(
  context: ServerContext,
  { email, password }: SignInRequest,
): Promise<Session> {
  const user = await findUserByEmail(context.database, email);
  const isPasswordCorrect = await verifyPassword(password, user?.passwordHash ?? null);
  if (!user || !isPasswordCorrect) {
    throw new ApiError('invalid_credentials', 'email or password is incorrect');
  }
  return createSession(context, user);
}

import { ApiError, type Session, type SignInRequest, type SignUpRequest } from '@dueleaf/domain';

import { createUser } from './createUser';
import { clearSignInAttempts, limitSignInAttempts } from './credentialLimits';
import { queueSignUpCode, throwEmailTaken } from './emailVerification';
import { createSession } from './sessions';
import { findUserByEmail } from './userRepository';
import { runLenderTransaction } from '../../database/lenderTransaction';
import { hashPassword, verifyPassword } from '../../security/passwords';
import type { ServerContext } from '../../services';

function throwInvalidCredentials(): never {
  throw new ApiError('invalid_credentials', 'email or password is incorrect');
}

export async function signUpWithEmail(
  context: ServerContext,
  { email, password, ...profile }: SignUpRequest,
): Promise<Session> {
  const passwordHash = await hashPassword(password);

  return context.database.transaction().execute(async (database) => {
    const now = context.clock.getTime();
    const lender =
      (await createUser(database, now, profile, {
        email,
        passwordHash,
        plan: context.defaultPlan,
      })) ?? throwEmailTaken(email);
    const scope = { database, ownerId: lender.id, lender, now };
    await queueSignUpCode(scope, email);
    return createSession(scope);
  });
}

export async function signInWithEmail(
  context: ServerContext,
  { email, password }: SignInRequest,
  clientAddress: string,
): Promise<Session> {
  const { database, clock } = context;
  await limitSignInAttempts({ database, now: clock.getTime() }, { email, clientAddress });
  const user = await findUserByEmail(database, email);
  const isPasswordCorrect = await verifyPassword(password, user?.passwordHash ?? null);
  if (!user || !isPasswordCorrect) {
    throwInvalidCredentials();
  }

  const session = await runLenderTransaction(
    { ...context, requester: 'lender' },
    user.id,
    async (transaction) => {
      // A reset may have replaced the password while it was being verified.
      if (transaction.lender.passwordHash !== user.passwordHash) {
        throwInvalidCredentials();
      }
      await clearSignInAttempts(transaction, { email, clientAddress });
      return createSession(transaction);
    },
  );
  return session ?? throwInvalidCredentials();
}

import { addMilliseconds, DAY_MS, type Instant } from '@dueleaf/domain';

import { SEED_ACCOUNTS, TEST_PASSWORD } from './seedData';
import { listGroupSteps } from './seedGroup';
import { listSeedSteps, type SeedStep } from './seedSteps';
import type { SeedAccount } from './seedTypes';
import { runLenderTransaction } from '../../../server/src/database/lenderTransaction';
import { signUpWithEmail } from '../../../server/src/features/accounts/emailAuthentication';
import { updateProfile } from '../../../server/src/features/accounts/updateProfile';
import {
  findUserByEmail,
  updateUserRow,
} from '../../../server/src/features/accounts/userRepository';
import { deleteEmailCode } from '../../../server/src/features/emailCodes/emailCodeRepository';
import { changePlan } from '../../../server/src/features/plans/changePlan';
import type { ServerContext } from '../../../server/src/services';
import type { DevTools } from '../devRoutes';

const ACCOUNT_AGE_MS = 45 * DAY_MS;

async function createAccount(context: ServerContext, account: SeedAccount): Promise<string> {
  const { email, profile, plan, paymentMethods } = account;
  const { user } = await signUpWithEmail(context, { ...profile, email, password: TEST_PASSWORD });
  await runLenderTransaction(context, user.id, async (transaction) => {
    await updateUserRow(transaction, { emailVerifiedAt: transaction.now });
    await deleteEmailCode(transaction, 'verify_email');
    await updateProfile(transaction, { paymentMethods });
    await changePlan(transaction, plan);
  });
  return user.id;
}

async function findNextDueTime({ database }: ServerContext): Promise<Instant | undefined> {
  const row = await database
    .selectFrom('debts')
    .select('nextReminderAt as dueAt')
    .union(database.selectFrom('series').select('nextCycleAt as dueAt'))
    .orderBy('dueAt')
    .limit(1)
    .executeTakeFirst();
  return row?.dueAt ?? undefined;
}

/** Runs the due jobs at each `nextReminderAt` and `nextCycleAt` before `endTime`. */
async function runSchedulerUntil(
  { server, clock, runDueJobs }: DevTools,
  endTime: Instant,
): Promise<void> {
  let dueAt = await findNextDueTime(server.context);
  while (dueAt && dueAt < endTime) {
    clock.setTime(dueAt);
    await runDueJobs();
    dueAt = await findNextDueTime(server.context);
  }
  clock.setTime(endTime);
}

/** Creates the test logins that do not exist, and replays their history through the use cases. */
export async function seedDatabase(tools: DevTools): Promise<void> {
  const { server, clock, runDueJobs } = tools;
  const now = clock.getTime();

  const steps: SeedStep[] = [];
  clock.setTime(addMilliseconds(now, -ACCOUNT_AGE_MS));
  for (const account of SEED_ACCOUNTS) {
    if (!(await findUserByEmail(server.context.database, account.email))) {
      const ownerId = await createAccount(server.context, account);
      steps.push(
        ...listSeedSteps(account, ownerId, now),
        ...account.groups.flatMap((group) => listGroupSteps(group, ownerId, now)),
      );
    }
  }

  for (const step of steps.sort((left, right) => left.at.localeCompare(right.at))) {
    await runSchedulerUntil(tools, step.at);
    await runLenderTransaction(server.context, step.ownerId, step.execute);
    await runDueJobs();
  }
  if (steps.length > 0) {
    await runSchedulerUntil(tools, now);
  }
  clock.setTime(new Date().toISOString());
}

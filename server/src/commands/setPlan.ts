import { emailSchema, planSchema } from '@dueleaf/domain';
import { z } from 'zod';

import { storedPushSender } from '../adapters/storedPushSender';
import { systemClock } from '../adapters/systemClock';
import { createDatabase } from '../database/connection';
import { migrateDatabase } from '../database/migrateDatabase';
import { createMaintenancePool } from '../database/pool';
import { changePlanByEmail } from '../features/plans/changePlan';
import { checkDatabaseConnection, CommandError, runCommand } from '../startup/command';
import { productionSettingsSchema, readSettings } from '../startup/settings';

const argumentsSchema = z.tuple([emailSchema, z.string().toLowerCase().pipe(planSchema)]);

await runCommand(async () => {
  const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
  if (!parsedArguments.success) {
    throw new CommandError('Usage: npm run set-plan -- EMAIL PLAN, where PLAN is free or pro');
  }
  const [email, plan] = parsedArguments.data;

  const settings = readSettings(productionSettingsSchema.pick({ DATABASE_URL: true }));
  const databaseUrl = settings.DATABASE_URL;
  await checkDatabaseConnection(databaseUrl);
  await migrateDatabase(databaseUrl);

  const pool = createMaintenancePool(databaseUrl);
  const context = {
    database: createDatabase(pool),
    clock: systemClock,
    pushSender: storedPushSender,
    smsSender: null,
  };
  await changePlanByEmail(context, email, plan);
  await pool.end();
  console.log(`${email} is now on the ${plan} plan.`);
});

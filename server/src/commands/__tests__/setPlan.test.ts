import { expect, it } from 'vitest';

import { startProcess } from '../../../test/childProcess';
import { testDatabaseUrl } from '../../../test/createTestServer';
import { setUpLender } from '../../../test/fixtures';

function runSetPlan(...commandArguments: string[]) {
  const settings = { DATABASE_URL: testDatabaseUrl };
  return startProcess('server/src/commands/setPlan.ts', settings, commandArguments).waitForExit();
}

it('upgrades the account regardless of the case of the arguments', async () => {
  const { lender } = await setUpLender({ lender: { email: 'lena@example.com' } });

  await runSetPlan('Lena@Example.com', 'PRO');

  expect((await lender.get('/me')).body.plan).toBe('pro');
});

it('prints the new plan', async () => {
  await setUpLender({ lender: { email: 'lena@example.com' } });

  const result = await runSetPlan('Lena@Example.com', 'PRO');

  expect(result).toEqual({ exitCode: 0, output: 'lena@example.com is now on the pro plan.\n' });
});

it('fails for an unknown account', async () => {
  expect(await runSetPlan('unknown@example.com', 'pro')).toEqual({
    exitCode: 1,
    output: 'account unknown@example.com does not exist\n',
  });
});

it('prints its usage for an unknown plan', async () => {
  expect(await runSetPlan('lena@example.com', 'gold')).toEqual({
    exitCode: 1,
    output: 'Usage: npm run set-plan -- EMAIL PLAN, where PLAN is free or pro\n',
  });
});

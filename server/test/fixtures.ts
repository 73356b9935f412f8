import type { CreateDebtorRequest } from '@dueleaf/domain';

import { createTestServer } from './createTestServer';
import {
  createDebt,
  createDebtor,
  createLender,
  type DebtOptions,
  type LenderOptions,
} from './factories';
import type { TestServerOptions } from './startTestServer';

export interface FixtureOptions extends TestServerOptions {
  lender?: LenderOptions;
  debtor?: Partial<CreateDebtorRequest>;
  debt?: DebtOptions;
}

export async function setUpLender({
  lender,
  ...options
}: Omit<FixtureOptions, 'debtor' | 'debt'> = {}) {
  const server = await createTestServer(options);
  return { server, lender: await createLender(server, lender) };
}

export async function setUpDebtor({ debtor, ...options }: Omit<FixtureOptions, 'debt'> = {}) {
  const fixture = await setUpLender(options);
  return { ...fixture, debtor: await createDebtor(fixture.lender, debtor) };
}

/** No job has run yet, so the debt's first reminder is pending. */
export async function setUpDebt({ debt, ...options }: FixtureOptions = {}) {
  const fixture = await setUpDebtor(options);
  const debtorId = fixture.debtor.id;
  return { ...fixture, debt: await createDebt(fixture.lender, { ...debt, debtorId }) };
}

/** The debt's first reminder has been attempted. */
export async function setUpRemindedDebt(options?: FixtureOptions) {
  const fixture = await setUpDebt(options);
  await fixture.server.runDueJobs();
  return fixture;
}

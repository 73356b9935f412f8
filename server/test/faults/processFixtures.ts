import type { AuditEvent, Debt } from '@dueleaf/domain';
import { vi } from 'vitest';

import { startProductionProcess } from './productionProcess';
import { removeJobsOfOwner } from '../../src/jobs/jobQueue';
import { createDebt, createDebtor, type DebtOptions } from '../factories';
import { setUpLender } from '../fixtures';
import { fetchFieldValues } from '../queries';

export const WAIT_OPTIONS = { timeout: 30_000 };

/**
 * The lender's client belongs to an in-process server that shares the database and runs no jobs. It
 * prepares and inspects records while `production` is faulty. `production` follows the system clock,
 * but a first email and "Send now" ignore the send window, so the time of day does not matter.
 */
export async function setUpProduction(options?: Parameters<typeof startProductionProcess>[1]) {
  const now = new Date().toISOString();
  const debtDates = { submittedAt: now, startDate: now.slice(0, 10), dueDate: now.slice(0, 10) };
  const { server, lender } = await setUpLender({ now, lender: { plan: 'pro' } });
  // The sign-up's job would lock the lender at an unpredictable time after the process starts.
  await removeJobsOfOwner({ database: server.database, ownerId: lender.id, now });

  /** Creating the debt enqueues its first reminder. */
  async function createDebtFor(email: string, overrides?: DebtOptions) {
    const debtor = await createDebtor(lender, { email });
    return createDebt(lender, { ...debtDates, ...overrides, debtorId: debtor.id });
  }

  async function waitForEvent(debt: Debt, type: AuditEvent['type'], options = WAIT_OPTIONS) {
    const url = `/activity?debtId=${debt.id}`;
    await vi.waitUntil(
      async () => (await fetchFieldValues(lender, url, 'type')).includes(type),
      options,
    );
  }

  const production = await startProductionProcess(lender.token, options);

  /** Creates a debt whose first email the SMTP server receives but does not acknowledge. */
  async function startHangingSend(email: string) {
    const [, debt] = await Promise.all([
      production.smtp.hangAfterNextEmail(),
      createDebtFor(email),
    ]);
    return debt;
  }

  return { production, server, lender, debtDates, createDebtFor, startHangingSend, waitForEvent };
}

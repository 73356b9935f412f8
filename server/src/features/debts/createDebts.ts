import { randomUUID } from 'node:crypto';

import type { CreateDebtRequest } from '@dueleaf/domain';

import { type DebtValues, storeNewDebts } from './storeNewDebts';
import { validateDebt } from './validateDebt';
import { throwNotFound } from '../../http/ApiError';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { listDebtorsById } from '../debtors/debtorRepository';
import { checkOpenDebtLimit } from '../plans/planChecks';
import type { NewDelivery } from '../reminders/deliveryRepository';
import { planFirstReminder, queueLenderDeliveries } from '../reminders/queueDeliveries';
import { getInitialSchedule } from '../schedule/debtSchedule';
import { createSeries } from '../series/seriesOfDebt';

type DebtRequest = CreateDebtRequest & { receiptId?: string };

interface DebtPlan {
  debt: DebtValues;
  deliveries: NewDelivery[];
}

async function validateRequests(
  transaction: LenderTransaction,
  requests: DebtRequest[],
): Promise<void> {
  const debtorIds = requests.map((request) => request.debtorId);
  const debtors = await listDebtorsById(transaction, debtorIds);
  for (const request of requests) {
    const { debtorId, submittedAt } = request;
    const debtor = debtors.find(({ id }) => id === debtorId) ?? throwNotFound('debtor', debtorId);
    validateDebt(transaction, request, { debtor, submittedAt });
  }
  await checkOpenDebtLimit(transaction, requests.length);
}

/** Creates the debt's series, if it recurs, and returns the other rows to store. */
async function prepareDebt(
  transaction: LenderTransaction,
  { id = randomUUID(), submittedAt, ...fields }: DebtRequest,
): Promise<DebtPlan> {
  const parentSeriesId =
    fields.recurrence === 'none'
      ? null
      : await createSeries(transaction, fields, fields.recurrence);
  const debt = { ...fields, ...getInitialSchedule(transaction, fields), id, parentSeriesId };
  const { schedule, deliveries } = planFirstReminder(transaction, debt, submittedAt);
  return { debt: { ...debt, ...schedule }, deliveries };
}

/** Returns the ids of the new debts, in the order of `requests`. */
export async function createDebts(
  transaction: LenderTransaction,
  requests: DebtRequest[],
): Promise<string[]> {
  await validateRequests(transaction, requests);

  const plans = [];
  for (const request of requests) {
    plans.push(await prepareDebt(transaction, request));
  }
  const debts = plans.map((plan) => plan.debt);
  const deliveries = plans.flatMap((plan) => plan.deliveries);

  await storeNewDebts(transaction, debts, 'lender');
  await queueLenderDeliveries(transaction, deliveries);
  return debts.map((debt) => debt.id);
}

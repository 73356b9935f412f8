import { insertDeliveries, listDueSendTargets, type SendTarget } from './deliveryRepository';
import { buildDeliveries } from './queueDeliveries';
import { listUpcomingReminderStates, type UpcomingReminderState } from './reminderRepository';
import { addMilliseconds, DAY_MS } from '../../time/instants';
import { getLocalDate } from '../../time/timeZones';
import type { LenderBatch } from '../accounts/lenderBatch';
import { updateDebtRows } from '../debts/debtRepository';
import { getNewIntervalSchedule } from '../schedule/debtSchedule';
import type { DueDebtor } from '../schedule/dueDebtorRepository';
import { getNextWindowStart, isInSendWindow } from '../schedule/sendWindow';

function isWindowOpen(batch: LenderBatch, debt: UpcomingReminderState): boolean {
  return isInSendWindow(batch.now, batch.getTransaction(debt).lender.timeZone);
}

/** A debt that was queued offline has no interval yet, and must finish its wait. */
function isIntervalEndingToday(batch: LenderBatch, debt: UpcomingReminderState): boolean {
  const { lender, today } = batch.getTransaction(debt);
  return (
    debt.intervalStartAt !== null && getLocalDate(debt.nextReminderAt, lender.timeZone) === today
  );
}

async function startNextIntervals(
  batch: LenderBatch,
  debts: UpcomingReminderState[],
): Promise<void> {
  await insertDeliveries(
    batch,
    debts.flatMap((debt) => buildDeliveries(batch.getTransaction(debt), debt)),
  );
  await updateDebtRows(
    batch,
    debts.map((debt) => ({
      id: debt.id,
      ...getNewIntervalSchedule(batch.getTransaction(debt), debt),
    })),
  );
}

function postponeToNextWindow(batch: LenderBatch, debts: UpcomingReminderState[]): Promise<void> {
  return updateDebtRows(
    batch,
    debts.map((debt) => ({
      id: debt.id,
      nextReminderAt: getNextWindowStart(batch.now, batch.getTransaction(debt).lender.timeZone),
    })),
  );
}

/**
 * Turns the due reminders of `debtors` into deliveries, together with the same debtors' later
 * reminders of the day. Returns the targets that now have a due delivery.
 */
export async function queueDueReminders(
  batch: LenderBatch,
  debtors: DueDebtor[],
): Promise<SendTarget[]> {
  const { now } = batch;
  const debtorIds = debtors.map((debtor) => debtor.debtorId);
  const debts = await listUpcomingReminderStates(batch, debtorIds, addMilliseconds(now, DAY_MS));

  const dueDebts = debts.filter((debt) => debt.nextReminderAt <= now);
  const sendableDebts = dueDebts.filter((debt) => isWindowOpen(batch, debt));
  const waitingDebts = dueDebts.filter((debt) => !isWindowOpen(batch, debt));

  const remindedDebtorIds = new Set(sendableDebts.map((debt) => debt.debtorId));
  const digestDebts = debts.filter(
    (debt) =>
      debt.nextReminderAt > now &&
      remindedDebtorIds.has(debt.debtorId) &&
      isIntervalEndingToday(batch, debt),
  );

  await startNextIntervals(batch, [...digestDebts, ...sendableDebts]);
  await postponeToNextWindow(batch, waitingDebts);
  return listDueSendTargets(batch, debtorIds);
}

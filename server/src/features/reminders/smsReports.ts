import { ApiError, applyFailureReport } from '@dueleaf/domain';

import { clearRefusal } from './clearRefusal';
import { updateRefusal } from './recipientRepository';
import { insertReminders } from './reminderRepository';
import {
  findSmsReport,
  listDueSmsReports,
  markSmsReportApplied,
  setSmsReportResult,
  type SmsReport,
} from './smsReportRepository';
import {
  type LenderTransaction,
  runLenderTransaction,
  type TransactionContext,
} from '../../database/lenderTransaction';
import { enqueueJobs } from '../../jobs/jobQueue';
import type { ServerContext } from '../../services';
import { listDebtsById } from '../debts/repositories/debtRepository';
import { saveChanges } from '../debts/saveChanges';

/** Stores the gateway's report for the lender's SMS job. An intermediate one has no `result`. */
export async function receiveSmsReport(
  context: ServerContext,
  token: string,
  result: SmsReport['result'],
): Promise<void> {
  const report = await findSmsReport(context.database, token, context.clock.getTime());
  if (!report) {
    throw new ApiError('not_found', 'reportToken is unknown or expired');
  }

  if (result) {
    const gatewayContext: TransactionContext = { ...context, requester: 'smsGateway' };
    await runLenderTransaction(gatewayContext, report.ownerId, async (transaction) => {
      await setSmsReportResult(transaction, report, result);
      await enqueueJobs(transaction.database, 'sendSmsReminders', [{ ownerId: report.ownerId }]);
    });
  }
}

async function applySmsReport(transaction: LenderTransaction, report: SmsReport): Promise<void> {
  const { recipientId, deliveries, result } = report;
  await markSmsReportApplied(transaction, report);

  if (result === 'sent') {
    await clearRefusal(transaction, recipientId);
  } else if (result) {
    const debts = await listDebtsById(
      transaction,
      deliveries.map(({ debtId }) => debtId),
    );
    const changes = applyFailureReport(debts, { deliveries, result }, transaction);
    const error = `The delivery report has the result ${result}`;

    await insertReminders(transaction, changes, { channel: 'sms', recipientId, error });
    await saveChanges(transaction, changes);
  }

  if (result === 'refused') {
    await updateRefusal(transaction, recipientId, true);
  }
}

/** Runs under the lock of the lender's SMS job, so the send of each report is already recorded. */
export async function applySmsReports(context: ServerContext, ownerId: string): Promise<void> {
  for (const report of await listDueSmsReports(context.database, ownerId)) {
    await runLenderTransaction(context, ownerId, (transaction) =>
      applySmsReport(transaction, report),
    );
  }
}

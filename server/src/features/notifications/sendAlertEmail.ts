import { addMilliseconds, ALERT_EMAIL_DELAY_MS, isAlertCurrent, isDue } from '@dueleaf/domain';

import { composeAlertEmail } from './alertEmail';
import { listPendingAlerts, type PendingAlert, setAlertEmailTime } from './alertEmailRepository';
import { tryRunWithAdvisoryLock } from '../../database/advisoryLock';
import { type LenderTransaction, runLenderTransaction } from '../../database/lenderTransaction';
import type { JobPayloads } from '../../jobs/jobQueue';
import { attemptSend, type SendResult } from '../../sending/attemptSend';
import type { EmailMessage, ServerContext } from '../../services';

interface PreparedAlertEmail {
  email: EmailMessage;
  alerts: PendingAlert[];
}

/** Once one alert is due, the email covers all that are pending. */
async function prepareAlertEmail(
  transaction: LenderTransaction,
): Promise<PreparedAlertEmail | null> {
  const { lender, isEmailVerified, now } = transaction;
  const pendingAlerts = await listPendingAlerts(transaction);
  if (!lender.alertEmailsEnabled || !lender.email || !isEmailVerified) {
    await setAlertEmailTime(transaction, pendingAlerts, null);
    return null;
  }

  const isEmailed = (alert: PendingAlert): boolean =>
    isAlertCurrent(alert, now) && !lender.disabledNotificationTypes.includes(alert.type);
  await setAlertEmailTime(
    transaction,
    pendingAlerts.filter((alert) => !isEmailed(alert)),
    null,
  );

  const alerts = pendingAlerts.filter(isEmailed);
  return alerts.some(({ emailAt }) => isDue(emailAt, now))
    ? { email: composeAlertEmail(lender.email, lender, alerts), alerts }
    : null;
}

async function sendDueAlerts(context: ServerContext, ownerId: string): Promise<SendResult | null> {
  const prepared = await runLenderTransaction(context, ownerId, prepareAlertEmail);
  if (!prepared) {
    return null;
  }

  const sendResult = await attemptSend(
    context.logger,
    { ownerId, channel: 'email', kind: 'alert' },
    () => context.emailSender.sendEmail(prepared.email),
  );

  const isFinal = sendResult.result === 'sent' || sendResult.result === 'refused';
  await runLenderTransaction(context, ownerId, (transaction) => {
    const retryAt = addMilliseconds(transaction.now, ALERT_EMAIL_DELAY_MS);
    return setAlertEmailTime(transaction, prepared.alerts, isFinal ? null : retryAt);
  });
  return sendResult;
}

/** The job that emails a lender the alerts that no device has fetched. */
export async function sendAlertEmail(
  context: ServerContext,
  { ownerId }: JobPayloads['sendAlertEmail'],
  stopSignal?: AbortSignal,
): Promise<void> {
  await tryRunWithAdvisoryLock(context.database, `sendAlertEmail:${ownerId}`, (database) =>
    context.emailThrottle.runInOrder(
      () => sendDueAlerts({ ...context, database }, ownerId),
      stopSignal,
    ),
  );
}

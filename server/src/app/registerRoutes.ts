import { HOUR_MS, MINUTE_MS } from '@dueleaf/domain';

import { registerAccountRoutes } from '../features/accounts/accountRoutes';
import { registerAuthRoutes, registerSignUpRoute } from '../features/accounts/authRoutes';
import { registerCredentialRoutes } from '../features/accounts/credentialRoutes';
import { requireSession } from '../features/accounts/requireSession';
import {
  registerAttachmentRoutes,
  registerAttachmentUploadRoute,
} from '../features/attachments/attachmentRoutes';
import { registerDebtorPageRoutes } from '../features/debtorPages/debtorPageRoutes';
import { registerOptOutRoutes } from '../features/debtorPages/optOutRoutes';
import { registerStatementRoutes } from '../features/debtorPages/statementRoutes';
import { registerActivityRoutes } from '../features/debts/routes/activityRoutes';
import { registerBalanceRoutes } from '../features/debts/routes/balanceRoutes';
import { registerDebtActionRoutes } from '../features/debts/routes/debtActionRoutes';
import { registerDebtorRoutes } from '../features/debts/routes/debtorRoutes';
import { registerDebtRoutes } from '../features/debts/routes/debtRoutes';
import { registerPaymentRoutes } from '../features/debts/routes/paymentRoutes';
import { registerSeriesRoutes } from '../features/debts/routes/seriesRoutes';
import { registerExportRoutes } from '../features/exports/exportRoutes';
import { registerImportRoutes } from '../features/imports/importRoutes';
import { registerNotificationRoutes } from '../features/notifications/notificationRoutes';
import { registerPlanRoutes } from '../features/plans/planRoutes';
import { registerRecordRoutes } from '../features/printableRecord/recordRoutes';
import { registerRateRoutes } from '../features/rates/rateRoutes';
import {
  registerReceiptRoutes,
  registerReceiptUploadRoute,
} from '../features/receipts/receiptRoutes';
import { registerSmsReportRoutes } from '../features/reminders/smsReportRoutes';
import { registerChangeRoutes } from '../features/sync/changeRoutes';
import { registerArticleRoutes } from '../features/system/articleRoutes';
import { registerSystemRoutes } from '../features/system/systemRoutes';
import { configureUploads } from '../files/uploads';
import type { HttpApp } from '../http/createHttpApp';
import { limitConcurrentReads } from '../http/limitConcurrentReads';
import { configurePages } from '../http/pages';
import type { ServerContext } from '../services';

/** The counters are in memory, so each limit applies per process. */
export interface IpRateLimits {
  signUpsPerHour: number;
  authRequestsPerMinute: number;
  pageRequestsPerMinute: number;
}

/** With one connection for writes, a lender uses at most 8 of `REQUEST_CONNECTION_COUNT`. */
const READ_CONCURRENCY = 5;
const EXPORT_CONCURRENCY = 2;

/** Encapsulates the hooks, parsers and error handler that `configureGroup` adds. */
function registerGroup(
  app: HttpApp,
  prefix: string,
  configureGroup: (group: HttpApp) => void,
): void {
  app.register(
    (group: HttpApp, _options, done) => {
      configureGroup(group);
      done();
    },
    { prefix },
  );
}

function limitRequestsPerIp(group: HttpApp, maxCount: number, windowMs: number): void {
  group.addHook('onRequest', group.rateLimit({ max: maxCount, timeWindow: windowMs }));
}

export function registerRoutes(app: HttpApp, context: ServerContext, limits: IpRateLimits): void {
  registerGroup(app, '', (publicGroup) => {
    registerSystemRoutes(publicGroup, context);
    registerArticleRoutes(publicGroup);
    registerRateRoutes(publicGroup, context);
    registerSmsReportRoutes(publicGroup, context);
  });

  registerGroup(app, '', (signUpGroup) => {
    limitRequestsPerIp(signUpGroup, limits.signUpsPerHour, HOUR_MS);
    registerSignUpRoute(signUpGroup, context);
  });

  registerGroup(app, '', (authGroup) => {
    limitRequestsPerIp(authGroup, limits.authRequestsPerMinute, MINUTE_MS);
    registerAuthRoutes(authGroup, context);
  });

  registerGroup(app, '/d', (debtorPageGroup) => {
    configurePages(debtorPageGroup);
    limitRequestsPerIp(debtorPageGroup, limits.pageRequestsPerMinute, MINUTE_MS);
    registerDebtorPageRoutes(debtorPageGroup, context);
  });

  registerGroup(app, '/s', (statementGroup) => {
    configurePages(statementGroup);
    limitRequestsPerIp(statementGroup, limits.pageRequestsPerMinute, MINUTE_MS);
    registerStatementRoutes(statementGroup, context);
  });

  // No per-IP limit: a mail provider sends the one-click opt-outs of all its users.
  registerGroup(app, '/u', (optOutGroup) => {
    configurePages(optOutGroup);
    registerOptOutRoutes(optOutGroup, context);
  });

  registerGroup(app, '', (lenderGroup) => {
    requireSession(lenderGroup, context);
    limitConcurrentReads(lenderGroup, READ_CONCURRENCY);
    registerAccountRoutes(lenderGroup, context);
    registerCredentialRoutes(lenderGroup, context);
    registerPlanRoutes(lenderGroup, context);
    registerChangeRoutes(lenderGroup);
    registerDebtorRoutes(lenderGroup, context);
    registerDebtRoutes(lenderGroup, context);
    registerDebtActionRoutes(lenderGroup, context);
    registerPaymentRoutes(lenderGroup, context);
    registerSeriesRoutes(lenderGroup, context);
    registerActivityRoutes(lenderGroup);
    registerBalanceRoutes(lenderGroup);
    registerNotificationRoutes(lenderGroup);
    registerRecordRoutes(lenderGroup);
    registerAttachmentRoutes(lenderGroup, context);
    registerReceiptRoutes(lenderGroup, context);
  });

  // An export can take minutes, so it must not delay the lender's other reads.
  registerGroup(app, '', (exportGroup) => {
    requireSession(exportGroup, context);
    limitConcurrentReads(exportGroup, EXPORT_CONCURRENCY);
    registerExportRoutes(exportGroup);
  });

  registerGroup(app, '', (uploadGroup) => {
    requireSession(uploadGroup, context);
    configureUploads(uploadGroup, context);
    registerAttachmentUploadRoute(uploadGroup, context);
    registerReceiptUploadRoute(uploadGroup, context);
  });

  registerGroup(app, '', (importGroup) => {
    requireSession(importGroup, context);
    registerImportRoutes(importGroup);
  });
}

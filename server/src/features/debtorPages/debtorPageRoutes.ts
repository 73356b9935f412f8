import { applyView } from '@dueleaf/domain';

import { renderDebtPage } from './debtPage';
import { findDebtLink } from './linkRepository';
import { registerLinkRoutes } from './linkRoutes';
import {
  acknowledgeDebt,
  stopReminders,
  submitClaim,
  submitDispute,
  submitPromise,
  withdrawClaim,
} from './replyHandlers';
import type { HttpApp } from '../../http/createHttpApp';
import type { ServerContext } from '../../services';

/** Registered under `/d`. */
export function registerDebtorPageRoutes(app: HttpApp, context: ServerContext): void {
  registerLinkRoutes(app, context, {
    tokenName: 'viewToken',
    findLink: findDebtLink,
    applyView: ({ debts: [debt] }, ruleContext) => applyView(debt, ruleContext),
    renderPage: renderDebtPage,
    replyHandlers: [
      ['claim', submitClaim],
      ['withdraw-claim', withdrawClaim],
      ['promise', submitPromise],
      ['dispute', submitDispute],
      ['acknowledge', acknowledgeDebt],
      ['stop-reminders', stopReminders],
    ],
  });
}

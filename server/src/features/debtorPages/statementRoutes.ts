import { applyStatementView } from '@dueleaf/domain';

import { findStatementLink } from './linkRepository';
import { registerLinkRoutes } from './linkRoutes';
import { stopReminders, submitClaim, withdrawClaim } from './replyHandlers';
import { renderStatementPage } from './statementPage';
import type { HttpApp } from '../../http/createHttpApp';
import type { ServerContext } from '../../services';

/** Registered under `/s`. */
export function registerStatementRoutes(app: HttpApp, context: ServerContext): void {
  registerLinkRoutes(app, context, {
    tokenName: 'statementToken',
    findLink: findStatementLink,
    applyView: ({ debts }, ruleContext) => applyStatementView(debts, ruleContext),
    renderPage: renderStatementPage,
    replyHandlers: [
      ['claim', submitClaim],
      ['withdraw-claim', withdrawClaim],
      ['stop-reminders', stopReminders],
    ],
  });
}

import type { Changes, Instant, RuleContext } from '@dueleaf/domain';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import { isAutomatedRequest } from './isAutomatedRequest';
import type { PageLink } from './linkRepository';
import { findConfirmedAction, loadPageContent, type PageContent } from './pageContent';
import { getRefusalCause, type Refusal } from './refusal';
import { parseShownValues, type ReplyAction, replyFormSchema } from './replyForm';
import type { ReplyHandler } from './replyHandlers';
import type { Database } from '../../database/connection';
import { type LenderTransaction, runLenderTransaction } from '../../database/lenderTransaction';
import type { HttpApp } from '../../http/createHttpApp';
import { sendGonePage, sendHtml } from '../../http/pages';
import type { ServerContext } from '../../services';
import { saveChanges } from '../debts/saveChanges';

const querySchema = z
  .object({ submitted: z.string(), preview: z.string(), list: z.string(), page: z.string() })
  .partial();

/** The inputs of a page that come from the request. */
export interface PageOptions extends Pick<z.infer<typeof querySchema>, 'list' | 'page'> {
  /** The lender is looking at the page: its controls are disabled. */
  isPreview?: boolean;
  confirmedAction?: ReplyAction;
  refusal?: Refusal;
}

export interface PageDefinition<Link extends PageLink> {
  /** The name of the path parameter that holds the link's token. */
  tokenName: string;
  findLink: (database: Database, token: string, now: Instant) => Promise<Link | undefined>;
  applyView: (link: Link, context: RuleContext) => Changes;
  renderPage: (content: PageContent<Link>, options: PageOptions) => Promise<string>;
  replyHandlers: [ReplyAction, ReplyHandler<Link>][];
}

/** Registers a page that a secret link opens, and the routes of its forms. */
export function registerLinkRoutes<Link extends PageLink>(
  app: HttpApp,
  context: ServerContext,
  { tokenName, findLink, applyView, renderPage, replyHandlers }: PageDefinition<Link>,
): void {
  const { database, clock } = context;
  const paramsSchema = z
    .record(z.string(), z.string())
    .transform((params) => ({ token: params[tokenName] ?? '' }));
  const schema = { hide: true, params: paramsSchema };

  /** Reloads the link under the lender's lock. Returns false if `token` was replaced meanwhile. */
  async function runWithLock(
    { lender }: Link,
    token: string,
    operation: (transaction: LenderTransaction, link: Link) => Promise<void>,
  ): Promise<boolean> {
    const linkContext = { ...context, requester: `link:${token}` as const };
    const hasRun = await runLenderTransaction(linkContext, lender.id, async (transaction) => {
      const link = await findLink(transaction.database, token, transaction.now);
      if (link) {
        await operation(transaction, link);
      }
      return link !== undefined;
    });
    return hasRun ?? false;
  }

  async function sendRefusal(
    reply: FastifyReply,
    token: string,
    submission: Pick<Refusal, 'action' | 'form'>,
    error: unknown,
  ): Promise<FastifyReply> {
    const link = await findLink(database, token, clock.getTime());
    if (!link) {
      return sendGonePage(reply, submission.form);
    }

    const refusal = { ...submission, ...getRefusalCause(error, submission, link) };
    const html = await renderPage(await loadPageContent(context, link), { refusal });
    return sendHtml(reply.status(refusal.statusCode), html);
  }

  app.get(`/:${tokenName}`, {
    schema: { ...schema, querystring: querySchema },
    handler: async (request, reply) => {
      const { token } = request.params;
      const link = await findLink(database, token, clock.getTime());
      if (!link) {
        return sendGonePage(reply);
      }

      const { submitted, preview, list, page } = request.query;
      const content = await loadPageContent(context, link);
      const isPreview = preview === '1';
      const confirmedAction = findConfirmedAction(content, submitted);
      if (!isPreview && !confirmedAction && !isAutomatedRequest(request)) {
        await runWithLock(link, token, (transaction, lockedLink) =>
          saveChanges(transaction, applyView(lockedLink, transaction)),
        );
      }
      return sendHtml(reply, await renderPage(content, { isPreview, confirmedAction, list, page }));
    },
  });

  for (const [action, handleReply] of replyHandlers) {
    app.post(`/:${tokenName}/${action}`, {
      schema: { ...schema, body: replyFormSchema.nullish() },
      handler: async ({ params: { token }, body }, reply) => {
        const form = body ?? {};
        const link = await findLink(database, token, clock.getTime());
        if (!link) {
          return sendGonePage(reply, form);
        }

        let isStored: boolean;
        try {
          isStored = await runWithLock(link, token, (transaction, lockedLink) =>
            handleReply(transaction, { link: lockedLink, form, expected: parseShownValues(form) }),
          );
        } catch (error) {
          return sendRefusal(reply, token, { action, form }, error);
        }
        return isStored
          ? reply.redirect(`${link.path}?submitted=${action}`, 303)
          : sendGonePage(reply, form);
      },
    });

    // A refused form leaves its URL in the address bar, from where a restored tab loads it again.
    app.get(`/:${tokenName}/${action}`, { schema }, ({ params }, reply) =>
      reply.redirect(`${app.prefix}/${encodeURIComponent(params.token)}`, 303),
    );
  }
}

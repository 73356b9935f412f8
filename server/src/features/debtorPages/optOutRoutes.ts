import { isolateText } from '@dueleaf/domain';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import { setOptOut } from './setOptOut';
import { runLenderTransaction } from '../../database/lenderTransaction';
import type { HttpApp } from '../../http/createHttpApp';
import { sendGonePage, sendPage } from '../../http/pages';
import type { ServerContext } from '../../services';
import { findLinkedRecipient, type LinkedRecipient } from '../reminders/recipientRepository';

const schema = { hide: true, params: z.object({ unsubscribeToken: z.string() }) };

const POST_ROUTES = [
  { url: '/:unsubscribeToken', isOptedOut: true, state: 'optedOut' },
  { url: '/:unsubscribeToken/resubscribe', isOptedOut: false, state: 'resubscribed' },
] as const;

function sendOptOutPage(
  reply: FastifyReply,
  { locale, lenderName, channel, unsubscribeToken }: LinkedRecipient,
  state: 'subscribed' | 'optedOut' | 'resubscribed',
): FastifyReply {
  const data = { state, channel, unsubscribeToken, lenderName: isolateText(lenderName) };
  return sendPage(reply, 'optOut', locale, data);
}

/** Registered under `/u`. */
export function registerOptOutRoutes(app: HttpApp, context: ServerContext): void {
  // A one-click POST (RFC 8058) may be multipart. Its content carries no information.
  app.addContentTypeParser('multipart/form-data', (_request, _body, done) => done(null));

  app.get('/:unsubscribeToken', { schema }, async ({ params }, reply) => {
    const recipient = await findLinkedRecipient(context.database, params.unsubscribeToken);
    if (!recipient) {
      return sendGonePage(reply);
    }
    return sendOptOutPage(reply, recipient, recipient.optedOutAt ? 'optedOut' : 'subscribed');
  });

  for (const { url, isOptedOut, state } of POST_ROUTES) {
    app.post(url, { schema }, async ({ params }, reply) => {
      const recipient = await findLinkedRecipient(context.database, params.unsubscribeToken);
      if (!recipient) {
        return sendGonePage(reply);
      }
      const requester = `link:${recipient.unsubscribeToken}` as const;
      await runLenderTransaction({ ...context, requester }, recipient.ownerId, (transaction) =>
        setOptOut(transaction, recipient, isOptedOut),
      );
      // RFC 8058 forbids a redirect here.
      return sendOptOutPage(reply, recipient, state);
    });
  }
}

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

const querystring = z.object({ submitted: z.string().optional() });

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

  /** Returns undefined for an unknown `unsubscribeToken`. */
  async function storeOptOut(
    unsubscribeToken: string,
    isOptedOut: boolean,
  ): Promise<LinkedRecipient | undefined> {
    const recipient = await findLinkedRecipient(context.database, unsubscribeToken);
    if (recipient) {
      const requester = `link:${unsubscribeToken}` as const;
      await runLenderTransaction({ ...context, requester }, recipient.ownerId, (transaction) =>
        setOptOut(transaction, recipient, isOptedOut),
      );
    }
    return recipient;
  }

  app.get('/:unsubscribeToken', {
    schema: { ...schema, querystring },
    handler: async ({ params, query }, reply) => {
      const recipient = await findLinkedRecipient(context.database, params.unsubscribeToken);
      if (!recipient) {
        return sendGonePage(reply);
      }

      const subscribedState = query.submitted === 'resubscribe' ? 'resubscribed' : 'subscribed';
      return sendOptOutPage(reply, recipient, recipient.optedOutAt ? 'optedOut' : subscribedState);
    },
  });

  app.post('/:unsubscribeToken', { schema }, async ({ params }, reply) => {
    const recipient = await storeOptOut(params.unsubscribeToken, true);
    // RFC 8058 forbids a redirect here.
    return recipient ? sendOptOutPage(reply, recipient, 'optedOut') : sendGonePage(reply);
  });

  app.post('/:unsubscribeToken/resubscribe', { schema }, async ({ params }, reply) => {
    const recipient = await storeOptOut(params.unsubscribeToken, false);
    return recipient
      ? reply.redirect(`/u/${recipient.unsubscribeToken}?submitted=resubscribe`, 303)
      : sendGonePage(reply);
  });

  app.get('/:unsubscribeToken/resubscribe', { schema }, ({ params }, reply) =>
    reply.redirect(`/u/${encodeURIComponent(params.unsubscribeToken)}`, 303),
  );
}

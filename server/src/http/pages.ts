import { readFileSync } from 'node:fs';
import path from 'node:path';

import formbody from '@fastify/formbody';
import type { FastifyError, FastifyReply } from 'fastify';

import type { HttpApp } from './createHttpApp';
import { prepareErrorResponse } from './errorHandler';
import { negotiateLanguage } from '../i18n/locales';
import { computeSha256 } from '../security/tokens';
import { renderTemplate } from '../templates/renderTemplate';

const STYLES = [
  'base.css',
  'components.css',
  'forms.css',
  'lists.css',
  'paymentOptions.css',
  'print.css',
]
  .map((name) => readFileSync(path.join(import.meta.dirname, '../templates/pages', name), 'utf8'))
  .join('')
  .replace(/\/\*.*?\*\//gs, '')
  // This also removes CRLF, which a browser would normalize before it computes the hash.
  .replace(/\s+/g, ' ')
  .replace(/ ?([{};,]) ?|(:) /g, '$1$2')
  .replaceAll(';}', '}');

const PAGE_HEADERS = {
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex, nofollow',
  // No upgrade-insecure-requests, which would break the forms over plain HTTP on a local network.
  'content-security-policy': [
    "default-src 'none'",
    `style-src 'sha256-${computeSha256(STYLES).toString('base64')}'`,
    'img-src data:',
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
};

export function renderPage(templateName: string, locale: string, data: object): string {
  return renderTemplate(`pages/${templateName}`, locale, { ...data, styles: STYLES });
}

/** Sends a result of `renderPage` with the headers that all pages share. */
export function sendHtml(reply: FastifyReply, html: string): FastifyReply {
  return reply.headers(PAGE_HEADERS).type('text/html; charset=utf-8').send(html);
}

export function sendPage(
  reply: FastifyReply,
  templateName: string,
  locale: string,
  data: object,
): FastifyReply {
  return sendHtml(reply, renderPage(templateName, locale, data));
}

function sendErrorPage(reply: FastifyReply, reason: string, form?: object): FastifyReply {
  const language = negotiateLanguage(reply.request.headers['accept-language']);
  return sendPage(reply, 'error', language, { reason, form });
}

/**
 * The response to every unknown token, so that a deleted record needs no tombstone. It shows the
 * typed text of a submitted `form`.
 */
export function sendGonePage(reply: FastifyReply, form?: object): FastifyReply {
  return sendErrorPage(reply.status(410), 'gone', form);
}

/** Makes the encapsulated `app` accept form posts and render errors as a page. */
export function configurePages(app: HttpApp): void {
  app.register(formbody);
  app.setNotFoundHandler((_request, reply) => sendGonePage(reply));
  app.setErrorHandler<FastifyError>((error, _request, reply) => {
    const { code } = prepareErrorResponse(error, reply);
    const reason = code === 'rate_limited' || code === 'payload_too_large' ? code : 'unexpected';
    return sendErrorPage(reply, reason);
  });
}

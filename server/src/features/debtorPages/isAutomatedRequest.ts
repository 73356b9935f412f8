import type { FastifyRequest } from 'fastify';

const LINK_PREVIEW_AGENT_PATTERN =
  /facebookexternalhit|WhatsApp\/|GoogleMessages|Google-PageRenderer|TelegramBot|Slackbot|Discordbot|SkypeUriPreview|Twitterbot/i;

const PURPOSE_HEADER_NAMES = ['sec-purpose', 'purpose', 'x-purpose', 'x-moz'];
const PREFETCH_PURPOSE_PATTERN = /prefetch|prerender|preview/i;

/** Whether software loaded the link without the debtor opening it. */
export function isAutomatedRequest({ method, headers }: FastifyRequest): boolean {
  return (
    method === 'HEAD' ||
    LINK_PREVIEW_AGENT_PATTERN.test(headers['user-agent'] ?? '') ||
    PURPOSE_HEADER_NAMES.some((name) => PREFETCH_PURPOSE_PATTERN.test(String(headers[name])))
  );
}

import type { FastifyRequest } from 'fastify';
import { isbot } from 'isbot';

/** isbot matches these general-purpose HTTP clients, whose requests count as views. */
const HTTP_CLIENT_PATTERN =
  /^(node|undici|curl|wget|python|axios|okhttp|go-http-client|java|playwright|lightMyRequest|Mozilla\/5\.0$)/i;

/** isbot misses a link preview that appends this name to a browser's user agent. */
const VIBER_PATTERN = /\bViber\b/i;

const PURPOSE_HEADER_NAMES = ['sec-purpose', 'purpose', 'x-purpose', 'x-moz'];
const PREFETCH_PURPOSE_PATTERN = /prefetch|prerender|preview/i;

function isLinkScanner(userAgent: string): boolean {
  if (HTTP_CLIENT_PATTERN.test(userAgent)) {
    return false;
  }
  return VIBER_PATTERN.test(userAgent) || isbot(userAgent.replace('HeadlessChrome', 'Chrome'));
}

/** Whether software loaded the link without the debtor opening it. */
export function isAutomatedRequest({ method, headers }: FastifyRequest): boolean {
  return (
    method === 'HEAD' ||
    isLinkScanner(headers['user-agent'] ?? '') ||
    PURPOSE_HEADER_NAMES.some((name) => PREFETCH_PURPOSE_PATTERN.test(String(headers[name])))
  );
}

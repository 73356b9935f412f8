import type { Route } from './routeList';
import { buildUpload } from '../../files';
import type { TestServer } from '../../startTestServer';

/** A request before encoding. After a mutation, any part may hold any JSON value. */
export interface RequestParts {
  headers: Record<string, unknown>;
  pathParameter?: unknown;
  query?: unknown;
  body?: unknown;
  /** Sent without encoding, instead of `body`. */
  rawBody?: { contentType: string; content: string | Buffer };
}

function convertToText(value: unknown) {
  return typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
}

/** "%" stays unescaped, so that a value can hold a malformed escape sequence. */
function encodeUrlText(value: unknown) {
  return encodeURIComponent(convertToText(value).toWellFormed()).replaceAll('%25', '%');
}

/** An array becomes a repeated field. */
function listFields(fields: unknown) {
  return Object.entries(typeof fields === 'object' ? (fields ?? {}) : { [String(fields)]: '' })
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((item) => [name, convertToText(item)]));
}

function encodeForm(fields: unknown = {}) {
  return listFields(fields)
    .map((field) => field.map(encodeUrlText).join('='))
    .join('&');
}

function encodeUpload(body: unknown) {
  const { file, ...fields } = Object(body);
  return buildUpload(Buffer.from(convertToText(file?.base64Content), 'base64'), {
    ...(file && Object.fromEntries(listFields(fields))),
    fileName: convertToText(file?.fileName),
  });
}

/** Node reads a header as Latin-1, and refuses control characters before Fastify sees them. */
function encodeHeader(value: unknown) {
  return Buffer.from(convertToText(value).replace(/\p{Cc}/gu, '')).toString('latin1');
}

function encodeBody({ bodyFormat }: Route, { body, rawBody }: RequestParts) {
  if (rawBody || body === undefined) {
    return rawBody;
  }
  switch (bodyFormat) {
    case 'json':
      return { contentType: 'application/json', content: JSON.stringify(body) };
    case 'form':
      return { contentType: 'application/x-www-form-urlencoded', content: encodeForm(body) };
    case 'multipart':
      return { contentType: undefined, content: encodeUpload(body) };
  }
}

export function sendRequestParts(server: TestServer, route: Route, parts: RequestParts) {
  const path = route.url.replace(/:\w+/, encodeUrlText(parts.pathParameter));
  const body = encodeBody(route, parts);
  const headers = Object.entries({ 'content-type': body?.contentType, ...parts.headers })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, encodeHeader(value)]);
  return server.request(
    route.method,
    `${path}?${encodeForm(parts.query)}`,
    body?.content,
    Object.fromEntries(headers),
  );
}

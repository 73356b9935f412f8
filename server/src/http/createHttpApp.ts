import type { IncomingMessage, Server, ServerResponse } from 'node:http';

import { throwNotFound } from '@dueleaf/domain';
import etag from '@fastify/etag';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import buildSerializer, { type Schema } from 'fast-json-stringify';
import fastify, {
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { sendJsonError } from './errorHandler';
import { createLoggerOptions, type LoggingOptions, logResponse } from './logging';
import { OPENAPI_OPTIONS } from './openApi';
import { sendGonePage } from './pages';

export type HttpApp = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

interface HttpOptions {
  logging: LoggingOptions;
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies?: string;
  /** How long `app.close` waits for running requests before it closes their connections. */
  drainTimeoutMs?: number;
}

const DEFAULT_DRAIN_TIMEOUT_MS = 20_000;
const MAX_BODY_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 5 * 60 * 1000;

type Serializer = (body: unknown) => string;

/** Writes only the fields of `schema`. It does not apply the schema's input rules to stored data. */
function compileSerializer(schema: z.ZodType): Serializer {
  const jsonSchema = z.toJSONSchema(schema, { target: 'openapi-3.0', unrepresentable: 'any' });
  return buildSerializer(jsonSchema as Schema);
}

/** Compiles at the first response, because compiling every route's schemas dominates the startup. */
function createLazySerializer({ schema }: { schema: z.ZodType }): Serializer {
  let serialize: Serializer | undefined;
  return (body) => {
    serialize ??= compileSerializer(schema);
    return serialize(body);
  };
}

/** Many clients send `Content-Type: application/json` on a POST or DELETE without a body. */
function acceptEmptyJsonBody(app: HttpApp): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  );
}

/** No route handles a URL that cannot be decoded, such as a debtor's link with a trailing "%". */
function handleMalformedUrl(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  if (/^\/[dsu]\//.test(request.url)) {
    sendGonePage(reply);
  } else {
    sendJsonError(error, request, reply);
  }
}

function closeConnectionsOnClose(app: HttpApp, drainTimeoutMs: number): void {
  app.addHook('preClose', (done) => {
    // A connection that is busy now would otherwise stay open for its keep-alive timeout.
    app.server.keepAliveTimeout = 1;
    setTimeout(() => app.server.closeAllConnections(), drainTimeoutMs).unref();
    done();
  });
}

/** Creates a Fastify instance with the behaviour that all routes share. */
export async function createHttpApp({
  logging,
  trustedProxies = 'loopback',
  drainTimeoutMs = DEFAULT_DRAIN_TIMEOUT_MS,
}: HttpOptions): Promise<HttpApp> {
  const app = fastify({
    logger: createLoggerOptions(logging),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A link that a mail client has joined to other text must still reach the 410 page.
    routerOptions: { maxParamLength: 2000 },
    frameworkErrors: handleMalformedUrl,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(createLazySerializer);
  app.setErrorHandler(sendJsonError);
  app.setNotFoundHandler((request) => throwNotFound('route', `${request.method} ${request.url}`));
  app.addHook('onResponse', logResponse);
  acceptEmptyJsonBody(app);
  closeConnectionsOnClose(app, drainTimeoutMs);

  await app.register(helmet);
  await app.register(etag);
  await app.register(rateLimit, { global: false });
  await app.register(swagger, OPENAPI_OPTIONS);
  return app;
}

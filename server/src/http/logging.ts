import type { FastifyReply, FastifyRequest, FastifyServerOptions, LogLevel } from 'fastify';

export interface LoggingOptions {
  level: LogLevel;
  /** Receives one JSON line per entry. The default is standard output. */
  stream?: { write: (line: string) => void };
}

export function createLoggerOptions(options: LoggingOptions): FastifyServerOptions['logger'] {
  return {
    ...options,
    serializers: {
      // The route pattern replaces the URL, which can hold a link token or a searched name.
      req: ({ method, routeOptions, ip }) => ({
        method,
        route: routeOptions.url,
        remoteAddress: ip,
      }),
      // The other properties of a PostgreSQL error can hold row values or connection settings.
      err: (error) => ({
        type: error.name,
        code: error.code,
        message: error.message,
        stack: error.stack ?? '',
      }),
    },
  };
}

/** Writes one line per request, where Fastify writes two. */
export function logResponse(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  const { statusCode, elapsedTime } = reply;
  request.log.info({ req: request, statusCode, durationMs: Math.round(elapsedTime) }, 'Request');
  done();
}

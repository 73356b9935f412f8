import type { FastifyReply, FastifyRequest, FastifyServerOptions, LogLevel } from 'fastify';

interface LogStream {
  write: (line: string) => void;
}

export interface LoggingOptions {
  level: LogLevel;
  /** Receives one JSON line per entry. The default is standard output. */
  stream?: LogStream;
}

const MAX_BUFFERED_LOG_BYTES = 1024 * 1024;

/** Drops the lines that it cannot write. After a write error, pino's own stream blocks the process. */
function createStandardOutputStream(): LogStream {
  process.stdout.on('error', () => {});

  return {
    write(line) {
      if (process.stdout.writableLength < MAX_BUFFERED_LOG_BYTES) {
        process.stdout.write(line);
      }
    },
  };
}

export function createLoggerOptions({
  level,
  stream = createStandardOutputStream(),
}: LoggingOptions): FastifyServerOptions['logger'] {
  return {
    level,
    stream,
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

import type { FastifyRequest } from 'fastify';
import { Problem } from './problem';

export interface LogSink {
  write(line: string): void;
}

/**
 * What may be logged of an error. Libraries quote their input in messages (a row, a piece of JSON, a mail address),
 * so only our own messages are kept; of the others, the kind, the code and the place.
 */
function describeError(thrown: unknown): {
  type: string;
  message: string;
  stack: string;
  [more: string]: unknown;
} {
  if (!(thrown instanceof Error)) {
    return { type: typeof thrown, message: '', stack: '' };
  }
  const { code, status, httpStatusCode, responseCode } =
    thrown as unknown as Record<string, unknown>;
  const ours = thrown instanceof Problem;
  const frames = (thrown.stack ?? '')
    .split('\n')
    .slice(thrown.message.split('\n').length)
    .filter(line => line.startsWith('    at '));
  return {
    type: thrown.constructor.name,
    code,
    status: status ?? httpStatusCode ?? responseCode,
    message: ours ? thrown.message : '',
    stack: ours ? '' : frames.join('\n'),
    cause: thrown.cause ? describeError(thrown.cause) : undefined,
  };
}

export const logOptions = (level: string, stream?: LogSink) => ({
  level,
  stream,
  serializers: {
    err: describeError,
    // The route's pattern stands for the URL, which can hold ids and codes. The caller's address is not logged.
    req: (request: FastifyRequest) => ({
      method: request.method,
      route: request.routeOptions.url,
    }),
  },
});

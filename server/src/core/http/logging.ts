import type { Writable } from 'node:stream';
import { DrizzleQueryError } from 'drizzle-orm';
import {
  LogController,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';

/** Libraries quote the values that they choke on, so whatever could be one is taken out. */
const PERSONAL = [
  /"[^"]*"|'[^']*'/g,
  /\S+@\S+/g,
  /\?\S+/g,
  /[\w-]{32,}/g,
  /[+-]?\d[\d .():-]{2,}\d/g,
];

const scrub = (text: string) => PERSONAL.reduce((rest, it) => rest.replace(it, '…'), text);

const framesOf = ({ stack = '', message }: Error) =>
  stack
    .replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '))
    .map((line) => line.trim())
    .join('\n');

interface LoggedError {
  type: string;
  message: string;
  stack: string;
  [detail: string]: unknown;
}

export function describeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const { code, constraint } = error as { code?: unknown; constraint?: unknown };
  return {
    type: error.constructor.name,
    // Drizzle's own message lists the query's parameters.
    message: error instanceof DrizzleQueryError ? error.query : scrub(error.message),
    code,
    constraint,
    stack: framesOf(error),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
    errors: error instanceof AggregateError ? error.errors.map(describeError) : undefined,
  };
}

/** A route's pattern, never its URL: a query holds positions, and a file's path is its secret. */
const describeRequest = (request: FastifyRequest) => ({
  method: request.method,
  url: request.routeOptions.url,
});

/** JSON lines with nothing personal in them. */
export function loggerOptions(level: string, stream: Pick<Writable, 'write'>) {
  const serializers = {
    err: describeError,
    req: describeRequest,
    msg: (message: unknown) => scrub(String(message).replace(/\nparams:.*/s, '')),
  };
  return { level, stream, serializers } satisfies FastifyServerOptions['logger'];
}

/** One line for each request, in place of Fastify's two. */
export class RequestLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    _: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
  }
}

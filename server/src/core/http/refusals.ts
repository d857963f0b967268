import { limits, type RefusalBody } from '@nightlife/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseAway, lostItsTarget } from '../database/faults';
import { notFound, Refusal } from '../refusal';

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (lostItsTarget(error)) return notFound('thing any more');
  const status = error.statusCode ?? 500;
  if (status === 404 || status === 414) return notFound('thing');
  if (status === 413) {
    const message = `A JSON body is at most ${limits.jsonBytes / 1024} KB.`;
    return new Refusal('too_large', message, { limit: limits.jsonBytes });
  }
  if (status === 415) return new Refusal('unsupported_type', 'Send the body as application/json.');
  if (status < 500) return new Refusal('invalid_input', 'The request could not be read.');
  if (isDatabaseAway(error)) {
    return new Refusal('unavailable', 'The database does not answer.', { retryAfterSeconds: 2 });
  }
  return new Refusal('server_fault', 'Something went wrong on the server.');
}

export function sendRefusal(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message, details } = refusalFor(error);
  if (status >= 500 && !(error instanceof Refusal)) {
    request.log.error({ err: error }, 'A request failed');
  }
  if (details?.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  const body: RefusalBody = { code, message, details };
  reply.code(status).header('cache-control', 'no-store').type('application/json').send(body);
}

import { limits, type Endpoint } from '@nightlife/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import { MINUTE } from '../clock';
import type { Context, Viewer, ViewerContext } from '../context';
import { notFound, notSignedIn, Refusal, tooOften } from '../refusal';
import { answerOnce } from './idempotency';
import type { Route } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    viewer?: Viewer;
  }
}

export interface Mounting {
  context(request: FastifyRequest): Context;
  authenticate(ctx: Context, token: string): Promise<Viewer | undefined>;
  callsPerMinute?: number;
}

export function mountRoutes(app: FastifyInstance, routes: Route[], mounting: Mounting): void {
  app.decorateRequest('viewer');
  const admit = admission(app, mounting);

  for (const { endpoint, handle } of routes) {
    const status = endpoint.status ?? (endpoint.reply || endpoint.produces ? 200 : 204);
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      // Before the body is read, so that a stranger's upload is refused at once.
      onRequest: endpoint.access === 'public' ? [] : [admit],
      handler: (request, reply) => {
        const input = validate(endpoint, request);
        const ctx = mounting.context(request);
        const answer = (within: Context) => handle(within, input, { request, reply });
        const key = endpoint.idempotent && request.headers['idempotency-key'];
        reply.code(status);
        return key
          ? answerOnce(ctx as ViewerContext, [endpoint.path, key, input], answer)
          : answer(ctx);
      },
    });
  }
}

function admission(app: FastifyInstance, mounting: Mounting) {
  const limit = mounting.callsPerMinute ?? limits.callsPerMinute;
  const countCall = app.createRateLimit({
    max: limit,
    timeWindow: MINUTE,
    keyGenerator: (request) => request.viewer?.id ?? '',
  });
  return async (request: FastifyRequest) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.viewer = token
      ? await mounting.authenticate(mounting.context(request), token)
      : undefined;
    if (!request.viewer) throw notSignedIn();
    const calls = await countCall(request);
    if (!calls.isAllowed && calls.isExceeded) {
      const message = `An account makes at most ${limit} calls a minute.`;
      throw tooOften('too_many_requests', message, { limit, waitMs: calls.ttl });
    }
  };
}

function validate(endpoint: Endpoint, request: FastifyRequest) {
  const params = endpoint.params?.safeParse(request.params);
  if (params?.error) throw notFound('thing');
  return {
    params: params?.data,
    query: endpoint.query && parse(endpoint.query, request.query),
    body: endpoint.body && parse(endpoint.body, request.body ?? {}),
  };
}

const MAX_REPORTED_FIELDS = 20;

function parse(schema: z.ZodType, value: unknown): unknown {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const problems = new Map<string, string>();
  for (const { path, message } of result.error.issues.slice(0, MAX_REPORTED_FIELDS)) {
    const field = path.join('.') || 'body';
    if (!problems.has(field)) problems.set(field, message);
  }
  const summary = [...problems].map(([field, problem]) => `${field} (${problem})`).join(', ');
  throw new Refusal('invalid_input', `Check ${summary}.`, { fields: Object.fromEntries(problems) });
}

import type { Endpoint, Received, Reply } from '@nightlife/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context, ViewerContext } from '../context';

export interface Http {
  request: FastifyRequest;
  reply: FastifyReply;
}

type Handler<E extends Endpoint> = (
  ctx: E extends { access: 'public' } ? Context : ViewerContext,
  input: Received<E>,
  http: Http,
) => Promise<E extends { produces: string } ? unknown : Reply<E>>;

export interface Route {
  endpoint: Endpoint;
  handle(ctx: Context, input: object, http: Http): Promise<unknown>;
}

export function route<E extends Endpoint>(endpoint: E, handle: Handler<E>): Route {
  // Mounting checks the access and validates the input that the handler's types promise.
  return { endpoint, handle: handle as Route['handle'] };
}

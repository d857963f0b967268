import { createClient, refusalSchema, type Client, type Endpoint } from '@nightlife/contract';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../refusal';

interface Caller {
  token?: string;
  remoteAddress?: string;
  onReply?(endpoint: Endpoint, reply: unknown): void;
}

/** The API without a socket. A refusal rejects as a `Refusal`. */
export function inProcessClient(app: FastifyInstance, caller: Caller = {}): Client {
  return createClient(async ({ endpoint, method, url, body, headers }) => {
    const response = await app.inject({
      method,
      url,
      payload: body as object | undefined,
      headers: caller.token ? { ...headers, authorization: `Bearer ${caller.token}` } : headers,
      remoteAddress: caller.remoteAddress,
    });
    if (endpoint.produces && response.statusCode < 400) return response.body;
    if (response.statusCode >= 400) {
      const { code, message, details } = refusalSchema.parse(response.json());
      throw new Refusal(code, message, details);
    }
    const reply: unknown = response.body ? response.json() : undefined;
    caller.onReply?.(endpoint, reply);
    return reply;
  });
}

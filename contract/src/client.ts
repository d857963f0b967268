import type { Endpoint, Reply, Sent } from './endpoint';
import { endpoints, type Endpoints } from './endpoints';

export interface TransportRequest {
  endpoint: Endpoint;
  method: Endpoint['method'];
  /** The path and query, relative to the server's address. */
  url: string;
  body?: unknown;
  headers: Record<string, string>;
  signal?: AbortSignal;
}

/** Sends one request and resolves to its decoded reply, or rejects with the refusal. */
export type Transport = (request: TransportRequest) => Promise<unknown>;

type Call<E extends Endpoint> =
  Record<never, never> extends Sent<E>
    ? (request?: Sent<E>) => Promise<Reply<E>>
    : (request: Sent<E>) => Promise<Reply<E>>;

export type Client = { [Name in keyof Endpoints]: Call<Endpoints[Name]> };

type QueryValue = string | number | boolean | readonly string[] | null | undefined;

interface AnyRequest {
  params?: Record<string, string>;
  query?: Record<string, QueryValue>;
  body?: unknown;
  idempotencyKey?: string;
  signal?: AbortSignal;
}

export function urlOf({ path }: Endpoint, { params = {}, query = {} }: AnyRequest = {}): string {
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const search = Object.entries(query)
    .map(([name, value]) => [name, String(value ?? '')] as const)
    .filter(([, value]) => value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return search ? `${filled}?${search}` : filled;
}

export function createClient(transport: Transport): Client {
  const callOf =
    (endpoint: Endpoint) =>
    (request: AnyRequest = {}) =>
      transport({
        endpoint,
        method: endpoint.method,
        url: urlOf(endpoint, request),
        body: request.body,
        headers: request.idempotencyKey ? { 'Idempotency-Key': request.idempotencyKey } : {},
        signal: request.signal,
      });
  const calls = Object.entries<Endpoint>(endpoints).map(([name, each]) => [name, callOf(each)]);
  return Object.fromEntries(calls) as Client;
}

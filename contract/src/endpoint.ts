import type * as z from 'zod';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Closed by default: anything not marked public needs a bearer token. */
  access?: 'public' | 'account';
  params?: z.ZodObject;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without one, success is an empty 204. */
  reply?: z.ZodType;
  status?: 200 | 201;
  /** Honours an `Idempotency-Key` header. */
  idempotent?: true;
  /** The body is a multipart form with one part, `file`, which the handler streams itself. */
  upload?: true;
  /** The media type of a reply that is not JSON, which the handler sends itself. */
  produces?: string;
}

export function endpoint<const Declared extends Endpoint>(declared: Declared): Declared {
  return declared;
}

type Part = 'params' | 'query' | 'body';

/** The request as its handler sees it, after validation. */
export type Received<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };

type OptionalWhenEmpty<Name extends string, Value> =
  Record<never, never> extends Value ? { [N in Name]?: Value } : { [N in Name]: Value };

type SentPart<E extends Endpoint, P extends Part> = P extends keyof E
  ? OptionalWhenEmpty<P, z.input<E[P]>>
  : unknown;

/** The request as a client writes it. */
export type Sent<E extends Endpoint> = SentPart<E, 'params'> &
  SentPart<E, 'query'> &
  SentPart<E, 'body'> &
  (E extends { upload: true } ? { body: FormData } : unknown) &
  (E extends { idempotent: true } ? { idempotencyKey?: string } : unknown) & {
    signal?: AbortSignal;
  };

export type Reply<E extends Endpoint> = E extends { reply: infer Schema } ? z.output<Schema> : void;

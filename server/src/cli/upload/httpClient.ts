import { createClient, refusalSchema, type Client } from '@nightlife/contract';
import { Refusal } from '../../core/refusal';

/** A call with no file that takes longer than this has been lost. */
const CALL_TIMEOUT_MS = 30_000;

function refusalOf(status: number, body: unknown): Refusal {
  const { data } = refusalSchema.safeParse(body);
  if (data) return new Refusal(data.code, data.message, data.details);
  // A proxy, or something that is not Nightlife, answers in its own words.
  return new Refusal(
    status === 413 ? 'too_large' : 'unavailable',
    `The server answered ${status}.`,
  );
}

/** The API of the server at `origin`. A refusal rejects as a `Refusal`. */
export function httpClient(origin: string, token?: string): Client {
  return createClient(async ({ endpoint, method, url, body }) => {
    const isJson = body !== undefined && !endpoint.upload;
    const response = await fetch(origin + url, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      signal: endpoint.upload ? undefined : AbortSignal.timeout(CALL_TIMEOUT_MS),
      // Following a redirect would make fetch hold a copy of every file in memory.
      redirect: 'error',
    });
    const reply: unknown = await response.json().catch(() => undefined);
    if (!response.ok || (endpoint.reply && !reply)) throw refusalOf(response.status, reply);
    return reply;
  });
}

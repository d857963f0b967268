import type { TransportRequest } from '@nightlife/contract';
import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { apiUrl } from '@/constants/config';
import { authHeaders } from '@/services/session/token';
import { ApiError, refusalToError } from './ApiError';

const TIMEOUT_MS = 15_000;

// XHR, because React Native's fetch cannot send a file by its URI or report progress.
export const http = create({
  baseURL: apiUrl,
  adapter: 'xhr',
  timeout: TIMEOUT_MS,
  validateStatus: null,
  transitional: { clarifyTimeoutError: true },
});

let revoked: (() => void) | undefined;

export function onTokenRevoked(handler: () => void): void {
  revoked = handler;
}

function unanswered(error: unknown): never {
  if (isCancel(error) || !isAxiosError(error)) throw error;
  throw new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network');
}

/** Resolves to the parsed reply or rejects with an ApiError; an aborted call rejects as axios does. */
export async function transport(
  { endpoint, method, url, body, headers, signal }: TransportRequest,
  options: Pick<AxiosRequestConfig, 'timeout' | 'onUploadProgress'> = {},
): Promise<unknown> {
  const auth = authHeaders();
  const { status, data } = await http
    .request<unknown>({
      ...options,
      method,
      url,
      signal,
      data: body,
      // Without a body, axios would still name a form as the content type.
      headers: { ...(body === undefined && { 'Content-Type': false }), ...headers, ...auth },
    })
    .catch(unanswered);

  // A late refusal of an earlier sign-in must not end the present one.
  const sentCurrentToken = auth.Authorization && auth.Authorization === authHeaders().Authorization;
  if (status === 401 && sentCurrentToken) revoked?.();
  if (status >= 300) throw refusalToError(status, data);

  if (!endpoint.reply) return undefined;
  const reply = endpoint.reply.safeParse(data);
  if (reply.success) return reply.data;
  throw Object.assign(new ApiError('bad_reply', status), { cause: reply.error });
}

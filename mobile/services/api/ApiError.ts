import { refusalSchema, type ErrorCode, type RefusalDetails } from '@nightlife/contract';

/** Failures that come with no refusal from the server. */
export const transportFailures = ['network', 'timeout', 'bad_reply'] as const;

export type ApiErrorCode = ErrorCode | (typeof transportFailures)[number];

export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    readonly status: number | null = null,
    readonly details: RefusalDetails = {},
  ) {
    super(code);
  }

  /** No answer came, so the server may or may not have acted. */
  get isUnanswered(): boolean {
    return this.code === 'network' || this.code === 'timeout';
  }

  /** Sending the same request again could succeed. */
  get isTransient(): boolean {
    return this.isUnanswered || (this.status ?? 0) >= 500;
  }
}

export function refusalToError(status: number, body: unknown): ApiError {
  const refusal = refusalSchema.safeParse(body);
  if (refusal.success) return new ApiError(refusal.data.code, status, refusal.data.details);
  // A proxy in front of the server answers in its own words.
  if (status === 413) return new ApiError('too_large', status);
  return new ApiError(status >= 500 ? 'unavailable' : 'bad_reply', status);
}

export function hasCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

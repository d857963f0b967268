import { parseProblem } from '@nightlife/contract';
import type { ParseKeys } from 'i18next';
import { ApiError } from './api/ApiError';
import { i18n } from './i18n';
import { showToast } from './overlays';

/** Codes arrive at run time, so the key cannot be checked here; a test finds any that lack words. */
function word(key: string, fallback: ParseKeys, values: Record<string, unknown>): string {
  return i18n.t(i18n.exists(key) ? (key as ParseKeys) : fallback, { replace: values });
}

/** A failure in the user's words. Its text may use the refusal's details, and `minutes` to wait. */
export function errorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('errors.unknown');
  const { retryAfterSeconds, fields = {} } = error.details;
  if (Object.values(fields).includes('invalid_mobile')) return problemMessage('invalid_mobile');
  const minutes = retryAfterSeconds === undefined ? undefined : Math.ceil(retryAfterSeconds / 60);
  return word(`errors.${error.code}`, 'errors.unknown', { ...error.details, minutes });
}

/** A validation problem such as `too_long:500` in the user's words. */
export function problemMessage(message: string): string {
  const { problem, limit } = parseProblem(message);
  return word(`problems.${problem}`, 'problems.invalid', { limit });
}

export function showError(error: unknown): void {
  showToast(errorMessage(error));
}

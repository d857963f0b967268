import { errorStatuses, type ErrorCode, type RefusalDetails } from '@nightlife/contract';
import { SECOND } from './clock';

/** A request that is turned down on purpose. Throwing one rolls its transaction back. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: RefusalDetails,
  ) {
    super(message);
  }

  get status(): number {
    return errorStatuses[this.code];
  }
}

/** Also for what exists but is invisible to the viewer. */
export const notFound = (what: string) => new Refusal('not_found', `No such ${what}.`);

export const notAllowed = (message: string) => new Refusal('not_allowed', message);

export const notSignedIn = () => new Refusal('not_signed_in', 'Sign in to continue.');

export const invalidField = (field: string, problem: string, message: string) =>
  new Refusal('invalid_input', message, { fields: { [field]: problem } });

export function found<Row>(row: Row | null | undefined, what: string): Row {
  if (row === null || row === undefined) throw notFound(what);
  return row;
}

export function tooOften(
  code: ErrorCode,
  message: string,
  { limit, waitMs }: { limit: number; waitMs: number },
): Refusal {
  const retryAfterSeconds = Math.max(1, Math.ceil(waitMs / SECOND));
  return new Refusal(code, message, { limit, retryAfterSeconds });
}

interface DatabaseFault {
  code: string;
  constraint?: string;
}

/** The driver's own error, which Drizzle wraps. */
function faultOf(error: unknown): DatabaseFault | undefined {
  if (!(error instanceof Error)) return undefined;
  return 'code' in error ? (error as DatabaseFault) : faultOf(error.cause);
}

export const isDeadlock = (error: unknown) => faultOf(error)?.code === '40P01';

export function violatesUnique(error: unknown, constraint: string): boolean {
  const fault = faultOf(error);
  return fault?.code === '23505' && fault.constraint === constraint;
}

/** A row that the write points at was deleted while the write ran. */
export const lostItsTarget = (error: unknown) => faultOf(error)?.code === '23503';

/** PostgreSQL's classes for a lost connection, a lack of resources, and a shutdown or time limit. */
const AWAY_STATES = /^(08|53|57)\w{3}$/;
const NETWORK_CODES = /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)/;
/** The driver gives these no code. */
const DRIVER_MESSAGES = /^(Connection terminated|timeout exceeded when|Client .* not queryable)/;

/** The same request may well succeed in a moment. */
export function isDatabaseAway(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '' } = error as Partial<DatabaseFault>;
  if (AWAY_STATES.test(code) || NETWORK_CODES.test(code)) return true;
  return DRIVER_MESSAGES.test(error.message) || isDatabaseAway(error.cause);
}

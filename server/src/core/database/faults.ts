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

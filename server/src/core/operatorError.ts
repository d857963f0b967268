/** A problem that the operator can mend, so the command prints its message and no stack. */
export class OperatorError extends Error {}

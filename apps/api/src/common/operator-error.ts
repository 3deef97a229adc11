/** A problem that the operator can fix. It is printed as one line, without a stack. */
export class OperatorError extends Error {}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

export function causeOf(error: unknown): string {
  // Connecting to a name with several addresses fails with an AggregateError that has no message.
  if (error instanceof AggregateError) return causeOf(error.errors[0]);
  // pg-boss reports a worker's error as a plain copy of it.
  return String(error instanceof Object && 'message' in error ? error.message : error);
}

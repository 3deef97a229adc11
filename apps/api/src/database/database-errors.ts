import { QueryRunnerAlreadyReleasedError } from 'typeorm';

// A stopped container loses its name and its address, so it is not only refused connections that count.
const UNREACHABLE_CODES =
  /^(08...|57P0[123]|53300|ECONNREFUSED|ECONNRESET|EPIPE|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH|ETIMEDOUT)$/;
const UNREACHABLE_MESSAGES =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

export function isDatabaseUnreachable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    // TypeORM lets go of a connection that breaks between two statements of a transaction.
    error instanceof QueryRunnerAlreadyReleasedError ||
    ('code' in error && UNREACHABLE_CODES.test(String(error.code))) ||
    UNREACHABLE_MESSAGES.test(error.message)
  );
}

export const isDatabaseDiskFull = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === '53100';

/** Whether a write broke the named constraint. The transaction that it was in is lost. */
export function violates(error: unknown, constraint: string): boolean {
  return error instanceof Error && 'constraint' in error && error.constraint === constraint;
}

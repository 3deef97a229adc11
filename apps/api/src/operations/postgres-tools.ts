import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { causeOf, hasErrorCode, OperatorError } from '../common/operator-error';

/** Runs one of PostgreSQL's own programs on the database. The password stays out of the process list. */
export async function runPostgresTool(tool: 'pg_dump' | 'pg_restore', databaseUrl: string, args: string[]) {
  const url = new URL(databaseUrl);
  const password = url.password && { PGPASSWORD: decodeURIComponent(url.password) };
  url.password = '';
  try {
    await promisify(execFile)(tool, ['--no-password', `--dbname=${url.href}`, ...args], {
      env: { ...process.env, ...password },
    });
  } catch (error) {
    throw new OperatorError(
      hasErrorCode(error, 'ENOENT')
        ? `${tool} is not on the PATH. Install PostgreSQL's client, of the server's version or later.`
        : causeOf(error).trim(),
    );
  }
}

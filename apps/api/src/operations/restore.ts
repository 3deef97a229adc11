import { existsSync } from 'node:fs';
import { cp, rename, rm } from 'node:fs/promises';
import pg from 'pg';
import { claimDataFolder } from '../common/data-folder';
import { openFileStore } from '../common/open-file-store';
import { causeOf, OperatorError } from '../common/operator-error';
import type { Settings } from '../common/settings';
import { copyFiles, partsOf, readManifest } from './backup-folder';
import { runPostgresTool } from './postgres-tools';

async function hasTables(databaseUrl: string): Promise<boolean> {
  const client = new pg.Client(databaseUrl);
  await client.connect().catch((error: unknown) => {
    throw new OperatorError(`Cannot open the database at DATABASE_URL: ${causeOf(error)}.`);
  });
  return client
    .query('SELECT FROM pg_stat_user_tables LIMIT 1')
    .then(({ rows }) => rows.length > 0)
    .finally(() => client.end());
}

/** Fills an empty place from a backup. The database comes last and whole, so a failed restore can be run again. */
export async function restore(
  settings: Settings,
  folder: string,
): Promise<{ madeAt: string; files: number }> {
  const { madeAt, mode, databaseKind } = await readManifest(folder);
  if (mode !== settings.mode)
    throw new OperatorError(`This backup was made in ${mode} mode. PUBLIC_URL decides the mode.`);
  if (databaseKind !== settings.databaseKind) {
    throw new OperatorError(
      databaseKind === 'server'
        ? 'This is a backup of PostgreSQL. Set DATABASE_URL to an empty database.'
        : 'This is a backup of the embedded database. Unset DATABASE_URL.',
    );
  }

  const { core, paths } = settings;
  const parts = partsOf(folder);
  const release = claimDataFolder(settings);
  try {
    if (core.DATABASE_URL ? await hasTables(core.DATABASE_URL) : existsSync(paths.database)) {
      throw new OperatorError(
        `A restore never overwrites. Point ${core.DATABASE_URL ? 'DATABASE_URL at an empty database' : 'DATA_DIR at a new folder'}.`,
      );
    }
    const files = await copyFiles(parts.files, openFileStore(settings));
    if (existsSync(parts.secret)) await cp(parts.secret, paths.secret);
    if (core.DATABASE_URL) {
      const args = ['--single-transaction', '--no-owner', '--no-privileges', parts.dump];
      await runPostgresTool('pg_restore', core.DATABASE_URL, args);
    } else {
      const draft = `${paths.database}.new`;
      await rm(draft, { recursive: true, force: true });
      await cp(parts.embedded, draft, { recursive: true });
      await rename(draft, paths.database);
    }
    return { madeAt, files };
  } finally {
    release();
  }
}

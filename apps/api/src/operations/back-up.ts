import type { INestApplicationContext } from '@nestjs/common';
import { cp, mkdir, readdir, writeFile } from 'node:fs/promises';
import { FileStore } from '../common/file-store';
import { causeOf, OperatorError } from '../common/operator-error';
import { Settings } from '../common/settings';
import { Database } from '../database/database';
import { copyFiles, partsOf, type Manifest } from './backup-folder';
import { runPostgresTool } from './postgres-tools';

async function makeEmptyFolder(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 }).catch((error: unknown) => {
    throw new OperatorError(`Cannot make the folder ${folder}: ${causeOf(error)}.`);
  });
  if ((await readdir(folder)).length > 0)
    throw new OperatorError(`${folder} is not empty. Name a new folder.`);
}

/** Copies the database as of one moment, then the files. The server may be running. Gives the number of files. */
export async function backUp(services: INestApplicationContext, folder: string): Promise<number> {
  const { core, databaseKind, mode, paths } = services.get(Settings);
  if (databaseKind === 'memory') throw new OperatorError('A database in memory cannot be backed up.');
  await makeEmptyFolder(folder);
  const parts = partsOf(folder);
  const manifest: Manifest = { format: 1, madeAt: new Date().toISOString(), mode, databaseKind };

  if (core.DATABASE_URL) {
    await runPostgresTool('pg_dump', core.DATABASE_URL, ['--format=custom', `--file=${parts.dump}`]);
  } else {
    const database = services.get(Database);
    // The transaction holds the only connection, so nothing writes while the folder is copied.
    await database.transaction(async () => {
      await database.rows('CHECKPOINT');
      await cp(paths.database, parts.embedded, { recursive: true });
    });
  }
  if (!core.SECRET) await cp(paths.secret, parts.secret);
  const files = await copyFiles(services.get(FileStore), parts.files);
  await writeFile(parts.manifest, JSON.stringify(manifest, null, 2), { flush: true });
  return files;
}

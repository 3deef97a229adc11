import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { z } from 'zod';
import { DiskFileStore, type FileStore } from '../common/file-store';
import { OperatorError } from '../common/operator-error';

const manifestSchema = z.object({
  format: z.literal(1),
  madeAt: z.string(),
  mode: z.enum(['local', 'production']),
  databaseKind: z.enum(['embedded', 'server']),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** Where each part of a backup lies. */
export const partsOf = (folder: string) => ({
  /** Written last, so a folder without it is no backup. */
  manifest: join(folder, 'backup.json'),
  dump: join(folder, 'database.dump'),
  embedded: join(folder, 'database'),
  secret: join(folder, 'secret'),
  files: new DiskFileStore(join(folder, 'files')),
});

export async function readManifest(folder: string): Promise<Manifest> {
  try {
    return manifestSchema.parse(JSON.parse(await readFile(partsOf(folder).manifest, 'utf8')));
  } catch {
    throw new OperatorError(`${folder} is not a finished backup: it has no readable backup.json.`);
  }
}

/** Gives their number. A file that is deleted meanwhile is left out. */
export async function copyFiles(from: FileStore, to: FileStore): Promise<number> {
  let count = 0;
  for await (const key of from.keys()) {
    const content = await from.read(key);
    if (!content) continue;
    await to.put(key, await buffer(content));
    count++;
  }
  return count;
}

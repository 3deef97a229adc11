import { existsSync } from 'node:fs';
import { copyFile, mkdir, open, opendir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { hasErrorCode } from './operator-error';

/** Keys are made by the server, never by a member: `images/<id>.jpg`. */
export abstract class FileStore {
  abstract put(key: string, content: Buffer): Promise<void>;
  /** Stores a copy of a local file, without holding it in memory. */
  abstract putFile(key: string, source: string): Promise<void>;
  abstract read(key: string): Promise<Readable | undefined>;
  abstract remove(key: string): Promise<void>;
  abstract keys(): AsyncIterable<string>;
}

export class DiskFileStore extends FileStore {
  constructor(private readonly folder: string) {
    super();
  }

  async put(key: string, content: Buffer): Promise<void> {
    await writeFile(await this.pathToWrite(key), content, { flush: true });
  }

  async putFile(key: string, source: string): Promise<void> {
    const path = await this.pathToWrite(key);
    await copyFile(source, path);
    const copy = await open(path, 'r+');
    await copy.sync().finally(() => copy.close());
  }

  async read(key: string): Promise<Readable | undefined> {
    try {
      return (await open(join(this.folder, key))).createReadStream();
    } catch (error) {
      if (hasErrorCode(error, 'ENOENT')) return undefined;
      throw error;
    }
  }

  remove(key: string): Promise<void> {
    return rm(join(this.folder, key), { force: true });
  }

  async *keys(within = ''): AsyncIterable<string> {
    if (!existsSync(this.folder)) return;
    for await (const entry of await opendir(join(this.folder, within))) {
      if (entry.isDirectory()) yield* this.keys(`${within}${entry.name}/`);
      else yield within + entry.name;
    }
  }

  private async pathToWrite(key: string): Promise<string> {
    const path = join(this.folder, key);
    await mkdir(dirname(path), { recursive: true });
    return path;
  }
}

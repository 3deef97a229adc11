import axios from 'axios';
import type { Client } from 'minio';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { FileStore } from './file-store';
import { causeOf, hasErrorCode } from './operator-error';

const SIGNED_SECONDS = 300;

export interface Bucket {
  /** The server's address with the bucket as its path. */
  url: string;
  region: string;
  accessKey: string;
  secretKey: string;
}

/** Files in a private bucket of any server that speaks S3. The API serves them; the bucket is never linked to. */
export class S3FileStore extends FileStore {
  private readonly name: string;
  private connecting?: Promise<Client>;

  constructor(private readonly bucket: Bucket) {
    super();
    this.name = new URL(bucket.url).pathname.replaceAll('/', '');
  }

  private client(): Promise<Client> {
    const { url, ...credentials } = this.bucket;
    const { protocol, hostname, port } = new URL(url);
    return (this.connecting ??= import('minio').then(
      ({ Client }) =>
        new Client({ endPoint: hostname, port: Number(port), useSSL: protocol === 'https:', ...credentials }),
    ));
  }

  async put(key: string, content: Buffer): Promise<void> {
    await (await this.client()).putObject(this.name, key, content);
  }

  /** The client reads a file of under 64 MB into memory, so here it only signs the request. */
  async putFile(key: string, source: string): Promise<void> {
    const url = await (await this.client()).presignedPutObject(this.name, key, SIGNED_SECONDS);
    const headers = {
      'Content-Length': (await stat(source)).size,
      'Content-Type': 'application/octet-stream',
    };
    const content = createReadStream(source);
    // To be able to follow a redirect, axios would keep all that it has sent.
    const options = {
      headers,
      maxRedirects: 0,
      proxy: false,
      signal: AbortSignal.timeout(SIGNED_SECONDS * 1000),
    } as const;
    await axios
      .put(url, content, options)
      .catch((error: unknown) => {
        // Without its cause, which holds the signed address and would reach the log.
        throw new Error(`The bucket did not take ${key}: ${causeOf(error)}`);
      })
      .finally(() => content.destroy());
  }

  async read(key: string): Promise<Readable | undefined> {
    try {
      return await (await this.client()).getObject(this.name, key);
    } catch (error) {
      if (hasErrorCode(error, 'NoSuchKey')) return undefined;
      throw error;
    }
  }

  async remove(key: string): Promise<void> {
    await (await this.client()).removeObject(this.name, key);
  }

  async *keys(): AsyncIterable<string> {
    const objects: AsyncIterable<{ name: string }> = (await this.client()).listObjectsV2(this.name, '', true);
    for await (const { name } of objects) yield name;
  }
}

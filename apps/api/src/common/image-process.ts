import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { Tinypool } from 'tinypool';
import { causeOf } from './operator-error';
import { API_BUILD_FOLDER } from './paths';

const IDLE_LIFE = 10_000;

/** A Buffer crosses between processes as a plain Uint8Array, which Express and the S3 client take for something else. */
function withBuffers(value: unknown): unknown {
  if (value instanceof Uint8Array) return Buffer.from(value.buffer, value.byteOffset, value.byteLength);
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(Object.entries(value).map(([name, part]) => [name, withBuffers(part)]));
}

/**
 * Runs sharp in a child process, one task at a time. In the server, each of Node's threads would keep the tens of
 * megabytes that a photo took, and a fault in a decoder would end every request.
 */
@Injectable()
export class ImageProcess implements OnApplicationShutdown {
  private readonly logger = new Logger('Images');
  private readonly pool = new Tinypool({
    runtime: 'child_process',
    serialization: 'advanced',
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_LIFE,
    execArgv: ['--max-semi-space-size=1'],
    // It reads members' files, so it gets none of the server's secrets. The threshold makes glibc free large buffers.
    env: { HOME: homedir(), UV_THREADPOOL_SIZE: '1', MALLOC_MMAP_THRESHOLD_: '131072' },
  }).on('error', (error) => this.logger.warn(causeOf(error)));

  /** Calls the default export of `<name>.worker.ts`. */
  async run<Task extends (input: never) => Promise<unknown>>(name: string, input: Parameters<Task>[0]) {
    const result: unknown = await this.pool.run(input, {
      filename: join(API_BUILD_FOLDER, `${name}.worker.js`),
    });
    return withBuffers(result) as Awaited<ReturnType<Task>>;
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.destroy();
  }
}

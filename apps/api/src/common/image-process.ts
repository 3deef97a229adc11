import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { Tinypool } from 'tinypool';
import { causeOf } from './operator-error';
import { API_BUILD_FOLDER } from './paths';

const IDLE_LIFE = 10_000;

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
    // It reads members' files, so it gets none of the server's secrets. The threshold makes glibc give back a photo's rows.
    env: { HOME: homedir(), UV_THREADPOOL_SIZE: '1', MALLOC_MMAP_THRESHOLD_: '16384' },
  }).on('error', (error) => this.logger.warn(causeOf(error)));

  /** Calls the default export of `<name>.worker.ts`. */
  async run<Task extends (input: never) => Promise<unknown>>(name: string, input: Parameters<Task>[0]) {
    const result: unknown = await this.pool.run(input, {
      filename: join(API_BUILD_FOLDER, `${name}.worker.js`),
    });
    // A Buffer arrives as a plain Uint8Array, which Express and the S3 client take for something else.
    return (result instanceof Uint8Array ? Buffer.from(result) : result) as Awaited<ReturnType<Task>>;
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.destroy();
  }
}

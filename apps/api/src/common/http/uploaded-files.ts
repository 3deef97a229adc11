import { tooLargeMessage, type Upload } from '@investor-network/contract/route';
import {
  Injectable,
  PayloadTooLargeException,
  UseInterceptors,
  type NestInterceptor,
  type OnModuleInit,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import type { Request } from 'express';
import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { lastValueFrom, of } from 'rxjs';
import { HOUR } from '../clock';
import { ApiError, invalid } from '../errors';
import { Settings } from '../settings';

/** A temporary file, which is deleted when the handler ends. */
export interface ReceivedFile {
  path: string;
  /** As the sender gave it, so it is never used as a path. */
  name: string;
  size: number;
}

const COLLECT_AFTER_BYTES = 4 * 1024 * 1024;
let uncollectedBytes = 0;

/** Node copies each piece of a body, and V8 would let 50 MB of them pile up. A minor collection takes a millisecond. */
function collectPieces({ length }: Buffer): void {
  uncollectedBytes += length;
  if (uncollectedBytes < COLLECT_AFTER_BYTES) return;
  uncollectedBytes = 0;
  globalThis.gc?.({ type: 'minor' });
}

/** Checks the size by the route's own limit, and deletes the file afterwards. */
const uploadChecks = (upload: Upload): NestInterceptor => ({
  async intercept(context, next) {
    const request = context.switchToHttp().getRequest<Request>();
    // Listening any earlier would start the body flowing before the parser reads it.
    request.once('resume', () => request.on('data', collectPieces));
    try {
      return of(await lastValueFrom(next.handle()));
    } catch (error) {
      if (!(error instanceof PayloadTooLargeException)) throw error;
      const message = tooLargeMessage(upload);
      throw new ApiError(413, 'payload_too_large', message, { file: message });
    } finally {
      if (request.file) await rm(request.file.path, { force: true });
    }
  },
});

/** Streams the multipart field `file` to the disk, so that many uploads at once take little memory. */
export const ReceivesFile = (upload: Upload) =>
  UseInterceptors(
    uploadChecks(upload),
    FileInterceptor('file', {
      limits: { fileSize: upload.maxBytes, files: 1, fields: 4, fieldSize: 1024 },
      defParamCharset: 'utf8',
    }),
  );

export function receivedFile({ file }: Request, { noun }: Upload): ReceivedFile {
  if (!file) throw invalid(`Send the ${noun} as the multipart field "file"`, 'file');
  return { path: file.path, name: file.originalname, size: file.size };
}

/** Deletes what a crash left of uploads under way. Each instance has a folder of its own, so it runs at start. */
@Injectable()
export class AbandonedUploads implements OnModuleInit {
  constructor(private readonly settings: Settings) {}

  async onModuleInit(): Promise<void> {
    const { incoming } = this.settings.paths;
    for (const path of (await readdir(incoming)).map((name) => join(incoming, name))) {
      // A younger one may belong to a server that is running beside this process.
      const changedAt = (await stat(path).catch(() => undefined))?.mtimeMs ?? 0;
      if (changedAt < Date.now() - HOUR) await rm(path, { force: true });
    }
  }
}

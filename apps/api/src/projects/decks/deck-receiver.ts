import { DECK_BYTES, DECK_TOO_LARGE } from '@investor-network/contract/decks';
import { lineOfText } from '@investor-network/contract/fields';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { createReadStream } from 'node:fs';
import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { DAY } from '../../common/clock';
import { ApiError, invalid } from '../../common/errors';
import { Settings } from '../../common/settings';

export interface ReceivedDeck {
  path: string;
  name: string;
  bytes: number;
}

const NAME_LENGTH = 100;
const HOW_TO_SEND = 'Send one PDF, as the multipart field "file"';
/** Some programs write blank lines before the header, and readers accept that. */
const PDF_HEADER = /^\s*%PDF-\d/;

/** The uploaded file's name as one line that ends in `.pdf`, whatever was sent. */
function deckNameOf(sentName: string): string {
  const line = lineOfText('The name', { max: Infinity }).parse(sentName.replace(/\p{Surrogate}/gu, ''));
  const stem = Array.from(line.replace(/\.pdf$/i, '')).slice(0, NAME_LENGTH);
  return `${stem.join('').trim() || 'Deck'}.pdf`;
}

function refusalOf(error: unknown): unknown {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE')
    return new ApiError(413, 'payload_too_large', DECK_TOO_LARGE, { file: DECK_TOO_LARGE });
  // A failure of our own disk names its system call. Anything else is a body that was malformed or cut short.
  return error instanceof Error && 'syscall' in error ? error : invalid(HOW_TO_SEND, 'file');
}

/** Writes an upload to disk as it arrives, so that many large ones at once take little memory. */
@Injectable()
export class DeckReceiver implements OnModuleInit {
  /** In the data folder, because the system's temporary folder is often memory. */
  private readonly folder: string;

  constructor(settings: Settings) {
    this.folder = join(settings.dataDir, 'incoming');
  }

  /** Removes what a crash left. Newer uploads may belong to another process on the same folder. */
  async onModuleInit(): Promise<void> {
    for (const name of await readdir(this.folder).catch(() => [])) {
      const path = join(this.folder, name);
      const found = await stat(path).catch(() => undefined);
      if (found && found.mtimeMs < Date.now() - DAY) await rm(path, { recursive: true, force: true });
    }
  }

  /** The file is there until `use` ends. */
  async receive<Result>(
    request: Request,
    response: Response,
    use: (deck: ReceivedDeck) => Promise<Result>,
  ): Promise<Result> {
    await mkdir(this.folder, { recursive: true, mode: 0o700 });
    const dest = await mkdtemp(join(this.folder, 'deck-'));
    try {
      const limits = { fileSize: DECK_BYTES, files: 1, fields: 4, fieldSize: 1024 };
      const parse = promisify(multer({ dest, limits, defParamCharset: 'utf8' }).single('file'));
      await parse(request, response).catch((error: unknown) => {
        throw refusalOf(error);
      });
      if (!request.file) throw invalid(HOW_TO_SEND, 'file');
      const { path, originalname, size } = request.file;
      if (!PDF_HEADER.test(await text(createReadStream(path, { end: 1023 }))))
        throw invalid('This file is not a PDF. Export your deck as a PDF, and choose that', 'file');
      return await use({ path, name: deckNameOf(originalname), bytes: size });
    } finally {
      await rm(dest, { recursive: true, force: true });
    }
  }
}

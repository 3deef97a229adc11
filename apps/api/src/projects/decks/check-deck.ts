import { lineOfText } from '@investor-network/contract/fields';
import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { invalid } from '../../common/errors';
import type { ReceivedFile } from '../../common/http/uploaded-files';

export interface ReceivedDeck {
  path: string;
  name: string;
  bytes: number;
}

const NAME_LENGTH = 100;
/** Some programs write blank lines before the header, and readers accept that. */
const PDF_HEADER = /^\s*%PDF-\d/;

/** The uploaded file's name as one line that ends in `.pdf`, whatever was sent. */
function deckNameOf(sentName: string): string {
  const line = lineOfText('The name', { max: Infinity }).parse(sentName.replace(/\p{Surrogate}/gu, ''));
  const stem = Array.from(line.replace(/\.pdf$/i, '')).slice(0, NAME_LENGTH);
  return `${stem.join('').trim() || 'Deck'}.pdf`;
}

export async function checkDeck({ path, name, size }: ReceivedFile): Promise<ReceivedDeck> {
  if (!PDF_HEADER.test(await text(createReadStream(path, { end: 1023 }))))
    throw invalid('This file is not a PDF. Export your deck as a PDF, and choose that', 'file');
  return { path, name: deckNameOf(name), bytes: size };
}

import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { causeOf } from '../../common/operator-error';
import { MAX_FEED_BYTES, UnreadableFeed } from './document';
import { readFeed, type Entry } from './read-feed';

export async function readFeedFile(path: string, url?: string): Promise<Entry[]> {
  // One byte past the limit is enough to refuse the file.
  const bytes = await buffer(createReadStream(path, { end: MAX_FEED_BYTES })).catch((cause: unknown) => {
    throw new UnreadableFeed(`The file cannot be read: ${causeOf(cause)}`, { cause });
  });
  return readFeed(bytes, { url });
}

import { decodeBuffer } from 'encoding-sniffer';

export const MAX_FEED_BYTES = 10 * 2 ** 20;
export const TOO_LARGE = `The file is larger than ${MAX_FEED_BYTES / 2 ** 20} MB`;
/** Parsing time grows with tags, attributes and entities, not with bytes. */
const MAX_MARKUP = 300_000;

/** As in "yields <2%". Left as it is, one in any item would make the whole feed unreadable. */
const BARE_BRACKET = /<(?![\p{L}_/!?])/gu;

/** Its message names the cause for a moderator or operator. */
export class UnreadableFeed extends Error {}

const countOf = (text: string, characters: RegExp) => text.length - text.replace(characters, '').length;

/** The text, or the parsed JSON, of a file from outside: within limits, and safe to give to feedsmith. */
export function documentOf(bytes: Buffer, charset?: string): unknown {
  if (bytes.length > MAX_FEED_BYTES) throw new UnreadableFeed(TOO_LARGE);
  const text = decodeBuffer(bytes, { transportLayerEncodingLabel: charset, defaultEncoding: 'utf-8' }).trim();
  if (!text) throw new UnreadableFeed('The file is empty');
  // A few stray bytes are let through.
  const unreadable = countOf(text, /\uFFFD+/g);
  if (unreadable > text.length / 5000 && unreadable > countOf(text, /[\u0080-\uFFFC]+/g)) {
    throw new UnreadableFeed('The text is not in the encoding that it declares (UTF-8, if it declares none)');
  }
  if (countOf(text, /[<=&{[]+/g) > MAX_MARKUP) throw new UnreadableFeed('The file has too much markup');

  // feedsmith takes whatever has a `length` for a list and allocates that many slots, so the name is hidden.
  if (!text.startsWith('{'))
    return text.replace(BARE_BRACKET, '&lt;').replace(/(<[^\s<>]*)length(?=[\s/>])/gi, '$1size');
  try {
    return JSON.parse(text, (key, value: unknown) => (key === 'length' ? undefined : value));
  } catch (cause) {
    throw new UnreadableFeed('The JSON is malformed or cut short', { cause });
  }
}

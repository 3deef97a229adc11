import { NEWS_LIMITS } from '@investor-network/contract/news';
import { DetectError, parseFeed } from 'feedsmith';
import { readDate } from './dates';
import { documentOf, UnreadableFeed } from './document';
import { canonicalLink, webAddress } from './links';
import { picturesIn, plainText } from './plain-text';
import { rawFeed, type RawEntry } from './raw-entries';
import { isWebPage, WebPage } from './web-page';

const FEED_LIMITS = {
  entries: 5000,
  headline: 400,
  summary: 500,
  categories: 20,
  publisher: 80,
} as const;

export interface Entry {
  guid: string | null;
  url: string;
  headline: string;
  /** Whose item it is, when the feed passes on other publishers' items. */
  publisher?: string;
  /** The headline as the feed lists it, when the publisher's name was cut from its end. */
  listedHeadline?: string;
  summary: string;
  imageUrl: string | null;
  categories: string[];
  /** The publisher's date, which may be wrong. */
  publishedAt: Date | null;
}

interface Origin {
  /** Where the feed came from, for relative links. */
  url?: string;
  /** The `charset` of its Content-Type. */
  charset?: string;
}

/** The first candidate that gives a result. Later ones are not worked on. */
function firstOf<Result>(candidates: (string | undefined)[], read: (text: string) => Result | null) {
  for (const candidate of candidates) {
    const result = candidate ? read(candidate) : null;
    if (result) return result;
  }
  return null;
}

/** Drops what aggregators and blog software put in place of a summary, or after it. */
function summaryOf(body: string, headline: string): string {
  const summary = plainText(body, FEED_LIMITS.summary)
    .replace(/ ?The post .* (appeared first|first appeared) on .*$| ?(Continue reading|Read more)\W*$/, '')
    .replace(/ ?\[(…|\.\.\.)\]$/, '…');
  const repeatsHeadline = summary.startsWith(headline.replace(/ [|–—-] (?:(?! [|–—-] ).)+$/, ''));
  const saysNoMore = summary.length <= headline.length + 3 || body.startsWith('<ol>');
  return repeatsHeadline && saysNoMore ? '' : summary;
}

/** An aggregator names an item's publisher in `source`, and often again at the end of the headline. */
function creditPublisher(
  listedHeadline: string,
  publisher: string,
): Pick<Entry, 'headline' | 'publisher' | 'listedHeadline'> {
  if (!publisher) return { headline: listedHeadline };
  const [, headline] = listedHeadline.endsWith(publisher)
    ? (/^(.+) [|–—-] $/.exec(listedHeadline.slice(0, -publisher.length)) ?? [])
    : [];
  return headline ? { headline, publisher, listedHeadline } : { headline: listedHeadline, publisher };
}

function cleanEntry(raw: RawEntry, feedBase: string | undefined): Entry | null {
  const base = webAddress(raw.base, feedBase) ?? feedBase;
  const url = firstOf(raw.links, (link) => webAddress(link, base));
  const headline =
    firstOf(raw.titles, (title) => plainText(title, FEED_LIMITS.headline)) ??
    firstOf(raw.bodies, (body) => plainText(body, 120));
  if (!url || !headline) return null;
  const categories = raw.categories.slice(0, FEED_LIMITS.categories).map((name) => plainText(name, 80));
  const credited = creditPublisher(headline, plainText(raw.publisher, FEED_LIMITS.publisher));
  return {
    guid: plainText(raw.guid, 500) || null,
    url,
    ...credited,
    summary: firstOf(raw.bodies, (body) => summaryOf(body, headline)) ?? '',
    imageUrl: firstOf([...raw.images, ...raw.bodies.flatMap(picturesIn)], (image) => webAddress(image, url)),
    categories: [...new Set(categories.filter((name) => name && name !== credited.publisher))],
    publishedAt: firstOf(raw.dates, readDate),
  };
}

function parse(document: unknown, { url }: Origin) {
  try {
    return parseFeed(document, { maxItems: FEED_LIMITS.entries });
  } catch (cause) {
    if (isWebPage(document)) throw new WebPage(document, url);
    const unknown = cause instanceof DetectError;
    const message = unknown ? 'This is not an RSS, Atom or JSON feed' : 'The feed is malformed or cut short';
    throw new UnreadableFeed(message, { cause });
  }
}

/** An RSS, RDF, Atom or JSON feed's name, and its entries that have a headline and a web address, in its order. */
export function readNamedFeed(bytes: Buffer, origin: Origin = {}): { name: string; entries: Entry[] } {
  const feed = rawFeed(parse(documentOf(bytes, origin.charset), origin));
  const location = origin.url ?? firstOf(feed.locations, (link) => webAddress(link, undefined)) ?? undefined;
  const base = webAddress(feed.base, location) ?? location;

  const entries = new Map<string, Entry>();
  for (const raw of feed.entries) {
    const entry = cleanEntry(raw, base);
    if (!entry) continue;
    const identity = `${canonicalLink(entry.url)} ${entry.headline}`;
    if (!entries.has(identity)) entries.set(identity, entry);
  }
  if (entries.size === 0 && feed.entries.length > 0) {
    throw new UnreadableFeed(
      `No item has both a headline and a web address${base ? '' : ' (relative links need --base-url)'}`,
    );
  }
  return { name: plainText(feed.title, NEWS_LIMITS.sourceName.max), entries: [...entries.values()] };
}

export const readFeed = (bytes: Buffer, origin?: Origin) => readNamedFeed(bytes, origin).entries;

import type { AnyFeed, AtomFeed, JsonFeed, MediaNs, RdfFeed, RssFeed } from 'feedsmith';

type Candidates = (string | undefined)[];

/** An entry of any format, as written. Each list holds the elements where publishers put that thing, best first. */
export interface RawEntry {
  guid: string | undefined;
  /** The entry's `xml:base`. */
  base?: string;
  /** The name in its `source` element. */
  publisher?: string;
  titles: Candidates;
  links: Candidates;
  bodies: Candidates;
  dates: Candidates;
  images: Candidates;
  categories: Candidates;
}

interface RawFeed {
  title: string | undefined;
  base?: string;
  /** What the feed says of where it lives, for a file that comes without an address. */
  locations: Candidates;
  entries: RawEntry[];
}

interface Attachment {
  url?: string;
  type?: string;
  medium?: string;
  width?: number;
}

const isImage = ({ url = '', type, medium }: Attachment) =>
  (medium ?? type)?.startsWith('image') ?? !/\.(mp[34]|m4[av]|mov|webm|pdf|swf)(\?|$)/i.test(url);

function imagesOf(media: MediaNs.ItemOrFeed | undefined, enclosures: Attachment[] = []): Candidates {
  const groups = [media ?? {}, ...(media?.groups ?? [])];
  const contents = groups.flatMap((group) => group.contents ?? []);
  const thumbnails = [...groups, ...contents].flatMap((holder) => holder.thumbnails ?? []);
  return [...[...contents, ...enclosures].filter(isImage), ...thumbnails]
    .sort((a: Attachment, b: Attachment) => (b.width ?? 600) - (a.width ?? 600))
    .map((image) => image.url);
}

function pageLink(links: AtomFeed.Link<string>[] = []): string | undefined {
  const pages = links.filter(({ rel = 'alternate' }) => rel === 'alternate');
  return (pages.find(({ type = 'text/html' }) => type.includes('html')) ?? pages[0])?.href;
}

/** An id is often the article's address, but only an absolute one can be told from a mere name. */
const ifAddress = (id: string | undefined) => (id && /^https?:\/\//i.test(id) ? id : undefined);

function fromRss(item: RssFeed.Item<string> & Pick<RdfFeed.Item<string>, 'rdf'>): RawEntry {
  const { atom, dc, dcterms, media } = item;
  const guid = item.guid?.value ?? item.rdf?.about;
  return {
    guid,
    base: item.xml?.base,
    publisher: item.source?.title,
    titles: [item.title, dc?.titles?.[0], media?.title?.value],
    links: [
      item.feedburner?.origLink,
      item.link,
      pageLink(atom?.links),
      ifAddress(guid),
      item.enclosures?.[0]?.url,
    ],
    bodies: [item.description, dc?.descriptions?.[0], item.content?.encoded, atom?.summary?.value],
    dates: [item.pubDate, atom?.published, dcterms?.issued?.[0], dc?.dates?.[0], atom?.updated],
    images: imagesOf(media, item.enclosures),
    categories: [...(item.categories ?? []).map((category) => category.name), ...(dc?.subjects ?? [])],
  };
}

function fromAtom(entry: AtomFeed.Entry<string>): RawEntry {
  const { links = [], media } = entry;
  const enclosures = links
    .filter(({ rel }) => rel === 'enclosure')
    .map(({ href, type }) => ({ url: href, type }));
  return {
    guid: entry.id,
    base: entry.xml?.base,
    publisher: entry.source?.title?.value,
    titles: [entry.title?.value],
    links: [entry.feedburner?.origLink, pageLink(links), ifAddress(entry.id), enclosures[0]?.url],
    bodies: [entry.summary?.value, entry.content?.value, (media?.groups?.[0] ?? media)?.description?.value],
    dates: [entry.published, entry.updated, entry.dc?.dates?.[0]],
    images: imagesOf(media, enclosures),
    categories: (entry.categories ?? []).map(({ label, term }) => label ?? term),
  };
}

function fromJson(item: JsonFeed.Item<string>): RawEntry {
  return {
    guid: item.id,
    titles: [item.title],
    links: [item.url, item.external_url, ifAddress(item.id)],
    bodies: [item.summary, item.content_text, item.content_html],
    dates: [item.date_published, item.date_modified],
    images: [item.image, item.banner_image],
    categories: item.tags ?? [],
  };
}

export function rawFeed({ format, feed }: AnyFeed): RawFeed {
  switch (format) {
    case 'rss':
    case 'rdf':
      return {
        title: feed.title,
        base: feed.xml?.base,
        locations: [feed.link],
        entries: (feed.items ?? []).map(fromRss),
      };
    case 'atom':
      return {
        title: feed.title?.value,
        base: feed.xml?.base,
        locations: [pageLink(feed.links), feed.links?.find(({ rel }) => rel === 'self')?.href],
        entries: (feed.entries ?? []).map(fromAtom),
      };
    case 'json':
      return {
        title: feed.title,
        locations: [feed.home_page_url, feed.feed_url],
        entries: (feed.items ?? []).map(fromJson),
      };
  }
}

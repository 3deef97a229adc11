import { feedAddressSchema } from '@investor-network/contract/news';
import { Parser } from 'htmlparser2';
import { UnreadableFeed } from './document';

/** Plain `application/json` is left out, since sites advertise their APIs with it. */
const FEED_TYPE = /^application\/(rss\+xml|atom\+xml|rdf\+xml|feed\+json)\b/i;

export const isWebPage = (document: unknown): document is string =>
  typeof document === 'string' && /<(!doctype html|html|body)[\s>]/i.test(document.slice(0, 2000));

/** What was read is a site's page. It may say where its feed is. */
export class WebPage extends UnreadableFeed {
  constructor(
    private readonly html: string,
    private readonly url: string | undefined,
  ) {
    super('This is a web page, not a feed');
  }

  /** The first `<link rel="alternate">` to a feed. Blogs also advertise one of their comments, which is no news. */
  advertisedFeed(): string | undefined {
    let base = this.url;
    const links: string[] = [];
    new Parser({
      onopentag(name, { href, rel = '', type = '', title = '' }) {
        if (!href) return;
        if (name === 'base') base = URL.parse(href, base)?.href ?? base;
        const isFeed = name === 'link' && /\balternate\b/i.test(rel) && FEED_TYPE.test(type.trim());
        if (isFeed && !/\bcomments\b/i.test(`${title} ${href}`)) links.push(href);
      },
    }).end(this.html);
    return links.map((link) => feedAddressSchema.safeParse(URL.parse(link, base)?.href).data).find(Boolean);
  }
}

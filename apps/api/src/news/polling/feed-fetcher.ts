import { feedAddressSchema } from '@investor-network/contract/news';
import { PRODUCT_NAME } from '@investor-network/contract/product';
import { Injectable } from '@nestjs/common';
import type { AxiosResponse } from 'axios';
import { STATUS_CODES } from 'node:http';
import { causeOf, hasErrorCode } from '../../common/operator-error';
import { OutboundHttp } from '../../common/outbound-http';
import { Settings } from '../../common/settings';
import { newsSettings } from '../news-settings';
import { MAX_FEED_BYTES, TOO_LARGE, UnreadableFeed } from '../reading/document';
import { readNamedFeed, type Entry } from '../reading/read-feed';
import { WebPage } from '../reading/web-page';

const MAX_REDIRECTS = 5;
const PERMANENT = [301, 308];
const REDIRECTS = [...PERMANENT, 302, 303, 307];
const ACCEPT =
  'application/rss+xml, application/atom+xml, application/feed+json, application/xml;q=0.9, */*;q=0.5';

export interface Validators {
  etag: string | null;
  lastModified: string | null;
}

export interface FetchedFeed extends Validators {
  /** Null when the server says that nothing changed. */
  entries: Entry[] | null;
  name: string;
  /** The address to use from now on: it follows permanent redirects, and a page to the feed that it advertises. */
  url: string;
}

interface FetchOptions {
  known?: Validators;
  /** Whether a web page may lead to the feed that it advertises. */
  maySearchPage?: boolean;
  stop?: AbortSignal;
}

export class RefusedPoll extends UnreadableFeed {
  constructor(
    status: number,
    readonly retryAfter: string | null,
  ) {
    super(`The server answered ${status} ${STATUS_CODES[status] ?? ''}`.trim());
  }
}

function header(response: AxiosResponse, name: string): string | null {
  const value: unknown = response.headers[name];
  return typeof value === 'string' && value ? value : null;
}

function explain(error: unknown): string {
  const cause = causeOf(error);
  if (cause.includes('maxContentLength')) return TOO_LARGE;
  if (cause.includes('is not allowed'))
    return 'This address is private, and not in ALLOWED_PRIVATE_ADDRESSES';
  if (hasErrorCode(error, 'ENOTFOUND') || hasErrorCode(error, 'EAI_AGAIN'))
    return 'The host name was not found';
  return `The connection failed: ${cause.slice(0, 200)}`;
}

/** Some publishers, such as the US SEC, refuse a reader that gives no address to write to. */
function userAgent(contact = ''): string {
  const [address] = /[\w.%+-]+@[\w.-]+/.exec(contact) ?? [];
  return `${PRODUCT_NAME.replaceAll(' ', '')}/1.0${address ? ` (${address})` : ''}`;
}

@Injectable()
export class FeedFetcher {
  private readonly timeoutSeconds: number;
  private readonly userAgent: string;

  constructor(
    private readonly http: OutboundHttp,
    settings: Settings,
  ) {
    const { NEWS_TIMEOUT_SECONDS, NEWS_CONTACT } = settings.read(newsSettings);
    this.timeoutSeconds = NEWS_TIMEOUT_SECONDS;
    this.userAgent = userAgent(NEWS_CONTACT ?? settings.core.MAIL_FROM);
  }

  /** Every failure is an `UnreadableFeed`. The time limit covers all redirects and the whole body. */
  async fetch(url: string, { known, maySearchPage, stop }: FetchOptions): Promise<FetchedFeed> {
    const deadline = AbortSignal.timeout(this.timeoutSeconds * 1000);
    const signal = stop ? AbortSignal.any([deadline, stop]) : deadline;
    try {
      return await this.follow(url, known, signal).catch((error: unknown) => {
        const advertised = maySearchPage && error instanceof WebPage && error.advertisedFeed();
        if (!advertised) throw error;
        return this.follow(advertised, undefined, signal);
      });
    } catch (cause) {
      if (cause instanceof UnreadableFeed) throw cause;
      const tooSlow = `The server did not finish answering within ${this.timeoutSeconds} s`;
      throw new UnreadableFeed(deadline.aborted ? tooSlow : explain(cause), { cause });
    }
  }

  private async follow(
    start: string,
    known: Validators | undefined,
    signal: AbortSignal,
  ): Promise<FetchedFeed> {
    let [location, url] = [start, start];
    for (let hop = 0; hop <= MAX_REDIRECTS; hop++) {
      const response = await this.http.client.get<Buffer>(location, {
        signal,
        timeout: 0,
        maxRedirects: 0,
        maxContentLength: MAX_FEED_BYTES,
        responseType: 'arraybuffer',
        validateStatus: null,
        headers: {
          Accept: ACCEPT,
          'User-Agent': this.userAgent,
          'If-None-Match': known?.etag,
          'If-Modified-Since': known?.lastModified,
        },
      });
      const { status } = response;
      const target = header(response, 'location');
      if (REDIRECTS.includes(status) && target) {
        const next = feedAddressSchema.safeParse(URL.parse(target, location)?.href).data;
        if (!next) throw new UnreadableFeed('The server redirects to something that is not a web address');
        if (PERMANENT.includes(status) && url === location) url = next;
        location = next;
        continue;
      }

      const [etag, lastModified] = [header(response, 'etag'), header(response, 'last-modified')];
      if (status === 304 && (known?.etag || known?.lastModified)) {
        return {
          entries: null,
          name: '',
          url,
          etag: etag ?? known.etag,
          lastModified: lastModified ?? known.lastModified,
        };
      }
      if (status >= 300) throw new RefusedPoll(status, header(response, 'retry-after'));
      const charset = /charset="?([\w-]+)/i.exec(header(response, 'content-type') ?? '')?.[1];
      return { ...readNamedFeed(response.data, { url: location, charset }), url, etag, lastModified };
    }
    throw new UnreadableFeed(`The server redirects more than ${MAX_REDIRECTS} times`);
  }
}

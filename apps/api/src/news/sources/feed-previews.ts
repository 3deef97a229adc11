import { NEWS_LIMITS, type FeedPreview } from '@investor-network/contract/news';
import { Injectable } from '@nestjs/common';
import { invalid } from '../../common/errors';
import { inSlices } from '../../common/in-slices';
import { FeedFetcher } from '../polling/feed-fetcher';
import { UnreadableFeed } from '../reading/document';
import { WebPage } from '../reading/web-page';
import { assess, NO_HINTS } from '../stories/assess';
import { Sources } from './sources';

const NO_FEED_ON_PAGE =
  'This page advertises no feed. Look for an RSS link on the site, and enter its address';

/** What a source would bring, before a moderator adds it. */
@Injectable()
export class FeedPreviews {
  constructor(
    private readonly fetcher: FeedFetcher,
    private readonly sources: Sources,
  ) {}

  async of(address: string): Promise<FeedPreview> {
    const { url, name, entries } = await this.fetcher
      .fetch(address, { maySearchPage: true })
      .catch((error: unknown) => {
        if (!(error instanceof UnreadableFeed)) throw error;
        throw invalid(error instanceof WebPage ? NO_FEED_ON_PAGE : error.message, 'url');
      });
    const items: FeedPreview['items'] = [];
    await inSlices(entries ?? [], (entry) =>
      items.push({
        headline: entry.headline,
        publishedAt: entry.publishedAt?.toISOString() ?? null,
        isBusiness: assess(entry, { hints: NO_HINTS, isMixed: true }).kept,
      }),
    );
    return {
      url,
      name,
      listedAs: (await this.sources.nameAt(url)) ?? null,
      itemCount: items.length,
      businessCount: items.filter(({ isBusiness }) => isBusiness).length,
      items: items.slice(0, NEWS_LIMITS.previewItems),
    };
  }
}

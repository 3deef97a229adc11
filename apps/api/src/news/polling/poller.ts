import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { Clock, HOUR, MINUTE } from '../../common/clock';
import { conflict } from '../../common/errors';
import { Jobs } from '../../common/jobs/jobs';
import { causeOf } from '../../common/operator-error';
import { Settings } from '../../common/settings';
import { Database } from '../../database/database';
import { newsSettings } from '../news-settings';
import { UnreadableFeed } from '../reading/document';
import { Sources } from '../sources/sources';
import { Ingestion } from '../stories/ingestion';
import { waitAfterFailure } from './back-off';
import { FeedFetcher, RefusedPoll, type FetchedFeed, type Validators } from './feed-fetcher';

const AT_ONCE = 4;
/** Far longer than a poll can take. It runs out only after a crash. */
const CLAIM = 5 * MINUTE;
/** Some servers answer 304 whatever changed. */
const TRUST_VALIDATORS_FOR = 3 * HOUR;

interface ClaimedSource extends Validators {
  id: string;
  url: string;
  readAt: Date | null;
  failuresInARow: number;
}

@Injectable()
export class Poller implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger('News');
  private readonly stopping = new AbortController();
  private readonly interval: number;
  readonly isOn: boolean;

  constructor(
    private readonly database: Database,
    private readonly fetcher: FeedFetcher,
    private readonly sources: Sources,
    private readonly ingestion: Ingestion,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
    settings: Settings,
  ) {
    const { NEWS_POLLING, NEWS_POLL_MINUTES } = settings.read(newsSettings);
    this.interval = NEWS_POLL_MINUTES * MINUTE;
    this.isOn = NEWS_POLLING;
  }

  async onModuleInit(): Promise<void> {
    const job = this.jobs.schedule('news.poll', '* * * * *', () => this.pollWhatIsDue());
    if (this.isOn) await this.jobs.enqueue(job, undefined);
  }

  onModuleDestroy(): void {
    this.stopping.abort();
  }

  /** Whether or not the source is due or paused, and even with polling off. */
  async pollNow(id: string): Promise<void> {
    const source = await this.claim('id = $3', [id]);
    if (!source)
      throw conflict('This source is being polled right now. Try again in a moment', 'poll_under_way');
    await this.poll(source);
  }

  private async pollWhatIsDue(): Promise<void> {
    const work = async () => {
      while (this.isOn && !this.stopping.signal.aborted) {
        const source = await this.claim('NOT is_paused AND next_poll_at <= $1');
        if (!source) return;
        await this.poll(source);
      }
    };
    await Promise.all(Array.from({ length: AT_ONCE }, work));
  }

  /** The claim is in the database, so no two instances poll one source at once. */
  private claim(condition: string, values: unknown[] = []): Promise<ClaimedSource | undefined> {
    return this.database.first<ClaimedSource>(
      `UPDATE news_sources SET claimed_until = $2 WHERE id = (
         SELECT id FROM news_sources
         WHERE ${condition} AND url IS NOT NULL AND NOT is_removed AND (claimed_until IS NULL OR claimed_until < $1)
         ORDER BY next_poll_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED)
       RETURNING id, url, etag, last_modified AS "lastModified", read_at AS "readAt",
         failures_in_a_row AS "failuresInARow"`,
      [this.clock.now(), this.clock.fromNow(CLAIM), ...values],
    );
  }

  private async poll(source: ClaimedSource): Promise<void> {
    const isRecent = source.readAt !== null && source.readAt > this.clock.fromNow(-TRUST_VALIDATORS_FOR);
    try {
      const feed = await this.fetcher.fetch(source.url, {
        known: isRecent ? source : undefined,
        // A feed that once worked and now answers with its site's home page must not turn into that site's main feed.
        maySearchPage: source.readAt === null,
        stop: this.stopping.signal,
      });
      await this.refuseTakenAddress(source, feed.url);
      if (feed.entries) await this.ingestion.store(source.id, feed.entries);
      await this.recordSuccess(source, feed);
    } catch (error) {
      if (!this.stopping.signal.aborted) await this.recordFailure(source, error);
    } finally {
      await this.database.rows('UPDATE news_sources SET claimed_until = NULL WHERE id = $1', [source.id]);
    }
  }

  private async refuseTakenAddress(source: ClaimedSource, url: string): Promise<void> {
    if (url === source.url) return;
    const other = await this.sources.nameAt(url);
    if (other) throw new UnreadableFeed(`The feed has moved to the address of the source "${other}"`);
  }

  // Both records test the address, since a moderator may have changed it during the poll.

  private async recordSuccess({ id, url }: ClaimedSource, feed: FetchedFeed): Promise<void> {
    await this.database.rows(
      `UPDATE news_sources SET url = $3, etag = $4, last_modified = $5, last_polled_at = $6, last_success_at = $6,
         last_error = NULL, failures_in_a_row = 0, next_poll_at = $7 WHERE id = $1 AND url = $2`,
      [id, url, feed.url, feed.etag, feed.lastModified, this.clock.now(), this.clock.fromNow(this.interval)],
    );
  }

  private async recordFailure({ id, url, failuresInARow }: ClaimedSource, error: unknown): Promise<void> {
    const isSourcesFault = error instanceof UnreadableFeed;
    if (!isSourcesFault) this.logger.error(`Storing the news of source ${id} failed: ${causeOf(error)}`);
    const now = this.clock.now();
    const wait = waitAfterFailure(
      failuresInARow + 1,
      error instanceof RefusedPoll ? error.retryAfter : null,
      now,
    );
    const cause = isSourcesFault ? error.message : 'Its items could not be stored. The server’s log says why';
    await this.database.rows(
      `UPDATE news_sources SET last_polled_at = $3, last_error = $4, failures_in_a_row = failures_in_a_row + 1,
         next_poll_at = $5 WHERE id = $1 AND url = $2`,
      [id, url, now, cause, this.clock.fromNow(wait)],
    );
  }
}

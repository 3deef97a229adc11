import {
  newNewsSourceSchema,
  type NewsSourceChange,
  type NewsSourceForm,
  type OpmlImport,
} from '@investor-network/contract/news';
import { withParents } from '@investor-network/contract/vocabulary';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { isDeepStrictEqual } from 'node:util';
import { Clock } from '../../common/clock';
import { ApiError, invalid, notFound } from '../../common/errors';
import { Jobs } from '../../common/jobs/jobs';
import { Settings } from '../../common/settings';
import { Database } from '../../database/database';
import { violates } from '../../database/database-errors';
import { newsSettings } from '../news-settings';
import { NO_HINTS } from '../stories/assess';
import { SOURCE_REMOVED } from '../stories/pruning';
import { SOURCE_EDITED } from '../stories/retagging';
import { DEFAULT_SOURCES } from './default-sources';
import { readOpml } from './opml';

type NewSource = Omit<NewsSourceForm, 'url'> & { url: string | null; isSample?: boolean };

const ALREADY_LISTED = 'Another source already has this address';
const alreadyListed = () => new ApiError(409, 'already_listed', ALREADY_LISTED, { url: ALREADY_LISTED });

@Injectable()
export class Sources implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
    private readonly settings: Settings,
  ) {}

  async onModuleInit(): Promise<void> {
    if (!this.settings.read(newsSettings).NEWS_DEFAULT_SOURCES) return;
    await this.database.once('default news sources', () =>
      this.insert(
        DEFAULT_SOURCES.map(({ name, url, isMixed = false, ...hints }) => ({
          name,
          url,
          isMixed,
          hints: withParents(hints),
        })),
      ),
    );
  }

  async add(source: NewSource): Promise<string> {
    const [added] = await this.insert([source]);
    if (!added) throw alreadyListed();
    return added.id;
  }

  /** The source of that name, or else a new one that is never polled. */
  async named(name: string): Promise<{ id: string; url: string | null }> {
    const known = await this.database.first<{ id: string; url: string | null }>(
      'SELECT id, url FROM news_sources WHERE lower(name) = lower($1) AND NOT is_removed ORDER BY id',
      [name],
    );
    return known ?? { id: await this.add({ name, url: null, hints: NO_HINTS, isMixed: true }), url: null };
  }

  /** The name of the source that has this address. */
  async nameAt(url: string): Promise<string | undefined> {
    const sql = 'SELECT name FROM news_sources WHERE url = $1 AND NOT is_removed';
    return (await this.database.first<{ name: string }>(sql, [url]))?.name;
  }

  async importOpml(file: Buffer): Promise<OpmlImport> {
    const checked = readOpml(file).map((feed) => ({
      name: feed.name,
      ...newNewsSourceSchema.safeParse(feed),
    }));
    const valid = checked.flatMap(({ data }) => data ?? []);
    const added = (await this.insert(valid)).length;
    const refused = checked.flatMap(({ name, error }) =>
      error?.issues[0] ? { name, reason: error.issues[0].message } : [],
    );
    return { added, alreadyListed: valid.length - added, refused };
  }

  change(id: string, change: NewsSourceChange): Promise<void> {
    return this.database.transaction(async () => {
      const before = await this.database.first<NewSource & { isPaused: boolean }>(
        `SELECT name, url, hints, is_mixed AS "isMixed", is_paused AS "isPaused", is_sample AS "isSample" FROM news_sources
         WHERE id = $1 AND NOT is_removed FOR NO KEY UPDATE`,
        [id],
      );
      if (!before) throw notFound('source');
      const { name, url, isMixed, isPaused } = { ...before, ...change };
      const hints = withParents(change.hints ?? before.hints);
      if (url && before.isSample) throw invalid('A sample source cannot be polled', 'url');
      await this.database.rows(
        'UPDATE news_sources SET name = $2, hints = $3, is_mixed = $4, is_paused = $5 WHERE id = $1',
        [id, name, hints, isMixed, isPaused],
      );
      if (url !== before.url || isMixed !== before.isMixed) await this.startAfresh(id, url);
      if (name !== before.name || !isDeepStrictEqual(hints, withParents(before.hints))) {
        await this.jobs.enqueue(SOURCE_EDITED, { sourceId: id });
      }
    });
  }

  remove(id: string): Promise<void> {
    return this.database.transaction(async () => {
      const removed = await this.database.first(
        'UPDATE news_sources SET is_removed = true WHERE id = $1 AND NOT is_removed RETURNING id',
        [id],
      );
      if (!removed) throw notFound('source');
      await this.jobs.enqueue(SOURCE_REMOVED, { sourceId: id });
    });
  }

  /** The next poll comes at once and reads the whole feed, as a backlog. */
  private async startAfresh(id: string, url: string | null): Promise<void> {
    await this.database
      .rows(
        `UPDATE news_sources SET url = $2, read_at = NULL, last_polled_at = NULL, last_error = NULL,
           failures_in_a_row = 0, next_poll_at = $3 WHERE id = $1`,
        [id, url, this.clock.now()],
      )
      .catch((error: unknown) => {
        throw violates(error, 'news_sources_url') ? alreadyListed() : error;
      });
  }

  /** Skips addresses that are listed already. */
  private insert(sources: NewSource[]): Promise<{ id: string }[]> {
    return this.database.rows<{ id: string }>(
      `INSERT INTO news_sources (name, url, hints, is_mixed, is_sample, next_poll_at)
       SELECT name, url, hints, "isMixed", "isSample" IS TRUE, $2
       FROM json_to_recordset($1) AS source (name text, url text, hints jsonb, "isMixed" boolean, "isSample" boolean)
       ON CONFLICT DO NOTHING RETURNING id`,
      [JSON.stringify(sources.map((one) => ({ ...one, hints: withParents(one.hints) }))), this.clock.now()],
    );
  }
}

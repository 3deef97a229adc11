import type { NewsSource, NewsSourceQuery } from '@investor-network/contract/news';
import type { Page } from '@investor-network/contract/paging';
import { withParents } from '@investor-network/contract/vocabulary';
import { Injectable } from '@nestjs/common';
import { Clock, DAY } from '../../common/clock';
import { notFound } from '../../common/errors';
import { Database } from '../../database/database';
import { Poller } from '../polling/poller';

type Times = 'lastPolledAt' | 'lastSuccessAt' | 'nextPollAt';
type SourceRow = Omit<NewsSource, Times> & Record<Times, Date | null>;

/** Sources as moderators see them. */
@Injectable()
export class SourceHealth {
  constructor(
    private readonly database: Database,
    private readonly poller: Poller,
    private readonly clock: Clock,
  ) {}

  /** By name. The cursor is the id of the last source shown. */
  async list({ limit, cursor, show }: NewsSourceQuery): Promise<Page<NewsSource>> {
    const sources = await this.select(
      `($3::uuid IS NULL OR (lower(name), id) > (SELECT lower(name), id FROM news_sources WHERE id = $3))
       AND ($4 = 'all' OR (failures_in_a_row > 0 AND NOT is_paused)) ORDER BY lower(name), id LIMIT $5`,
      [cursor, show, limit + 1],
    );
    return {
      items: sources.slice(0, limit),
      nextCursor: sources[limit] ? (sources[limit - 1]?.id ?? null) : null,
    };
  }

  async get(id: string): Promise<NewsSource> {
    const [source] = await this.select('id = $3', [id]);
    if (!source) throw notFound('source');
    return source;
  }

  private async select(condition: string, values: unknown[]): Promise<NewsSource[]> {
    const reportsSince = (time: string) =>
      `FROM news_reports WHERE source_id = source.id AND first_seen_at > ${time}`;
    const rows = await this.database.rows<SourceRow>(
      `SELECT id, name, url, hints, is_mixed AS "isMixed", is_sample AS "isSample", last_error AS "lastError",
         failures_in_a_row AS "failuresInARow", last_polled_at AS "lastPolledAt", last_success_at AS "lastSuccessAt",
         CASE WHEN url IS NOT NULL AND NOT is_paused THEN next_poll_at END AS "nextPollAt",
         (SELECT count(*) ${reportsSince('$1')}) AS "itemsLastWeek",
         CASE WHEN url IS NULL THEN 'not-polled' WHEN is_paused THEN 'paused'
           WHEN failures_in_a_row > 0 THEN 'failing' WHEN last_polled_at IS NULL THEN 'waiting'
           WHEN EXISTS (SELECT ${reportsSince('$2')}) THEN 'healthy' ELSE 'quiet' END AS health
       FROM news_sources source WHERE NOT is_removed AND ${condition}`,
      [this.clock.fromNow(-7 * DAY), this.clock.fromNow(-14 * DAY), ...values],
    );
    return rows.map((row) => ({
      ...row,
      hints: withParents(row.hints),
      lastPolledAt: row.lastPolledAt?.toISOString() ?? null,
      lastSuccessAt: row.lastSuccessAt?.toISOString() ?? null,
      nextPollAt: (this.poller.isOn ? row.nextPollAt?.toISOString() : null) ?? null,
    }));
  }
}

import type { MutedSources } from '@investor-network/contract/feed';
import { tagTerm } from '@investor-network/contract/feed-terms';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { notFound } from '../common/errors';
import { Broadcast } from '../common/realtime/broadcast';
import { Database } from '../database/database';
import { AccountData } from '../members/account-data';
import { toTsQuery } from '../search/text-search';
import { CHOICES_CHANGED } from './feed-events';

@Injectable()
export class FeedMutes implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly broadcast: Broadcast,
    private readonly accountData: AccountData,
  ) {}

  onModuleInit(): void {
    this.accountData.register({ name: 'mutedSources', download: (memberId) => this.list(memberId) });
  }

  /** The feed knows a source only from its stories, so the name for the list in settings comes from one of those. */
  async mute(memberId: string, sourceId: string): Promise<void> {
    const mute = await this.database.first(
      `INSERT INTO feed_mutes
       SELECT $1, $2::uuid, cards[array_position(origin_ids, $2)]::json #>> '{source,name}'
       FROM feed_index WHERE origin_ids @> ARRAY[$2::uuid] AND terms @@ $3::tsquery
       ORDER BY published_at DESC LIMIT 1
       ON CONFLICT (member_id, source_id) DO UPDATE SET source_name = excluded.source_name RETURNING source_id`,
      [memberId, sourceId, toTsQuery({ term: tagTerm('kinds', 'news') })],
    );
    if (!mute) throw notFound('source');
    await this.broadcast.send(CHOICES_CHANGED, { memberId });
  }

  async unmute(memberId: string, sourceId: string): Promise<void> {
    await this.database.rows('DELETE FROM feed_mutes WHERE member_id = $1 AND source_id = $2', [
      memberId,
      sourceId,
    ]);
    await this.broadcast.send(CHOICES_CHANGED, { memberId });
  }

  list(memberId: string): Promise<MutedSources['items']> {
    return this.database.rows(
      'SELECT source_id AS id, source_name AS name FROM feed_mutes WHERE member_id = $1 ORDER BY lower(source_name)',
      [memberId],
    );
  }

  async sourceIds(memberId: string): Promise<string[]> {
    return (await this.list(memberId)).map(({ id }) => id);
  }
}

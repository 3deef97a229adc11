import { COMPANY_NAME_LENGTH } from '@investor-network/contract/events';
import {
  FOLLOW_LIMITS,
  type Follow,
  type FollowChange,
  type FollowForm,
} from '@investor-network/contract/feed-follows';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { ApiError, conflict, invalid, notFound } from '../common/errors';
import { Broadcast } from '../common/realtime/broadcast';
import { Database } from '../database/database';
import { companyKey } from '../facts/company-key';
import { AccountData } from '../members/account-data';
import { CHOICES_CHANGED } from './feed-events';

const COLUMNS = 'id, name, aliases, alert, keys';
const SUGGESTIONS = { shown: 10, ranked: 50, countedItems: 30 };

function keyOf(name: string, field: keyof FollowForm): string {
  const key = companyKey(name);
  if (key.length < COMPANY_NAME_LENGTH.min)
    throw invalid(`A company’s name has at least ${COMPANY_NAME_LENGTH.min} letters or digits`, field);
  return key;
}

/** The name's own key comes first. Of spellings that share a key, the first is kept. */
function spellingsOf({ name, aliases }: Pick<FollowForm, 'name' | 'aliases'>) {
  const byKey = new Map([[keyOf(name, 'name'), name]]);
  for (const alias of aliases) if (!byKey.has(keyOf(alias, 'aliases'))) byKey.set(companyKey(alias), alias);
  if (byKey.size > 1 + FOLLOW_LIMITS.aliases)
    throw invalid(`A company can have ${FOLLOW_LIMITS.aliases} other spellings`, 'aliases');
  return { keys: [...byKey.keys()], aliases: [...byKey.values()].slice(1) };
}

/** The companies that members follow. A follow only chooses among indexed names, so it changes no one else's feed. */
@Injectable()
export class FeedFollows implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly broadcast: Broadcast,
    private readonly accountData: AccountData,
  ) {}

  onModuleInit(): void {
    this.accountData.register({ name: 'follows', download: (memberId) => this.list(memberId) });
  }

  list(memberId: string): Promise<Follow[]> {
    return this.database.rows(
      `SELECT ${COLUMNS} FROM feed_follows WHERE member_id = $1 ORDER BY keys[1], id`,
      [memberId],
    );
  }

  create(memberId: string, form: FollowForm): Promise<Follow> {
    const key = keyOf(form.name, 'name');
    return this.lockFollows(memberId, (follows) => {
      const known = follows.find(({ keys }) => keys.includes(key));
      if (known) {
        const aliases = [...known.aliases, ...form.aliases];
        return this.save(memberId, { ...known, aliases, alert: known.alert || form.alert });
      }
      if (follows.length >= FOLLOW_LIMITS.perMember)
        throw conflict(
          `You can follow ${FOLLOW_LIMITS.perMember} companies. Unfollow one first`,
          'too_many_follows',
        );
      return this.save(memberId, form);
    });
  }

  change(memberId: string, id: string, change: FollowChange): Promise<Follow> {
    return this.lockFollows(memberId, (follows) => {
      const known = follows.find((follow) => follow.id === id);
      if (!known) throw notFound('follow');
      const key = change.name && keyOf(change.name, 'name');
      if (follows.some((other) => other !== known && other.keys[0] === key)) {
        const message = 'You already follow this company';
        throw new ApiError(409, 'conflict', message, { name: message });
      }
      return this.save(memberId, { ...known, ...change });
    });
  }

  async delete(memberId: string, id: string): Promise<void> {
    await this.lockFollows(memberId, () =>
      this.database.rows('DELETE FROM feed_follows WHERE member_id = $1 AND id = $2', [memberId, id]),
    );
  }

  /** Companies in the stored news whose names begin so: that very name first, then the most reported. */
  async suggest(typed: string): Promise<{ name: string; key: string }[]> {
    const beginning = companyKey(typed);
    if (beginning === '') return [];
    return this.database.rows(
      `SELECT name, key FROM (
         SELECT name, key, (
           SELECT count(*) FROM (SELECT FROM feed_names WHERE key = company.key LIMIT ${SUGGESTIONS.countedItems}) few
         ) AS items
         FROM feed_companies company WHERE starts_with(key, $1) ORDER BY key LIMIT ${SUGGESTIONS.ranked}
       ) found
       WHERE items > 0 ORDER BY key = $1 DESC, items DESC, key LIMIT ${SUGGESTIONS.shown}`,
      [beginning],
    );
  }

  private lockFollows<Result>(
    memberId: string,
    change: (follows: Follow[]) => Promise<Result>,
  ): Promise<Result> {
    return this.database.lock(`follows of ${memberId}`, async () => {
      const result = await change(await this.list(memberId));
      await this.broadcast.send(CHOICES_CHANGED, { memberId });
      return result;
    });
  }

  private save(memberId: string, follow: FollowForm & { id?: string }): Promise<Follow> {
    const { keys, aliases } = spellingsOf(follow);
    return this.database.one(
      `INSERT INTO feed_follows (member_id, ${COLUMNS}) VALUES ($1, coalesce($2, gen_random_uuid()), $3, $4, $5, $6)
       ON CONFLICT (id) DO UPDATE SET (name, aliases, alert, keys) = ($3, $4, $5, $6) RETURNING ${COLUMNS}`,
      [memberId, follow.id, follow.name, aliases, follow.alert, keys],
    );
  }
}

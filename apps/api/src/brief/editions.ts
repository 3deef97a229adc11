import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock, DAY } from '../common/clock';
import { Jobs } from '../common/jobs/jobs';
import { Database } from '../database/database';
import { AccountData } from '../members/account-data';
import { BriefSchedules } from './brief-schedules';
import type { BriefWindow } from './candidates';
import type { BriefPick } from './picks';

/** One brief of one member. It holds only ids, so blocks, mutes and deletions apply whenever it is read. */
export interface Edition extends BriefWindow {
  memberId: string;
  number: number;
  since: Date | null;
  /** The feed's marker at `madeAt`, from which the next brief starts. */
  marker: number;
  picks: BriefPick[];
  /** From then on its picks do not change. */
  sentAt: Date | null;
}

export type EditionKey = Pick<Edition, 'memberId' | 'number'>;
export type BriefChannel = 'mail' | 'push';

const KEPT_FOR = 14 * DAY;
const PRUNED_A_STEP = 5000;

const COLUMNS = `member_id AS "memberId", number, since, since_marker AS "sinceMarker", made_at AS "madeAt", marker,
  picks, sent_at AS "sentAt"`;

const SAVE = `
  INSERT INTO briefs AS stored (member_id, number, since, since_marker, made_at, marker, picks, sent_at)
  SELECT * FROM json_to_recordset($1) AS given ("memberId" uuid, number int, since timestamptz, "sinceMarker" bigint,
    "madeAt" timestamptz, marker bigint, picks jsonb, "sentAt" timestamptz)
  ON CONFLICT (member_id, number) DO UPDATE SET picks = excluded.picks, sent_at = excluded.sent_at
  WHERE stored.sent_at IS NULL AND (stored.picks <> excluded.picks OR excluded.sent_at IS NOT NULL)`;

const KEYS = `(member_id, number) IN (SELECT * FROM json_to_recordset($1) AS given ("memberId" uuid, number int))`;

@Injectable()
export class Editions implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly schedules: BriefSchedules,
    private readonly accountData: AccountData,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.accountData.register({
      name: 'briefs',
      download: async (memberId) => ({
        ...(await this.schedules.of(memberId)),
        items: await this.database.rows(
          'SELECT made_at AS "madeAt", sent_at AS "sentAt", picks FROM briefs WHERE member_id = $1 ORDER BY number',
          [memberId],
        ),
      }),
    });
    this.jobs.schedule('briefs.prune', '40 3 * * *', () => this.prune());
  }

  find({ memberId, number }: EditionKey): Promise<Edition | undefined> {
    return this.database.first(`SELECT ${COLUMNS} FROM briefs WHERE member_id = $1 AND number = $2`, [
      memberId,
      number,
    ]);
  }

  /** The last three of each member, the latest first. */
  latest(memberIds: string[]): Promise<Edition[]> {
    return this.database.rows(
      `SELECT ${COLUMNS} FROM unnest($1::uuid[]) reader (id),
         LATERAL (SELECT * FROM briefs WHERE member_id = reader.id ORDER BY number DESC LIMIT 3) brief
       ORDER BY number DESC`,
      [memberIds],
    );
  }

  /** One that has been sent is left as it is. */
  async save(editions: Edition[]): Promise<void> {
    await this.database.rows(SAVE, [JSON.stringify(editions)]);
  }

  /** Marks these as delivered on a channel, and gives those that were not yet, so that a job can run twice. */
  claimDelivery(keys: EditionKey[], channel: BriefChannel): Promise<Edition[]> {
    return this.database.rows(
      `UPDATE briefs SET delivered_by = delivered_by || $2::text
       WHERE ${KEYS} AND $2 <> ALL (delivered_by) RETURNING ${COLUMNS}`,
      [JSON.stringify(keys), channel],
    );
  }

  async undoDelivery(key: EditionKey, channel: BriefChannel): Promise<void> {
    await this.database.rows(
      `UPDATE briefs SET delivered_by = array_remove(delivered_by, $2) WHERE ${KEYS}`,
      [JSON.stringify([key]), channel],
    );
  }

  private async prune(): Promise<void> {
    const sql = `DELETE FROM briefs WHERE (member_id, number) IN
      (SELECT member_id, number FROM briefs WHERE made_at < $1 LIMIT ${PRUNED_A_STEP}) RETURNING number`;
    const before = this.clock.fromNow(-KEPT_FOR);
    while ((await this.database.rows(sql, [before])).length === PRUNED_A_STEP);
  }
}

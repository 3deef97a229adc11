import { DEFAULT_BRIEF_HOUR, type BriefSchedule } from '@investor-network/contract/brief';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { memberRowsSql } from '../members/member-sql';
import { optInsSql } from '../notices/choice-sql';
import { lastTimeOf } from './local-day';

/** Every member, with the hour and zone of their brief. */
export const SCHEDULES_SQL = `(
  SELECT member.*, coalesce(time_zone, 'UTC') AS zone, coalesce(hour, ${DEFAULT_BRIEF_HOUR}) AS hour, checked_at, sent_at
  FROM ${memberRowsSql} member LEFT JOIN brief_schedules ON member_id = member.id)`;

/** Members who share a zone and an hour that has come today. */
export interface DueGroup {
  zone: string;
  hour: number;
  dayStart: Date;
  dueAt: Date;
}

// The once-a-day rule. It compares stored instants with today in the member's present zone, so it holds when the
// hour or the zone changes, and when clocks go back.
const isOpenSql = (schedule: string, dueAt: string, dayStart: string) =>
  `(${schedule}.checked_at >= ${dueAt} OR ${schedule}.sent_at >= ${dayStart}) IS NOT TRUE`;

const DUE = `
  SELECT json_agg(DISTINCT id) AS "memberIds", due.position
  FROM ${optInsSql('brief')} opt_in JOIN ${SCHEDULES_SQL} schedule ON id = member_id
    JOIN unnest($1::text[], $2::int[], $3::timestamptz[], $4::timestamptz[])
      WITH ORDINALITY due (zone, hour, due_at, day_start, position) USING (zone, hour)
  WHERE is_visible AND is_onboarded AND changed_at < due_at AND ${isOpenSql('schedule', 'due_at', 'day_start')}
  GROUP BY position`;

/** When each member's brief is sent. */
@Injectable()
export class BriefSchedules {
  constructor(private readonly database: Database) {}

  of(memberId: string): Promise<BriefSchedule> {
    return this.database.one(`SELECT hour FROM ${SCHEDULES_SQL} schedule WHERE id = $1`, [memberId]);
  }

  set(memberId: string, { hour }: BriefSchedule): Promise<BriefSchedule> {
    return this.database.one(
      `INSERT INTO brief_schedules (member_id, hour) VALUES ($1, $2)
       ON CONFLICT (member_id) DO UPDATE SET hour = $2 RETURNING hour`,
      [memberId, hour],
    );
  }

  /** Who asked for the brief before their hour today, and has not had it. A day that was missed is not made up. */
  async due(now: Date): Promise<{ group: DueGroup; memberIds: string[] }[]> {
    const used = await this.database.rows<Pick<DueGroup, 'zone' | 'hour'>>(
      `SELECT DISTINCT zone, hour FROM ${optInsSql('brief')} opt_in JOIN ${SCHEDULES_SQL} schedule ON id = member_id`,
    );
    const groups = used
      .map(({ zone, hour }) => ({
        zone,
        hour,
        dueAt: lastTimeOf(hour, zone, now),
        dayStart: lastTimeOf(0, zone, now),
      }))
      .filter(({ dueAt, dayStart }) => dueAt >= dayStart);
    const rows = await this.database.rows<{ memberIds: string[]; position: number }>(
      DUE,
      (['zone', 'hour', 'dueAt', 'dayStart'] as const).map((field) => groups.map((group) => group[field])),
    );
    return rows.flatMap(({ memberIds, position }) => {
      const group = groups[position - 1];
      return group ? [{ group, memberIds }] : [];
    });
  }

  /**
   * Marks today as dealt with, and gives the members for whom this call did so. Of instances that try together, one
   * gets each member. Call it in the transaction that queues their briefs.
   */
  async claim({ dueAt, dayStart }: DueGroup, memberIds: string[], now: Date): Promise<string[]> {
    const claimed = await this.database.rows<{ id: string }>(
      `INSERT INTO brief_schedules AS stored (member_id, checked_at)
       SELECT id, $4 FROM ${memberRowsSql} member WHERE id = ANY($3) ORDER BY id
       ON CONFLICT (member_id) DO UPDATE SET checked_at = $4 WHERE ${isOpenSql('stored', '$1', '$2')}
       RETURNING member_id AS id`,
      [dueAt, dayStart, memberIds, now],
    );
    return claimed.map(({ id }) => id);
  }

  async markSent(memberIds: string[], now: Date): Promise<void> {
    await this.database.rows('UPDATE brief_schedules SET sent_at = $2 WHERE member_id = ANY($1)', [
      memberIds,
      now,
    ]);
  }
}

import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock, DAY } from '../common/clock';
import { defineEvent } from '../common/jobs/definitions';
import { Jobs } from '../common/jobs/jobs';
import { tryEach } from '../common/jobs/try-each';
import { Database } from '../database/database';
import { Listings } from './listings';
import { ProjectRecords } from './project-records';
import { NOTICE_DAYS, noticeDue } from './project-state';
import { Project } from './project.entity';

export interface Countdown {
  projectId: string;
  ownerId: string;
  periodNumber: number;
  /** At most this many are left. At 0 the listing has run out. */
  days: (typeof NOTICE_DAYS)[number];
}

export const LISTING_COUNTDOWN = defineEvent<Countdown>('listing.countdown');

/** The hourly job: announces that a listing's end is near, and records the end. */
@Injectable()
export class ListingReminders implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly records: ProjectRecords,
    private readonly listings: Listings,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.schedule('projects.expire', '0 * * * *', () => this.sweep());
  }

  private async sweep(): Promise<void> {
    const due = [];
    for (const days of NOTICE_DAYS.toReversed()) due.push(await this.dueWithin(days));
    await tryEach(
      due.flat(),
      ({ id, ownerId }) => this.records.withOwnerLock(ownerId, () => this.attend(id)),
      'listings were not attended to',
    );
  }

  private dueWithin(days: number) {
    return this.database.rows<{ id: string; ownerId: string }>(
      `SELECT id, owner_id AS "ownerId" FROM projects
       WHERE state = 'active' AND next_notice_days = $1 AND expires_at <= $2`,
      [days, this.clock.fromNow(days * DAY)],
    );
  }

  /** Reads the project again: it may have been re-listed or attended to since it was found. */
  private async attend(id: string): Promise<void> {
    const project = await this.records.find({ id });
    if (project?.state !== 'active' || !project.expiresAt) return;
    const days = noticeDue(project.expiresAt, this.clock.now());
    if (days === undefined) return;
    if (days === 0) await this.listings.end(project, 'ran-out');
    else
      await this.database.manager.update(Project, id, {
        nextNoticeDays: NOTICE_DAYS.find((next) => next < days),
      });

    const { ownerId, periodNumber } = project;
    await this.jobs.publish(LISTING_COUNTDOWN, { projectId: id, ownerId, periodNumber, days });
  }
}

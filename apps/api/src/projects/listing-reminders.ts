import { isolated } from '@investor-network/contract/isolated';
import { LISTING_DAYS, type OwnProject } from '@investor-network/contract/projects';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock, DAY } from '../common/clock';
import { Jobs } from '../common/jobs/jobs';
import { tryEach } from '../common/jobs/try-each';
import { Mailer } from '../common/mail/mailer';
import { Settings } from '../common/settings';
import { Database } from '../database/database';
import { MembersService } from '../members/members.service';
import { NoticesService } from '../notices/notices.service';
import { Listings } from './listings';
import { OwnProjects } from './own-projects';
import { ProjectRecords } from './project-records';
import { NOTICE_DAYS, noticeDue } from './project-state';
import { Project } from './project.entity';

const HEADLINES = { 7: 'ends within a week', 1: 'ends within a day', 0: 'has ended' };
const IN_UTC = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeStyle: 'short', timeZone: 'UTC' });

const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

function wordsFor({ title, figures }: OwnProject, days: keyof typeof HEADLINES, end: Date) {
  const { viewers = 0, saves = 0, contacts = 0 } = figures ?? {};
  const brought = `${counted(viewers, 'viewer')}, ${counted(saves, 'save')} and ${counted(contacts, 'contact')}`;
  return {
    title: `Your listing “${isolated(title)}” ${HEADLINES[days]}`,
    body:
      days === 0
        ? `It brought ${brought}. You can re-list it for another ${LISTING_DAYS} days.`
        : `It runs until ${IN_UTC.format(end)} UTC and has brought ${brought} so far. It will not renew or charge you.`,
  };
}

/** The hourly job: reminds owners of a listing's end, and records the end. */
@Injectable()
export class ListingReminders implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly records: ProjectRecords,
    private readonly listings: Listings,
    private readonly ownProjects: OwnProjects,
    private readonly members: MembersService,
    private readonly notices: NoticesService,
    private readonly mailer: Mailer,
    private readonly settings: Settings,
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

    const { title, body } = wordsFor(
      await this.ownProjects.get(project.ownerId, id),
      days,
      project.expiresAt,
    );
    const path = `/projects/${id}`;
    const key = `listing ${id} ${project.periodNumber} ${days}`;
    const reached = await this.notices.send([project.ownerId], { key, kind: 'listing', title, body, path });
    const { email, isVisible } = await this.members.get(project.ownerId);
    if (reached.length > 0 && isVisible)
      await this.mailer.enqueue({
        to: email,
        subject: title,
        text: `${body}\n\n${this.settings.appLink(path)}`,
      });
  }
}

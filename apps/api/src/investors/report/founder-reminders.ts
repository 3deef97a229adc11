import { isolated } from '@investor-network/contract/isolated';
import type { ListingReport, ReportStep } from '@investor-network/contract/listing-report';
import { LISTING_DAYS } from '@investor-network/contract/projects';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { ApiError } from '../../common/errors';
import { Jobs } from '../../common/jobs/jobs';
import { Database } from '../../database/database';
import { MembersService } from '../../members/members.service';
import { NoticesService } from '../../notices/notices.service';
import { LISTING_COUNTDOWN, type Countdown } from '../../projects/listing-reminders';
import { ListingReports } from './listing-reports';

/** Three days before the end repeats the week's reminder, so it reaches only a founder who missed that. */
const REMINDERS = { 7: 7, 3: 7, 1: 1, 0: 0 } as const;
const HEADLINES = { 7: 'ends within a week', 1: 'ends within a day', 0: 'has ended' };

const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

function figuresOf({ allPeriods: { investors, others } }: ListingReport): string {
  const all = (step: ReportStep) => investors[step] + others[step];
  const viewers = `${counted(investors.opened, 'investor')} and ${counted(others.opened, 'other member')}`;
  return `${viewers} opened it, ${all('saved')} saved it, ${all('interested')} showed interest and ${all('contacted')} wrote to you`;
}

function inZone(instant: string, timeZone: string): string {
  const day = { day: 'numeric', month: 'long', year: 'numeric' } as const;
  const time = { hour: '2-digit', minute: '2-digit', timeZoneName: 'short' } as const;
  return new Date(instant).toLocaleString('en-GB', { ...day, ...time, timeZone });
}

/** Reminds a founder of a listing's end, with what it has brought. This kind of notice is mailed by default. */
@Injectable()
export class FounderReminders implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly reports: ListingReports,
    private readonly members: MembersService,
    private readonly notices: NoticesService,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit(): void {
    const remind = (countdown: Countdown) => this.database.transaction(() => this.remind(countdown));
    this.jobs.subscribe(LISTING_COUNTDOWN, 'founder', remind, 'bulk');
  }

  private async remind({ projectId, ownerId, periodNumber, days }: Countdown): Promise<void> {
    const report = await this.reports.report(ownerId, projectId).catch((error: unknown) => {
      // The project was deleted meanwhile.
      if (!(error instanceof ApiError)) throw error;
    });
    if (report?.period.number !== periodNumber || report.period.isLive !== days > 0) return;

    const { timeZone } = await this.members.get(ownerId);
    const reminder = REMINDERS[days];
    const title = `Your listing “${isolated(report.title)}” ${HEADLINES[reminder]}`;
    const body = report.period.isLive
      ? `It runs until ${inZone(report.period.endsAt, timeZone ?? 'UTC')}. So far ${figuresOf(report)}. It will not renew or charge you.`
      : `In all, ${figuresOf(report)}. See whom another ${LISTING_DAYS} days could reach before you re-list it.`;
    const path = `/projects/${projectId}/report`;
    const key = `listing ${projectId} ${periodNumber} ${reminder}`;
    await this.notices.send([ownerId], { key, kind: 'listing', title, body, path });
  }
}

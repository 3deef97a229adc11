import { isolated } from '@investor-network/contract/isolated';
import { excerpt, plainText } from '@investor-network/contract/markdown';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { only } from '../common/jobs/definitions';
import { Jobs } from '../common/jobs/jobs';
import { Database } from '../database/database';
import { SAVES_SQL } from '../feed/feed-sql';
import { memberRowsSql } from '../members/member-sql';
import { optInsSql } from '../notices/choice-sql';
import type { NewNotice } from '../notices/new-notice';
import { NoticesService } from '../notices/notices.service';
import { POST_CHANGED } from '../posts/post-events';
import { projectUpdateRowsSql } from '../posts/post-sql';
import { LISTING_COUNTDOWN } from '../projects/listing-reminders';
import { listingRowsSql } from '../projects/listing-sql';
import { PROJECT_CHANGED } from '../projects/project-events';
import { isLiveSql } from '../projects/project-sql';
import { fitsSql } from './investor-sql';

interface LiveListing {
  id: string;
  ownerId: string;
  title: string;
  oneLiner: string | null;
  periodNumber: number;
}

type Wording = Pick<NewNotice, 'key' | 'kind' | 'title' | 'body'> & { path?: string };

/** Few enough that one step never holds up a request or another notice. */
const MEMBERS_A_STEP = 200;
const LAST_DAYS = 3;
const UPDATE_LENGTH = 200;

/** Each gives the `member_id` of those to tell about the project `$1`. */
const AUDIENCES = {
  fitting: `SELECT member_id FROM ${listingRowsSql} p JOIN fit_profiles terms ON ${fitsSql('terms', 'p')}
    JOIN ${optInsSql('fit')} opt_in USING (member_id) WHERE p.id = $1`,
  shortlisting: `SELECT member_id FROM ${SAVES_SQL} save WHERE item_id = $1
    EXCEPT SELECT member_id FROM shortlist_notes WHERE project_id = $1 AND status = 'passed'`,
};

const fitKey = (projectId: string) => `fit ${projectId}`;
const fitBodyOf = (listing: LiveListing | undefined) =>
  listing ? listing.oneLiner || 'It has just been listed.' : 'This listing has ended.';
const pathOf = (projectId: string) => `/projects/${projectId}`;
const updateKey = (postId: string) => `update ${postId}`;
const quoted = (title: string) => `“${isolated(title)}”`;

/** Tells investors of a listing that fits, and those who saved one of what happens to it. Nobody is told twice. */
@Injectable()
export class ListingAnnouncer implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly notices: NoticesService,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.subscribe(
      PROJECT_CHANGED,
      'investors',
      async ({ projectId, ownerId, change }) => {
        // The notice quotes the one-liner, which closes with the listing.
        if (change === 'published' || change === 'ended')
          await this.notices.changeBody(fitKey(projectId), fitBodyOf(await this.findLive(projectId)));
        if (change === 'published') await this.announceListing(projectId);
        if (change === 'removed' || change === 'deleted')
          await this.notices.withdrawAbout(ownerId, pathOf(projectId));
      },
      'bulk',
    );
    this.jobs.subscribe(
      only(POST_CHANGED, ({ projectId, change }) => projectId !== null && change !== 'federate-changed'),
      'investors',
      ({ postId }) => this.announceUpdate(postId),
      'bulk',
    );
    this.jobs.subscribe(
      LISTING_COUNTDOWN,
      'investors',
      async ({ projectId, periodNumber, days }) => {
        if (days > 0 && days <= LAST_DAYS) await this.announceLastDays(projectId, periodNumber, days);
      },
      'bulk',
    );
  }

  private async announceListing(projectId: string): Promise<void> {
    await this.tell(
      'shortlisting',
      projectId,
      ({ title, periodNumber }) =>
        periodNumber > 1 && {
          key: `relisted ${projectId} ${periodNumber}`,
          kind: 'shortlist',
          title: `${quoted(title)} is listed again`,
          body: 'It is on your shortlist.',
        },
    );
    await this.tell('fitting', projectId, (listing) => ({
      key: fitKey(projectId),
      kind: 'fit',
      title: `${quoted(listing.title)} fits what you invest in`,
      body: fitBodyOf(listing),
    }));
  }

  private announceLastDays(projectId: string, period: number, days: number): Promise<void> {
    return this.tell(
      'shortlisting',
      projectId,
      ({ title, periodNumber }) =>
        periodNumber === period && {
          key: `last days ${projectId} ${period}`,
          kind: 'shortlist',
          title: `${quoted(title)} ends within ${days === 1 ? 'a day' : `${days} days`}`,
          body: 'It is on your shortlist. Its pitch and deck close when the listing ends.',
        },
    );
  }

  private async announceUpdate(postId: string): Promise<void> {
    const find = () =>
      this.database.first<{ projectId: string; body: string }>(
        `SELECT project_id AS "projectId", body FROM ${projectUpdateRowsSql} post WHERE id = $1`,
        [postId],
      );
    const update = await find();
    if (update)
      await this.tell('shortlisting', update.projectId, ({ title }) => ({
        key: updateKey(postId),
        kind: 'shortlist',
        title: `Update from ${quoted(title)}`,
        body: excerpt(plainText(update.body), UPDATE_LENGTH),
        path: `/posts/${postId}`,
      }));
    // Asked again, because it may have been taken down while the notices went out.
    if (!update || !(await find())) await this.notices.withdraw([updateKey(postId)]);
  }

  /** Stops when the listing does. Those who passed on it are left in peace. */
  private async tell(
    audience: keyof typeof AUDIENCES,
    projectId: string,
    word: (listing: LiveListing) => Wording | false,
  ): Promise<void> {
    const members = await this.database.rows<{ id: string }>(
      `SELECT m.id FROM (${AUDIENCES[audience]} EXCEPT SELECT member_id FROM project_passes WHERE project_id = $1) told
       JOIN ${memberRowsSql} m ON m.id = told.member_id WHERE m.is_visible`,
      [projectId],
    );
    for (let start = 0; start < members.length; start += MEMBERS_A_STEP) {
      const listing = await this.findLive(projectId);
      const wording = listing && word(listing);
      if (!wording) return;
      const ids = members.slice(start, start + MEMBERS_A_STEP).map(({ id }) => id);
      await this.notices.send(
        ids.filter((id) => id !== listing.ownerId),
        { path: pathOf(projectId), ...wording, aboutMemberId: listing.ownerId },
      );
    }
  }

  private findLive(projectId: string): Promise<LiveListing | undefined> {
    return this.database.first<LiveListing>(
      `SELECT id, owner_id AS "ownerId", title, one_liner AS "oneLiner", period_number AS "periodNumber"
       FROM ${listingRowsSql} p WHERE id = $1 AND ${isLiveSql('p', '$2')}`,
      [projectId, this.clock.now()],
    );
  }
}

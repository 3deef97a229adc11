import type { OfferedDeck } from '@investor-network/contract/decks';
import { isolated } from '@investor-network/contract/isolated';
import { PROJECTS_CHANGED } from '@investor-network/contract/projects';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { requireContributor, type Caller } from '../../common/access';
import { Clock } from '../../common/clock';
import { conflict, forbidden, notFound } from '../../common/errors';
import { Sockets } from '../../common/realtime/sockets';
import { Database } from '../../database/database';
import { AccountData } from '../../members/account-data';
import { memberRowsSql, visibleToSql } from '../../members/member-sql';
import { MembersService } from '../../members/members.service';
import { NoticesService } from '../../notices/notices.service';
import { ReportsService } from '../../reports/reports.service';
import { ProjectRecords } from '../project-records';
import { VisitedProjects } from '../visited-projects';
import { DeckFiles, type OpenedDeck } from './deck-files';

const REFUSALS = {
  locked: 'Ask the founder for the deck first',
  asked: 'The founder has not answered your request yet',
  withdrawn: 'The founder is not sharing the deck with you',
};

/** Who may read a deck. Every download is checked, so nothing needs revoking when a reader loses the right. */
@Injectable()
export class DeckReaders implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly records: ProjectRecords,
    private readonly visited: VisitedProjects,
    private readonly decks: DeckFiles,
    private readonly members: MembersService,
    private readonly notices: NoticesService,
    private readonly reports: ReportsService,
    private readonly sockets: Sockets,
    private readonly accountData: AccountData,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.accountData.register({
      name: 'decksAskedForOrRead',
      download: (memberId) =>
        this.database.rows(
          `SELECT project_id AS "projectId", asked_at AS "askedAt", decision, read_count AS "timesRead",
             last_read_at AS "lastReadAt"
           FROM deck_readers WHERE member_id = $1`,
          [memberId],
        ),
    });
  }

  async open(caller: Caller, projectId: string): Promise<OpenedDeck> {
    if (await this.records.find({ id: projectId, ownerId: caller.id })) return this.decks.open(projectId);
    const project = await this.visited.find(caller.id, projectId);
    if (project.state !== 'active')
      throw forbidden('This listing has ended, and its deck is closed', 'not_live');
    if (!project.deck) throw notFound('deck');
    const { status } = project.deck;
    if (status !== 'open' && status !== 'allowed') throw forbidden(REFUSALS[status], 'deck_not_allowed');
    // Reading names the reader to the founder, so it takes a profile.
    requireContributor(caller);
    await this.database.rows(
      `INSERT INTO deck_readers (project_id, member_id, read_count, first_read_at, last_read_at)
       SELECT id, $2, 1, $3, $3 FROM projects WHERE id = $1 FOR KEY SHARE
       ON CONFLICT (project_id, member_id) DO UPDATE SET read_count = deck_readers.read_count + 1,
         first_read_at = coalesce(deck_readers.first_read_at, $3), last_read_at = $3`,
      [projectId, caller.id, this.clock.now()],
    );
    return this.decks.open(projectId);
  }

  /** A deck is private from moderators too, until its project is reported. The founder is not told. */
  async openReported(projectId: string): Promise<OpenedDeck> {
    if (!(await this.reports.isOpenOn('project', projectId)))
      throw forbidden(
        'A moderator can read a deck only while a report on its project is open',
        'not_reported',
      );
    return this.decks.open(projectId);
  }

  /** Asking again, or after the founder has decided, changes nothing. */
  async ask(memberId: string, projectId: string): Promise<OfferedDeck> {
    const { deck, ownerId, title } = await this.visited.findLive(memberId, projectId);
    if (!deck) throw notFound('deck');
    if (deck.status !== 'locked') return deck;
    await this.database.transaction(async () => {
      await this.database.rows(
        `INSERT INTO deck_readers (project_id, member_id, asked_at)
         SELECT id, $2, $3 FROM projects WHERE id = $1 FOR KEY SHARE
         ON CONFLICT (project_id, member_id) DO UPDATE SET asked_at = coalesce(deck_readers.asked_at, $3)`,
        [projectId, memberId, this.clock.now()],
      );
      const { displayName } = await this.members.get(memberId);
      await this.notices.send([ownerId], {
        key: `deck asked ${projectId} ${memberId}`,
        kind: 'deck',
        aboutMemberId: memberId,
        title: `${isolated(displayName ?? '')} asks for your deck`,
        body: `You decide who reads the deck of “${isolated(title)}”.`,
        path: `/projects/${projectId}/report`,
      });
      await this.sockets.sendToMembers([ownerId], PROJECTS_CHANGED);
    });
    return { ...deck, status: 'asked' };
  }

  decide(
    ownerId: string,
    projectId: string,
    memberId: string,
    decision: 'allowed' | 'withdrawn',
  ): Promise<void> {
    return this.records.change(ownerId, projectId, async ({ title }) => {
      if (memberId === ownerId) throw conflict('You can always read your own deck', 'own_project');
      const reader = await this.database.first<{ hasAsked: boolean }>(
        `INSERT INTO deck_readers (project_id, member_id, decision)
         SELECT $1, m.id, $3 FROM ${memberRowsSql} m WHERE m.id = $2 AND ($3 = 'withdrawn' OR ${visibleToSql('m', '$4')})
         ON CONFLICT (project_id, member_id) DO UPDATE SET decision = $3
         RETURNING asked_at IS NOT NULL AS "hasAsked"`,
        [projectId, memberId, decision, ownerId],
      );
      if (!reader) throw notFound('member');
      await this.sockets.sendToMembers([ownerId, memberId], PROJECTS_CHANGED);
      // Only those who asked are told, so that allowing cannot be used to write to strangers.
      if (decision === 'withdrawn' || !reader.hasAsked) return;
      await this.notices.send([memberId], {
        key: `deck allowed ${projectId} ${memberId}`,
        kind: 'deck',
        aboutMemberId: ownerId,
        title: 'You can read the deck',
        body: `The founder of “${isolated(title)}” has allowed your request.`,
        path: `/projects/${projectId}`,
      });
    });
  }
}

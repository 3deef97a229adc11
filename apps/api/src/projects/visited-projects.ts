import type { OfferedDeck } from '@investor-network/contract/decks';
import type { MemberSummary } from '@investor-network/contract/members';
import { endedCardOf } from '@investor-network/contract/project-card';
import { listingOf, type LiveProject, type VisitedProject } from '@investor-network/contract/projects';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { conflict, notFound } from '../common/errors';
import { Settings } from '../common/settings';
import { Database } from '../database/database';
import { savedBySql } from '../feed/feed-sql';
import { hiddenFromSql, memberRowsSql, memberSummarySql } from '../members/member-sql';
import { offeredDeckSql } from './decks/deck-sql';
import { ListingFigures } from './listing-figures';
import { ProjectRecords } from './project-records';
import { stateAt } from './project-state';
import type { Project } from './project.entity';
import { publicUrlOf } from './public/public-url';

type Row = Project & {
  publishedAt: Date;
  expiresAt: Date;
  owner: MemberSummary;
  saved: boolean;
  deck: OfferedDeck | null;
};

/** Projects one at a time, as other members see them. */
@Injectable()
export class VisitedProjects {
  constructor(
    private readonly database: Database,
    private readonly records: ProjectRecords,
    private readonly figures: ListingFigures,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  /** Live or ended. Drafts, removed projects and those of hidden or blocked members are not found. */
  async find(viewerId: string, id: string): Promise<VisitedProject> {
    const text = `SELECT ${this.records.columnsSql('p')}, ${offeredDeckSql('p', '$1')} AS deck,
        ${savedBySql('$1', 'p.id')} AS saved,
        (SELECT ${memberSummarySql('m')} FROM ${memberRowsSql} m WHERE m.id = p.owner_id) AS owner
      FROM projects p
      WHERE p.id = $2 AND p.state IN ('active', 'expired') AND p.owner_id NOT IN (${hiddenFromSql('$1')})`;
    const row = await this.database.first<Row>({ name: 'visited-project', text }, [viewerId, id]);
    if (!row) throw notFound('project');
    const { ownerId, owner, saved, deck } = row;
    const shown = {
      isOwn: false,
      id,
      ownerId,
      owner,
      saved,
      expiresAt: row.expiresAt.toISOString(),
    } as const;
    if (stateAt(row, this.clock.now()) !== 'active')
      return { ...shown, ...endedCardOf(row), state: 'expired' };
    return {
      ...shown,
      ...listingOf(row),
      state: 'active',
      publishedAt: row.publishedAt.toISOString(),
      publicUrl: publicUrlOf(row, this.settings.publicUrl),
      deck,
    };
  }

  async view(viewerId: string, id: string): Promise<VisitedProject> {
    const project = await this.find(viewerId, id);
    if (project.state === 'active') await this.figures.countVisit(viewerId, id);
    return project;
  }

  /** Refuses one's own project and an ended one, each with its cause. */
  async findLive(viewerId: string, id: string): Promise<LiveProject> {
    const project = await this.find(viewerId, id);
    if (project.ownerId === viewerId) throw conflict('This is your own project', 'own_project');
    if (project.state !== 'active') throw conflict('This listing has ended', 'not_live');
    return project;
  }

  /** Whom to write to. The contact is counted when the message is sent. */
  async contact(viewerId: string, id: string): Promise<{ ownerId: string }> {
    const { ownerId } = await this.findLive(viewerId, id);
    return { ownerId };
  }
}

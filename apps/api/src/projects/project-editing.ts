import { DEFAULT_CURRENCY } from '@investor-network/contract/money';
import {
  contradictionsIn,
  PROJECT_LIMITS,
  publishableSchema,
  type DraftFields,
} from '@investor-network/contract/project-fields';
import type { NewProject, ProjectChange } from '@investor-network/contract/projects';
import { industryOf, regionOf } from '@investor-network/contract/vocabulary';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { Clock, DAY } from '../common/clock';
import { ApiError, conflict } from '../common/errors';
import { Jobs } from '../common/jobs/jobs';
import { parseInput } from '../common/validation';
import { Database } from '../database/database';
import { isInFeedSql } from '../feed/feed-sql';
import { memberRowsSql } from '../members/member-sql';
import { postExistsSql } from '../posts/post-sql';
import { DeckFiles } from './decks/deck-files';
import { FreeSlots } from './free-slots';
import { Listings } from './listings';
import { ProjectRecords } from './project-records';
import { projectExistsSql } from './project-sql';
import { refuseIfOutdated, refuseIfRemoved } from './project-state';
import { Project } from './project.entity';

/** How long a device may still send a deleted draft. A published project's id is kept for good: links name it. */
const DRAFT_ID_LIFE = 365 * DAY;

/**
 * The given fields with what follows from them: a sector brings its industry and a country its region, and a new
 * industry or region drops a stored sector or country that is not in it. Any other contradiction is refused.
 */
function completed<Given extends Partial<DraftFields>>(stored: Partial<DraftFields>, given: Given): Given {
  const fields = { ...given };
  if (given.sector && !given.industry) fields.industry = industryOf(given.sector);
  if (given.country && !given.region && stored.region !== 'global') fields.region = regionOf(given.country);
  const clashes = contradictionsIn({ ...stored, ...fields });
  for (const name of ['sector', 'country'] as const) if (clashes[name] && !given[name]) fields[name] = null;

  const refused = contradictionsIn({ ...stored, ...fields });
  const messages = Object.values(refused);
  if (messages.length > 0) throw new ApiError(400, 'invalid_input', messages.join('. '), refused);
  return fields;
}

@Injectable()
export class ProjectEditing implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly records: ProjectRecords,
    private readonly listings: Listings,
    private readonly freeSlots: FreeSlots,
    private readonly decks: DeckFiles,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.schedule('projects.forget-drafts', '55 3 * * *', () =>
      this.database.rows('DELETE FROM deleted_projects WHERE kept_until <= $1', [this.clock.now()]),
    );
  }

  create(ownerId: string, { id = randomUUID(), ...given }: NewProject): Promise<string> {
    return this.records.withOwnerLock(ownerId, async () => {
      if (await this.records.find({ id, ownerId })) return id;
      await this.checkRoomFor(ownerId, id);
      const fields = completed({}, { currency: DEFAULT_CURRENCY, ...given });
      const now = this.clock.now();
      await this.records.insert({ ...fields, id, ownerId, createdAt: now, updatedAt: now });
      await this.freeSlots.noteSpentMailbox(ownerId);
      return id;
    });
  }

  edit(ownerId: string, id: string, { revision, onlyIfDraft, ...given }: ProjectChange): Promise<void> {
    return this.records.change(ownerId, id, async (project) => {
      refuseIfRemoved(project);
      // An edit that is sent again, because its answer was lost, is no conflict.
      if (isDeepStrictEqual({ ...project, ...given }, { ...project })) return;
      if (onlyIfDraft && project.state !== 'draft')
        throw conflict('This project has been published meanwhile', 'not_draft');
      refuseIfOutdated(project, revision);
      const fields = completed(project, given);
      if (project.state !== 'draft') parseInput(publishableSchema, { ...project, ...fields });
      await this.saveEdit(project, { ...fields, approved: await this.listings.approvalOf(project) });
    });
  }

  /** Turns off the federation switch of all the member's projects. */
  stopFederating(ownerId: string): Promise<void> {
    return this.records.withOwnerLock(ownerId, async () => {
      for (const project of await this.database.manager.findBy(Project, { ownerId, federate: true }))
        if (project.state !== 'removed') await this.saveEdit(project, { federate: false });
    });
  }

  delete(ownerId: string, id: string): Promise<void> {
    return this.records.change(ownerId, id, async (project) => {
      await this.listings.endPeriod(project, 'deleted');
      await this.database.rows(
        'DELETE FROM project_visits WHERE period_id IN (SELECT id FROM listing_periods WHERE project_id = $1)',
        [id],
      );
      await this.decks.dropFile(id);
      await this.records.delete(project);
      const keptUntil = project.state === 'draft' ? this.clock.fromNow(DRAFT_ID_LIFE) : null;
      await this.database.rows('INSERT INTO deleted_projects VALUES ($1, $2)', [id, keptUntil]);
    });
  }

  private saveEdit(project: Project, fields: Partial<Project>): Promise<void> {
    const values = { ...fields, revision: project.revision + 1, updatedAt: this.clock.now() };
    return this.records.save(project, values, 'edited');
  }

  /** The app chooses the id, so it must not revive a deleted project or pass for another thing in links and matches. */
  private async checkRoomFor(ownerId: string, id: string): Promise<void> {
    const found = await this.database.one<{ wasDeleted: boolean; isTaken: boolean; drafts: number }>(
      `SELECT EXISTS (SELECT FROM deleted_projects WHERE id = $2) AS "wasDeleted",
         ${projectExistsSql('$2')} OR ${isInFeedSql('$2')} OR ${postExistsSql('$2')}
           OR EXISTS (SELECT FROM ${memberRowsSql} m WHERE id = $2) AS "isTaken",
         (SELECT count(*) FROM projects WHERE owner_id = $1 AND state = 'draft') AS drafts`,
      [ownerId, id],
    );
    if (found.wasDeleted) throw new ApiError(410, 'deleted', 'This project was deleted');
    if (found.isTaken) throw conflict('This id is in use. Send a new one', 'id_taken');
    if (found.drafts >= PROJECT_LIMITS.draftsPerMember)
      throw conflict(
        `You can keep ${PROJECT_LIMITS.draftsPerMember} drafts. Delete one first`,
        'too_many_drafts',
      );
  }
}

import { DEFAULT_CURRENCY } from '@investor-network/contract/money';
import {
  completeProjectSchema,
  PROJECT_LIMITS,
  type NewProject,
  type ProjectChange,
} from '@investor-network/contract/projects';
import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { Clock } from '../common/clock';
import { ApiError, conflict } from '../common/errors';
import { parseInput } from '../common/validation';
import { Database } from '../database/database';
import { Listings, refuseIfRemoved } from './listings';
import { ProjectRecords } from './project-records';
import { Project } from './project.entity';

@Injectable()
export class ProjectEditing {
  constructor(
    private readonly database: Database,
    private readonly records: ProjectRecords,
    private readonly listings: Listings,
    private readonly clock: Clock,
  ) {}

  create(ownerId: string, { id = randomUUID(), ...fields }: NewProject): Promise<string> {
    return this.records.inTurn(ownerId, async () => {
      if (await this.records.find({ id, ownerId })) return id;
      await this.checkRoomFor(ownerId, id);
      const now = this.clock.now();
      const draft = { currency: DEFAULT_CURRENCY, ...fields, id, ownerId, createdAt: now, updatedAt: now };
      await this.database.manager.insert(Project, draft);
      return id;
    });
  }

  edit(ownerId: string, id: string, { revision, onlyIfDraft, ...fields }: ProjectChange): Promise<void> {
    return this.records.change(ownerId, id, async (project) => {
      refuseIfRemoved(project);
      const edited = { ...project, ...fields };
      // An edit that is sent again, because its answer was lost, is no conflict.
      if (isDeepStrictEqual(edited, { ...project })) return;
      if (onlyIfDraft && project.state !== 'draft')
        throw conflict('This project has been published meanwhile', 'not_draft');
      if (revision !== project.revision)
        throw conflict(
          'This project was changed on another device. Review that version first',
          'edit_conflict',
        );
      if (project.state !== 'draft') parseInput(completeProjectSchema, edited);
      const values = { ...fields, revision: revision + 1, updatedAt: this.clock.now() };
      await this.records.save(project, values, 'edited');
    });
  }

  delete(ownerId: string, id: string): Promise<void> {
    return this.records.change(ownerId, id, async (project) => {
      await this.listings.endPeriod(project, 'deleted');
      await this.database.rows(
        'DELETE FROM project_visits WHERE period_id IN (SELECT id FROM listing_periods WHERE project_id = $1)',
        [id],
      );
      await this.database.manager.delete(Project, id);
      await this.database.rows('INSERT INTO deleted_projects VALUES ($1)', [id]);
      await this.records.announce(project, 'deleted');
    });
  }

  /** The app chooses the id, so it must not revive a deleted project or pass for another thing in links and matches. */
  private async checkRoomFor(ownerId: string, id: string): Promise<void> {
    const found = await this.database.one<{ wasDeleted: boolean; isTaken: boolean; drafts: number }>(
      `SELECT EXISTS (SELECT FROM deleted_projects WHERE id = $2) AS "wasDeleted",
         EXISTS (SELECT FROM projects WHERE id = $2 UNION ALL SELECT FROM feed_items WHERE id = $2
           UNION ALL SELECT FROM posts WHERE id = $2 UNION ALL SELECT FROM members WHERE id = $2) AS "isTaken",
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

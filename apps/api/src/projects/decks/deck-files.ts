import type { OwnDeck } from '@investor-network/contract/decks';
import { PROJECTS_CHANGED } from '@investor-network/contract/projects';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { Clock, HOUR } from '../../common/clock';
import { notFound } from '../../common/errors';
import { FileStore } from '../../common/file-store';
import { defineJob } from '../../common/jobs/definitions';
import { Jobs } from '../../common/jobs/jobs';
import { Sockets } from '../../common/realtime/sockets';
import { Database } from '../../database/database';
import { ProjectRecords } from '../project-records';
import { refuseIfRemoved } from '../project-state';
import type { ReceivedDeck } from './check-deck';

const REMOVE_IF_UNUSED = defineJob<string>('decks.remove-file', 'outbound');

const fileKey = (fileId: string) => `decks/${fileId}.pdf`;

export interface OpenedDeck {
  name: string;
  bytes: number;
  content: Readable;
}

/** Stores each project's one deck. It checks no reader: `DeckReaders` does. */
@Injectable()
export class DeckFiles implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly records: ProjectRecords,
    private readonly files: FileStore,
    private readonly jobs: Jobs,
    private readonly sockets: Sockets,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.handle(REMOVE_IF_UNUSED, async (fileId) => {
      if (!(await this.database.first('SELECT FROM project_decks WHERE file_id = $1', [fileId])))
        await this.files.remove(fileKey(fileId));
    });
  }

  async of(projectIds: string[]): Promise<Map<string, OwnDeck>> {
    const rows = await this.database.rows<{ id: string; name: string; bytes: number; uploadedAt: Date }>(
      {
        name: 'decks-of-projects',
        text: 'SELECT project_id AS id, name, bytes, uploaded_at AS "uploadedAt" FROM project_decks WHERE project_id = ANY($1)',
      },
      [projectIds],
    );
    return new Map(
      rows.map(({ id, ...deck }) => [id, { ...deck, uploadedAt: deck.uploadedAt.toISOString() }]),
    );
  }

  /** The new file has a name of its own, so the old deck stays until the new one is stored whole. */
  async replace(ownerId: string, projectId: string, { path, name, bytes }: ReceivedDeck): Promise<OwnDeck> {
    const fileId = randomUUID();
    // Enqueued first, so that neither a failure nor a crash from here on leaves a file behind.
    await this.jobs.enqueue(REMOVE_IF_UNUSED, fileId, { delaySeconds: HOUR / 1000 });
    await this.files.putFile(fileKey(fileId), path);
    return this.records.change(ownerId, projectId, async (project) => {
      refuseIfRemoved(project);
      await this.dropFile(projectId);
      const uploadedAt = this.clock.now();
      await this.database.rows(
        'INSERT INTO project_decks (project_id, file_id, name, bytes, uploaded_at) VALUES ($1, $2, $3, $4, $5)',
        [projectId, fileId, name, bytes, uploadedAt],
      );
      await this.sockets.sendToMembers([ownerId], PROJECTS_CHANGED);
      return { name, bytes, uploadedAt: uploadedAt.toISOString() };
    });
  }

  remove(ownerId: string, projectId: string): Promise<void> {
    return this.records.change(ownerId, projectId, async () => {
      await this.dropFile(projectId);
      await this.sockets.sendToMembers([ownerId], PROJECTS_CHANGED);
    });
  }

  /** Needs the owner's lock. The file goes after the commit. */
  async dropFile(projectId: string): Promise<void> {
    const dropped = await this.database.first<{ fileId: string }>(
      'DELETE FROM project_decks WHERE project_id = $1 RETURNING file_id AS "fileId"',
      [projectId],
    );
    if (dropped) await this.jobs.enqueue(REMOVE_IF_UNUSED, dropped.fileId);
  }

  async open(projectId: string): Promise<OpenedDeck> {
    const deck = await this.database.first<{ fileId: string; name: string; bytes: number }>(
      'SELECT file_id AS "fileId", name, bytes FROM project_decks WHERE project_id = $1',
      [projectId],
    );
    const content = deck && (await this.files.read(fileKey(deck.fileId)));
    if (!deck || !content) throw notFound('deck');
    return { name: deck.name, bytes: deck.bytes, content };
  }
}

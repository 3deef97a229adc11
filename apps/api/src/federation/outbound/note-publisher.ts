import { Injectable, type OnModuleInit } from '@nestjs/common';
import { isDeepStrictEqual } from 'node:util';
import { Clock } from '../../common/clock';
import { only } from '../../common/jobs/definitions';
import { Jobs } from '../../common/jobs/jobs';
import { Database } from '../../database/database';
import { POST_CHANGED } from '../../posts/post-events';
import { PostRecords } from '../../posts/post-records';
import { blocksRemoteSql } from '../../posts/post-sql';
import { PROJECT_CHANGED } from '../../projects/project-events';
import { Documents } from '../documents';
import { LocalActors, type LocalActor } from '../local-actors';
import { SharedNotes, type SharedNote, type Source } from '../shared-notes';
import { Deliveries } from './deliveries';
import { Sources, type Shareable } from './sources';

/**
 * Compares a thing with what other servers were last told of it, and sends the difference. So it does not
 * matter how often events come, or in what order.
 */
@Injectable()
export class NotePublisher implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly sources: Sources,
    private readonly notes: SharedNotes,
    private readonly posts: PostRecords,
    private readonly actors: LocalActors,
    private readonly documents: Documents,
    private readonly deliveries: Deliveries,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    const sharedChanged = only(
      POST_CHANGED,
      ({ change, federate }) => federate || change === 'federate-changed',
    );
    this.jobs.subscribe(sharedChanged, 'federation', async ({ postId, inReplyTo }) => {
      // A comment names its post's note, so that must exist first.
      if (inReplyTo) await this.publish({ kind: 'post', sourceId: inReplyTo });
      await this.publish({ kind: 'post', sourceId: postId });
    });
    this.jobs.subscribe(PROJECT_CHANGED, 'federation', async ({ projectId }) => {
      await this.publish({ kind: 'project', sourceId: projectId });
      for (const { id } of await this.posts.find({ projectId, federate: true, state: 'visible' }))
        await this.publish({ kind: 'post', sourceId: id });
    });
  }

  async publish(source: Source): Promise<void> {
    const sharerId = await this.actorFor(source);
    // Without the lock, a deletion would not see the note that is being created for the same thing.
    await this.database.lock(`share ${source.sourceId}`, async () => {
      const actorId = sharerId ?? (await this.notes.of(source))?.actorId;
      if (actorId) await this.actors.lock(actorId, (actor) => this.sendDifference(actor, source));
    });
  }

  /** Under its actor's lock. */
  async withdraw(note: SharedNote): Promise<void> {
    if (note.kind === 'project')
      for (const answer of await this.notes.answersUnder(note.sourceId)) await this.withdraw(answer);
    if (!(await this.database.first('DELETE FROM shared_notes WHERE id = $1 RETURNING id', [note.id])))
      return;
    await this.deliveries.sendToReached(note.actorId, this.documents.deleteNote(note));
  }

  /** The first thing that a member shares opens their public profile, as its switch says. */
  private async actorFor(source: Source): Promise<string | undefined> {
    const shareable = await this.sources.read(source);
    if (!shareable) return undefined;
    const actor = await this.actors.ofMember(shareable.memberId);
    // Read again: if there is no actor because the profile has just been closed, the switch is now off.
    if (actor || !(await this.sources.read(source))) return actor?.id;
    await this.actors.open(shareable.memberId);
    return (await this.actors.ofMember(shareable.memberId))?.id;
  }

  private async sendDifference(actor: LocalActor, source: Source): Promise<void> {
    const note = await this.notes.of(source);
    const now = await this.sources.read(source);
    if (!now) return note && this.withdraw(note);
    if (!actor.profile) return;
    if (note) await this.update(note, now);
    else if (!now.isOver) await this.create(actor, source, now);
  }

  /** Under its actor's lock. */
  async create({ id: actorId, handle }: LocalActor, source: Source, now: Shareable): Promise<void> {
    const fields = { ...source, actorId, handle, content: now.content, publishedAt: this.clock.now() };
    const { id } = await this.database.one<{ id: string }>(
      `INSERT INTO shared_notes (actor_id, kind, source_id, content, published_at)
       VALUES ($1, $2, $3, $4, $5) RETURNING id`,
      [actorId, source.kind, source.sourceId, now.content, fields.publishedAt],
    );
    const activity = this.documents.create({ ...fields, id, updatedAt: null });
    await this.deliveries.send(actorId, await this.readersOf(actorId, now), activity);
  }

  private async update(note: SharedNote, now: Shareable): Promise<void> {
    const { content } = now;
    if (isDeepStrictEqual(content, note.content)) return;
    const updatedAt = this.clock.now();
    await this.database.rows('UPDATE shared_notes SET content = $2, updated_at = $3 WHERE id = $1', [
      note.id,
      content,
      updatedAt,
    ]);
    const activity = this.documents.update({ ...note, content, updatedAt });
    await this.deliveries.send(note.actorId, await this.readersOf(note.actorId, now), activity);
  }

  /** The inboxes of those who follow the writer or the discussion's starter, or have replied in it. */
  private async readersOf(actorId: string, { threadId, memberId }: Shareable): Promise<string[]> {
    const readers = await this.database.rows<{ inbox: string }>(
      `SELECT DISTINCT inbox FROM remote_actors WHERE url IN (
         SELECT remote_url FROM remote_followers
         WHERE actor_id IN (SELECT $1::uuid UNION SELECT actor_id FROM shared_notes WHERE source_id = $2)
         UNION SELECT remote_url FROM remote_replies WHERE thread_id = $2)
       AND NOT ${blocksRemoteSql('$3', 'url')}`,
      [actorId, threadId, memberId],
    );
    return readers.map(({ inbox }) => inbox);
  }
}

import { Injectable, type OnModuleInit } from '@nestjs/common';
import { defineJob } from '../../common/jobs/definitions';
import { Jobs } from '../../common/jobs/jobs';
import { Database } from '../../database/database';
import { AccountData } from '../../members/account-data';
import { PROFILE_CHANGED, SUSPENSION_CHANGED } from '../../members/member-events';
import { federatedPostsSql } from '../../posts/post-sql';
import { federatedProjectsSql } from '../../projects/project-sql';
import { Addresses } from '../addresses';
import { Documents } from '../documents';
import { Followers } from '../inbound/followers';
import { LocalActors } from '../local-actors';
import { SharedNotes, type Source } from '../shared-notes';
import { Deliveries } from './deliveries';
import { NotePublisher } from './note-publisher';

const CLOSE = defineJob<{ actorId: string }>('federation.close-actor');

/** Tells other servers what happens to a member: a new name or picture, being hidden, and deletion. */
@Injectable()
export class ProfilePublisher implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly actors: LocalActors,
    private readonly notes: SharedNotes,
    private readonly followers: Followers,
    private readonly publisher: NotePublisher,
    private readonly documents: Documents,
    private readonly addresses: Addresses,
    private readonly deliveries: Deliveries,
    private readonly accountData: AccountData,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit(): void {
    for (const event of [PROFILE_CHANGED, SUSPENSION_CHANGED]) {
      this.jobs.subscribe(event, 'federation', async ({ memberId }) => {
        const actor = await this.actors.ofMember(memberId);
        if (!actor) return;
        await this.announce(actor.id);
        await this.catchUp(memberId);
      });
    }
    this.jobs.handle(CLOSE, ({ actorId }) => this.close(actorId));
    this.accountData.register({
      name: 'federation',
      download: (memberId) => this.download(memberId),
      erase: (memberId) => this.erase(memberId),
    });
  }

  private async announce(actorId: string): Promise<void> {
    await this.actors.lock(actorId, async (actor) => {
      const hasChanged = await this.database.first(
        `UPDATE local_actors SET announced_profile = $2
         WHERE id = $1 AND NOT is_closed AND announced_profile IS DISTINCT FROM $2 RETURNING id`,
        [actor.id, JSON.stringify(actor.profile)],
      );
      const update = this.documents.activity('Update', actor.handle, this.documents.actor(actor));
      if (hasChanged) await this.deliveries.sendToReached(actor.id, update);
    });
  }

  /** Nothing new goes out for a hidden member, so on their return their things catch up. */
  private async catchUp(memberId: string): Promise<void> {
    const sources = await this.database.rows<Source>(
      `SELECT 'post' AS kind, id AS "sourceId", created_at FROM (${federatedPostsSql('$1')}) post
       WHERE NOT EXISTS (SELECT FROM shared_notes WHERE source_id = post.id)
       UNION ALL SELECT 'project', id, created_at FROM ${federatedProjectsSql} project WHERE owner_id = $1
       ORDER BY created_at`,
      [memberId],
    );
    for (const { kind, sourceId } of sources) await this.publisher.publish({ kind, sourceId });
  }

  private async download(memberId: string) {
    const actor = await this.actors.ofMember(memberId);
    if (!actor) return null;
    const notes = await this.notes.allBy(actor.id);
    return {
      profileUrl: this.addresses.actor(actor.handle),
      followers: await this.followers.of(actor.id),
      shared: notes.map((note) => this.addresses.note(note)),
      answers: notes.flatMap(({ content }) => content.answer ?? []),
    };
  }

  private async erase(memberId: string): Promise<void> {
    const actor = await this.actors.ofMember(memberId);
    if (!actor) return;
    await this.actors.retire(actor.handle);
    await this.jobs.enqueue(CLOSE, { actorId: actor.id });
  }

  /** Each note gets its own Delete: not every server drops an actor's posts with the actor. */
  close(actorId: string): Promise<void> {
    return this.actors.lock(actorId, async ({ handle }) => {
      const wasOpen = await this.database.first(
        'UPDATE local_actors SET is_closed = true, announced_profile = NULL WHERE id = $1 AND NOT is_closed RETURNING id',
        [actorId],
      );
      if (!wasOpen) return;
      for (const note of await this.notes.allBy(actorId)) await this.publisher.withdraw(note);
      const deletion = this.documents.activity('Delete', handle, this.addresses.actor(handle));
      await this.deliveries.sendToReached(actorId, deletion);
      await this.deliveries.dropIfFinished(actorId);
    });
  }
}

import { Injectable } from '@nestjs/common';
import { HOUR } from '../../common/clock';
import { forbidden, invalid } from '../../common/errors';
import { RateLimits } from '../../common/rate-limits';
import { RemoteBlocks } from '../../posts/remote-blocks';
import { Addresses, isSameServer } from '../addresses';
import { loadFedify } from '../fedify/load';
import { LocalActors } from '../local-actors';
import { SharedNotes, type SharedNote } from '../shared-notes';
import { undoneBy, urlOf, type Activity } from './activity';
import { Followers } from './followers';
import { InboxMemory } from './inbox-memory';
import { Likes } from './likes';
import { RemoteActors, type Sender } from './remote-actors';
import { Replies } from './replies';
import { replyText } from './reply-text';

const REPLY_RATE = { limit: 200, per: HOUR };

/** What an activity changes, once everything that it needs from other servers has been fetched. */
type Change = (() => Promise<unknown>) | undefined;

function idOf({ id, type }: Activity): string {
  if (!id) throw invalid(`A ${type} needs an id`, 'id');
  return id;
}

/** Acts on verified activities. Those that concern nothing public here are dropped. */
@Injectable()
export class ActivityHandlers {
  constructor(
    private readonly addresses: Addresses,
    private readonly actors: LocalActors,
    private readonly notes: SharedNotes,
    private readonly senders: RemoteActors,
    private readonly followers: Followers,
    private readonly likes: Likes,
    private readonly replies: Replies,
    private readonly blocks: RemoteBlocks,
    private readonly memory: InboxMemory,
    private readonly limits: RateLimits,
  ) {}

  async handle(activity: Activity): Promise<void> {
    const { id, actor } = activity;
    const change = await this.changeFor(activity);
    if (!change) return;
    await this.senders.lock(actor, async () => {
      if (id && (await this.memory.recall('handled', [actor, id]))) return;
      await change();
      if (id) await this.memory.remember('handled', [actor, id], true);
    });
  }

  private changeFor(activity: Activity): Change | Promise<Change> {
    switch (activity.type) {
      case 'Follow':
        return this.follow(activity);
      case 'Like':
        return this.like(activity);
      case 'Undo':
        return () => this.undo(activity);
      case 'Create':
        return this.create(activity);
      case 'Update':
        return urlOf(activity.object) === activity.actor ? this.updateActor(activity) : this.edit(activity);
      case 'Delete':
        return () => this.delete(activity);
    }
  }

  private async follow(activity: Activity): Promise<Change> {
    const { handle } = this.targetOf(activity);
    const followed = handle && (await this.actors.shown(handle));
    if (!followed) return undefined;
    const id = idOf(activity);
    const sender = await this.senders.get(activity.actor);
    return this.unlessWithdrawn(sender.url, id, () => this.followers.add(followed.id, sender, id));
  }

  private async like(activity: Activity): Promise<Change> {
    const { noteId } = this.targetOf(activity);
    const note = noteId && (await this.notes.shown(noteId));
    if (!note) return undefined;
    const id = idOf(activity);
    const sender = await this.senders.get(activity.actor);
    return this.unlessWithdrawn(
      sender.url,
      id,
      this.unlessBlocked(note, sender, () => this.likes.add(note, sender, id)),
    );
  }

  private async undo(activity: Activity): Promise<void> {
    const url = urlOf(activity.object);
    const undone = undoneBy(activity);
    const { handle, noteId } = undone ? this.targetOf(undone) : {};
    await this.followers.remove(activity.actor, url, undone?.type === 'Follow' ? handle : undefined);
    await this.likes.remove(activity.actor, url, undone?.type === 'Like' ? noteId : undefined);
    if (url) await this.memory.remember('withdrawn', [activity.actor, url], true);
  }

  private async create(activity: Activity): Promise<Change> {
    const reply = await this.replyIn(activity);
    const thread = reply?.isShowable && reply.inReplyTo && (await this.replies.threadOf(reply.inReplyTo));
    if (!thread) return undefined;
    await this.limits.spend(`remote reply ${activity.actor}`, REPLY_RATE);
    const sender = await this.senders.get(activity.actor);
    return this.unlessWithdrawn(
      sender.url,
      reply.url,
      this.unlessBlocked(thread, sender, () => this.replies.add(thread, sender, reply)),
    );
  }

  private async edit(activity: Activity): Promise<Change> {
    const { actor } = activity;
    const reply = await this.replyIn(activity);
    if (!reply) return undefined;
    return () => (reply.isShowable ? this.replies.edit(actor, reply) : this.replies.delete(actor, reply.url));
  }

  private async delete({ actor, object }: Activity): Promise<void> {
    const url = urlOf(object);
    if (!url) throw invalid('A Delete needs the id of its object', 'object');
    await this.replies.delete(actor, url);
    await this.memory.remember('withdrawn', [actor, url], true);
  }

  private async updateActor({ actor }: Activity): Promise<Change> {
    if (!(await this.senders.stored(actor))) return undefined;
    const sender = await this.senders.refresh(actor);
    return () => this.replies.rename(sender);
  }

  /** Nothing unless the activity holds a reply. */
  private async replyIn({ actor, object }: Activity) {
    if (typeof object !== 'object' || !object || !('inReplyTo' in object) || !object.inReplyTo)
      return undefined;
    const note = await (await loadFedify()).readReply(object);
    const url = urlOf(note.url);
    if (!url || !isSameServer(url, actor) || note.author !== actor)
      throw forbidden('A reply must come from its own author and server');
    const body = replyText(note);
    return { ...note, url, body, isShowable: note.isPublic && body !== '' };
  }

  private targetOf({ object }: Activity) {
    const url = urlOf(object);
    return url ? this.addresses.parse(url) : {};
  }

  /** Nothing from a person whom a member has blocked lands on that member's things. */
  private unlessBlocked(note: SharedNote, sender: Sender, change: () => Promise<void>) {
    return async () => {
      const memberId = (await this.actors.shown(note.handle))?.memberId;
      if (memberId && !(await this.blocks.has(memberId, sender.url))) await change();
    };
  }

  /** A Delete or an Undo can arrive before the thing that it takes back. */
  private unlessWithdrawn(actor: string, url: string, change: () => Promise<void>): Change {
    return async () => (await this.memory.recall('withdrawn', [actor, url])) ?? change();
  }
}

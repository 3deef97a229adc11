import { Injectable } from '@nestjs/common';
import { unauthorized } from '../../common/errors';
import { BlockedServers } from '../blocked-servers';
import { loadFedify } from '../fedify/load';
import { RemoteHttp } from '../remote-http';
import { urlOf, type Activity } from './activity';
import { ActivityHandlers } from './activity-handlers';
import { Departures } from './departures';
import { InboxMemory } from './inbox-memory';
import { RemoteActors } from './remote-actors';

/** Decides whether an activity really comes from its actor. */
@Injectable()
export class Inbox {
  constructor(
    private readonly blocks: BlockedServers,
    private readonly http: RemoteHttp,
    private readonly memory: InboxMemory,
    private readonly senders: RemoteActors,
    private readonly departures: Departures,
    private readonly handlers: ActivityHandlers,
  ) {}

  async receive(request: Request, activity: Activity): Promise<void> {
    const { type, actor, object } = activity;
    if (await this.blocks.covers(actor)) return;
    if (type === 'Delete' && urlOf(object) === actor) return this.receiveActorDeletion(request, actor);
    const signer = await this.signerOf(request);
    if (!signer) throw unauthorized('The HTTP signature could not be verified');
    // Servers also pass on what others wrote. That proves nothing, and its author sends us what concerns us.
    if (signer === actor) await this.handlers.handle(activity);
  }

  /** Servers announce each deleted account to everyone, by when its key can no longer be fetched. */
  private async receiveActorDeletion(request: Request, actor: string): Promise<void> {
    if (!(await this.senders.stored(actor))) return;
    if ((await this.signerOf(request)) !== actor && !(await this.senders.isGone(actor)))
      throw unauthorized('Only an actor itself can announce its deletion');
    await this.departures.deleteActor(actor);
  }

  private async signerOf(request: Request): Promise<string | undefined> {
    const { verifiedSigner } = await loadFedify();
    return verifiedSigner(request, {
      recall: (keyId) => this.memory.recall('key', [keyId]),
      remember: (keyId, key) => this.memory.remember('key', [keyId], key),
      fetch: (url) => this.http.get(url),
    });
  }
}

import {
  blockedServerRoutes,
  federationRoutes,
  fediHandleOf,
  type BlockedServer,
  type FederationStatus,
} from '@investor-network/contract/federation';
import { Controller } from '@nestjs/common';
import { Logged } from '../common/audit/logged';
import { DAY, HOUR } from '../common/clock';
import { RateLimit } from '../common/rate-limits';
import { Route, type Input } from '../common/route';
import { Addresses } from './addresses';
import { BlockedServers } from './blocked-servers';
import { Followers } from './inbound/followers';
import { LocalActors } from './local-actors';
import { ProfileClosing } from './profile-closing';

/** The app's side of federation. */
@Controller()
export class FederationController {
  constructor(
    private readonly actors: LocalActors,
    private readonly closing: ProfileClosing,
    private readonly followers: Followers,
    private readonly blocks: BlockedServers,
    private readonly addresses: Addresses,
  ) {}

  @Route(federationRoutes.status)
  status({ caller }: Input<typeof federationRoutes.status>) {
    return this.statusOf(caller.id);
  }

  @Route(federationRoutes.openProfile)
  @RateLimit({ limit: 30, per: HOUR })
  async openProfile({ caller, body }: Input<typeof federationRoutes.openProfile>) {
    await this.actors.open(caller.id, body.handle);
    return this.statusOf(caller.id);
  }

  /** Limited, because each closing uses up a handle. */
  @Route(federationRoutes.closeProfile)
  @RateLimit({ limit: 5, per: DAY })
  async closeProfile({ caller }: Input<typeof federationRoutes.closeProfile>) {
    await this.closing.close(caller.id);
    return this.statusOf(caller.id);
  }

  @Route(blockedServerRoutes.list)
  blockedServers({ query }: Input<typeof blockedServerRoutes.list>) {
    return this.blocks.list(query);
  }

  @Route(blockedServerRoutes.block)
  @Logged('Blocked a server', ({ domain }: BlockedServer) => domain)
  block({ body }: Input<typeof blockedServerRoutes.block>) {
    return this.blocks.block(body.domain);
  }

  @Route(blockedServerRoutes.unblock)
  @Logged('Unblocked a server', ({ domain }: BlockedServer) => domain)
  unblock({ params }: Input<typeof blockedServerRoutes.unblock>) {
    return this.blocks.unblock(params.id);
  }

  private async statusOf(memberId: string): Promise<FederationStatus> {
    const { origin } = this.addresses;
    const actor = await this.actors.ofMember(memberId);
    const profile = actor && {
      fediHandle: fediHandleOf(actor.handle, origin),
      url: this.addresses.actor(actor.handle),
      followerCount: await this.followers.count(actor.id),
    };
    const suggestedHandle = actor ? null : await this.actors.suggestHandle(memberId);
    return { server: new URL(origin).host, profile: profile ?? null, suggestedHandle };
  }
}

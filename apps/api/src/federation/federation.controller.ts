import {
  blockedServerSchema,
  federationStatusSchema,
  fediHandleOf,
  newPublicProfileSchema,
  newServerBlockSchema,
  type BlockedServer,
  type FederationStatus,
  type NewPublicProfile,
  type NewServerBlock,
} from '@investor-network/contract/federation';
import { pageOf, pageQuerySchema, type Page, type PageQuery } from '@investor-network/contract/paging';
import { Body, Controller, Delete, Get, Post, Query } from '@nestjs/common';
import { ContributorOnly, CurrentCaller, IdParam, Returns, type Caller } from '../common/access';
import { DAY, HOUR } from '../common/clock';
import { RateLimit } from '../common/rate-limits';
import { Logged } from '../common/audit/logged';
import { ModeratorOnly } from '../common/audit/moderator-only';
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

  @Get('me/federation')
  @Returns(federationStatusSchema)
  async status(@CurrentCaller() caller: Caller): Promise<FederationStatus> {
    const { origin } = this.addresses;
    const actor = await this.actors.ofMember(caller.id);
    const profile = actor && {
      fediHandle: fediHandleOf(actor.handle, origin),
      url: this.addresses.actor(actor.handle),
      followerCount: await this.followers.count(actor.id),
    };
    return { server: new URL(origin).host, profile: profile ?? null };
  }

  @Post('me/federation')
  @ContributorOnly()
  @RateLimit({ limit: 30, per: HOUR })
  @Returns(federationStatusSchema, 201)
  async openProfile(
    @CurrentCaller() caller: Caller,
    @Body({ schema: newPublicProfileSchema }) { handle }: NewPublicProfile,
  ): Promise<FederationStatus> {
    await this.actors.open(caller.id, handle);
    return this.status(caller);
  }

  /** Limited, because each closing uses up a handle. */
  @Delete('me/federation')
  @RateLimit({ limit: 5, per: DAY })
  @Returns(federationStatusSchema)
  async closeProfile(@CurrentCaller() caller: Caller): Promise<FederationStatus> {
    await this.closing.close(caller.id);
    return this.status(caller);
  }

  @Get('blocked-servers')
  @ModeratorOnly()
  @Returns(pageOf(blockedServerSchema))
  blockedServers(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<Page<BlockedServer>> {
    return this.blocks.list(query);
  }

  @Post('blocked-servers')
  @ModeratorOnly()
  @Logged('Blocked a server', ({ domain }: BlockedServer) => domain)
  @Returns(blockedServerSchema, 201)
  block(@Body({ schema: newServerBlockSchema }) { domain }: NewServerBlock): Promise<BlockedServer> {
    return this.blocks.block(domain);
  }

  @Delete('blocked-servers/:id')
  @ModeratorOnly()
  @Logged('Unblocked a server', ({ domain }: BlockedServer) => domain)
  @Returns(blockedServerSchema)
  unblock(@IdParam() id: string): Promise<BlockedServer> {
    return this.blocks.unblock(id);
  }
}

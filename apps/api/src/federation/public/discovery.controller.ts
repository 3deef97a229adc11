import { Controller, Get, Query, Req, Res } from '@nestjs/common';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { Public } from '../../common/access';
import { Database } from '../../database/database';
import { Addresses } from '../addresses';
import type { Directory } from '../fedify/discovery';
import { loadFedify } from '../fedify/load';
import { LocalActors } from '../local-actors';

const querySchema = z.object({ resource: z.string().max(1000).optional() });

/** WebFinger and NodeInfo, which Fedify answers. */
@Controller()
export class DiscoveryController {
  private answer?: (path: string) => Promise<globalThis.Response>;

  constructor(
    private readonly database: Database,
    private readonly actors: LocalActors,
    private readonly addresses: Addresses,
  ) {}

  @Get(['.well-known/webfinger', '.well-known/nodeinfo', 'nodeinfo/2.1'])
  @Public()
  async discover(
    @Query({ schema: querySchema }) { resource }: z.infer<typeof querySchema>,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    this.answer ??= (await loadFedify()).createDiscovery(this.addresses.origin, {
      has: async (handle) => (await this.actors.reachable(handle)) !== undefined,
      totals: () => this.totals(),
    });
    const answer = await this.answer(
      request.path + (resource ? `?resource=${encodeURIComponent(resource)}` : ''),
    );
    response.status(answer.status).setHeaders(answer.headers);
    response.end(await answer.text());
  }

  private totals(): ReturnType<Directory['totals']> {
    return this.database.one(
      `SELECT (SELECT count(*) FROM members WHERE fedi_handle IS NOT NULL AND is_visible) AS users,
         count(*) FILTER (WHERE NOT content ? 'inReplyTo') AS "localPosts",
         count(*) FILTER (WHERE content ? 'inReplyTo') AS "localComments"
       FROM shared_notes`,
    );
  }
}

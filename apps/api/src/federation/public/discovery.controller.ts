import { Controller, Get, Query, Req, Res } from '@nestjs/common';
import { ApiQuery } from '@nestjs/swagger';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { Public } from '../../common/access';
import { MINUTE } from '../../common/clock';
import { RateLimit } from '../../common/rate-limits';
import { parseInput } from '../../common/validation';
import { Database } from '../../database/database';
import { memberRowsSql } from '../../members/member-sql';
import { Addresses } from '../addresses';
import type { Directory } from '../fedify/discovery';
import { loadFedify } from '../fedify/load';
import { LocalActors } from '../local-actors';

const querySchema = z.object({ resource: z.string().max(1000) });

/** WebFinger and NodeInfo, which Fedify answers. */
@Controller()
@Public()
export class DiscoveryController {
  private answer?: (path: string) => Promise<globalThis.Response>;

  constructor(
    private readonly database: Database,
    private readonly actors: LocalActors,
    private readonly addresses: Addresses,
  ) {}

  @Get('.well-known/webfinger')
  @ApiQuery({ name: 'resource', type: String })
  webFinger(@Query() query: unknown, @Res() response: Response): Promise<void> {
    const { resource } = parseInput(querySchema, query);
    return this.relay(`/.well-known/webfinger?resource=${encodeURIComponent(resource)}`, response);
  }

  /** Limited, because it counts rows. */
  @Get(['.well-known/nodeinfo', 'nodeinfo/2.1'])
  @RateLimit({ limit: 30, per: MINUTE })
  nodeInfo(@Req() request: Request, @Res() response: Response): Promise<void> {
    return this.relay(request.path, response);
  }

  private async relay(path: string, response: Response): Promise<void> {
    this.answer ??= (await loadFedify()).createDiscovery(this.addresses.origin, {
      has: async (handle) => (await this.actors.reachable(handle)) !== undefined,
      totals: () => this.totals(),
    });
    const answer = await this.answer(path);
    response.status(answer.status).setHeaders(answer.headers);
    response.end(await answer.text());
  }

  private totals(): ReturnType<Directory['totals']> {
    return this.database.one(
      `SELECT (SELECT count(*) FROM ${memberRowsSql} m WHERE fedi_handle IS NOT NULL AND is_visible) AS users,
         count(*) FILTER (WHERE NOT content ? 'inReplyTo') AS "localPosts",
         count(*) FILTER (WHERE content ? 'inReplyTo') AS "localComments"
       FROM shared_notes`,
    );
  }
}

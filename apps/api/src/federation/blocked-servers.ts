import type { BlockedServer } from '@investor-network/contract/federation';
import type { Page, PageQuery } from '@investor-network/contract/paging';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { invalid, notFound } from '../common/errors';
import { defineEvent } from '../common/jobs/definitions';
import { Jobs } from '../common/jobs/jobs';
import { positionOf, toPage, type Position } from '../common/paging';
import { Database } from '../database/database';
import { Addresses, domainsOf } from './addresses';

export const SERVER_BLOCKED = defineEvent<{ domain: string }>('federation.server-blocked');

/** Whether any of these names, as `domainsOf` gives them, is blocked. */
export const blockedSql = (domains: string) =>
  `EXISTS (SELECT FROM blocked_servers WHERE domain = ANY(${domains}))`;

type Row = Position & { domain: string };

const COLUMNS = 'id, domain, created_at AS at';
const toBlockedServer = ({ at, ...row }: Row): BlockedServer => ({ ...row, createdAt: at.toISOString() });

@Injectable()
export class BlockedServers {
  constructor(
    private readonly database: Database,
    private readonly addresses: Addresses,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  async covers(url: string): Promise<boolean> {
    return (await this.database.first(`SELECT WHERE ${blockedSql('$1')}`, [domainsOf(url)])) !== undefined;
  }

  async list({ cursor, limit }: PageQuery): Promise<Page<BlockedServer>> {
    const before = positionOf(cursor);
    const rows = await this.database.rows<Row>(
      `SELECT ${COLUMNS} FROM blocked_servers WHERE (created_at, id) < ($1, $2)
       ORDER BY created_at DESC, id DESC LIMIT $3`,
      [before.at, before.id, limit + 1],
    );
    return toPage(rows, limit, (row) => row, toBlockedServer);
  }

  /** Blocking again changes nothing. */
  block(name: string): Promise<BlockedServer> {
    // As addresses spell it, which for other scripts is Punycode.
    const domain = URL.parse(`https://${name}`)?.hostname;
    if (!domain) throw invalid('This is not the name of a server', 'domain');
    if (domain === new URL(this.addresses.origin).host) throw invalid('This is our own server', 'domain');
    return this.database.transaction(async () => {
      const row = await this.database.one<Row>(
        `INSERT INTO blocked_servers (domain, created_at) VALUES ($1, $2)
         ON CONFLICT (domain) DO UPDATE SET domain = $1 RETURNING ${COLUMNS}`,
        [domain, this.clock.now()],
      );
      await this.jobs.publish(SERVER_BLOCKED, { domain });
      return toBlockedServer(row);
    });
  }

  async unblock(id: string): Promise<BlockedServer> {
    const row = await this.database.first<Row>(
      `DELETE FROM blocked_servers WHERE id = $1 RETURNING ${COLUMNS}`,
      [id],
    );
    if (!row) throw notFound('block');
    return toBlockedServer(row);
  }
}

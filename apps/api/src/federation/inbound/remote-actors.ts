import type { RemoteActor } from '@investor-network/contract/posts';
import { Injectable } from '@nestjs/common';
import { Clock, DAY } from '../../common/clock';
import { ApiError, invalid } from '../../common/errors';
import { Database } from '../../database/database';
import { domainsOf, isSameServer } from '../addresses';
import { loadFedify } from '../fedify/load';
import { RemoteHttp, UnexpectedAnswer } from '../remote-http';
import { urlOf } from './activity';

const USERNAME = /^[\p{L}\p{N}_.-]{1,64}$/u;
const FRESH_FOR = DAY;

export type Sender = RemoteActor & { inbox: string };

/** People on other servers who follow, like or reply to something here. Their own server says who they are. */
@Injectable()
export class RemoteActors {
  constructor(
    private readonly database: Database,
    private readonly http: RemoteHttp,
    private readonly clock: Clock,
  ) {}

  /** As last fetched. */
  stored(url: string): Promise<Sender | undefined> {
    return this.database.first('SELECT url, handle, inbox FROM remote_actors WHERE url = $1', [url]);
  }

  async get(url: string): Promise<Sender> {
    const known = await this.database.first<Sender>(
      'SELECT url, handle, inbox FROM remote_actors WHERE url = $1 AND fetched_at > $2',
      [url, this.clock.fromNow(-FRESH_FOR)],
    );
    return known ?? this.refresh(url);
  }

  async refresh(url: string): Promise<Sender> {
    const fetched = await this.http.get(url).catch(() => {
      throw new ApiError(503, 'actor_unavailable', 'The actor could not be fetched. Try again');
    });
    const actor = await (await loadFedify()).readActor(fetched.document);
    // An inbox elsewhere would let anyone aim our deliveries at a third server.
    const inbox = actor?.inboxes.map(urlOf).find((inbox) => inbox && isSameServer(inbox, url));
    if (actor?.url !== url || !isSameServer(fetched.url, url) || !inbox)
      throw invalid('The actor must be served at its id, with an inbox on the same server');
    const username = USERNAME.exec(actor.username ?? '')?.[0] ?? 'unknown';
    return this.database.one(
      `INSERT INTO remote_actors (url, domains, handle, inbox, fetched_at) VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (url) DO UPDATE SET handle = $3, inbox = $4, fetched_at = $5 RETURNING url, handle, inbox`,
      [url, domainsOf(url), `@${username}@${new URL(url).host}`, inbox, this.clock.now()],
    );
  }

  /** Whether its own server says that it was deleted. */
  isGone(url: string): Promise<boolean> {
    return this.http.get(url).then(
      () => false,
      (error: unknown) => error instanceof UnexpectedAnswer && error.status === 410,
    );
  }

  /** Handles one sender's activities one at a time, so that a Delete cannot overtake the Create that it undoes. */
  lock<Result>(url: string, work: () => Promise<Result>): Promise<Result> {
    return this.database.lock(`remote actor ${url}`, work);
  }
}

import { handleFromName } from '@investor-network/contract/federation';
import { Injectable } from '@nestjs/common';
import { generateKeyPair, randomInt } from 'node:crypto';
import { promisify } from 'node:util';
import { ApiError, conflict } from '../common/errors';
import { Secrets } from '../common/secrets';
import { Database } from '../database/database';
import { MembersService } from '../members/members.service';

/** Signs our fetches, which some servers demand. A member's handle cannot hold a dot. */
export const SERVER_HANDLE = 'instance.actor';

const RESERVED = /^(admin(istrator)?|abuse|help|moderator|official|root|security|staff|support)$/;
const TAKEN = 'This handle is taken. Choose another';

export interface Signer {
  handle: string;
  privateKey: string;
}

export interface LocalActor {
  id: string;
  handle: string;
  publicKey: string;
  /** Null while the member is suspended or leaving, and once they are gone. */
  profile: { name: string; avatarId: string | null } | null;
}

const ACTORS = `SELECT a.id, a.handle, a.public_key AS "publicKey",
    CASE WHEN m.is_visible THEN json_build_object('name', m.display_name, 'avatarId', m.avatar_id) END AS profile
  FROM local_actors a LEFT JOIN members m ON m.fedi_handle = a.handle`;

const makeKeys = () =>
  promisify(generateKeyPair)('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });

type Keys = Awaited<ReturnType<typeof makeKeys>>;

/** Members as other servers know them: a handle and a pair of keys. */
@Injectable()
export class LocalActors {
  constructor(
    private readonly database: Database,
    private readonly members: MembersService,
    private readonly secrets: Secrets,
  ) {}

  ofMember(memberId: string): Promise<LocalActor | undefined> {
    return this.database.first(`${ACTORS} WHERE m.id = $1`, [memberId]);
  }

  /** Only a member whom outsiders may see. */
  shown(handle: string): Promise<LocalActor | undefined> {
    return this.database.first(`${ACTORS} WHERE a.handle = $1 AND m.is_visible`, [handle]);
  }

  /** Also the server, and a hidden member for as long as others need the key to check what is on its way. */
  reachable(handle: string): Promise<LocalActor | undefined> {
    return this.database.first(
      `${ACTORS} WHERE a.handle = $1
         AND (m.is_visible OR a.handle = $2 OR EXISTS (SELECT FROM deliveries WHERE actor_id = a.id))`,
      [handle, SERVER_HANDLE],
    );
  }

  /** Runs `work` with the actor's row locked, which fixes the order of its activities. */
  lock<Result>(id: string, work: (actor: LocalActor) => Promise<Result>): Promise<Result | undefined> {
    return this.database.transaction(async () => {
      await this.database.rows('SELECT FROM local_actors WHERE id = $1 FOR NO KEY UPDATE', [id]);
      const actor = await this.database.first<LocalActor>(`${ACTORS} WHERE a.id = $1`, [id]);
      return actor && work(actor);
    });
  }

  /** Makes the member's actor if there is none, with a handle from their name unless they chose one. */
  async open(memberId: string, chosen?: string): Promise<void> {
    const keys = await makeKeys();
    await this.database.transaction(async () => {
      // The account may have been deleted while the keys were made.
      if (!(await this.database.first('SELECT FROM members WHERE id = $1 FOR NO KEY UPDATE', [memberId])))
        return;
      const { fediHandle, displayName } = await this.members.get(memberId);
      if (fediHandle && chosen && chosen !== fediHandle)
        throw conflict('You already have a handle, and it cannot change', 'handle_fixed');
      if (fediHandle) return;
      const base = chosen ?? handleFromName(displayName ?? '');
      let handle = base;
      while (!(await this.claim(handle, keys))) {
        if (chosen) throw new ApiError(409, 'handle_taken', TAKEN, { handle: TAKEN });
        handle = `${base}${randomInt(100, 1_000_000)}`;
      }
      await this.members.update(memberId, { fediHandle: handle });
    });
  }

  /** Keeps the handle from anyone else for good, without keeping the handle. */
  async retire(handle: string): Promise<void> {
    await this.database.rows('INSERT INTO retired_handles VALUES ($1) ON CONFLICT DO NOTHING', [
      this.hashOf(handle),
    ]);
  }

  async server(): Promise<Signer> {
    const signer = await this.database.first<Signer>(
      'SELECT handle, private_key AS "privateKey" FROM local_actors WHERE handle = $1',
      [SERVER_HANDLE],
    );
    if (signer) return signer;
    await this.claim(SERVER_HANDLE, await makeKeys());
    return this.server();
  }

  private async claim(handle: string, { publicKey, privateKey }: Keys): Promise<boolean> {
    if (RESERVED.test(handle)) return false;
    const claimed = await this.database.first(
      `INSERT INTO local_actors (handle, public_key, private_key) SELECT $1, $2, $3
       WHERE NOT EXISTS (SELECT FROM retired_handles WHERE keyed_hash = $4) ON CONFLICT DO NOTHING RETURNING id`,
      [handle, publicKey, privateKey, this.hashOf(handle)],
    );
    return claimed !== undefined;
  }

  private hashOf(handle: string): string {
    return this.secrets.keyedHash('retired-handle', handle);
  }
}

import { Injectable } from '@nestjs/common';
import { ApiError, conflict } from '../common/errors';
import { Secrets } from '../common/secrets';
import { Database } from '../database/database';
import { memberRowsSql } from '../members/member-sql';
import { MembersService } from '../members/members.service';
import { handleFromName } from './handles';
import { SigningKeys, type Signer, type StoredKeys } from './signing-keys';

/** Signs our fetches, which some servers demand. A member's handle cannot hold a dot. */
export const SERVER_HANDLE = 'instance.actor';

const RESERVED = /^(admin(istrator)?|abuse|help|moderator|official|root|security|staff|support)$/;
const TAKEN = 'This handle is taken. Choose another';

export interface LocalActor {
  id: string;
  handle: string;
  publicKey: string;
  /** Null once the member is gone, and for the server's own actor. */
  memberId: string | null;
  /** Null while the member is suspended or leaving, and once they are gone. */
  profile: { name: string; avatarId: string | null } | null;
}

const ACTORS = `SELECT a.id, a.handle, a.public_key AS "publicKey", m.id AS "memberId",
    CASE WHEN m.is_visible THEN json_build_object('name', m.display_name, 'avatarId', m.avatar_id) END AS profile
  FROM local_actors a LEFT JOIN ${memberRowsSql} m ON m.fedi_handle = a.handle`;

/** Members as other servers know them: a handle and a pair of keys. */
@Injectable()
export class LocalActors {
  constructor(
    private readonly database: Database,
    private readonly members: MembersService,
    private readonly keys: SigningKeys,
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
    const keys = await this.keys.make();
    await this.database.transaction(async () => {
      // The account may have been deleted while the keys were made.
      if (
        !(await this.database.first(`SELECT FROM ${memberRowsSql} m WHERE id = $1 FOR NO KEY UPDATE`, [
          memberId,
        ]))
      )
        return;
      const { fediHandle } = await this.members.get(memberId);
      if (fediHandle && chosen && chosen !== fediHandle)
        throw conflict('You already have a handle, and it cannot change', 'handle_fixed');
      if (fediHandle) return;
      let handle = chosen ?? (await this.suggestHandle(memberId));
      while (!(await this.claim(handle, keys))) {
        if (chosen) throw new ApiError(409, 'handle_taken', TAKEN, { handle: TAKEN });
        handle = await this.suggestHandle(memberId);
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
    const signer = await this.keys.signer(SERVER_HANDLE);
    if (signer) return signer;
    await this.claim(SERVER_HANDLE, await this.keys.make());
    return this.server();
  }

  /** A free handle from the member's name. It is the same each time, so the one shown is the one that `open` takes. */
  async suggestHandle(memberId: string): Promise<string> {
    const base = await handleFromName((await this.members.get(memberId)).displayName ?? '');
    let handle = base;
    while (!(await this.isFree(handle))) {
      const hash = Buffer.from(this.secrets.keyedHash('handle-digits', `${memberId} ${handle}`), 'base64url');
      handle = `${base}${hash.readUInt32BE() % 1_000_000}`;
    }
    return handle;
  }

  private async isFree(handle: string): Promise<boolean> {
    const taken = await this.database.first(
      'SELECT FROM local_actors WHERE handle = $1 UNION ALL SELECT FROM retired_handles WHERE keyed_hash = $2',
      [handle, this.hashOf(handle)],
    );
    return !taken && !RESERVED.test(handle);
  }

  private async claim(handle: string, { publicKey, encryptedKey }: StoredKeys): Promise<boolean> {
    if (!(await this.isFree(handle))) return false;
    const claimed = await this.database.first(
      'INSERT INTO local_actors (handle, public_key, private_key) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING RETURNING id',
      [handle, publicKey, encryptedKey],
    );
    return claimed !== undefined;
  }

  private hashOf(handle: string): string {
    return this.secrets.keyedHash('retired-handle', handle);
  }
}

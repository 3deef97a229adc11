import { CollectStrategy, EncryptionSettings, RoomId, UserId } from '@matrix-org/matrix-sdk-crypto-wasm';
import { CHAT_ERRORS } from '@investor-network/contract/chat';
import { ChatError } from './errors';
import type { Homeserver } from './homeserver';
import { userIds, type Machine } from './machine';
import type { SealedStore } from './sealed-store';
import type { Hold } from './types';

const RECORD = 'not awaited';

/** Who a room's messages are for, whether they can all read one now, and getting the room's key to them. */
export class Recipients {
  /** By room, the members without keys whom its messages no longer wait for. */
  private readonly notAwaited: Record<string, string[]>;

  constructor(
    private readonly machine: Machine,
    private readonly server: Homeserver,
    private readonly store: SealedStore,
  ) {
    this.notAwaited = store.loaded<Record<string, string[]>>(RECORD)[0] ?? {};
  }

  async survey(roomId: string): Promise<{ everyone: string[]; hold: Hold | null }> {
    const participants = await this.server.participantsOf(roomId);
    const everyone = participants.map(({ userId }) => userId);
    const others = participants.filter(({ userId }) => userId !== this.machine.own.userId);

    // The sync reports changed keys only for those who have joined.
    const unsure = await this.withoutKeys(others.map(({ userId }) => userId));
    const stale = others.filter(({ userId, hasJoined }) => !hasJoined || unsure.includes(userId));
    if (stale.length > 0) await this.machine.refresh(stale.map(({ userId }) => userId));

    const changed = everyone.filter((userId) => this.machine.changedIdentities.has(userId));
    if (changed.length > 0) return { everyone, hold: { reason: 'identity-changed', userIds: changed } };

    const keyless = await this.withoutKeys(stale.map(({ userId }) => userId));
    const skipped = keyless.length < others.length ? (this.notAwaited[roomId] ?? []) : [];
    const awaited = keyless.filter((userId) => !skipped.includes(userId));
    return { everyone, hold: awaited.length > 0 ? { reason: 'no-keys', userIds: awaited } : null };
  }

  async stopWaitingFor(roomId: string, ids: string[]) {
    this.notAwaited[roomId] = [...(this.notAwaited[roomId] ?? []), ...ids];
    await this.store.save({ [RECORD]: this.notAwaited });
  }

  /** Gives the room's key to each cross-signed device that lacks it. The machine makes a new key after someone leaves. */
  async encrypt(roomId: string, everyone: string[], content: object) {
    const { olm } = this.machine;
    await this.machine.openSessions(everyone, ({ failures = {} }) => {
      const failedServers = Object.keys(failures);
      // With two in the room, nobody could ever read the message.
      if (failedServers.length === 0 || everyone.length > 2) return;
      throw new ChatError({ status: 502, code: CHAT_ERRORS.unreachable, message: failedServers.join() });
    });
    const settings = new EncryptionSettings();
    settings.sharingStrategy = CollectStrategy.identityBasedStrategy();
    for (const request of await olm.shareRoomKey(new RoomId(roomId), userIds(everyone), settings)) {
      await this.machine.send(request);
    }
    const encrypted = await olm.encryptRoomEvent(
      new RoomId(roomId),
      'm.room.message',
      JSON.stringify(content),
    );
    return JSON.parse(encrypted) as object;
  }

  private async withoutKeys(ids: string[]) {
    const keyless: string[] = [];
    for (const userId of ids) {
      const devices = (await this.machine.olm.getUserDevices(new UserId(userId))).devices();
      if (!devices.some((device) => device.isCrossSignedByOwner())) keyless.push(userId);
    }
    return keyless;
  }
}

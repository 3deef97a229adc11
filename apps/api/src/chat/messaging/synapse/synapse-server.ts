import { CHAT_ERRORS, CHAT_LIMITS, type MatrixResponse } from '@investor-network/contract/chat';
import { createHash, timingSafeEqual } from 'node:crypto';
import type { Readable } from 'node:stream';
import { conflict, forbidden, invalid } from '../../../common/errors';
import { toRequest, type MatrixCall } from '../matrix-routes';
import {
  MessagingServer,
  ROOM_ENCRYPTION,
  SYNC_TIMELINE_LENGTH,
  type Federation,
  type MatrixDevice,
  type NewRoom,
} from '../messaging-server';
import { timelinesIn } from '../timelines';
import { CLIENT_API, encoded, errorCodeOf, SynapseClient } from './synapse-client';
import type { SynapseSettings } from './synapse-settings';

const ROOM_STATE = ['m.room.member', 'm.room.encryption'];
const TIMELINE = { types: ['m.room.encrypted', ...ROOM_STATE] };
const NOTHING = { not_types: ['*'] };

/** So that Synapse answers at once, and with no more than the built-in server has: never an unencrypted message. */
const FIXED_QUERIES: Partial<Record<MatrixCall['name'], object>> = {
  history: { dir: 'b', filter: JSON.stringify(TIMELINE) },
  sync: {
    timeout: 0,
    set_presence: 'offline',
    filter: JSON.stringify({
      presence: NOTHING,
      account_data: { not_types: ['m.push_rules'] },
      room: {
        timeline: { ...TIMELINE, limit: SYNC_TIMELINE_LENGTH },
        state: { types: ROOM_STATE },
        ephemeral: NOTHING,
        account_data: NOTHING,
      },
    }),
  },
};

/** Synapse remembers transactions for the application service as a whole, so devices' ids would collide. */
const transactionPrefix = ({ deviceId }: MatrixDevice) => `${deviceId}.`;

const digest = (text: string) => createHash('sha256').update(text).digest();

/** Synapse, driven as an application service that acts as each of its users and their devices. */
export class SynapseServer extends MessagingServer implements Federation {
  readonly serverName: string;
  readonly federation = this;
  private readonly client: SynapseClient;

  constructor(private readonly settings: SynapseSettings) {
    super();
    this.serverName = settings.SYNAPSE_SERVER_NAME;
    this.client = new SynapseClient(settings);
  }

  /** Whether a request to the application service comes from Synapse. */
  isOwnAuthorization(header = ''): boolean {
    return timingSafeEqual(digest(header), digest(`Bearer ${this.settings.SYNAPSE_HS_TOKEN}`));
  }

  async createUser(userId: string, displayName: string): Promise<void> {
    const data = {
      type: 'm.login.application_service',
      username: userId.slice(1, userId.indexOf(':')),
      inhibit_login: true,
    };
    await this.client.require({}, { method: 'POST', url: `${CLIENT_API}/register`, data });
    await this.rename(userId, displayName);
  }

  async rename(userId: string, displayname: string): Promise<void> {
    const url = CLIENT_API + encoded`/profile/${userId}/displayname`;
    await this.client.require({ userId }, { method: 'PUT', url, data: { displayname } });
  }

  async deleteUser(userId: string): Promise<void> {
    await this.client.require(
      { userId },
      { method: 'POST', url: `${CLIENT_API}/account/deactivate`, data: { erase: true } },
    );
  }

  async createDevice({ userId, deviceId }: MatrixDevice): Promise<void> {
    await this.client.require(
      { userId },
      { method: 'PUT', url: CLIENT_API + encoded`/devices/${deviceId}`, data: {} },
    );
  }

  async deleteDevice({ userId, deviceId }: MatrixDevice): Promise<void> {
    const url = CLIENT_API + encoded`/devices/${deviceId}`;
    await this.client.require({ userId }, { method: 'DELETE', url, data: {} });
  }

  async createRoom({ creatorId, otherIds, name }: NewRoom): Promise<string> {
    const data = {
      preset: 'private_chat',
      name,
      initial_state: [{ type: 'm.room.encryption', state_key: '', content: ROOM_ENCRYPTION }],
      // Or someone on another server could bring others in.
      power_level_content_override: { invite: 100 },
    };
    const { room_id: roomId } = await this.client.require<{ room_id: string }>(
      { userId: creatorId },
      { method: 'POST', url: `${CLIENT_API}/createRoom`, data },
    );
    try {
      for (const userId of otherIds) await this.bringIn(creatorId, userId, roomId, name === undefined);
      return roomId;
    } catch (error) {
      const localIds = [creatorId, ...otherIds].filter((userId) => this.isLocal(userId));
      await Promise.allSettled(localIds.map((userId) => this.leave(userId, roomId)));
      throw error;
    }
  }

  async join(userId: string, roomId: string): Promise<string[]> {
    const joined = await this.post(userId, encoded`/rooms/${roomId}/join`);
    if (joined.status >= 400)
      throw conflict('The other server no longer honours this invitation, or did not answer');
    const { chunk } = await this.client.require<{
      chunk: { state_key: string; content: { membership: string } }[];
    }>({ userId }, { url: CLIENT_API + encoded`/rooms/${roomId}/members` });
    return chunk
      .filter(({ content }) => ['join', 'invite'].includes(content.membership))
      .map((event) => event.state_key);
  }

  async leave(userId: string, roomId: string): Promise<void> {
    const response = await this.post(userId, encoded`/rooms/${roomId}/leave`);
    const wasNotInRoom = response.status === 403 || response.status === 404;
    if (!wasNotInRoom) this.client.bodyOf(response);
  }

  async send(device: MatrixDevice, roomId: string, transactionId: string, content: object): Promise<string> {
    const url =
      CLIENT_API +
      encoded`/rooms/${roomId}/send/m.room.encrypted/${transactionPrefix(device) + transactionId}`;
    const response = await this.client.ask(device, { method: 'PUT', url, data: content });
    if (errorCodeOf(response) === 'M_FORBIDDEN')
      throw forbidden('You cannot write in this chat', CHAT_ERRORS.closed);
    return this.client.bodyOf<{ event_id: string }>(response).event_id;
  }

  async setTyping(userId: string, roomId: string, typing: boolean): Promise<void> {
    const data = { typing, timeout: CHAT_LIMITS.typingSeconds * 1000 };
    const url = CLIENT_API + encoded`/rooms/${roomId}/typing/${userId}`;
    await this.client.require({ userId }, { method: 'PUT', url, data });
  }

  async request(device: MatrixDevice, call: MatrixCall): Promise<MatrixResponse> {
    const prefix = transactionPrefix(device);
    const { method, path, query, body } = toRequest(
      call.name === 'sendToDevices'
        ? { ...call, args: { ...call.args, transactionId: prefix + call.args.transactionId } }
        : call,
    );
    const params = { ...query, ...FIXED_QUERIES[call.name] };
    const response = await this.client.ask(device, { method, url: CLIENT_API + path, params, data: body });
    if (response.status === 401 || response.status >= 500) this.client.bodyOf(response);
    for (const { unsigned } of timelinesIn(call, response).flatMap(({ events }) => events)) {
      if (!unsigned?.transaction_id) continue;
      const isOwn = unsigned.transaction_id.startsWith(prefix);
      unsigned.transaction_id = isOwn ? unsigned.transaction_id.slice(prefix.length) : undefined;
    }
    return response;
  }

  async upload(userId: string, ciphertext: Buffer): Promise<string> {
    const { content_uri: uri } = await this.client.require<{ content_uri: string }>(
      { userId },
      {
        method: 'POST',
        url: '/_matrix/media/v3/upload',
        headers: { 'Content-Type': 'application/octet-stream' },
        data: ciphertext,
      },
    );
    return uri;
  }

  async download(userId: string, uri: string): Promise<Readable | undefined> {
    const [server = '', mediaId = ''] = uri.slice('mxc://'.length).split('/');
    const url = encoded`/_matrix/client/v1/media/download/${server}/${mediaId}`;
    const response = await this.client.ask({ userId }, { url, responseType: 'stream' });
    if (response.status !== 200) (response.body as Readable).destroy();
    return response.status === 404 ? undefined : this.client.bodyOf<Readable>(response);
  }

  private async bringIn(creatorId: string, userId: string, roomId: string, isDirect: boolean): Promise<void> {
    const invited = await this.client.ask(
      { userId: creatorId },
      {
        method: 'PUT',
        url: CLIENT_API + encoded`/rooms/${roomId}/state/m.room.member/${userId}`,
        data: { membership: 'invite', is_direct: isDirect },
      },
    );
    if (invited.status !== 200 && invited.status !== 429 && !this.isLocal(userId))
      throw invalid(`The server of ${userId} did not answer, or refused the invitation`, 'matrixId');
    this.client.bodyOf(invited);
    if (this.isLocal(userId)) this.client.bodyOf(await this.post(userId, encoded`/rooms/${roomId}/join`));
  }

  private post(userId: string, path: string): Promise<MatrixResponse> {
    return this.client.ask({ userId }, { method: 'POST', url: CLIENT_API + path, data: {} });
  }
}

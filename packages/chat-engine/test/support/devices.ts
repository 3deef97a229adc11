import 'fake-indexeddb/auto';
import { initAsync } from '@matrix-org/matrix-sdk-crypto-wasm';
import { randomBytes, randomUUID } from 'node:crypto';
import { afterEach, expect } from 'vitest';
import { eventually, openSocketAt, signUpAt } from '../../../../apps/api/test/support/client';
import { attachmentPath, chatPath } from '../../../contract/src/chat';
import { ChatError } from '../../src/errors';
import { createEngine } from '../../src/engine';

export { eventually };
export const PASSPHRASE = 'seven amber lighthouses';

const NEWS = ['message', 'chat.sync', 'chat.changed'];
export const unreachable = () => new ChatError({ status: 0, code: 'unreachable', message: 'Offline' });
const refused = ({ statusCode, code, message }) => new ChatError({ status: statusCode, code, message });

/** The engine as the app hosts it: on the real socket and routes, showing what its updates say. */
class TestDevice {
  /** Every frame, in both directions, as text. */
  readonly frames: string[] = [];
  readonly storage = {
    account: randomUUID(),
    storeKey: randomBytes(32).toString('base64'),
    callKey: randomBytes(32).toString('base64'),
    trustedForCalls: {},
    erasedAccounts: [],
  };
  /** The latest update of each type. */
  readonly told = {};
  /** Stands between the engine and the socket, to lose or spoil a request. */
  intercept = (event, data, send) => send();
  engine;
  session;
  verification;
  rooms = new Map();
  private timelines = new Map();
  private socket;
  private awaited = new Map();
  private lastId = 0;

  constructor(
    readonly url: string,
    readonly member,
    /** Another way to run the engine than in this process. */
    private readonly engineFor = createEngine,
  ) {}

  get userId() {
    return this.session.device.userId;
  }

  /** Starts the engine on this device's storage, still offline. */
  async start() {
    await initAsync();
    this.rooms = new Map();
    this.timelines = new Map();
    this.engine = await this.engineFor({
      request: async (event, data) => this.intercept(event, data, () => this.request(event, data)),
      upload: (roomId, base64) =>
        this.http(() =>
          this.member
            .post(`${chatPath(roomId)}/attachments`)
            .attach('file', Buffer.from(base64, 'base64'), 'ciphertext.bin'),
        ).then(({ uri }) => uri),
      download: (roomId, uri) =>
        this.http(() => this.member.get(attachmentPath(roomId, uri)).responseType('blob')).then((bytes) =>
          bytes.toString('base64'),
        ),
      update: async (update) => this.apply(JSON.parse(JSON.stringify(update))),
    });
    await this.engine.start({ ...this.storage, deviceName: 'Test device' });
  }

  async connect() {
    ({ socket: this.socket } = await openSocketAt(this.url, this.member.accessToken));
    this.socket.on('message', (raw) => {
      this.frames.push(String(raw));
      const frame = JSON.parse(raw);
      if (frame.event === 'reply') this.awaited.get(frame.id)?.(frame);
      else if (NEWS.includes(frame.event)) this.engine.sync().catch(() => {});
    });
    await this.engine.connected();
  }

  disconnect() {
    this.socket?.removeAllListeners('message').close();
    this.socket = undefined;
    this.awaited.forEach((settle) => settle(null));
  }

  async stop() {
    this.disconnect();
    await this.engine?.stop();
    this.engine = undefined;
  }

  async restart() {
    await this.stop();
    await this.start();
  }

  messages(roomId: string) {
    return [...(this.timelines.get(roomId)?.values() ?? [])].sort((a, b) => a.position - b.position);
  }

  /** Each message's text, or its type in brackets. */
  texts(roomId: string) {
    return this.messages(roomId).map(({ content }) => content.text ?? `[${content.type}]`);
  }

  deliveries(roomId: string) {
    return this.messages(roomId).map(({ delivery }) => delivery);
  }

  /** Opens the room and waits until it shows just these. */
  async sees(roomId: string, texts: string[]) {
    await this.engine.watchRoom(roomId);
    await eventually(() => expect(this.texts(roomId)).toEqual(texts));
  }

  /** Sends, and waits until the server has it and its key is in the backup. */
  async says(roomId: string, ...texts: string[]) {
    for (const text of texts) await this.engine.sendText(roomId, text);
    await eventually(() =>
      expect(this.rooms.get(roomId).lastMessage).toMatchObject({
        delivery: 'sent',
        content: { text: texts.at(-1) },
      }),
    );
    await this.engine.sync();
  }

  private apply(update) {
    this.told[update.type] = update;
    const merge = (items, keyOf) => {
      update.removed.forEach((key) => items.delete(key));
      update.changed.forEach((item) => items.set(keyOf(item), item));
      return items;
    };
    if (update.type === 'rooms') merge(this.rooms, ({ roomId }) => roomId);
    else if (['session', 'verification'].includes(update.type)) this[update.type] = update[update.type];
    else if (update.type === 'messages')
      this.timelines.set(
        update.roomId,
        merge(this.timelines.get(update.roomId) ?? new Map(), ({ id }) => id),
      );
  }

  private request(event, data) {
    return new Promise((resolve, reject) => {
      if (!this.socket) throw unreachable();
      const id = ++this.lastId;
      this.awaited.set(id, (reply) => {
        this.awaited.delete(id);
        if (!reply) reject(unreachable());
        else if (reply.error) reject(refused(reply.error));
        else resolve(reply.data);
      });
      const frame = JSON.stringify({ event, id, data });
      this.frames.push(frame);
      this.socket.send(frame);
    });
  }

  private async http(send) {
    if (!this.socket) throw unreachable();
    const { ok, body } = await send();
    if (!ok) throw refused(body);
    return body;
  }
}

/** Makes devices on the server at `urlOf()`, and stops them after each test. */
export function useDevices(urlOf: () => string) {
  const made: TestDevice[] = [];
  afterEach(() => Promise.all(made.splice(0).map((device) => device.stop())));

  async function deviceOf(member, intercept?, engineFor?) {
    const device = new TestDevice(urlOf(), member, engineFor);
    if (intercept) device.intercept = intercept;
    made.push(device);
    await device.start();
    await device.connect();
    return device;
  }

  /** A new member's first device. It can read and call, and has no passphrase. */
  const newcomer = async () => deviceOf(await signUpAt(urlOf()));

  /** A new member's first device, ready to write. */
  async function writer() {
    const device = await newcomer();
    await device.engine.setPassphrase(PASSPHRASE);
    return device;
  }

  /** A writer and a reader, with their room. */
  async function pair() {
    const [ada, bo] = await Promise.all([writer(), newcomer()]);
    return { ada, bo, roomId: await directRoom(ada.member, bo.member) };
  }

  return { deviceOf, newcomer, writer, pair };
}

export const directRoom = async (member, other): Promise<string> =>
  (await member.post('/chats/direct', { memberId: other.id }).expect(200)).body.roomId;

export const groupRoom = async (member, others): Promise<string> =>
  (
    await member
      .post('/chats/groups', { name: 'Syndicate', memberIds: others.map(({ id }) => id) })
      .expect(201)
  ).body.roomId;

/** Everything in IndexedDB under a device's account, as one text. */
export async function storedBy({ storage }) {
  const done = (request) =>
    new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  const asText = (_key, value) => (ArrayBuffer.isView(value) ? Buffer.from(value).toString('latin1') : value);
  let text = '';
  for (const { name } of await indexedDB.databases()) {
    if (!name.includes(storage.account)) continue;
    const database = await done(indexedDB.open(name));
    for (const store of database.objectStoreNames) {
      text += JSON.stringify(await done(database.transaction(store).objectStore(store).getAll()), asText);
    }
    database.close();
  }
  return text;
}

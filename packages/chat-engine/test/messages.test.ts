import { randomBytes, randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { SUBJECT_MENTIONED } from '../../../apps/api/src/chat/chat-events';
import { Jobs } from '../../../apps/api/src/common/jobs/jobs';
import { useTestApi } from '../../../apps/api/test/support/test-api';
import { chatPath } from '../../contract/src/chat';
import { ENGINE_LIMITS } from '../src/types';
import { directRoom, eventually, groupRoom, storedBy, unreachable, useDevices } from './support/devices';

const api = useTestApi();
const { deviceOf, newcomer, writer, pair } = useDevices(() => api.url);
const numbered = (count: number) => Array.from({ length: count }, (_, index) => `Note ${index + 1}`);

describe('a room', () => {
  it('carries a subject, shows its last message unopened, and refuses empty or overlong text', async () => {
    const { ada, bo, roomId } = await pair();
    const about = { kind: 'project', id: randomUUID(), title: 'Tidal storage' };
    const publish = vi.spyOn(api.service(Jobs), 'publish');
    await ada.engine.sendText(roomId, 'Is the round open? 💶', about);
    await eventually(() =>
      expect(bo.rooms.get(roomId).lastMessage).toMatchObject({
        sender: ada.userId,
        isOwn: false,
        isUnverified: false,
        content: { type: 'text', text: 'Is the round open? 💶', about },
      }),
    );

    for (const text of [' \n', 'x'.repeat(ENGINE_LIMITS.textLength + 1)]) {
      await expect(ada.engine.sendText(roomId, text)).rejects.toMatchObject({ code: 'text-length' });
    }
    await ada.says(roomId, '語'.repeat(ENGINE_LIMITS.textLength));
    expect(publish.mock.calls.filter(([event]) => event === SUBJECT_MENTIONED)).toEqual([
      [
        SUBJECT_MENTIONED,
        { kind: 'project', id: about.id, senderId: ada.member.id, recipientId: bo.member.id },
      ],
    ]);
    expect(ada.frames.join()).not.toContain(about.title);
  });

  it('closes a gap in an open room, pages back after a restart, and reads offline', async () => {
    const { ada, bo, roomId } = await pair();
    const notes = numbered(48);
    await ada.says(roomId, notes[0]);
    await bo.sees(roomId, notes.slice(0, 1));
    bo.disconnect();
    await ada.says(roomId, ...notes.slice(1, 25));
    await bo.connect();
    expect(bo.texts(roomId)).toEqual(notes.slice(0, 25));

    await bo.restart();
    await ada.says(roomId, ...notes.slice(25));
    await bo.connect();
    await bo.restart();
    await bo.sees(roomId, notes.slice(-20));
    await expect(bo.engine.loadEarlier(roomId)).rejects.toMatchObject({ status: 0 });

    await bo.connect();
    while (bo.rooms.get(roomId).hasEarlier) await bo.engine.loadEarlier(roomId);
    expect(bo.texts(roomId)).toEqual(notes);
  });

  it('gives a group one conversation, and a new key when someone leaves', async () => {
    const [ada, bo, cy] = await Promise.all([writer(), writer(), newcomer()]);
    const roomId = await groupRoom(ada.member, [bo.member, cy.member]);
    await ada.says(roomId, 'Welcome');
    await bo.says(roomId, 'Thanks');
    for (const device of [ada, bo, cy]) await device.sees(roomId, ['Welcome', 'Thanks']);

    await cy.member.delete(chatPath(roomId)).expect(204);
    await cy.sees(roomId, []);
    const before = ada.frames.length;
    await ada.says(roomId, 'Just us');
    await bo.sees(roomId, ['Welcome', 'Thanks', 'Just us']);

    const sent = ada.frames
      .map((frame) => JSON.parse(frame))
      .filter(({ id, event }) => id && event === 'message');
    expect(new Set(sent.map(({ data }) => data.content.session_id)).size).toBe(2);
    const keyFrames = ada.frames
      .slice(before)
      .filter((frame) => frame.includes('/sendToDevice/m.room.encrypted'));
    const recipients = keyFrames.flatMap((frame) => Object.keys(JSON.parse(frame).data.body.messages));
    // The sender's own recovery device gets the key too, once she knows of it.
    expect(recipients.filter((userId) => userId !== ada.userId)).toEqual([bo.userId]);
  });
});

describe('a member without keys', () => {
  it('is waited for on the sender’s device, and then reads the message', async () => {
    const [ada, absent] = await Promise.all([writer(), api.signUp()]);
    const roomId = await directRoom(ada.member, absent);
    await ada.engine.watchRoom(roomId);
    await ada.engine.sendText(roomId, 'When you are back');
    await eventually(() => expect(ada.deliveries(roomId)).toEqual(['waiting']));
    expect(ada.rooms.get(roomId).hold).toEqual({ reason: 'no-keys', userIds: [expect.stringMatching(/^@/)] });

    await ada.engine.sendWithoutWaiting(roomId);
    await ada.engine.sync();
    expect(ada.deliveries(roomId), 'nobody could read it').toEqual(['waiting']);

    const bo = await deviceOf(absent);
    await bo.sees(roomId, ['When you are back']);
    await eventually(() => expect(ada.rooms.get(roomId).hold).toBeNull());
  });

  it('holds up a group only until the sender says not to wait', async () => {
    const [ada, bo, absent] = await Promise.all([writer(), newcomer(), api.signUp()]);
    const roomId = await groupRoom(ada.member, [bo.member, absent]);
    await ada.engine.sendText(roomId, 'Agenda');
    await eventually(() => expect(ada.rooms.get(roomId).hold?.reason).toBe('no-keys'));
    await ada.engine.sendWithoutWaiting(roomId);
    await bo.sees(roomId, ['Agenda']);

    const cy = await deviceOf(absent);
    await ada.says(roomId, 'Minutes');
    await cy.sees(roomId, ['[undecryptable]', 'Minutes']);
  });
});

describe('the outbox', () => {
  it('keeps messages and files through a restart, encrypted, and sends them in order', async () => {
    const { ada, bo, roomId } = await pair();
    const photo = Buffer.concat([Buffer.from('a private picture'), randomBytes(70_000)]).toString('base64');
    ada.disconnect();
    await Promise.all([
      ada.engine.sendText(roomId, 'Written in a tunnel'),
      ada.engine.sendFile(roomId, { name: 'site.jpg', mimeType: 'image/jpeg', width: 4, height: 3 }, photo),
      ada.engine.sendText(roomId, 'And after'),
    ]);
    await ada.restart();
    const written = ['Written in a tunnel', '[file]', 'And after'];
    await ada.sees(roomId, written);
    expect(ada.deliveries(roomId)).toEqual(['sending', 'sending', 'sending']);
    const ids = ada.messages(roomId).map(({ id }) => id);
    expect(await ada.engine.readFile(roomId, ids[1])).toBe(photo);
    const stored = await storedBy(ada);
    expect(stored.length).toBeGreaterThan(70_000);
    expect(stored).not.toMatch(/tunnel|site\.jpg|private picture/);

    await ada.connect();
    await bo.sees(roomId, written);
    const { id, content } = bo.messages(roomId)[1];
    expect(content.file).toEqual({
      kind: 'image',
      name: 'site.jpg',
      mimeType: 'image/jpeg',
      size: 70_017,
      width: 4,
      height: 3,
    });
    expect(await bo.engine.readFile(roomId, id)).toBe(photo);
    await ada.engine.sync();
    expect(ada.messages(roomId)).toMatchObject(ids.map((id) => ({ id, delivery: 'sent' })));
    expect(await ada.engine.readFile(roomId, ids[1])).toBe(photo);
  });

  it('forgets what was unsent in a room that the member has left', async () => {
    const [ada, bo] = await Promise.all([writer(), writer()]);
    const roomId = await groupRoom(ada.member, [bo.member]);
    await ada.says(roomId, 'Before');
    ada.disconnect();
    const deck = randomBytes(500_000).toString('base64');
    await ada.engine.sendFile(roomId, { name: 'deck.pdf', mimeType: 'application/pdf' }, deck);
    expect((await storedBy(ada)).length).toBeGreaterThan(500_000);

    await ada.member.delete(chatPath(roomId)).expect(204);
    await ada.connect();
    expect((await storedBy(ada)).length).toBeLessThan(500_000);
  });

  it('delivers once and in order, wherever the connection drops', async () => {
    const { ada, bo, roomId } = await pair();
    const notes = numbered(8);
    ada.disconnect();
    for (const note of notes) await ada.engine.sendText(roomId, note);

    // Each connection lives one request longer than the last, and loses its final answer.
    let lifetime = 0;
    while (ada.rooms.get(roomId).lastMessage.delivery !== 'sent') {
      let left = ++lifetime;
      ada.intercept = async (_event, _data, send) => {
        const answer = await send();
        if (--left > 0) return answer;
        ada.disconnect();
        return send();
      };
      await ada.connect().catch(() => {});
      ada.disconnect();
    }
    expect(lifetime).toBeGreaterThan(5);
    await bo.sees(roomId, notes);
    ada.intercept = (_event, _data, send) => send();
    await ada.connect();
    await ada.sees(roomId, notes);
  });

  it('sends again under the same id when an answer is lost', async () => {
    const { ada, bo, roomId } = await pair();
    const sentIds = [];
    ada.intercept = async (event, data, send) => {
      // A sync that brought the message back would spare the engine its retry.
      if (data.path === '/sync' && sentIds.length === 1) {
        return { status: 200, body: { next_batch: data.query.since } };
      }
      const answer = await send();
      if (event === 'message' && sentIds.push(data.transactionId) === 1) throw unreachable();
      return answer;
    };
    await ada.says(roomId, 'Once');
    expect(sentIds).toEqual([sentIds[0], sentIds[0]]);
    await ada.says(roomId, 'Only');
    await bo.sees(roomId, ['Once', 'Only']);
  });

  it('marks a refused message as failed, to retry or discard', async () => {
    const { ada, bo, roomId } = await pair();
    await ada.engine.watchRoom(roomId);
    await bo.member.put(`/blocks/${ada.member.id}`).expect(204);
    await ada.engine.sendText(roomId, 'Keep');
    await ada.engine.sendText(roomId, 'Drop');
    await eventually(() => expect(ada.deliveries(roomId)).toEqual(['failed', 'failed']));
    const [keep, drop] = ada.messages(roomId);
    expect(keep.failure).toMatch(/\w+ \w+/);

    await bo.member.delete(`/blocks/${ada.member.id}`).expect(204);
    await ada.engine.discardMessage(drop.id);
    await ada.engine.retryMessage(keep.id);
    await bo.sees(roomId, ['Keep']);
    await ada.sees(roomId, ['Keep']);
  });
});

describe('the sync', () => {
  const isSync = (data) => data?.path === '/sync';

  it('does not move on from a batch that the machine has not stored', async () => {
    const { ada, bo, roomId } = await pair();
    bo.disconnect();
    await ada.says(roomId, 'Carried by one key');

    // The batch with the key arrives, and the request that follows it fails.
    let hasKeyBatch = false;
    bo.intercept = async (_event, data, send) => {
      if (hasKeyBatch) bo.disconnect();
      const answer = await send();
      hasKeyBatch ||= isSync(data) && answer.body.to_device.events.length > 0;
      return answer;
    };
    await expect(bo.connect()).rejects.toMatchObject({ status: 0 });
    await bo.restart();
    bo.intercept = (_event, _data, send) => send();
    await bo.connect();
    await bo.sees(roomId, ['Carried by one key']);
  });

  it('reads an undecryptable row when its key comes late', async () => {
    const { ada, bo, roomId } = await pair();
    const delayed = [];
    bo.intercept = async (_event, data, send) => {
      const answer = await send();
      if (isSync(data)) delayed.push(...answer.body.to_device.events.splice(0));
      return answer;
    };
    await ada.says(roomId, 'Worth the wait');
    await bo.sees(roomId, ['[undecryptable]']);

    await bo.engine.sync();
    bo.intercept = async (_event, data, send) => {
      const answer = await send();
      if (isSync(data)) answer.body.to_device.events.push(...delayed.splice(0));
      return answer;
    };
    await bo.engine.sync();
    expect(bo.texts(roomId)).toEqual(['Worth the wait']);
  });
});

import { afterAll, beforeAll, expect, it } from 'vitest';
import { PRODUCTION } from '../support/environments';
import { runCommand, startProcess } from '../support/processes';
import { useTestApi } from '../support/test-api';
import {
  attachDevice,
  chatOf,
  dataOf,
  messagesIn,
  newChatter,
  openDirect,
  openGroup,
  refusalOf,
} from './chatter';

const api = useTestApi();
let other;
beforeAll(async () => void (other = await startProcess(api.env)));
afterAll(() => other.stop());

const oneOnEach = () => Promise.all([newChatter(api.url), newChatter(other.url)]);

it('carries messages and typing between members on two processes', async () => {
  const [ada, ben] = await oneOnEach();
  const [roomId, same] = await Promise.all([openDirect(ada, ben), openDirect(ben, ada)]);
  expect(same).toBe(roomId);
  await dataOf(ada.request('typing', { roomId, isTyping: true }));
  expect((await ben.next('typing')).data).toEqual({ roomId, userId: ada.userId, isTyping: true });
  const { eventId } = await dataOf(ada.say(roomId));
  await ben.next('message');
  expect(messagesIn(await ben.sync(), roomId)).toMatchObject([{ event_id: eventId }]);
});

it('lets a device that syncs while both processes write miss nothing, and counts every message', async () => {
  const [[ada, ben], [cy, dan]] = await Promise.all([oneOnEach(), oneOnEach()]);
  const writers = [ada, ben, dan];
  const roomIds = await Promise.all(writers.map((writer) => openGroup(writer, [...writers, cy])));
  const sent = Promise.all(
    writers.flatMap((writer, turn) =>
      Array.from({ length: 18 }, (_, index) => dataOf(writer.say(roomIds[(turn + index) % 3]))),
    ),
  );
  let isWriting = true;
  const stop = () => (isWriting = false);
  sent.then(stop, stop);

  const seen = [];
  const catchUp = async () => {
    const batch = await cy.sync();
    seen.push(...roomIds.flatMap((roomId) => messagesIn(batch, roomId)).map(({ event_id }) => event_id));
  };
  while (isWriting) await catchUp();
  await catchUp();
  expect(seen.sort()).toEqual((await sent).map(({ eventId }) => eventId).sort());
  for (const roomId of roomIds) expect((await chatOf(cy, roomId)).unreadCount).toBe(18);
});

it('cuts off a device that is removed through the other process', async () => {
  const ada = await newChatter(api.url);
  const elsewhere = await attachDevice(other.url, ada);
  await ada.delete(`/chat-devices/${elsewhere.deviceId}`).expect(204);
  await elsewhere.next('chat.sync');
  expect(await refusalOf(elsewhere.ask('GET', '/sync'))).toBe('device_removed');
});

it('refuses to move a database’s chats to another messaging server', async () => {
  await newChatter(api.url);
  const synapse = Object.entries(PRODUCTION).filter(([name]) => name.startsWith('SYNAPSE_'));
  const { stderr } = await runCommand(['start'], { ...api.env, ...Object.fromEntries(synapse) });
  expect(stderr).toMatch(/^This database's chats are on another messaging server than network.example/);
});

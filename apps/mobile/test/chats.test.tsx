import { act, fireEvent, screen } from '@testing-library/react-native';
import { refusal as engineRefusal } from '@investor-network/chat-engine/errors';
import { chatPath } from '@investor-network/contract/chat';
import { timelineRows } from '@/screens/chats/room/timeline-rows';
import { engineLink } from '@/services/chat/engine-link';
import { applyUpdate, engineStatus, forgetChatState } from '@/services/chat/state';
import { ADA, launchSignedIn } from './support/app';
import { server } from './support/server';

// The browser tests run these screens on the real engine. Here its commands only record.
jest.mock('@/services/chat/ChatEngineHost', () => ({ ChatEngineHost: () => null }));
const engine = { watchRoom: jest.fn(), sendText: jest.fn() };

const [roomId, userId] = ['!room:far.example', '@kai:far.example'];
const ROOM = chatPath(roomId);
const CHAT = {
  roomId,
  kind: 'direct',
  name: null,
  participants: [{ userId, member: null }],
  isInvitation: false,
  canSend: true,
  unreadCount: 0,
  activeAt: ADA.createdAt,
};

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const page = (items) => ({ items, nextCursor: null });
const message = (id, sentAt, sender = userId) => ({
  id,
  eventId: `$${id}`,
  sender,
  sentAt,
  position: sentAt,
  content: { type: 'text', text: id },
  delivery: 'sent',
});

beforeEach(() => {
  forgetChatState();
  engineLink.set({ call: async (name, ...args) => engine[name](...args) });
  engineStatus.set('running');
  applyUpdate({ type: 'session', session: { device: null, keys: 'ready', hasPassphrase: true } });
  Object.assign(server.routes, {
    'GET /chats': () => page([]),
    'GET /chats/summary': () => ({ unreadCount: 0, federates: true }),
    'GET /calls': () => page([]),
    [`GET ${ROOM}`]: () => CHAT,
  });
});

test('an invitation from another server opens no conversation until it is accepted', async () => {
  let chat = { ...CHAT, isInvitation: true };
  Object.assign(server.routes, {
    'GET /chats': () => page([chat]),
    [`GET ${ROOM}`]: () => chat,
    [`POST ${ROOM}/join`]: () => (chat = CHAT),
  });
  await launchSignedIn('/chats');
  await press(/Invitation from another server/, 'link');
  await screen.findByRole('button', { name: 'Decline' });
  expect(screen.queryByLabelText('Message')).toBeNull();
  await press('Accept');
  await screen.findByLabelText('Message');
  await act(async () => applyUpdate({ type: 'messages', roomId, changed: [message('Hei', 1)], removed: [] }));
  await screen.findByText('Hei');
});

test('someone on another server is blocked from their invitation', async () => {
  server.routes[`GET ${ROOM}`] = () => ({ ...CHAT, isInvitation: true });
  server.routes['POST /chat-blocks'] = () => {};
  await launchSignedIn(ROOM);
  await screen.findByRole('button', { name: 'Decline' });
  await press(/^More/);
  await press(`Block ${userId}`);
  await press('Block');
  await screen.findByText('No chats yet');
  expect(server.requestsTo('POST /chat-blocks').map(({ body }) => body)).toEqual([{ matrixId: userId }]);
});

test('someone on another server is unblocked in Settings', async () => {
  const blocks = [{ id: 'one', matrixId: userId }];
  server.routes['GET /chat-blocks'] = () => page([...blocks]);
  server.routes['DELETE /chat-blocks/one'] = () => void blocks.pop();
  await launchSignedIn('/settings');
  await press('Blocked Matrix ids');
  await press(`Unblock ${userId}`);
  await screen.findByText('Nobody on another server is blocked');
});

test('a chat with another server starts from a Matrix id, which is checked first', async () => {
  server.routes['POST /chats/remote'] = () => CHAT;
  await launchSignedIn('/chats/new');
  await press(/^Someone on another server/);
  fireEvent.changeText(await screen.findByLabelText('Matrix id'), 'kai@far.example');
  await press('Start chat');
  await screen.findByText('A Matrix id looks like @name:example.org');
  fireEvent.changeText(screen.getByLabelText('Matrix id'), ` ${userId} `);
  await press('Start chat');
  await screen.findByLabelText('Message');
  expect(server.requestsTo('POST /chats/remote').map(({ body }) => body)).toEqual([{ matrixId: userId }]);
});

test('text that the outbox refuses comes back to the field, before what was typed since', async () => {
  let refuse;
  engine.sendText.mockReturnValue(new Promise((_, reject) => (refuse = reject)));
  await launchSignedIn(ROOM);
  const field = await screen.findByLabelText('Message');
  await act(() => jest.advanceTimersByTimeAsync(10));
  fireEvent.changeText(field, 'First');
  await press('Send');
  expect(field).toHaveDisplayValue('');
  fireEvent.changeText(field, 'Second');
  await act(async () => refuse(engineRefusal('outbox-full')));
  await screen.findByText(/^This device holds 500 unsent messages/);
  expect(field).toHaveDisplayValue('First\nSecond');
});

test('calls stand among the messages by time, and each day is marked once', () => {
  const at = (day, minute) => new Date(2026, 2, day, 12, minute).getTime();
  const call = (id, time) => ({ id, startedAt: new Date(time).toISOString() });
  const messages = [
    message('a', at(2, 0)),
    message('b', at(2, 1)),
    message('c', at(2, 3)),
    message('d', at(3, 0)),
  ];
  const calls = [call('late', at(3, 5)), call('between', at(2, 2)), call('early', at(1, 0))];
  const shown = (hasEarlier) =>
    timelineRows(messages, calls, hasEarlier)
      .map(({ key, startsDay, startsRun }) => (startsDay ? '| ' : startsRun ? '' : '+') + key)
      .join(' ');
  expect(shown(false)).toBe('| early | a +b between c | d late');
  expect(shown(true)).toBe('a +b between c | d late');
});

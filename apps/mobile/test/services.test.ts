import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { t } from 'i18next';
import { call } from '@/services/api';
import { longAge, shortAge } from '@/services/dates';
import { draftsOf } from '@/services/drafts';
import { openExternalLink } from '@/services/links';
import { queryClient } from '@/services/query-client';
import { forgetSignIn, signedInMemberId, signIn } from '@/services/session';
import { holdSocketOpen, socket } from '@/services/socket';
import { ADA, TOKENS } from './support/app';
import { refusal, server } from './support/server';

const THING = { method: 'GET', path: '/thing' };
const RENEWED = { accessToken: 'access-2', refreshToken: 'refresh-2' };

describe('an expired access token', () => {
  beforeEach(async () => {
    await signIn(TOKENS);
    server.routes['GET /thing'] = ({ token }) => {
      if (token !== RENEWED.accessToken) throw refusal(401, 'Sign in');
      return 'thing';
    };
  });

  test('is renewed once for many requests', async () => {
    server.routes['POST /auth/refresh'] = () => RENEWED;
    expect(await Promise.all([1, 2, 3].map(() => call(THING)))).toEqual(['thing', 'thing', 'thing']);
    expect(server.requestsTo('POST /auth/refresh')).toHaveLength(1);
  });

  test('is not replaced by that of a member who signed in meanwhile', async () => {
    server.routes['GET /me'] = () => ({ ...ADA, id: 'another' });
    server.routes['POST /posts'] = async ({ token }) => {
      if (token === RENEWED.accessToken) return 'posted';
      await signIn(RENEWED);
      throw refusal(401, 'Sign in');
    };
    await expect(call({ method: 'POST', path: '/posts' }, { body: { body: 'By Ada' } })).rejects.toThrow(
      'Sign in',
    );
    expect(signedInMemberId.get()).toBe('another');
  });

  test.each([
    ['a network failure', new Error('Network Error'), ADA.id],
    ['a server failure', refusal(500, 'Failed'), ADA.id],
    ['a rate limit', refusal(429, 'Slow down'), ADA.id],
    ['a refusal', refusal(401, 'Sign in'), null],
  ])('signs out only when renewing is refused: %s', async (_name, failure, member) => {
    server.routes['POST /auth/refresh'] = () => Promise.reject(failure);
    await expect(call(THING)).rejects.toThrow();
    expect(signedInMemberId.get()).toBe(member);
  });
});

describe('the saved copy', () => {
  const fetchSaved = (name, data, saved = true) =>
    queryClient.fetchQuery({ queryKey: [name], queryFn: () => data, meta: { saved } });
  const stored = async () => {
    await jest.advanceTimersByTimeAsync(2000);
    return AsyncStorage.getItem('saved-copy');
  };

  test('holds the newest results that asked for it and fit', async () => {
    await signIn(TOKENS);
    await fetchSaved('private', 'x', false);
    for (const name of ['oldest', 'older', 'newest']) {
      await fetchSaved(name, '語'.repeat(200_000));
      await jest.advanceTimersByTimeAsync(1);
    }
    const copy = await stored();
    expect(JSON.parse(copy).clientState.queries.map(({ queryKey }) => queryKey[0])).toEqual([
      'newest',
      'older',
    ]);
    expect(Buffer.byteLength(copy)).toBeLessThan(1_600_000);
  });

  test('goes at sign-out, even with a write pending, while drafts stay with their member', async () => {
    await signIn(TOKENS);
    await draftsOf(ADA.id).write('post', { body: 'Half a thought' });
    await fetchSaved('feed', 'items');
    await forgetSignIn();
    expect(await stored()).toBeNull();
    expect(await draftsOf(ADA.id).read('post')).toEqual({ body: 'Half a thought' });
    expect(await draftsOf('another').read('post')).toBeNull();
  });
});

describe('the socket', () => {
  let release;
  beforeEach(async () => {
    await signIn(TOKENS);
    release = holdSocketOpen();
    server.sockets[0].accept();
  });
  afterEach(() => release());

  test('pairs replies with requests, and fails those that a drop leaves unanswered', async () => {
    const [wire] = server.sockets;
    const outcomes = Promise.allSettled([socket.request('a'), socket.request('b'), socket.request('c')]);
    const [, a, b] = wire.sent;
    wire.receive({ event: 'reply', id: b.id, error: refusal(403, 'Not yours').data });
    wire.receive({ event: 'reply', id: a.id, data: 'A' });
    wire.onclose({ code: 1006 });
    expect((await outcomes).map(({ value, reason }) => value ?? reason.status)).toEqual(['A', 403, 0]);
  });

  test('comes back with a renewed token after its own was refused', async () => {
    server.routes['POST /auth/refresh'] = () => RENEWED;
    server.sockets[0].onclose({ code: 4401 });
    await jest.advanceTimersByTimeAsync(500);
    server.sockets[1].accept();
    expect(server.sockets[1].sent).toEqual([{ event: 'auth', data: { token: RENEWED.accessToken } }]);
  });

  test('waits a random part of ten seconds after a restart, even once the server answers', async () => {
    const random = jest.spyOn(Math, 'random').mockReturnValue(0.5);
    server.sockets[0].onclose({ code: 1001 });
    onlineManager.setOnline(false);
    onlineManager.setOnline(true);
    random.mockRestore();
    await jest.advanceTimersByTimeAsync(4900);
    expect(server.sockets).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(200);
    expect(server.sockets).toHaveLength(2);
  });

  test('replaces a connection that has gone silent', async () => {
    await jest.advanceTimersByTimeAsync(41_000);
    expect(server.sockets).toHaveLength(2);
  });
});

test('plurals and ages need none of the Intl parts that Hermes lacks', () => {
  expect([1, 2].map((count) => t('feed.row.comments', { count }))).toEqual(['1 comment', '2 comments']);
  const ago = (minutes) => Date.now() - minutes * 60_000;
  expect([-5, 0, 59, 60, 3000].map((minutes) => shortAge(ago(minutes)))).toEqual([
    'now',
    'now',
    '59m',
    '1h',
    '2d',
  ]);
  expect(longAge(ago(12))).toBe('12 minutes ago');
});

test('only web links leave the app', () => {
  ['tel:112', 'javascript:void(0)', 'https://example.com/story'].forEach(openExternalLink);
  expect(openURL.mock.calls).toEqual([['https://example.com/story']]);
});

import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useOllama } from '../assistant/asking';
import { DEAL } from '../deals/dealers';
import { ALLOW_LOOPBACK } from '../federation/remote-server';
import { read } from '../posts/writing';
import { busyMember } from '../support/busy-member';
import { addressesOf, routesOf } from '../support/routes';
import { useTestApi } from '../support/test-api';

const ollama = await useOllama();
const api = useTestApi({ ...ollama.settings, ...ALLOW_LOOPBACK });

// Written out here and not read from the routes' own marks, so that opening a route takes two edits.
const OPEN_TO_STRANGERS = [
  'GET /.well-known/nodeinfo',
  'GET /.well-known/webfinger',
  'GET /health',
  'GET /legal/{name}',
  'GET /nodeinfo/2.1',
  'GET /p/fonts/{file}',
  'GET /p/{id}',
  'GET /p/{id}/card.jpg',
  'GET /uploads/{id}',
  'GET /users/{handle}',
  'GET /users/{handle}/followers',
  'GET /users/{handle}/notes/{id}',
  'GET /users/{handle}/outbox',
  'POST /auth/links/inspect',
  'POST /auth/login',
  'POST /auth/magic-link',
  'POST /auth/magic-link/redeem',
  'POST /auth/password-reset',
  'POST /auth/password-reset/redeem',
  'POST /auth/refresh',
  'POST /auth/register',
  'POST /chat-devices/check',
  'POST /chat-devices/retire',
  'POST /stores/apple/notifications',
];
/** These want a signature or a token of their own. */
const FOR_OTHER_SERVERS = /\/inbox$|^GET \/metrics$|\/_matrix\/|\/unsubscribe$/;
const FOR_MODERATORS =
  /^\w+ \/(moderation|blocked-servers|news-sources|ads\/)|^POST \/ads$|^(PUT|POST) \/news\//;

/** A body that passes validation, so that the request gets as far as asking whose the thing is. */
const BODIES = {
  'PATCH /feed/views/{id}': { name: 'Taken over' },
  'PATCH /posts/{id}': { federate: false },
  'PATCH /projects/{id}': { title: 'Taken over', revision: 1 },
  'POST /chats/{roomId}/read': { eventId: '$event' },
  'POST /posts/{id}/comments': { body: 'A comment' },
  'POST /projects/{id}/close': { reason: 'funded' },
  'POST /purchases/{id}/settle': { outcome: 'paid' },
  'POST /replies/{id}/answers': { body: 'An answer' },
  'PUT /deals/{id}': { ...DEAL, title: 'Taken over' },
};

/** What a member may do to what is another's and public. Every other write must be refused or change nothing. */
const withoutOthersDoings = ({ account, posts, projects, deals, purchases, ...rest }) => ({
  account,
  posts,
  deals,
  purchases,
  projects: projects.map(({ figures, ...project }) => project),
  rest: Object.entries(rest).filter(([name]) => !['madeAt', 'notices', 'matches'].includes(name)),
});

test('every route is closed to whoever it is not for', async () => {
  const routes = await routesOf(api);
  const { member: owner, displayName, secret, ownIds, rooms, attachment } = await busyMember(api);
  const held = async () => ({
    data: withoutOthersDoings(await read(owner, '/me/data')),
    chats: await read(owner, '/chats'),
    devices: (await read(owner, '/chat-devices')).map(({ deviceId }) => deviceId),
  });
  const before = await held();
  const owners = {
    roomId: rooms,
    deviceId: [owner.deviceId],
    handle: [owner.handle],
    name: ['terms'],
    type: ['user', 'project'],
  };
  const ownersValues = (name) => owners[name] ?? [owner.id, ...Object.values(ownIds)];
  const hidden = [
    secret,
    owner.email,
    ...rooms,
    ownIds.draft,
    ownIds.waitingDeal,
    ownIds.thread,
    ownIds.payment,
  ];

  const queries = {
    '/calls': { roomId: rooms[0] },
    '/chats/{roomId}/attachments': { uri: attachment },
    '/feed/new': { since: (await read(owner, '/feed')).marker },
    '/members': { q: displayName },
    '/posts': { authorId: owner.id },
    '/projects': { ownerId: owner.id },
  };

  const faults = [];
  async function visit(client, route, isRight, addresses = addressesOf(route.path, ownersValues)) {
    for (const address of addresses) {
      const request = client[route.method](address, BODIES[route.name]);
      if (route.requestBody?.content['multipart/form-data']) request.attach('file', Buffer.from('x'), 'x');
      if (route.method === 'get') request.query(queries[route.path] ?? {});
      const { status, text = '' } = await request;
      if (!isRight(status)) faults.push(`${route.name} answered ${status}: ${text.slice(0, 200)}`);
      if (hidden.some((words) => text.includes(words))) faults.push(`${route.name} tells too much`);
    }
  }

  expect(routes.map(({ name }) => name)).toEqual(expect.arrayContaining(OPEN_TO_STRANGERS));
  const ordinary = await api.signUp();
  for (const route of routes) {
    const one = addressesOf(route.path, ownersValues).slice(0, 1);
    if (OPEN_TO_STRANGERS.includes(route.name)) await visit(api.stranger, route, (status) => status < 500);
    else if (FOR_OTHER_SERVERS.test(route.name))
      await visit(ordinary, route, (status) => status >= 400 && status < 500, one);
    else {
      for (const stranger of [api.stranger, api.as(randomUUID()), api.as(owner.refreshToken)])
        await visit(stranger, route, (status) => status === 401, one);
      if (FOR_MODERATORS.test(route.name)) await visit(ordinary, route, (status) => status === 403, one);
      else if (route.method === 'get' || route.path.includes('{')) {
        // A new member for each write, since an earlier one may have blocked the owner.
        const other = route.method === 'get' ? ordinary : await api.signUp();
        await visit(other, route, (status) => status < 500 && status !== 400);
      }
    }
  }
  expect(faults).toEqual([]);
  await api.settle();
  expect(await held()).toEqual(before);
}, 120_000);

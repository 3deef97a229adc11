// Speaks to the released API, so it does not follow changes to today's.
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { importNews } from '../e2e/support/feed';
import { apiClient, createMember } from '../e2e/support/members';

const PROJECT = {
  summary: 'Sand batteries for breweries: 5*3 tanks, at 2 < 3 bar.\n\nSee example.com/deck',
  industry: 'energy',
  region: 'europe',
  stage: 'mvp',
  needs: ['investor'],
  amountSought: 750_000,
  currency: 'EUR',
};

const DEAL = {
  type: 'listing',
  description: 'Thirty-eight warehouses, all let.',
  industry: 'energy',
  region: 'europe',
  askAmount: 4_200_000,
  currency: 'EUR',
};

export const picture = () =>
  sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();

async function upload(server, member) {
  const body = new FormData();
  body.set('file', new Blob([await picture()], { type: 'image/jpeg' }), 'photo.jpg');
  const headers = { authorization: `Bearer ${member.accessToken}` };
  return (await fetch(`${server.url}/uploads`, { method: 'POST', headers, body })).json();
}

export const payFor = (member, productId, projectId?, storeTransactionId = randomUUID()) =>
  member.api.post('/purchases', { store: 'local', productId, storeTransactionId, projectId });

async function fillProjects({ founder, investor }) {
  const create = (title, fields = {}) => founder.api.post('/projects', { ...PROJECT, title, ...fields });
  const live = await create('Heat storage for breweries', { federate: true });
  await founder.api.post(`/projects/${live.id}/publish`);
  const closed = await create('Tidal pumps for salt farms');
  await payFor(founder, 'listing', closed.id);
  await founder.api.post(`/projects/${closed.id}/close`, { reason: 'funded' });
  const pending = await create('Cold chain loggers');
  const payment = await payFor(founder, 'listing', pending.id, `pending-${randomUUID()}`);
  const draft = await founder.api.post('/projects', { title: 'Half a thought' });
  await investor.api.get(`/projects/${live.id}`);
  await investor.api.put(`/feed/saves/${live.id}`);
  await investor.api.post(`/projects/${live.id}/contact`);
  return { live, closed, pending, payment, draft };
}

async function fillFeed(server, { investor, moderator }) {
  const view = await investor.api.post('/feed/views', {
    name: 'Green Europe',
    filter: { industry: ['energy', 'travel-hospitality'], region: ['europe'] },
    alert: true,
  });
  await investor.api.post('/feed/views', { name: 'Rounds', filter: { topic: ['funding'] } });
  const headlines = {
    saved: 'Solar farm in Germany doubles its output',
    corrected: 'Bank in India reports a record profit',
    unseen: 'Wind turbine maker in Denmark wins an order',
  };
  await importNews(server, 'Gridline Daily', Object.values(headlines));
  await importNews(server, 'Loud Wire', ['Copper miner in Chile cuts its forecast']);
  const { items } = await investor.api.get('/feed?kind=news&limit=50');
  const stories = Object.fromEntries(
    Object.entries(headlines).map(([name, headline]) => [
      name,
      items.find((item) => item.headline === headline),
    ]),
  );
  const correction = { industries: ['education'], regions: ['africa'], topics: ['ideas'] };
  await moderator.api.put(`/news/${stories.corrected.id}/tags`, correction);
  await investor.api.put(`/feed/saves/${stories.saved.id}`);
  const loud = (await moderator.api.get('/news-sources?limit=50')).items.find(
    ({ name }) => name === 'Loud Wire',
  );
  await investor.api.put(`/feed/mutes/${loud.id}`);
  return { view, stories, correction };
}

async function fillPosts(server, { founder, investor }, { live, stories }) {
  const image = await upload(server, founder);
  const post = await founder.api.post('/posts', {
    body: 'Storage is **getting** cheaper.',
    industry: 'travel-hospitality',
    region: 'global',
    topic: 'ideas',
    imageIds: [image.id],
    federate: true,
  });
  await founder.api.post('/posts', {
    body: 'The second pilot is signed.',
    industry: 'energy',
    projectId: live.id,
  });
  await investor.api.post('/posts', { body: 'Worth a look.', industry: 'energy', newsId: stories.saved.id });
  await investor.api.post(`/posts/${post.id}/comments`, { body: 'Not in Poland.' });
  await investor.api.put(`/feed/likes/${post.id}`);
  return { post, image };
}

async function fillModeration({ founder, investor, moderator }, { live }) {
  const deal = await founder.api.post('/deals', { ...DEAL, title: 'Rooftop solar portfolio' });
  await moderator.api.post(`/moderation/deals/${deal.id}/approve`, { revision: deal.revision });
  await founder.api.post('/deals', { ...DEAL, title: 'A wind park, waiting' });
  await investor.api.post('/reports', {
    targetType: 'project',
    targetId: live.id,
    reason: 'The figures look high',
  });
  return { deal };
}

/** Three members who have used every feature, on top of the sample content. */
export async function fillServer(server) {
  const members = {
    founder: await createMember(server, {
      displayName: 'Maja Holm',
      role: 'founder',
      goals: ['raise-capital'],
    }),
    investor: await createMember(server, {
      industries: ['energy', 'travel-hospitality'],
      regions: ['europe', 'global'],
    }),
    moderator: await createMember(server, { displayName: 'Mo Derator', role: 'analyst' }),
  };
  const { founder, investor, moderator } = members;
  await server.cli('moderators', 'add', moderator.email);
  await founder.api.patch('/me', { avatarId: (await upload(server, founder)).id });
  await founder.api.post('/me/federation', { handle: 'maja' });
  await payFor(investor, 'premium_yearly');
  await investor.api.put(`/blocks/${(await createMember(server, { displayName: 'Too Keen' })).id}`);
  await investor.api.put(`/matches/user/${moderator.id}/dismissal`);
  const { thread } = await investor.api.post('/assistant/messages', { content: 'What is a term sheet?' });
  const { roomId } = await investor.api.post('/chats/direct', { memberId: founder.id });
  const { refreshToken } = await apiClient(server).post('/auth/login', {
    email: founder.email,
    password: founder.password,
  });

  const things = { ...(await fillProjects(members)), ...(await fillFeed(server, members)) };
  return {
    ...members,
    ...things,
    ...(await fillPosts(server, members, things)),
    ...(await fillModeration(members, things)),
    thread,
    roomId,
    refreshToken,
  };
}

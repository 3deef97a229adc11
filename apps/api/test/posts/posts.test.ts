import { postSchema } from '@investor-network/contract/posts';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { Reportables } from '../../src/reports/reportables';
import { readAll } from '../support/pages';
import { useTestApi } from '../support/test-api';
import { comment, idsOf, itemsOf, read, upload, write } from './writing';

const api = useTestApi({ SAMPLE_CONTENT: 'on' });

const PROJECT = {
  title: 'Heat for dairies',
  summary: 'We store midday sun as heat for the evening wash.',
  industry: 'agriculture-food',
  region: 'africa',
  stage: 'mvp',
  needs: ['advisor'],
};

async function publishProject(owner) {
  const { body: draft } = await owner.post('/projects', PROJECT).expect(201);
  return (await owner.post(`/projects/${draft.id}/publish`)).body;
}

test('sample discussions fill Energy + Europe, and are labelled', async () => {
  const member = await api.signUp();
  const posts = await itemsOf(member, '/feed?kind=post&limit=50');
  expect(posts).toHaveLength(20);
  expect(posts.every(({ author, likeCount }) => author.isSample && likeCount > 0)).toBe(true);
  for (const has of ['quotedNews', 'project', 'commentCount'])
    expect(posts.some((post) => post[has])).toBe(true);
  expect((await itemsOf(member, '/feed?kind=post&industry=energy&region=europe')).length).toBeGreaterThan(4);
});

describe('writing', () => {
  test('a post is in the feed under its tags, private by default, and found by its words', async () => {
    const [author, reader] = [await api.signUp(), await api.signUp()];
    const post = await write(author, { body: ' **Zeolite** beds\r\nwork ', region: 'africa', topic: 'ipo' });
    expect(postSchema.parse(post)).toMatchObject({
      body: '**Zeolite** beds\nwork',
      author: { id: author.id },
      industries: ['energy'],
      regions: ['africa'],
      topics: ['ipo'],
      federate: false,
    });
    expect(await read(reader, `/posts/${post.id}`)).toEqual(post);
    expect(idsOf(await itemsOf(reader, '/feed?kind=post&region=africa&topic=ipo&q=zeolite'))).toEqual([
      post.id,
    ]);
  });

  test('5,000 characters fit, counting an emoji as one, and the row holds only their beginning', async () => {
    const author = await api.signUp();
    const body = `**${'😀'.repeat(4996)}**`;
    const post = await write(author, { body });
    expect(post).toMatchObject({ body, isExcerpt: false });
    expect(await read(author, `/feed/items/${post.id}`)).toMatchObject({
      body: `${'😀'.repeat(499)}…`,
      isExcerpt: true,
    });
  });

  test('a short post’s row holds its Markdown, and its plain words where they differ', async () => {
    const author = await api.signUp();
    const rowOf = async (body) => read(author, `/feed/items/${(await write(author, { body })).id}`);
    expect(await rowOf('A **bold** claim')).toMatchObject({
      body: 'A **bold** claim',
      plainBody: 'A bold claim',
    });
    expect(await rowOf('A plain claim')).not.toHaveProperty('plainBody');
  });

  test('bad input is refused by its field', async () => {
    const author = await api.signUp();
    for (const [field, value, message] of [
      ['body', ' \n', /required/],
      ['body', 'a'.repeat(5001), /at most 5,000/],
      ['industry', undefined, /Choose an industry/],
      ['region', 'mars', /Unknown region "mars"/],
      ['imageIds', Array.from({ length: 5 }, () => randomUUID()), /at most 4/],
    ]) {
      const refusal = await author
        .post('/posts', { body: 'Hi', industry: 'energy', [field]: value })
        .expect(400);
      expect(refusal.body.fields[field]).toMatch(message);
    }
    await author.get('/posts').expect(400);
    await api.stranger.post('/posts', { body: 'Hi', industry: 'energy' }).expect(401);
    expect(await itemsOf(author, `/posts?authorId=${author.id}`)).toEqual([]);
  });

  test('images keep their order, and must be the author’s own', async () => {
    const [author, other] = [await api.signUp(), await api.signUp()];
    const [first, second, foreign] = [await upload(author), await upload(author), await upload(other)];
    await author
      .post('/posts', { body: 'Hi', industry: 'energy', imageIds: [first.id, foreign.id] })
      .expect(400);
    expect((await write(author, { imageIds: [second.id, first.id] })).images).toEqual([second, first]);
  });

  test('a send that is repeated, even at once, posts once', async () => {
    const [author, other] = [await api.signUp(), await api.signUp()];
    const clientId = randomUUID();
    const form = { clientId, imageIds: [(await upload(author)).id] };
    const sent = await Promise.all(Array.from({ length: 6 }, () => write(author, form)));
    expect(idsOf(await itemsOf(author, `/posts?authorId=${author.id}`))).toEqual([...new Set(idsOf(sent))]);
    expect(new Set(idsOf(sent)).size).toBe(1);
    expect((await write(other, { clientId })).id).not.toBe(sent[0].id);
  });

  test('a retry neither drops an edit in silence nor revives a deleted post', async () => {
    const author = await api.signUp();
    const form = { clientId: randomUUID(), body: 'First', industry: 'energy' };
    const post = await write(author, form);
    expect((await author.post('/posts', { ...form, body: 'Second' }).expect(409)).body.code).toBe(
      'already_sent',
    );
    await author.delete(`/posts/${post.id}`).expect(204);
    expect((await author.post('/posts', form).expect(409)).body.message).toMatch(/since been deleted/);
  });

  test('suggests tags from the text, and none where it gives no sign', async () => {
    const member = await api.signUp();
    const suggest = async (body) => (await member.post('/posts/suggestions', { body }).expect(200)).body;
    expect(await suggest('A **solar** farm developer in Spain raised a Series B funding round.')).toEqual({
      industry: 'energy',
      sector: 'solar',
      region: 'europe',
      country: 'ES',
      topic: 'funding',
    });
    expect(Object.values(await suggest('Good morning'))).toEqual([null, null, null, null, null]);
  });

  test('takes a sector and a country with their parents, and refuses unknown or misplaced ones', async () => {
    const member = await api.signUp();
    const post = await write(member, { industry: undefined, sector: 'solar', country: 'es' });
    expect(post).toMatchObject({
      industries: ['energy'],
      sectors: ['solar'],
      regions: ['europe'],
      countries: ['ES'],
    });
    const found = async (filter) => idsOf(await itemsOf(member, `/feed?kind=post&${filter}`));
    expect(await found('sector=solar&country=ES')).toEqual([post.id]);
    expect(await found('sector=solar&country=DE')).not.toContain(post.id);
    expect((await read(member, '/me/data')).posts).toMatchObject([{ sectors: ['solar'], countries: ['ES'] }]);
    const refusal = async (fields) =>
      (await member.post('/posts', { body: 'Hi', industry: 'energy', ...fields }).expect(400)).body.fields;
    expect((await refusal({ sector: 'alchemy' })).sector).toContain('alchemy');
    expect((await refusal({ country: 'XX' })).country).toContain('XX');
    expect((await refusal({ industry: 'education', sector: 'solar' })).sector).toContain('another industry');
    expect((await refusal({ region: 'africa', country: 'ES' })).country).toContain('another region');
  });

  test('a profile pages through a member’s posts, without comments', async () => {
    const [author, reader] = [await api.signUp(), await api.signUp()];
    const posts = [];
    for (let count = 0; count < 5; count++) posts.unshift(await write(author));
    await comment(author, posts[0]);
    expect(idsOf(await readAll(reader, `/posts?authorId=${author.id}`, 2))).toEqual(idsOf(posts));
  });
});

test('Discuss quotes a story, inherits its tags and keeps it from pruning', async () => {
  const member = await api.signUp();
  const [story] = await itemsOf(member, '/feed?kind=news&industry=energy&region=europe&topic=funding');
  const { id, headline, url, source, industries, sectors, regions, countries, topics } = story;
  expect(await write(member, { newsId: id, industry: undefined })).toMatchObject({
    quotedNews: { id, headline, url, sourceName: source.name },
    industries,
    sectors,
    regions,
    countries,
    topics,
  });
  expect((await write(member, { newsId: id, region: 'africa' })).regions).toEqual(['africa', ...regions]);
  expect(await api.sql('SELECT FROM news_stories WHERE id = $1 AND is_discussed', [id])).toHaveLength(1);
  await member.post('/posts', { body: 'Hi', newsId: randomUUID() }).expect(404);
});

describe('project updates', () => {
  test('only the owner of a live project posts one, and it follows the title', async () => {
    const [owner, reader] = [await api.signUp(), await api.signUp()];
    const { id: projectId, revision } = await publishProject(owner);
    await reader.post('/posts', { body: 'Mine now', projectId }).expect(404);
    const update = await write(owner, { projectId, industry: undefined });
    expect(update).toMatchObject({
      industries: ['agriculture-food'],
      regions: ['africa'],
      project: { title: PROJECT.title },
    });
    await reader.put(`/feed/likes/${update.id}`).expect(200);
    await comment(reader, update);

    await owner.patch(`/projects/${projectId}`, { revision, title: 'Heat for creameries' }).expect(200);
    await owner.post(`/projects/${projectId}/close`, {});
    await api.settle();
    expect(await itemsOf(reader, `/posts?projectId=${projectId}`)).toMatchObject([
      {
        id: update.id,
        project: { id: projectId, title: 'Heat for creameries' },
        likeCount: 1,
        commentCount: 1,
      },
    ]);
    await owner.post('/posts', { body: 'Too late', projectId }).expect(409);
  });

  test.each(['deleted', 'removed'])('go when their project is %s', async (fate) => {
    const owner = await api.signUp();
    const { id: projectId } = await publishProject(owner);
    const [update, unrelated] = [await write(owner, { projectId }), await write(owner)];
    if (fate === 'deleted') await owner.delete(`/projects/${projectId}`).expect(204);
    else await api.service(Reportables).of('project').remove(projectId, 'Misleading');
    await api.settle();
    await owner.get(`/feed/items/${update.id}`).expect(404);
    expect(idsOf(await itemsOf(owner, `/posts?authorId=${owner.id}`))).toEqual([unrelated.id]);
  });
});

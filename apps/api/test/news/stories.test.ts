import { newsDetailSchema } from '@investor-network/contract/news';
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { DAY } from '../../src/common/clock';
import { NewsStories } from '../../src/news/stories/news-stories';
import { readAll } from '../support/pages';
import { rss } from './feeds';
import { item, useNewsroom } from './newsroom';

const room = useNewsroom();
const { api, polled, feed, headlines, hoursAgo, story: detail } = room;

const WIND = 'Norvik raises €40 million for offshore wind farm in Germany';
const RECIPE = 'A lemon cake recipe for the weekend';

describe('one item, updated in place', () => {
  const link = 'https://wire.example/norvik';
  it.each([
    ['the guid changes with the headline', { link, guid: 'a' }, { link, guid: 'b' }],
    ['there is no guid', { link }, { link }],
    ['tracking parameters differ', { link: `${link}?utm_source=a` }, { link: `${link}/?fbclid=b#rss` }],
    ['the link changes with the headline', { link, guid: '7' }, { link: `${link}-edited`, guid: '7' }],
  ])('when %s', async (_, before, after) => {
    const source = await polled([{ title: WIND, pubDate: hoursAgo(5), ...before }]);
    const [{ id, publishedAt }] = await feed();
    const headline = WIND.replace('40', '45');
    await source.poll([{ title: headline, pubDate: hoursAgo(1), ...after }]);
    await source.poll();
    expect(await feed()).toMatchObject([{ id, publishedAt, headline, alsoInCount: 0 }]);
  });

  it('when the feed lists it both before and after the edit', async () => {
    const edited = { title: `${WIND} and Poland`, link, pubDate: hoursAgo(1) };
    await polled([{ title: WIND, link, pubDate: hoursAgo(2) }, edited]);
    expect(await headlines()).toEqual([edited.title]);
  });
});

describe('separate items', () => {
  it.each([
    ['guid', { guid: 'same' }],
    ['link', { link: 'https://wire.example/press' }],
  ])('when ten stories share one %s', async (_, shared) => {
    const items = [...Array(11).keys()].map((n) => item(`Tender ${n} opens for grid batteries`, shared));
    const source = await polled(items.slice(0, 10));
    expect(await feed()).toHaveLength(10);
    await source.poll(items.slice(1));
    expect(await feed()).toHaveLength(11);
  });

  it('when a guid or a standing link is used again for another story', async () => {
    const link = 'https://wire.example/latest';
    const source = await polled([
      item(WIND, { guid: '1' }),
      { title: 'Rates held', link, pubDate: hoursAgo(200) },
    ]);
    await source.poll([
      item('Hotel chain names chief', { guid: '1' }),
      { title: 'Bank cuts', link, pubDate: hoursAgo(1) },
    ]);
    expect(await feed()).toHaveLength(4);
  });

  it('when a source runs the same headline every day', async () => {
    await polled(
      [1, 25].map((hours) => item('Morning briefing on power markets', { pubDate: hoursAgo(hours) })),
    );
    expect(await feed()).toHaveLength(2);
  });
});

describe('the date in the feed', () => {
  it('never pins a future, missing or unreadable date on top', async () => {
    const source = await polled([]);
    await source.poll([
      item('Future', { pubDate: hoursAgo(-999) }),
      item('None'),
      item('Odd', { pubDate: 'soon' }),
    ]);
    api.travel(600_000);
    await source.poll([...source.page.answer, item('Later', { pubDate: hoursAgo(0) })]);
    const [first, ...rest] = await headlines();
    expect([first, rest.sort()]).toEqual(['Later', ['Future', 'None', 'Odd']]);
  });

  it('puts a new source’s undated backlog below today’s news, and its later items on top', async () => {
    await polled([item('This morning', { pubDate: hoursAgo(8) })]);
    const source = await polled([item('Backlog 1'), item('Backlog 2')]);
    await source.poll([item('Fresh'), ...source.page.answer]);
    expect(await headlines()).toEqual(['Fresh', 'This morning', 'Backlog 1', 'Backlog 2']);
  });

  it('stores clean text, absolute links and the right instant', async () => {
    const title = '&lt;b&gt;M&A&lt;/b&gt; at Caf&amp;#233;\u0000 Nord';
    const { page } = await polled([{ title, link: '/deal', pubDate: 'Tue, 7 Jul 20 14:00 CEST' }]);
    expect(await feed()).toMatchObject([
      {
        headline: 'M&A at Café Nord',
        url: new URL('/deal', page.url).href,
        publishedAt: '2020-07-07T12:00:00.000Z',
      },
    ]);
  });

  it('takes a bare < as text, and a link that lacks its scheme as an address', async () => {
    await polled([
      { title: 'Bank lifts outlook as yields stay <2%', link: 'www.wire.example/yields' },
      { title: 'Retailer cuts prices', link: '/prices', description: 'Sales < costs, with <b>no</b> end.' },
      { title: '<![CDATA[Inflation <3% lifts shares]]>', link: '/inflation' },
    ]);
    expect(await feed()).toMatchObject([
      { headline: 'Bank lifts outlook as yields stay <2%', url: 'https://www.wire.example/yields' },
      { summary: 'Sales < costs, with no end.' },
      { headline: 'Inflation <3% lifts shares' },
    ]);
  });
});

describe('one row a story', () => {
  async function threeSources() {
    const first = item(WIND, { pubDate: hoursAgo(40), description: 'Turbines arrive in May.' });
    return [
      await polled([first], { name: 'First' }),
      await polled([item('Norvik Secures €40M For Offshore Wind Farm In Germany')], { name: 'Second' }),
      await polled([{ title: 'Worth reading', link: `${first.link}?utm_medium=x` }], { name: 'Third' }),
    ];
  }

  it('merges by headline and by link, and explains the story', async () => {
    await threeSources();
    const rows = await feed('industry=energy&region=europe');
    expect(rows).toMatchObject([{ headline: WIND, alsoInCount: 2 }]);
    await room.moderator.put(`/feed/saves/${rows[0].id}`).expect(204);
    const story = newsDetailSchema.parse(await detail(rows[0].id));
    expect(story).toMatchObject({
      source: { name: 'First' },
      summary: 'Turbines arrive in May.',
      otherSources: [
        { source: { name: 'Second' } },
        { source: { name: 'Third' }, headline: 'Worth reading' },
      ],
      isSaved: true,
    });
    expect(story.reasons).toContainEqual({
      facet: 'regions',
      tag: 'europe',
      basis: 'text',
      evidence: expect.arrayContaining(['Germany']),
    });
    await room.moderator.get(`/news/${randomUUID()}`).expect(404);
    await api.stranger.get(`/news/${story.id}`).expect(401);
  });

  it('keeps apart another company, another figure, and the same headline after 48 hours', async () => {
    await polled([item(WIND, { pubDate: hoursAgo(1) })]);
    const others = [WIND.replace('Norvik', 'Halden'), WIND.replace('40', '41')];
    await polled([...others.map((title) => item(title)), item(WIND, { pubDate: hoursAgo(50) })]);
    expect(await feed()).toHaveLength(4);
  });

  it('makes one story of sources polled at the same moment', async () => {
    const sources = await Promise.all([1, 2, 3, 4].map(() => room.addSource([item(WIND)])));
    await Promise.all(sources.map((source) => source.poll()));
    expect(await feed()).toMatchObject([{ alsoInCount: 3 }]);
  });

  it('shows another source’s report of a muted source’s story, and hides it when all are muted', async () => {
    const [first, ...others] = await threeSources();
    const member = await api.signUp();
    await member.put(`/feed/mutes/${first.id}`).expect(204);
    const [row] = await feed('', member);
    const shown = { source: { name: 'Second' }, headline: row.headline, isSourceMuted: false };
    expect(await detail(row.id, member)).toMatchObject({
      ...shown,
      otherSources: [{ source: { name: 'Third' } }],
    });
    const discussed = await member.post('/posts', { body: 'Big news', newsId: row.id }).expect(201);
    expect(discussed.body.quotedNews).toMatchObject({ sourceName: 'Second', url: row.url });
    await member.delete(`/posts/${discussed.body.id}`).expect(204);

    for (const { id } of others) await member.put(`/feed/mutes/${id}`).expect(204);
    expect(await feed('', member)).toEqual([]);
    expect(await detail(row.id, member)).toMatchObject({ source: { name: 'First' }, isSourceMuted: true });
  });

  it('withdraws a removed source’s news, except what others carry or members saved', async () => {
    const [first] = await threeSources();
    await first.poll([item('Saved'), item('Dropped')]);
    await room.moderator.put(`/feed/saves/${(await feed()).find((row) => row.headline === 'Saved').id}`);
    await room.moderator.delete(first.path).expect(204);
    await api.settle();
    expect(await feed()).toMatchObject([
      { headline: 'Saved' },
      { source: { name: 'Second' }, alsoInCount: 1 },
    ]);
  });
});

describe('tags and curation', () => {
  it('leaves out what is not business from a mixed source only', async () => {
    const source = await polled([item(WIND), item(RECIPE)], { isMixed: true });
    expect(await headlines()).toEqual([WIND]);
    await room.moderator.patch(source.path, { isMixed: false }).expect(200);
    await source.poll();
    expect(await headlines()).toEqual([WIND, RECIPE]);
  });

  it('leaves out what is not business although the source has a hint', async () => {
    const deal = 'Studio owner Lumen Pictures to buy Pantalla Sur for $300 million';
    const gossip = [
      'Actress stuns on the red carpet at premiere',
      'Season finale recap: who survived the wedding?',
    ];
    const hints = { industries: [], sectors: ['film-tv'], regions: [], topics: [] };
    await polled(
      [deal, ...gossip].map((title) => item(title)),
      { isMixed: true, hints },
    );
    expect(await headlines()).toEqual([deal]);
  });

  it('takes a sector and a country as hints, with their parents', async () => {
    const hints = { industries: [], sectors: ['fintech'], regions: [], countries: ['IN'], topics: [] };
    const source = await polled([item('Notice 14')], { hints });
    const whole = { ...hints, industries: ['financial-services'], regions: ['asia-pacific'] };
    expect((await source.health()).hints).toEqual(whole);
    expect(await feed('sector=fintech&country=IN')).toMatchObject([whole]);
    const refused = await room.moderator
      .patch(source.path, { hints: { ...hints, countries: ['XX'] } })
      .expect(400);
    expect(refused.body.message).toContain('"XX"');
  });

  it('applies new hints to all of a large source’s news, over several jobs', async () => {
    const source = await polled(
      [...Array(430).keys()].map((n) => item(`Notice ${n}`, { pubDate: hoursAgo(n * 24) })),
    );
    await room.moderator.patch(source.path, {
      hints: { industries: ['education'], regions: [], topics: [] },
    });
    await api.settle();
    expect(await readAll(room.moderator, '/feed?industry=education', 50)).toHaveLength(430);
  });

  it('applies a source’s new name and hints to its stored news', async () => {
    const source = await polled([item('Notice 14')]);
    const hints = { industries: ['education'], regions: [], topics: [] };
    await room.moderator.patch(source.path, { name: 'Campus', hints }).expect(200);
    await api.settle();
    expect(await feed('industry=education')).toMatchObject([{ source: { name: 'Campus' } }]);
  });

  it('keeps a moderator’s correction through edits and re-tagging', async () => {
    const source = await polled([item(WIND), item('Kenyan bank reports record profit')]);
    const [{ id }] = await feed();
    const tags = { industries: ['energy', 'transport'], regions: ['global'], topics: [] };
    await (await api.signUp()).put(`/news/${id}/tags`, tags).expect(403);
    await room.moderator.put(`/news/${id}/tags`, { ...tags, topics: ['gossip'] }).expect(400);
    await room.moderator.put(`/news/${randomUUID()}/tags`, tags).expect(404);
    const { body } = await room.moderator.put(`/news/${id}/tags`, tags).expect(200);
    expect(body.reasons.map(({ tag, basis }) => `${tag} ${basis}`)).toEqual([
      'energy text',
      'transport moderator',
      'wind text',
      'global moderator',
    ]);

    await source.poll([{ ...source.page.answer[0], description: 'Edited.' }]);
    await api.sql(`UPDATE news_reports SET headline = replace(headline, 'Kenyan', 'Brazilian')`);
    expect((await api.command('news', 'retag')).stdout).toBe('Tagged 2 stories again; 1 changed.');
    expect(await feed()).toMatchObject([tags, { regions: ['latin-america'] }]);
    expect(await headlines('region=europe')).toEqual([]);
  });
});

describe('commands', () => {
  function file(content) {
    const path = join(api.env.DATA_DIR, randomUUID());
    writeFileSync(path, content);
    return path;
  }

  it('previews every item and every failure, and stores nothing', async () => {
    const files = [
      file(rss([{ title: WIND, link: '/a' }, item(RECIPE)])),
      file('<html></html>'),
      'missing.xml',
    ];
    const { stdout, exitCode } = await api.command(
      'news',
      'preview',
      '--base-url',
      'https://wire.example',
      ...files,
    );
    expect(stdout.split('\n').map((line) => JSON.parse(line))).toMatchObject([
      { file: files[0], url: 'https://wire.example/a', publishedAt: null, regions: ['europe'], kept: true },
      { headline: RECIPE, kept: false },
      { file: files[1], error: 'This is a web page, not a feed' },
      { error: expect.stringContaining('no such file') },
    ]);
    expect([exitCode, await feed()]).toEqual([1, []]);
  });

  it('imports relative links only with an address to resolve them', async () => {
    const args = ['news', 'import', '--source', 'Archive', file(rss([{ title: WIND, link: '/a' }]))];
    expect((await api.command(...args)).stderr).toContain('need --base-url');
    await api.command(...args, '--base-url', 'https://wire.example/feed');
    expect(await feed()).toMatchObject([{ url: 'https://wire.example/a' }]);
  });

  it('imports files as a poll would, once, and goes on past a bad one', async () => {
    const path = file(rss([item(WIND), item(RECIPE)]));
    const first = await api.command('news', 'import', '--source', 'Archive', file('junk'), path);
    expect(first).toMatchObject({ exitCode: 1, stdout: expect.stringMatching(/2 read, 1 new.*1 left out/) });
    expect((await api.command('news', 'import', '--source', ' archive ', path)).stdout).toContain(
      '0 new, 0 merged',
    );
    expect(await feed()).toMatchObject([{ headline: WIND, source: { name: 'Archive' } }]);
  });
});

it('prunes after a year what is neither saved nor discussed, and it does not come back', async () => {
  const source = await polled(['Plain', 'Saved', 'Discussed'].map((title) => item(title)));
  const [plain, saved, discussed] = await feed();
  await room.moderator.put(`/feed/saves/${saved.id}`).expect(204);
  await api.service(NewsStories).markDiscussed(discussed.id);
  await room.travelFar(364 * DAY);
  await api.runJob('news.prune');
  expect(await feed()).toHaveLength(3);

  for (const days of [2, 40, 40]) {
    await room.travelFar(days * DAY);
    await api.runJob('news.prune');
    await source.poll();
    expect(await headlines()).toEqual(['Saved', 'Discussed']);
  }
  await room.moderator.get(`/news/${plain.id}`).expect(404);

  await room.travelFar(31 * DAY);
  await source.poll([]);
  await api.runJob('news.prune');
  expect(await api.sql('SELECT FROM news_reports WHERE story_id IS NULL')).toEqual([]);
});

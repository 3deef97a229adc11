import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { DAY, HOUR } from '../../src/common/clock';
import { FeedIndex } from '../../src/feed/feed-index';
import { ReportRecords } from '../../src/news/stories/report-records';
import { rss } from './feeds';
import { item, useNewsroom } from './newsroom';

const room = useNewsroom();
const { api, polled, feed, headlines, hoursAgo, story, notices } = room;

const ROUND = [
  'Quillory raises Series B to expand',
  'Savings app Quillory bags Rs 200 crore',
  'Bengaluru fintech Quillory secures Rs 200 crore in Series B round led by Arden',
];

/** Its first reading is over, so what it lists next is fresh. */
const wire = (name) => polled([], { name });

async function follower(name) {
  const member = await api.signUp();
  await member.post('/feed/follows', { name, alert: true }).expect(201);
  return member;
}

describe('reworded reports', () => {
  it('give the follower of an unlisted company one notice, and one row with the amount', async () => {
    const member = await follower('Quillory');
    for (const [position, title] of ROUND.entries()) {
      await (await wire(`Wire ${position}`)).poll([item(title)]);
      await api.settle();
    }

    const event = { type: 'funding', company: 'Quillory', amount: 2e9, currency: 'INR', round: 'series-b' };
    const rows = await feed('scope=following', member);
    expect(rows).toMatchObject([{ headline: ROUND[0], alsoInCount: 2, event }]);
    expect(await notices(member)).toMatchObject([
      { title: 'News about Quillory', path: `/news/${rows[0].id}` },
    ]);
    expect(await story(rows[0].id, member)).toMatchObject({
      event,
      companies: expect.arrayContaining([{ name: 'Quillory', mention: 'Quillory', key: 'quillory' }]),
      sectors: ['fintech'],
      countries: ['IN'],
      otherSources: [
        { source: { name: 'Wire 1' }, headline: ROUND[1] },
        { source: { name: 'Wire 2' }, headline: ROUND[2] },
      ],
    });
  });

  it('are found by what only a later one says, while the story keeps its date and is not new again', async () => {
    const member = await follower('Arden');
    const hints = { industries: [], regions: [], countries: ['SG'], topics: [] };
    await (await wire('First')).poll([item(ROUND[0], { pubDate: hoursAgo(9) })]);
    const { items, marker } = (await member.get('/feed').expect(200)).body;
    const [{ id, publishedAt }] = items;
    const queries = [
      'country=IN',
      'country=SG',
      'sector=fintech',
      'q=Bengaluru',
      'q=savers',
      'scope=following',
    ];
    for (const query of queries) expect(await feed(query, member), query).toEqual([]);

    const second = await polled([], { name: 'Second', hints });
    await second.poll([
      item(ROUND[2]),
      item('Quillory raises Series B', { description: 'It has many savers.' }),
    ]);
    for (const query of queries)
      expect(await feed(query, member), query).toMatchObject([{ id, publishedAt }]);
    expect((await member.get(`/feed/new?since=${marker}`).expect(200)).body.count).toBe(0);
    expect(await notices(member)).toHaveLength(1);
    expect((await story(id)).otherSources).toHaveLength(2);
  });

  it('stay apart when the company or the direction differs', async () => {
    await polled([
      item('Pfizer beats first-quarter profit estimates'),
      item('Gold rises as traders weigh Fed rate outlook'),
    ]);
    await polled([
      item('Merck beats first-quarter profit estimates'),
      item('Gold falls as traders weigh Fed rate outlook'),
    ]);
    expect(await feed()).toHaveLength(4);
  });

  it('are grouped by `news preview` as they are stored', async () => {
    const feeds = ROUND.map((title, position) => [
      item(title, { pubDate: hoursAgo(9 - position) }),
      item(`Brimwell raises $${position + 5} million`, { pubDate: hoursAgo(9 - position) }),
    ]);
    const files = feeds.map((items, position) => {
      const path = join(api.env.DATA_DIR, `feed-${position}.xml`);
      writeFileSync(path, rss(items));
      return path;
    });
    const lines = (await api.command('news', 'preview', ...files)).stdout
      .split('\n')
      .map((line) => JSON.parse(line));
    const previewed = [...new Set(lines.map((line) => line.story))].map((id) =>
      lines.filter((line) => line.story === id).map(({ url }) => url),
    );

    for (const items of feeds) await polled(items);
    const stories = await Promise.all((await feed()).map(({ id }) => story(id)));
    const stored = stories.map((one) => [one, ...one.otherSources].map(({ url }) => url));
    expect(stored.map((urls) => urls.length).sort()).toEqual([1, 1, 1, 3]);
    expect(previewed.sort()).toEqual(stored.sort());
  });

  it('do not join a story whose storing was rolled back', async () => {
    const failing = vi
      .spyOn(api.service(FeedIndex), 'put')
      .mockRejectedValueOnce(new Error('The disk is full'));
    expect(await (await room.addSource([item(ROUND[1])])).poll()).toMatchObject({ health: 'failing' });
    failing.mockRestore();
    await polled([item(ROUND[2])]);
    expect(await feed()).toMatchObject([{ headline: ROUND[2], alsoInCount: 0 }]);
  });

  it('are matched against a headline as it was edited', async () => {
    const first = item('Quillory raises $20 million for gold savings');
    const source = await polled([first]);
    await source.poll([{ ...first, title: first.title.replace('20', '35') }]);
    await polled([item('Savings app Quillory secures $35M')]);
    expect(await feed()).toMatchObject([{ alsoInCount: 1, event: { amount: 35e6 } }]);
  });
});

describe('alerts', () => {
  it('come neither for a first reading, nor for an old item, nor for an edit', async () => {
    const member = await follower('Quillory');
    const first = item(ROUND[1], { pubDate: hoursAgo(30) });
    const source = await polled([first]);
    await source.poll([
      { ...first, description: 'Edited.' },
      item('Quillory names a finance chief', { pubDate: hoursAgo(49) }),
    ]);
    await (await wire('Late')).poll([item(ROUND[2], { pubDate: hoursAgo(60) })]);
    expect(await feed('scope=following', member)).toMatchObject([{ alsoInCount: 1 }, { alsoInCount: 0 }]);
    expect(await notices(member)).toEqual([]);

    await source.poll([item('Quillory files for insolvency')]);
    expect(await notices(member)).toMatchObject([{ body: 'Quillory files for insolvency' }]);
  });
});

describe('an aggregator’s item', () => {
  const from = (publisher, title) =>
    item(`${title} - ${publisher}`, { extra: `<source url="https://paper.example/">${publisher}</source>` });

  it('belongs to its publisher, who is counted and muted apart from the others', async () => {
    await polled([from('Kenya Herald', ROUND[1]), from('Solar Times', ROUND[2])], { name: 'Digest' });
    await polled([from('Kenya Herald', ROUND[1]), from('Kenya Herald', 'Notice 14')], { name: 'Roundup' });
    const [row] = await feed('q=Quillory');
    expect(row).toMatchObject({ alsoInCount: 1, countries: ['IN'], sectors: ['fintech'] });
    const [notice] = await feed('q=notice');
    expect(notice).toMatchObject({ headline: 'Notice 14', source: { name: 'Kenya Herald' }, regions: [] });

    const member = await api.signUp();
    await member.put(`/feed/mutes/${notice.source.id}`).expect(204);
    expect(await feed('', member)).toMatchObject([{ headline: ROUND[2], source: { name: 'Solar Times' } }]);
    expect((await story(row.id, member)).otherSources).toEqual([]);
  });

  it('counts as the listed source of the same name', async () => {
    const ledger = await polled([item(ROUND[1])], { name: 'Harbour Ledger' });
    await polled([from('harbour ledger', ROUND[1])], { name: 'Digest' });
    expect(await feed()).toMatchObject([{ source: { id: ledger.id }, alsoInCount: 0 }]);
  });
});

describe('looking back', () => {
  it('ends after 48 hours, also for reports with close dates', async () => {
    const pubDate = hoursAgo(1);
    await polled([item(ROUND[1], { pubDate })]);
    await room.travelFar(2 * DAY + HOUR);
    await polled([item('Notice 14')]);
    await polled([item(ROUND[2], { pubDate })]);
    expect(await feed('q=Quillory')).toHaveLength(2);
  });

  it('reads no more stored reports as a headline is repeated daily and a guid is used again', async () => {
    const source = await wire('Daily');
    const related = vi.spyOn(api.service(ReportRecords), 'relatedTo');
    onTestFinished(() => related.mockRestore());
    for (const title of ['Copper falls', 'Hotel opens', 'Bank cuts', 'Airline grows', 'Wheat rises']) {
      api.travel(DAY);
      await source.poll([item(title, { guid: '1' }), item('Morning briefing on Nordic power markets')]);
    }
    expect(await headlines()).toHaveLength(10);
    expect(await related.mock.results.at(-1).value).toMatchObject([{ headline: 'Airline grows' }]);
  });
});

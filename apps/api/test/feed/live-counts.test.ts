import { FEED_COUNTS, FEED_WATCH } from '@investor-network/contract/feed-live';
import fc from 'fast-check';
import { beforeAll, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { DAY } from '../../src/common/clock';
import { Arrivals } from '../../src/feed/counts/arrivals';
import { RecentItems } from '../../src/feed/counts/recent-items';
import { FeedIndex } from '../../src/feed/feed-index';
import { eventually } from '../support/client';
import { page, read, source, useFeed, WIRE } from './items';

const { api, news, post, project, put } = useFeed();
let reader, author, since;

beforeAll(async () => {
  author = await api.signUp();
});
beforeEach(async () => {
  reader = await api.signUp();
  since = (await page(reader)).marker;
});

async function watch(lists) {
  const socket = await api.openSocket(reader);
  onTestFinished(() => socket.socket.close());
  const { data: first } = await socket.request(FEED_WATCH, { lists });
  const pushed = () => socket.frames.filter(({ event }) => event === FEED_COUNTS).map(({ data }) => data);
  const shows = (counts) => eventually(() => expect(pushed().at(-1) ?? first).toMatchObject(counts));
  return { socket, first, pushed, shows };
}

it('answers with the counts, and sends them again only when one changes', async () => {
  const view = (await reader.post('/feed/views', { name: 'Solar', filter: { sectors: ['solar'] } })).body;
  await put(news({ countries: ['DE'] }));
  const { first, pushed, shows } = await watch({ open: { country: 'DE', since } });
  expect(first).toEqual({ lists: { open: 1 }, views: { [view.id]: 0 } });

  await put(news(), post(reader, { countries: ['DE'] }));
  await api.service(RecentItems).current();
  await put(news({ sectors: ['solar'] }));
  await shows({ views: { [view.id]: 1 } });
  expect(pushed()).toEqual([{ lists: { open: 1 }, views: { [view.id]: 1 } }]);
});

it('counts again when the member sees a view, follows, mutes or changes the profile', async () => {
  const view = (await reader.post('/feed/views', { name: 'All', filter: {} })).body;
  await put(news({ nameKeys: ['kosha'] }), post(author));
  const { shows } = await watch({
    following: { scope: 'following', since },
    mine: { scope: 'for-you', since },
  });
  await shows({ lists: { following: 0, mine: 2 }, views: { [view.id]: 2 } });
  await reader.patch(`/feed/views/${view.id}`, { seenMarker: (await page(reader)).marker }).expect(200);
  await shows({ views: { [view.id]: 0 } });
  await reader.post('/feed/follows', { name: 'Kosha' }).expect(201);
  await shows({ lists: { following: 1 } });
  await reader.put(`/feed/mutes/${WIRE.id}`).expect(204);
  await shows({ lists: { following: 0, mine: 1 } });
  await reader.patch('/me', { industries: ['education'] }).expect(200);
  await shows({ lists: { mine: 0 } });
});

it('counts again after a block in either direction, and after it is lifted', async () => {
  const other = await api.signUp();
  await put(post(author), post(other));
  const { shows } = await watch({ open: { since } });
  await reader.put(`/blocks/${author.id}`).expect(204);
  await shows({ lists: { open: 1 } });
  await other.put(`/blocks/${reader.id}`).expect(204);
  await shows({ lists: { open: 0 } });
  await reader.delete(`/blocks/${author.id}`).expect(204);
  await shows({ lists: { open: 1 } });
});

it('counts again when a change could not be delivered', async () => {
  const { shows } = await watch({ open: { since } });
  const audienceOf = vi.spyOn(api.service(Arrivals), 'audienceOf');
  onTestFinished(() => audienceOf.mockRestore());
  audienceOf.mockRejectedValueOnce(new Error('The database is away'));
  await put(news());
  await shows({ lists: { open: 1 } });
  expect(audienceOf).toHaveBeenCalledOnce();
});

it('goes on counting when the recent items are loaded afresh', async () => {
  const { shows } = await watch({ open: { since } });
  api.travel(2 * DAY);
  await put(news());
  await shows({ lists: { open: 1 } });
  await put(news());
  await shows({ lists: { open: 2 } });
});

it('answers a burst of requests with the counts of the last', async () => {
  const { socket } = await watch({});
  await put(news());
  const replies = await Promise.all(
    [...'abcdef'].map((name) => socket.request(FEED_WATCH, { lists: { [name]: { since } } })),
  );
  expect(replies.map(({ error }) => error)).toEqual(Array(6).fill(undefined));
  expect(replies.at(-1).data.lists).toEqual({ f: 1 });
  await put(news());
  await eventually(() => expect(socket.frames.at(-1)?.data.lists).toEqual({ f: 2 }));
});

it('refuses an unknown sector by name', async () => {
  const { socket } = await watch({});
  const { error } = await socket.request(FEED_WATCH, { lists: { open: { sector: 'alchemy', since } } });
  expect(error.message).toContain('Unknown sector "alchemy"');
});

it('stays equal to a fresh count through arrivals, edits, endings and removals', async () => {
  const [blocker, suspended, blocked] = [await api.signUp(), await api.signUp(), await api.signUpModerator()];
  await reader.put(`/blocks/${blocked.id}`).expect(204);
  await blocker.put(`/blocks/${reader.id}`).expect(204);
  await api.sql('UPDATE members SET suspended_at = now() WHERE id = $1', [suspended.id]);
  const muted = source('Dock Daily');
  await api.sql(`INSERT INTO feed_mutes VALUES ($1, $2, '')`, [reader.id, muted.id]);
  const makers = [
    ...[[WIRE], [muted], [muted, WIRE]].map((sources) => (given) => news({ ...given, sources })),
    ...[author, reader, blocker, suspended, blocked].map((member) => (given) => post(member, given)),
    (given) => project(author, given),
  ];
  const lists = {
    all: { since },
    mixed: { region: 'africa', country: 'IN', since },
    phrase: { q: '"grid loan"', since },
    excluding: { q: '-wheat gri', since },
  };
  const { shows } = await watch(lists);
  const content = fc.record({
    text: fc.shuffledSubarray(['grid', 'loan', 'wheat']).map((words) => words.join(' ')),
    countries: fc.subarray(['IN', 'JP', 'KE']),
  });
  const step = fc.record({
    content,
    choice: fc.nat(),
    action: fc.constantFrom('add', 'add', 'add', 'edit', 'end', 'remove'),
  });

  const items = [];
  for (const steps of fc.sample(fc.array(step, { minLength: 40, maxLength: 50 }), { seed: 5, numRuns: 5 })) {
    for (const { content: given, choice, action } of steps) {
      const index = choice % items.length;
      if (action === 'add' || items.length === 0)
        items.push(...(await put(makers[choice % makers.length](given))));
      else if (action === 'remove')
        await api.service(FeedIndex).remove(items[index].kind, [items.splice(index, 1)[0].id]);
      else await put({ ...items[index], ...given, ...(action === 'end' && { expiresAt: new Date(0) }) });
    }
    const counted = {};
    for (const [name, query] of Object.entries(lists))
      counted[name] = (await read(reader, '/feed/new', query)).count;
    await shows({ lists: counted });
  }
  for (const query of Object.values(lists))
    expect((await read(reader, '/feed/new', query)).count).toBeGreaterThan(0);
});

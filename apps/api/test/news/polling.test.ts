import { newsSourceSchema } from '@investor-network/contract/news';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { HOUR, MINUTE } from '../../src/common/clock';
import { eventually } from '../support/client';
import { runCommand } from '../support/processes';
import { rss } from './feeds';
import { useNewsroom } from './newsroom';
import { LOOPBACK_ONLY } from './source-server';

const room = useNewsroom({ NEWS_POLLING: 'on', NEWS_TIMEOUT_SECONDS: '3' });
const { api, addSource, headlines } = room;

const story = (title) => ({ title, link: `https://wire.example/${title}` });
const reply =
  (status, headers = {}, body = '') =>
  (response) =>
    response.writeHead(status, headers).end(body);

async function pollAfter(wait) {
  api.travel(wait);
  await api.runJob('news.poll');
}

describe('the schedule', () => {
  it('polls a new source at once, then every 15 minutes, and not while it is paused', async () => {
    const source = await addSource([story('One')]);
    await pollAfter(0);
    expect(newsSourceSchema.parse(await source.health())).toMatchObject({
      health: 'healthy',
      itemsLastWeek: 1,
    });
    await pollAfter(10 * MINUTE);
    expect(source.page.requests).toHaveLength(1);
    await pollAfter(6 * MINUTE);
    await room.moderator.patch(source.path, { isPaused: true }).expect(200);
    await pollAfter(HOUR);
    expect(source.page.requests).toHaveLength(2);
    expect(await source.health()).toMatchObject({ health: 'paused', nextPollAt: null });
    expect(await headlines()).toEqual(['One']);
  });

  it('polls four sources at a time, and never one that is being polled', async () => {
    const held = [];
    const sources = await Promise.all([...Array(6)].map(() => addSource((response) => held.push(response))));
    const run = pollAfter(0);
    await eventually(() => expect(held).toHaveLength(4));
    await room.moderator
      .post(`${sources.find(({ page }) => page.requests.length > 0).path}/poll`)
      .expect(409);
    expect(held).toHaveLength(4);
    for (const { page } of sources) page.answer = [];
    for (const response of held) response.end(rss([]));
    await run;
    expect(sources.map(({ page }) => page.requests.length)).toEqual([1, 1, 1, 1, 1, 1]);
  });

  it('takes over a source whose poll was cut off by a crash', async () => {
    const source = await addSource([story('One')]);
    await api.sql('UPDATE news_sources SET claimed_until = $1', [new Date(api.now().getTime() + 5 * MINUTE)]);
    await pollAfter(0);
    expect(source.page.requests).toHaveLength(0);
    await pollAfter(6 * MINUTE);
    expect(await headlines()).toEqual(['One']);
  });
});

describe('conditional requests', () => {
  it('saves validators that change while the body does not', async () => {
    const modified = room.hoursAgo(1);
    const source = await room.polled(
      reply(200, { ETag: '"1"', 'Last-Modified': modified }, rss([story('One')])),
    );
    await source.poll(reply(304, { ETag: '"2"' }));
    await source.poll(reply(200, { ETag: '"3"' }, rss([story('One')])));
    await source.poll();
    const sent = source.page.requests.map((headers) => [
      headers['if-none-match'],
      headers['if-modified-since'],
    ]);
    expect(sent).toEqual([
      [undefined, undefined],
      ['"1"', modified],
      ['"2"', modified],
      ['"3"', undefined],
    ]);
    expect(await headlines()).toEqual(['One']);
  });

  it('gets past a server that is stuck on 304', async () => {
    const source = await room.polled(reply(200, { ETag: '"1"' }, rss([])));
    source.page.answer = (response, { headers }) =>
      headers['if-none-match'] ? reply(304)(response) : response.end(rss([story('Hidden')]));
    await pollAfter(2 * HOUR);
    expect(await headlines()).toEqual([]);
    await pollAfter(2 * HOUR);
    expect(await headlines()).toEqual(['Hidden']);
  });
});

describe('a busy server', () => {
  it.each([
    [429, () => '7200'],
    [503, () => room.hoursAgo(-2)],
  ])('is left alone for as long as its %i asks, and recovers unaided', async (status, retryAfter) => {
    const source = await room.polled(reply(status, { 'Retry-After': retryAfter() }));
    expect(await source.health()).toMatchObject({
      health: 'failing',
      lastError: expect.stringContaining(String(status)),
    });
    source.page.answer = [story('Back')];
    await pollAfter(110 * MINUTE);
    expect(source.page.requests).toHaveLength(1);
    await pollAfter(11 * MINUTE);
    expect(await source.health()).toMatchObject({ health: 'healthy', lastError: null, failuresInARow: 0 });
  });

  it('is asked less and less often', async () => {
    const source = await addSource(reply(503));
    const waits = [];
    for (let count = 0; count < 8; count++) {
      const { nextPollAt, lastPolledAt } = await source.poll();
      waits.push(Math.round((Date.parse(nextPollAt) - Date.parse(lastPolledAt)) / MINUTE));
    }
    expect(waits).toEqual([5, 10, 20, 40, 80, 160, 320, 360]);
  });
});

describe('redirects', () => {
  it.each([
    [301, 308, 2],
    [301, 302, 1],
    [307, 301, 0],
  ])('after a %i and a %i remembers address %i', async (first, second, remembered) => {
    const end = room.publishers.serve([story('Moved')]);
    const middle = room.publishers.serve(reply(second, { Location: new URL(end.url).pathname }));
    const source = await room.polled(reply(first, { Location: middle.url }));
    expect((await source.health()).url).toBe([source.page, middle, end][remembered].url);
    expect(await headlines()).toEqual(['Moved']);
  });

  it('does not remember a move to a web page, or to another source', async () => {
    const other = await addSource([], { name: 'Other' });
    for (const [{ url }, cause] of [
      [room.publishers.serve('<html>'), 'web page'],
      [other.page, '"Other"'],
    ]) {
      const source = await room.polled(reply(301, { Location: url }));
      expect(await source.health()).toMatchObject({
        url: source.page.url,
        lastError: expect.stringContaining(cause),
      });
    }
  });
});

it('shows each faulty source’s cause while the others go on', async () => {
  const huge = Buffer.alloc(11 * 2 ** 20, ' ');
  const faults = [
    ['web page', '<!doctype html><title>Sign in</title>'],
    ['larger than 10 MB', huge],
    ['larger than 10 MB', reply(200, { 'Content-Encoding': 'gzip' }, gzipSync(huge))],
    ['within 3 s', () => undefined],
    ['within 3 s', (response) => response.write('<rss>')],
    ['404 Not Found', reply(404)],
    ['connection failed', (response) => response.destroy()],
    ['more than 5 times', (response, request) => reply(302, { Location: request.url })(response)],
    ['not a web address', reply(302, { Location: 'gopher://wire.invalid/' })],
  ];
  const sources = [];
  for (const [, answer] of faults) sources.push(await addSource(answer));
  const latin1 = Buffer.from(rss([story('Café')]), 'latin1');
  await addSource(reply(200, { 'Content-Type': 'text/html; charset=ISO-8859-1' }, latin1));
  await pollAfter(0);
  for (const [index, [cause]] of faults.entries())
    expect((await sources[index].health()).lastError).toContain(cause);
  expect(await headlines()).toEqual(['Café']);
  expect((await room.moderator.get('/news-sources?show=failing')).body.items).toHaveLength(faults.length);
});

it('previews an address without a database, and refuses a private one unless it is listed', async () => {
  const page = room.publishers.serve([story('One')]);
  const refused = await runCommand(['news', 'preview', page.url]);
  expect(JSON.parse(refused.stdout).error).toContain('ALLOWED_PRIVATE_ADDRESSES');
  expect(page.requests).toEqual([]);
  const allowed = await runCommand(['news', 'preview', page.url], LOOPBACK_ONLY);
  expect(JSON.parse(allowed.stdout)).toMatchObject({ file: page.url, headline: 'One' });
});

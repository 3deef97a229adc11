import { FEED_COUNTS, FEED_WATCH } from '@investor-network/contract/feed-live';
import { expect, it, onTestFinished } from 'vitest';
import { Database } from '../../src/database/database';
import { eventually, openSocketAt } from '../support/client';
import { startProcess } from '../support/processes';
import { idsOf, page, read, shown, useFeed } from './items';

const { api, news, put } = useFeed();

it('counts as new an item whose transaction began first and committed last', async () => {
  const reader = await api.signUp();
  const [slow, quick] = [news(), news()];
  let commit, committed;
  await new Promise((written) => {
    committed = api.service(Database).transaction(async () => {
      written(await put(slow));
      await new Promise((resolve) => (commit = resolve));
    });
  });
  await put(quick);
  const { items, marker } = await page(reader);
  expect(idsOf(items)).toEqual([quick.id]);
  expect(await shown(reader, { since: marker })).toEqual([]);

  commit();
  await committed;
  expect(await shown(reader, { since: marker })).toEqual([slow.id]);
});

it('loses and repeats nothing for a reader who follows the marker while writers race', async () => {
  const reader = await api.signUp();
  let { marker } = await page(reader);
  let isWriting = true;
  const writers = Array.from({ length: 6 }, async () => {
    for (let count = 0; count < 25; count++) await put(news());
  });
  const written = Promise.all(writers).finally(() => (isWriting = false));
  let counted = 0;
  for (let isLast = false; !isLast;) {
    isLast = !isWriting;
    const arrived = await read(reader, '/feed/new', { since: marker });
    counted += arrived.count;
    marker = arrived.marker;
  }
  await written;
  expect(counted).toBe(150);
});

it('takes batches that overlap at the same time', async () => {
  const stories = Array.from({ length: 40 }, () => news());
  await Promise.all([put(...stories), put(...stories.toReversed()), put(...stories)]);
  expect(await shown(await api.signUp(), { industry: 'energy', limit: 50 })).toEqual(
    idsOf(stories).reverse(),
  );
});

it('counts an arrival for a socket on another instance', async () => {
  const other = await startProcess(api.env);
  onTestFinished(() => other.stop());
  const reader = await api.signUp();
  const socket = await openSocketAt(other.url, reader.accessToken);
  await socket.request(FEED_WATCH, { lists: { all: { since: 0 } } });
  await put(news());
  expect((await socket.next(FEED_COUNTS)).data.lists).toEqual({ all: 1 });
});

it('merges new terms into the index by itself, so that searches stay quick', async () => {
  await api.sql('CREATE EXTENSION pgstattuple');
  const pending = async () => (await api.sql(`SELECT * FROM pgstatginindex('feed_index_by_term')`))[0];
  await put(news(), news());
  await eventually(async () => expect(await pending()).toMatchObject({ pending_pages: 0 }));
});

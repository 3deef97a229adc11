import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { DAY } from '../../src/common/clock';
import { FeedIndex } from '../../src/feed/feed-index';
import { AccountData } from '../../src/members/account-data';
import { everyPage, idsOf, page, read, shown, source, useFeed, WIRE } from './items';

const { api, news, post, project, put } = useFeed();
const newestFirst = (items) => idsOf(items).reverse();
let reader, author;

beforeAll(async () => {
  author = await api.signUp({ displayName: 'Ines Author', role: 'analyst' });
});
beforeEach(async () => {
  reader = await api.signUp();
});

describe('members', () => {
  it('shows a new name at once', async () => {
    await put(post(reader), project(reader));
    await reader.patch('/me', { displayName: 'Newly Named' }).expect(200);
    const named = { displayName: 'Newly Named' };
    expect((await page(author)).items).toMatchObject([{ owner: named }, { author: named }]);
  });

  it('hides both sides of a block from each other, and lets neither save or like', async () => {
    const [mine, theirs] = await put(post(reader), post(author));
    await reader.put(`/blocks/${author.id}`).expect(204);
    expect([await shown(reader), await shown(author)]).toEqual([[mine.id], [theirs.id]]);
    await author.put(`/feed/saves/${mine.id}`).expect(404);
    await author.put(`/feed/likes/${mine.id}`).expect(404);
    await reader.delete(`/blocks/${author.id}`).expect(204);
    expect(await shown(reader)).toEqual([theirs.id, mine.id]);
  });

  it.each(['suspended_at', 'deletion_requested_at'])(
    'hides the items of a member with %s',
    async (column) => {
      const items = await put(post(reader), project(reader));
      await api.sql(`UPDATE members SET ${column} = now() WHERE id = $1`, [reader.id]);
      expect(await shown(author)).toEqual([]);
      await api.sql(`UPDATE members SET ${column} = NULL WHERE id = $1`, [reader.id]);
      expect(await shown(author)).toEqual(newestFirst(items));
    },
  );

  it('gives a member their data, and keeps only their posts, unnamed, once they are deleted', async () => {
    const [theirs, mine, , story] = await put(post(author), post(reader), project(reader), news());
    await reader.put(`/feed/likes/${theirs.id}`).expect(200);
    await reader.put(`/feed/saves/${story.id}`).expect(204);
    await reader.put(`/feed/mutes/${WIRE.id}`).expect(204);
    await reader.post('/feed/views', { name: 'Mine', filter: {} }).expect(201);
    await reader.post('/feed/follows', { name: 'Kosha' }).expect(201);
    const data = {};
    for (const part of api.service(AccountData).parts) data[part.name] = await part.download(reader.id);
    expect(data).toMatchObject({
      likes: [{ postId: theirs.id }],
      saves: [{ id: story.id, url: story.cards[0].url }],
      mutedSources: [WIRE],
      views: [{ name: 'Mine' }],
      follows: [{ name: 'Kosha' }],
    });

    await api.sql('DELETE FROM members WHERE id = $1', [reader.id]);
    expect((await page(author, { kind: 'post,project' })).items).toMatchObject([
      { id: mine.id, author: null },
      { id: theirs.id, likeCount: 0 },
    ]);
    expect(await api.sql('SELECT FROM feed_follows WHERE member_id = $1', [reader.id])).toEqual([]);
  });
});

describe('saves, likes and mutes', () => {
  it('lists what a member saved, of any kind, the last saved first and under the filter', async () => {
    const items = await put(news(), post(author, { text: 'Ports merge' }), project(author));
    for (const id of [...newestFirst(items), items[2].id]) {
      api.travel(5);
      await reader.put(`/feed/saves/${id}`).expect(204);
    }
    await author.put(`/feed/saves/${items[2].id}`).expect(204);
    expect(idsOf(await everyPage(reader, { scope: 'saved', limit: 1 }))).toEqual(idsOf(items));
    expect(await shown(reader, { scope: 'saved', q: 'ports' })).toEqual([items[1].id]);

    await reader.delete(`/feed/saves/${items[0].id}`).expect(204);
    expect((await page(reader)).items.map(({ saved }) => saved)).toEqual([true, true, false]);
    expect(await api.service(FeedIndex).saveCounts(idsOf(items))).toEqual(
      new Map([
        [items[1].id, 1],
        [items[2].id, 2],
      ]),
    );
    await reader.put(`/feed/saves/${randomUUID()}`).expect(404);
  });

  it('keeps a muted source’s story and an ended project in Saved, marked as such', async () => {
    const endedCard = { title: 'Heat storage', logoUrl: null, closeReason: 'funded' };
    const [story, listed] = await put(news(), project(author, { endedCard }));
    await reader.put(`/feed/saves/${story.id}`).expect(204);
    await reader.put(`/feed/mutes/${WIRE.id}`).expect(204);
    api.travel(30 * DAY);
    await reader.put(`/feed/saves/${listed.id}`).expect(204);

    const [ended, muted] = (await page(reader, { scope: 'saved' })).items;
    expect(muted).toMatchObject({ id: story.id, source: WIRE, isSourceMuted: true });
    expect(ended).toMatchObject({
      ...endedCard,
      ended: true,
      owner: { id: author.id },
      industries: [],
      regions: [],
    });
    expect(ended).not.toHaveProperty('amountSought');
    expect((await read(reader, '/feed/counts', { scope: 'saved' })).total).toBe(2);
    expect(await shown(reader)).toEqual([]);
    await put({ ...listed, text: 'Plans for the next listing' });
    expect(await shown(reader, { scope: 'saved', q: 'plans' })).toEqual([]);
  });

  it('counts a like once for each member, and only on posts', async () => {
    const [said, story] = await put(post(author), news());
    const path = `/feed/likes/${said.id}`;
    await Promise.all([reader, reader, reader, author].map((member) => member.put(path).expect(200)));
    await author.delete(path).expect(200, { liked: false, likeCount: 1 });
    await author.delete(path).expect(200, { liked: false, likeCount: 1 });
    await put({ ...said, text: 'Edited' });
    expect(await read(reader, `/feed/items/${said.id}`)).toMatchObject({ liked: true, likeCount: 1 });
    await reader.put(`/feed/likes/${story.id}`).expect(404);
  });

  it('hides a muted source, shows a shared story from another, and undoes it', async () => {
    const daily = source('Dock Daily');
    const [alone, shared] = await put(news(), news({ sources: [WIRE, daily] }));
    await reader.put(`/feed/mutes/${WIRE.id}`).expect(204);
    expect((await page(reader)).items).toMatchObject([
      { id: shared.id, source: daily, url: shared.cards[1].url },
    ]);
    await reader.put(`/feed/mutes/${daily.id}`).expect(204);
    expect(await shown(reader)).toEqual([]);
    expect(await shown(author)).toHaveLength(2);
    expect(await read(reader, '/feed/mutes')).toEqual({ items: [daily, WIRE] });
    await reader.get(`/feed/items/${alone.id}`).expect(200);

    await reader.delete(`/feed/mutes/${WIRE.id}`).expect(204);
    expect(await shown(reader)).toEqual([shared.id, alone.id]);
    await reader.put(`/feed/mutes/${author.id}`).expect(404);
  });
});

import { randomUUID } from 'node:crypto';
import { feedPageSchema } from '@investor-network/contract/feed';
import { beforeEach, expect } from 'vitest';
import { DAY } from '../../src/common/clock';
import { FeedIndex } from '../../src/feed/feed-index';
import { itemsOfPages } from '../support/pages';
import { useTestApi } from '../support/test-api';

export const source = (name: string) => ({ id: randomUUID(), name });
export const WIRE = source('Harbour Wire');
export const idsOf = (items) => items.map(({ id }) => id);

/** An API whose feed is empty at the start of each test, and makers of items that are dated a moment apart. */
export function useFeed(settings?) {
  const api = useTestApi(settings);
  beforeEach(() => api.sql('DELETE FROM feed_items'));

  function item(kind, { text = 'Grid batteries get cheaper', ...given }) {
    api.travel(5);
    const tags = { industries: ['energy'], regions: ['europe'], topics: ['funding'] };
    return { id: randomUUID(), kind, publishedAt: api.now(), text, ...tags, ...given };
  }

  return {
    api,

    news({ sources = [WIRE], ...given } = {}) {
      const story = item('news', given);
      const cards = sources.map((carrier) => ({
        source: carrier,
        headline: story.text,
        summary: '',
        url: `https://news.example/${carrier.id}`,
        imageUrl: null,
        isSample: false,
      }));
      return { ...story, cards };
    },

    post(author, given = {}) {
      const post = item('post', given);
      const card = { body: post.text, isExcerpt: false, images: [], quotedNews: null, project: null };
      return { ...post, authorId: author.id, card };
    },

    project(owner, given = {}) {
      const project = item('project', given);
      const terms = { stage: 'mvp', needs: ['investor'], amountSought: 750_000, currency: 'EUR' };
      const expiresAt = new Date(api.now().getTime() + 30 * DAY);
      return {
        expiresAt,
        ...project,
        ownerId: owner.id,
        card: { title: project.text, summary: '', ...terms },
      };
    },

    async put(...items) {
      await api.service(FeedIndex).put(items);
      return items;
    },
  };
}

export const read = async (member, path: string, query = {}) =>
  (await member.get(path).query(query).expect(200)).body;

/** One page, which must hold exactly what the contract says. */
export async function page(member, query = {}) {
  const body = await read(member, '/feed', query);
  expect(feedPageSchema.parse(body)).toEqual(body);
  return body;
}

export const shown = async (member, query = {}) => idsOf((await page(member, query)).items);

export const everyPage = (member, query = {}, betweenPages = async () => {}) =>
  itemsOfPages(async (cursor = '') => {
    const next = await page(member, { ...query, cursor });
    expect(next.items.length === Number(query.limit ?? 20) || next.nextCursor === null).toBe(true);
    await betweenPages();
    return next;
  });

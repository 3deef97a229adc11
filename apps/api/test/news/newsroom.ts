import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll } from 'vitest';
import { StoryStore } from '../../src/news/stories/story-store';
import { useTestApi } from '../support/test-api';
import { LOOPBACK_ONLY, startSourceServer } from './source-server';

export const item = (title, fields = {}) => ({
  title,
  link: `https://wire.example/${randomUUID()}`,
  ...fields,
});

/** An API with a moderator and publishers on loopback. Each test starts without sources or news. */
export function useNewsroom(settings = {}) {
  const api = useTestApi({ ...LOOPBACK_ONLY, ...settings });
  const room = {
    api,
    moderator: undefined,
    publishers: undefined,

    async addSource(answer, form = {}) {
      const page = room.publishers.serve(answer);
      const { body } = await room.moderator
        .post('/news-sources', { name: 'Wire', url: page.url, isMixed: false, ...form })
        .expect(201);
      const path = `/news-sources/${body.id}`;
      return {
        id: body.id,
        path,
        page,
        health: async () => (await room.moderator.get(path).expect(200)).body,
        async poll(nextAnswer = page.answer) {
          page.answer = nextAnswer;
          return (await room.moderator.post(`${path}/poll`).expect(200)).body;
        },
      };
    },

    async polled(answer, form?) {
      const source = await room.addSource(answer, form);
      await source.poll();
      return source;
    },

    feed: async (query = '', member = room.moderator) =>
      (await member.get(`/feed?limit=50&${query}`).expect(200)).body.items,
    headlines: async (query?) => (await room.feed(query)).map((item) => item.headline),
    story: async (id, member = room.moderator) => (await member.get(`/news/${id}`).expect(200)).body,
    async notices(member) {
      await api.settle();
      return (await member.get('/notices').expect(200)).body.items;
    },
    hoursAgo: (hours) => new Date(api.now().getTime() - hours * 3_600_000).toUTCString(),

    /** A sign-in does not outlast a long journey. */
    async travelFar(milliseconds) {
      api.travel(milliseconds);
      room.moderator = await api.signUpModerator();
    },
  };
  beforeAll(async () => {
    room.publishers = await startSourceServer();
    room.moderator = await api.signUpModerator();
  });
  afterEach(async () => {
    await api.settle();
    await api.service(StoryStore).delete((await api.sql('SELECT id FROM news_stories')).map(({ id }) => id));
    await api.sql('UPDATE news_sources SET is_removed = true');
  });
  afterAll(() => room.publishers.stop());
  return room;
}

import { expect, it } from 'vitest';
import { useNewsroom } from '../news/newsroom';
import { bodyOf, deleteAccount, idsAt, listFree } from '../projects/founders';
import { idsOf, page, read, shown } from './items';

const room = useNewsroom();
const { api } = room;
const SOLAR = {
  title: 'Norvik raises €40 million for solar farms in Germany',
  link: 'https://wire.example/norvik',
};
const write = (member, body: string) => bodyOf(member.post('/posts', { body, industry: 'energy' }), 201);

it('builds a lost index again, with progress, and keeps saves, likes, views, corrections and markers', async () => {
  const [reader, author] = [await api.signUp(), await api.signUp()];
  await room.polled([SOLAR]);
  const [story] = await room.feed('sector=solar&country=DE');
  const corrected = { industries: ['energy', 'climate'], regions: ['europe'], topics: ['ideas'] };
  await room.moderator.put(`/news/${story.id}/tags`, corrected).expect(200);
  await reader
    .post('/feed/views', { name: 'Energy', filter: { industries: ['energy'] }, alert: true })
    .expect(201);
  await reader.post('/feed/follows', { name: 'Norvik', alert: true }).expect(201);
  const [said, listed] = [await write(author, 'Norvik raises again'), await listFree(author)];
  await author.post(`/posts/${said.id}/comments`, { body: 'And again' }).expect(201);
  await reader.put(`/feed/likes/${said.id}`).expect(200);
  for (const { id } of [story, listed]) await reader.put(`/feed/saves/${id}`).expect(204);

  const seen = async () => {
    await api.settle();
    const paths = [
      '/feed',
      '/feed?scope=saved',
      '/feed?scope=following',
      '/feed/views',
      '/feed/counts',
      '/notices',
    ];
    return Promise.all(paths.map((path) => read(reader, path)));
  };
  const before = await seen();
  expect(before.map(({ items, total }) => total ?? items.length)).toEqual([3, 2, 2, 1, 3, 1]);
  expect(before[0].items.at(-1)).toMatchObject({ ...corrected, sectors: ['solar'], countries: ['DE'] });

  await api.sql('DELETE FROM feed_index');
  await api.sql('DELETE FROM feed_companies');
  expect(await shown(reader)).toEqual([]);
  expect(await api.command('feed', 'reindex')).toMatchObject({
    exitCode: 0,
    stdout: '33%: 1 of 3 items\n66%: 2 of 3 items\n100%: 3 of 3 items\nIndexed 3 items again.',
  });
  expect(await seen()).toEqual(before);
  expect((await read(reader, '/feed/companies', { q: 'nor' })).items).toMatchObject([{ name: 'Norvik' }]);

  await api.sql('DELETE FROM feed_names');
  expect(await shown(reader, { scope: 'following' })).toEqual([]);
  await api.command('feed', 'reindex');
  expect(await seen()).toEqual(before);
});

it('finds a member’s items by their present name, and by none once the account is deleted', async () => {
  const [reader, author] = [await api.signUp(), await api.signUp({ displayName: 'Bruno Keller' })];
  const [said, listed] = [await write(author, 'Tides are underrated'), await listFree(author)];
  await author.patch('/me', { displayName: 'Bruno Ostrowski' }).expect(200);
  await api.settle();
  expect(await shown(reader, { q: 'Keller' })).toEqual([]);
  expect(await shown(reader, { q: 'Ostrowski' })).toEqual(idsOf([listed, said]));
  expect(await idsAt(reader, '/projects?q=Ostrowski')).toEqual([listed.id]);

  await deleteAccount(api, author);
  await api.settle();
  expect(await shown(reader, { q: 'Ostrowski' })).toEqual([]);
  expect((await page(reader, { q: 'underrated' })).items).toMatchObject([{ id: said.id, author: null }]);
});

it('alerts on a story from a poll, and not on one from a source’s first reading', async () => {
  const reader = await api.signUp();
  await reader.post('/feed/follows', { name: 'Norvik', alert: true }).expect(201);
  const source = await room.polled([SOLAR]);
  const later = { title: 'Norvik files for insolvency', link: 'https://wire.example/insolvency' };
  await source.poll([later, SOLAR]);
  await api.settle();
  expect((await read(reader, '/notices')).items).toMatchObject([
    { title: 'News about Norvik', body: later.title },
  ]);
});

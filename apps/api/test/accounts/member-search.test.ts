import fc from 'fast-check';
import { expect, it } from 'vitest';
import { useTestApi } from '../support/test-api';

const api = useTestApi();

const search = async (member, query) => (await member.get('/members').query(query).expect(200)).body;
const namesFor = async (member, q) => (await search(member, { q })).items.map((found) => found.displayName);

it('finds a member by the beginning of any part of the name, without regard to case or accents', async () => {
  const viewer = await api.signUp();
  const names = ['José-María O’Neill', 'J.Smithson', 'Søren 王小明', 'Ольга Ким'];
  for (const displayName of names) await api.signUp({ displayName });

  for (const q of ['jose', 'MARÍ', 'neill jos', "o'nei"])
    expect(await namesFor(viewer, q)).toEqual([names[0]]);
  expect(await namesFor(viewer, 'smith')).toEqual([names[1]]);
  for (const q of ['søren', '王']) expect(await namesFor(viewer, q)).toEqual([names[2]]);
  expect(await namesFor(viewer, 'Оль')).toEqual([names[3]]);
  for (const q of ['eill', 'jose smith', '%']) expect(await namesFor(viewer, q)).toEqual([]);
});

it('takes plain letters for special ones, and the operators of the feed’s search', async () => {
  const viewer = await api.signUp();
  for (const displayName of ['Łukasz Weiß', 'Łukasz Ørsted', 'An Weiss']) await api.signUp({ displayName });
  expect(await namesFor(viewer, 'lukasz -weiss')).toEqual(['Łukasz Ørsted']);
  expect(await namesFor(viewer, '"an weiß" OR orst')).toEqual(['An Weiss', 'Łukasz Ørsted']);
});

it('takes IT and WHO in capitals for whole names', async () => {
  const viewer = await api.signUp();
  for (const displayName of ['Kosha IT', 'Italo Rossi', 'WHO Foundation', 'Women Who Invest'])
    await api.signUp({ displayName });
  expect(await namesFor(viewer, 'IT')).toEqual(['Kosha IT']);
  expect(await namesFor(viewer, 'WHO')).toEqual(['WHO Foundation']);
  expect(await namesFor(viewer, 'It')).toEqual(['Italo Rossi', 'Kosha IT']);
});

it('pages through everyone who can be written to, and nobody else', async () => {
  const [viewer, blocked, blocker, suspended, leaving, sample, ...others] = await Promise.all(
    Array.from({ length: 9 }, () => api.signUp({ displayName: 'Quentin Vale' })),
  );
  await viewer.put(`/blocks/${blocked.id}`).expect(204);
  await blocker.put(`/blocks/${viewer.id}`).expect(204);
  await api.sql('UPDATE members SET suspended_at = now() WHERE id = $1', [suspended.id]);
  await api.sql('UPDATE members SET deletion_requested_at = now() WHERE id = $1', [leaving.id]);
  await api.sql('UPDATE members SET is_sample = true WHERE id = $1', [sample.id]);

  // A short search tries the newest members first.
  for (const q of ['quen', 'qu']) {
    const first = await search(viewer, { q, limit: 2 });
    const second = await search(viewer, { q, limit: 2, cursor: first.nextCursor });
    expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(
      others.map(({ id }) => id).sort(),
    );
    expect(second.nextCursor).toBeNull();
    expect(first.items[0]).not.toHaveProperty('email');
  }
});

it('needs a search, and takes any text as text', async () => {
  const viewer = await api.signUp();
  await viewer.get('/members').expect(400);
  const awkward = fc.string({ unit: fc.constantFrom(..."a1é'\\:*&|!()<>-\u0301\u0e31½ "), maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(awkward, async (text) => {
      expect(await namesFor(viewer, `zzz${text}`)).toEqual([]);
    }),
    { seed: 1, numRuns: 40 },
  );
});

import { expect, it } from 'vitest';
import { SampleMembers } from '../../src/members/sample-members';
import { useTestApi } from '../support/test-api';
import { bodyOf, draft, getDeck, idsAt, lengthOf, listFree, pay, publish, read } from './founders';

const api = useTestApi({ SAMPLE_CONTENT: 'on' });

it('shows the sample member labelled projects, and leaves the free slot to try', async () => {
  const { email, password } = api.service(SampleMembers).signIns()[0];
  const member = api.as((await api.stranger.post('/auth/login', { email, password })).body.accessToken);
  const { items } = await bodyOf(member.get('/projects'));
  expect(items.map(({ owner }) => owner.isSample)).toEqual(Array(13).fill(true));
  expect(await idsAt(member, '/projects?industry=energy&region=europe')).toHaveLength(5);
  expect(await idsAt(member, '/feed?kind=project&industry=energy&region=europe')).toHaveLength(5);
  const full = await read(
    member,
    items.find(({ title }) => title.includes('dairy farms')),
  );
  expect(full).toMatchObject({ sector: 'batteries', logoUrl: expect.any(String), deck: { status: 'open' } });
  expect(String((await getDeck(member, full).expect(200)).body)).toContain(full.title);
  await api.stranger.get(new URL(full.publicUrl).pathname).expect(200);

  expect(lengthOf(await listFree(member))).toBe(30 * 24 * 3600 * 1000);
  const second = await draft(member);
  await publish(member, second).expect(402);
  await pay(member, second);
  expect(await read(member, second)).toMatchObject({ state: 'active', amountSought: 750_000 });
});

import { expect, it } from 'vitest';
import { SampleMembers } from '../../src/members/sample-members';
import { bodyOf, idsAt } from '../projects/founders';
import { useTestApi } from '../support/test-api';
import { reportOf } from './parties';

const api = useTestApi({ SAMPLE_CONTENT: 'on' });

it('shows the sample member followed news, a shortlist and fits, and the sample moderator a month under way', async () => {
  const signIn = async ({ email, password }) =>
    api.as((await api.stranger.post('/auth/login', { email, password })).body.accessToken);
  const [member, moderator] = await Promise.all(api.service(SampleMembers).signIns().map(signIn));
  expect((await bodyOf(member.get('/shortlist'))).counts).toEqual({
    watching: 1,
    talking: 2,
    invested: 1,
    passed: 0,
  });

  const { items } = await bodyOf(member.get('/feed?scope=following'));
  expect(new Set(items.flatMap(({ followed }) => followed)).size).toBe(3);

  const [id] = await idsAt(moderator, '/projects/mine');
  expect(await idsAt(member, '/projects?fits=true')).toContain(id);
  expect(await reportOf(moderator, { id })).toMatchObject({
    period: { day: 12 },
    fit: 5,
    allPeriods: { investors: { opened: 4, saved: 3, interested: 2 } },
    people: [{ status: 'new' }, { status: 'talking' }],
    passes: { 'too-early': 3, ticket: 2 },
  });
  expect((await bodyOf(moderator.get('/me'))).freeSlotUsed).toBe(false);
});

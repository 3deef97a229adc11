import { expect, it } from 'vitest';
import { useTestApi } from '../support/test-api';
import { contents } from './reading';

const api = useTestApi({ SAMPLE_CONTENT: 'on' });

it('gives a newcomer a full brief from the sample content', async () => {
  const member = await api.signUp({ industries: ['energy', 'climate'], regions: ['europe'] });
  const sections = await contents(member);
  expect(Object.keys(sections)).toEqual(['raised', 'stories', 'projects']);
  expect(Object.values(sections).flat()).toHaveLength(15);
});

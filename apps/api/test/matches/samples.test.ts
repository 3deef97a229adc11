import { expect, it } from 'vitest';
import { SampleMembers } from '../../src/members/sample-members';
import { bodyOf } from '../projects/founders';
import { useTestApi } from '../support/test-api';

const api = useTestApi({ SAMPLE_CONTENT: 'on' });

it('has members and projects for both sample sign-ins from the start', async () => {
  for (const { email, password } of api.service(SampleMembers).signIns()) {
    const { accessToken } = await bodyOf(api.stranger.post('/auth/login', { email, password }));
    const { items } = await bodyOf(api.as(accessToken).get('/matches'));
    expect(new Set(items.map(({ targetType }) => targetType))).toEqual(new Set(['user', 'project']));
  }
});

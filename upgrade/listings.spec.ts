import { expect, test } from '@playwright/test';
import { FIELDS } from '../apps/api/test/projects/founders';
import { buildRelease } from '../apps/api/test/support/releases';
import { apiClient, PASSWORD } from '../e2e/support/members';
import { makeInstallation } from './installation';
import { payFor } from './server-data';

async function founderAt(server, email) {
  const { accessToken } = await apiClient(server).post('/auth/register', { email, password: PASSWORD });
  const api = apiClient(server, accessToken);
  await api.patch('/me', {
    displayName: 'Lena',
    role: 'founder',
    industries: ['energy'],
    regions: ['europe'],
  });
  return { api, draft: () => api.post('/projects', FIELDS) };
}

test('free listings that 7f40a41 gave one mailbox stay, and its pending payment publishes what was paid for', async () => {
  const server = await makeInstallation('PostgreSQL');
  try {
    await server.start(buildRelease('7f40a41'));
    const [first, second] = [
      await founderAt(server, 'le.na+1@gmail.com'),
      await founderAt(server, 'lena+2@gmail.com'),
    ];
    const listed = [];
    for (const { api, draft } of [first, second])
      listed.push(await api.post(`/projects/${(await draft()).id}/publish`));
    const waiting = await first.draft();
    const payment = await payFor(first, 'listing', waiting.id, 'pending-1');

    await server.start();
    const items = (await first.api.get('/projects')).items.filter(({ owner }) => !owner.isSample);
    expect(items.map(({ id, summary }) => [id, summary]).reverse()).toEqual(
      listed.map(({ id }) => [id, FIELDS.summary]),
    );
    const third = await founderAt(server, 'lena@googlemail.com');
    await expect(third.api.post(`/projects/${(await third.draft()).id}/publish`)).rejects.toThrow(
      'answered 402',
    );

    await first.api.patch(`/projects/${waiting.id}`, { revision: waiting.revision, summary: 'Half a sen' });
    await first.api.post(`/purchases/${payment.id}/settle`, { outcome: 'paid' });
    expect(await second.api.get(`/projects/${waiting.id}`)).toMatchObject({
      state: 'active',
      summary: FIELDS.summary,
    });
  } finally {
    await server.remove();
  }
});

import { expect, test } from '@playwright/test';
import { buildRelease, RELEASES } from '../apps/api/test/support/releases';
import { apiClient } from '../e2e/support/members';
import { makeInstallation } from './installation';
import { losses, readEverything } from './readings';
import { fillServer, payFor } from './server-data';

const bytesAt = async (server, path) => Buffer.from(await (await fetch(server.url + path)).arrayBuffer());

async function publicKeyOf(server, handle) {
  const actor = await fetch(`${server.url}/users/${handle}`, {
    headers: { accept: 'application/activity+json' },
  });
  return (await actor.json()).publicKey.publicKeyPem;
}

/** Matches and notices are made by jobs, so this reads until two readings agree. */
async function settledReadings(filled) {
  let last = await readEverything(filled);
  await expect(async () => {
    await new Promise((resolve) => setTimeout(resolve, 2000));
    const [earlier, later] = [last, (last = await readEverything(filled))];
    expect(losses(earlier, later)).toEqual([]);
  }).toPass();
  return last;
}

async function expectUsable(server, filled) {
  const { founder, investor, refreshToken, draft, closed, pending, payment, stories, correction } = filled;
  const stranger = apiClient(server);
  await stranger.post('/auth/refresh', { refreshToken });
  await stranger.post('/auth/login', { email: founder.email, password: founder.password });
  expect(await investor.api.get(`/news/${stories.corrected.id}`)).toMatchObject(correction);

  const { summary, industry, region, stage, needs } = closed;
  await founder.api.patch(`/projects/${draft.id}`, {
    revision: draft.revision,
    summary,
    industry,
    region,
    stage,
    needs,
  });
  await expect(founder.api.post(`/projects/${draft.id}/publish`)).rejects.toThrow('answered 402');
  await payFor(founder, 'listing', closed.id);
  await founder.api.post(`/purchases/${payment.id}/settle`, { outcome: 'paid' });
  for (const { id, title, summary } of [closed, pending])
    expect(await investor.api.get(`/projects/${id}`)).toMatchObject({ state: 'active', title, summary });

  await expect
    .poll(async () => (await investor.api.get('/feed?country=DE&sector=solar')).items.map(({ id }) => id))
    .toContain(stories.saved.id);
}

for (const release of RELEASES)
  for (const database of ['embedded', 'PostgreSQL'] as const)
    test(`what ${release} stored on the ${database} database opens whole`, async () => {
      const server = await makeInstallation(database);
      try {
        await server.start(buildRelease(release));
        const filled = await fillServer(server);
        const files = () => Promise.all([bytesAt(server, filled.image.url), publicKeyOf(server, 'maja')]);
        const [before, filesBefore] = [await settledReadings(filled), await files()];

        await server.start();
        expect(losses(before, await readEverything(filled))).toEqual([]);
        expect(losses(before, await settledReadings(filled))).toEqual([]);
        expect(await files()).toEqual(filesBefore);
        await expectUsable(server, filled);
        expect(server.log()).toEqual([]);
      } finally {
        await server.remove();
      }
    });

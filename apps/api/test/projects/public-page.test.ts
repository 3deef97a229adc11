import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { DAY } from '../../src/common/clock';
import { escapeHtml } from '../../src/common/html';
import { UploadsService } from '../../src/uploads/uploads.service';
import { upload } from '../posts/writing';
import { useTestApi } from '../support/test-api';
import { bodyOf, DETAILS, draft, edit, FIELDS, listFree, removeAsModerator, sendDeck } from './founders';

const api = useTestApi();

const BROWSER =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_5 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.5 Mobile/15E148 Safari/604.1';

const pageOf = ({ id }) => api.stranger.get(`/p/${id}`);
const cardOf = ({ id }) => api.stranger.get(`/p/${id}/card.jpg`);

async function publicProject(fields = {}, profile = {}) {
  const owner = await api.signUp({ displayName: 'Maja Holm', role: 'founder', ...profile });
  return { owner, project: await listFree(owner, { ...DETAILS, isPublic: true, ...fields }) };
}

describe('the public page', () => {
  it('has the listing and its tags, but no amount, terms, deck, script or cookie', async () => {
    const { owner, project } = await publicProject({ summary: '## Why\nNo **diesel**.' });
    await sendDeck(owner, project, undefined, 'Secret plan.pdf').expect(200);
    expect(project.publicUrl).toMatch(new RegExp(`^http://[^/]+/p/${project.id}$`));
    const { text, headers } = await pageOf(project).expect(200);
    for (const shown of [
      `<meta property="og:title" content="${FIELDS.title}">`,
      `<meta property="og:description" content="${DETAILS.oneLiner}">`,
      `<meta property="og:image" content="${project.publicUrl}/card.jpg?v=1">`,
      '<h2>Why</h2><p>No <strong>diesel</strong>.</p>',
      'Utilities · Portugal · MVP',
      'Paid pilots',
      'Rui Matos',
      `/app/projects/${project.id}?contact=1`,
    ])
      expect(text).toContain(shown);
    expect(text).not.toMatch(/750,?000|26,?000|310,?000|convertible|Secret plan|\/deck|<script/i);
    expect(text).not.toContain(owner.email);
    expect(headers['x-robots-tag']).toContain('noindex');
    expect(headers['content-security-policy']).toContain("default-src 'none'");
    expect(headers).not.toHaveProperty('set-cookie');
    for (const [, font] of text.matchAll(/url\((.+?)\)/g)) await api.stranger.get(font).expect(200);
  });

  it('is off by default, and is the same 404 for whatever is not public', async () => {
    const missing = (await pageOf({ id: 'cut-short' }).expect(404)).text;
    const endings = [
      ({ owner, project }) => edit(owner, project, { isPublic: false }),
      ({ project }) => removeAsModerator(api, project),
      ({ owner, project }) => owner.delete(`/projects/${project.id}`),
      ({ owner }) => api.sql('UPDATE members SET suspended_at = now() WHERE id = $1', [owner.id]),
    ];
    const hidden = [await listFree(await api.signUp()), await draft(await api.signUp(), { isPublic: true })];
    expect(hidden.map(({ publicUrl }) => publicUrl)).toEqual([null, null]);
    for (const end of endings) {
      const scene = await publicProject();
      await cardOf(scene.project).expect(200);
      await end(scene);
      hidden.push(scene.project);
    }
    for (const project of hidden) {
      await pageOf(project).expect(404, missing);
      await cardOf(project).expect(404);
    }
  });

  it('shows of an ended listing only its title, its owner and why', async () => {
    const [closed, runOut] = [await publicProject(), await publicProject()];
    const liveCard = (await cardOf(runOut.project).expect(200)).body;
    await closed.owner.post(`/projects/${closed.project.id}/close`, { reason: 'funded' }).expect(200);
    api.travel(30 * DAY);
    for (const [{ project }, why] of [
      [closed, ': Funded.'],
      [runOut, 'This listing ended on'],
    ]) {
      const { text } = await pageOf(project).expect(200);
      for (const shown of [FIELDS.title, 'Maja Holm', why]) expect(text).toContain(shown);
      expect(text).not.toMatch(/tide does|no diesel|Paid pilots|Rui Matos|tidal\.example|Portugal|contact=1/);
    }
    expect((await cardOf(runOut.project).expect(200)).body.equals(liveCard)).toBe(false);
  });

  it('keeps members’ text as text, also on its card, and stays under 40 KB with every field full', async () => {
    const hostile = `"'><script>alert(1)</script><span size="x">&amp;`;
    const filled = (length) => hostile.slice(0, length).padEnd(length, '电');
    const { project } = await publicProject(
      {
        title: filled(100),
        oneLiner: filled(140),
        summary: `[a](javascript:alert(1)) <img src=x onerror=alert(1)> ${filled(2900)}`,
        traction: Array(3).fill({ value: filled(16), label: filled(40) }),
        team: Array(6).fill({ name: filled(60), role: filled(100) }),
        website: `https://example.com/?"><script>'${'a'.repeat(1900)}`,
        links: [1, 2, 3, 4].map((number) => `https://example.com/${number}${'b'.repeat(1900)}`),
      },
      { displayName: filled(60) },
    );
    const { text } = await pageOf(project).expect(200);
    expect(text).not.toMatch(/<script|<span|<img src=x|href="javascript/);
    expect(text).toContain('<h1>&#34;&#39;&#62;&#60;script&#62;');
    expect(Buffer.byteLength(text)).toBeLessThan(40_000);
    await cardOf(project).expect(200);
  });

  it.each([
    ['short links', 'www.a '.repeat(500), false],
    ['links that are all escapes', `http://a.b/${'&'.repeat(2980)}`, false],
    ['quotation marks', '"'.repeat(3000), true],
  ])('stays under 40 KB with a summary of %s', async (_, summary, hasHeavyLinks) => {
    const escaped = (length, mark = '"') => mark.repeat(length);
    const link = (name) =>
      `https://example.com/${name}${escaped(hasHeavyLinks ? 1900 : 900, hasHeavyLinks ? '&' : 'a')}`;
    const { project } = await publicProject(
      {
        summary,
        title: escaped(100),
        oneLiner: escaped(140),
        traction: Array(3).fill({ value: escaped(16), label: escaped(40) }),
        team: Array(6).fill({ name: escaped(60), role: escaped(100) }),
        website: link(0),
        links: [1, 2, 3, 4].map(link),
      },
      { displayName: `A${escaped(59)}` },
    );
    const { text } = await pageOf(project).expect(200);
    expect(Buffer.byteLength(text)).toBeLessThan(40_000);
    expect(text).toContain(escapeHtml(summary.trim()));
    expect(text).toContain('>example.com/4');
    expect(text.includes('href="https://example.com/4')).toBe(!hasHeavyLinks);
  });

  it('counts people’s visits, and not robots’ or those to the card', async () => {
    const { owner, project } = await publicProject();
    for (const agent of [
      BROWSER,
      BROWSER,
      'Slackbot-LinkExpanding 1.0 (+https://api.slack.com/robots)',
      'facebookexternalhit/1.1 Facebot Twitterbot/1.0',
      'WhatsApp/2.23.20.0 A',
      'LinkedInBot/1.0 (compatible; Mozilla/5.0; Apache-HttpClient +http://www.linkedin.com)',
      'Mastodon/4.3.0 (http.rb/5.2.0; +https://social.example/)',
    ])
      await pageOf(project).set('User-Agent', agent).expect(200);
    await pageOf(project).set({ 'User-Agent': BROWSER, 'Sec-Purpose': 'prefetch' }).expect(200);
    await cardOf(project).set('User-Agent', BROWSER).expect(200);
    expect(JSON.stringify(await bodyOf(owner.get(`/projects/${project.id}/report`)))).toMatch(
      /[vV]isits":2\b/,
    );
  });
});

it('the card is 1200 by 630, and is drawn once a revision', async () => {
  const { owner, project } = await publicProject();
  await edit(owner, project, { logoId: (await upload(owner)).id });
  const logoReads = vi.spyOn(api.service(UploadsService), 'read');
  const cards = await Promise.all([1, 2, 3, 4].map(() => cardOf(project).expect(200)));
  await cardOf(project).expect(200);
  expect(await sharp(cards[0].body).metadata()).toMatchObject({ format: 'jpeg', width: 1200, height: 630 });
  expect(logoReads).toHaveBeenCalledTimes(1);

  await edit(owner, project, { title: 'Tidal pumps, second design' });
  expect((await cardOf(project).expect(200)).body.equals(cards[0].body)).toBe(false);
  expect(logoReads).toHaveBeenCalledTimes(2);
});

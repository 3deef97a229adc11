import { DECK_BYTES } from '@investor-network/contract/decks';
import { describe, expect, it } from 'vitest';
import { DAY } from '../../src/common/clock';
import { FileStore } from '../../src/common/file-store';
import { useTestApi } from '../support/test-api';
import {
  bodyOf,
  deleteAccount,
  draft,
  edit,
  getDeck,
  listFree,
  pdfOf,
  read,
  removeAsModerator,
  sendDeck,
} from './founders';

const api = useTestApi();

async function storedDecks() {
  await api.settle();
  const keys = [];
  for await (const key of api.service(FileStore).keys()) if (key.startsWith('decks/')) keys.push(key);
  return keys.sort();
}

async function deckAndReader(fields = {}) {
  const [owner, reader] = [await api.signUp(), await api.signUp({ displayName: 'Rita Reader' })];
  const project = await listFree(owner, fields);
  await sendDeck(owner, project).expect(200);
  const path = `/projects/${project.id}/deck`;
  return {
    owner,
    reader,
    project,
    ask: () => bodyOf(reader.post(`${path}/requests`)),
    allow: () => owner.put(`${path}/readers/${reader.id}`).expect(204),
    withdraw: () => owner.delete(`${path}/readers/${reader.id}`).expect(204),
    status: async () => (await read(reader, project)).deck.status,
  };
}

const noticeTitles = async (member) =>
  (await bodyOf(member.get('/notices'))).items
    .map(({ title }) => title)
    .filter((title) => title.includes('deck'));

describe('reading a deck', () => {
  it('takes asking and being allowed, tells each side once, and ends with a withdrawal', async () => {
    const { owner, reader, project, ask, allow, withdraw, status } = await deckAndReader();
    expect(await status()).toBe('locked');
    await getDeck(reader, project).expect(403);
    await getDeck(api.stranger, project).expect(401);
    for (let time = 0; time < 2; time++) expect((await ask()).status).toBe('asked');
    await getDeck(reader, project).expect(403);
    expect(await noticeTitles(owner)).toEqual([expect.stringContaining('Rita Reader')]);

    for (let time = 0; time < 2; time++) await allow();
    expect(await noticeTitles(reader)).toHaveLength(1);
    const { body, headers } = await getDeck(reader, project).expect(200);
    expect(body).toEqual(pdfOf('The plan'));
    expect(headers).toMatchObject({ 'content-type': 'application/pdf', 'cache-control': 'no-store' });
    await getDeck(await api.signUp(), project).expect(403);

    await withdraw();
    await getDeck(reader, project).expect(403);
    expect((await ask()).status).toBe('withdrawn');
    await getDeck(reader, project).expect(403);
    expect((await bodyOf(reader.get('/me/data'))).decksAskedForOrRead).toMatchObject([
      { projectId: project.id, decision: 'withdrawn', timesRead: 1 },
    ]);
    const [{ deckUrl }] = (await bodyOf(owner.get('/me/data'))).projects;
    expect((await owner.get(deckUrl).expect(200)).body).toEqual(body);
  });

  it('that is open to all names the reader, and closes again with its setting', async () => {
    const { owner, reader, project, withdraw, status } = await deckAndReader({ deckAccess: 'members' });
    const people = async () => (await bodyOf(owner.get(`/projects/${project.id}/report`))).people;
    expect(await status()).toBe('open');
    expect(await people()).toEqual([]);
    await getDeck(reader, project).expect(200);
    expect(await people()).toMatchObject([{ member: { id: reader.id } }]);
    await edit(owner, project, { deckAccess: 'on-request' });
    await getDeck(reader, project).expect(403);
    await edit(owner, project, { deckAccess: 'members' });
    await withdraw();
    await getDeck(reader, project).expect(403);
  });

  it.each([
    ['the owner blocks', ({ owner, reader }) => owner.put(`/blocks/${reader.id}`).expect(204), 404],
    [
      'the owner blocks a reader who is a moderator',
      async ({ owner, reader }) => {
        await api.sql('UPDATE members SET is_moderator = true WHERE id = $1', [reader.id]);
        await owner.put(`/blocks/${reader.id}`).expect(204);
      },
      404,
    ],
    ['the reader blocks', ({ owner, reader }) => reader.put(`/blocks/${owner.id}`).expect(204), 404],
    ['a moderator removes it', ({ project }) => removeAsModerator(api, project), 404],
    ['it is closed', ({ owner, project }) => owner.post(`/projects/${project.id}/close`).expect(200), 403],
    ['its month runs out', () => api.travel(30 * DAY), 403],
  ])('stops at once when %s, but not for the owner', async (_, happen, status) => {
    const scene = await deckAndReader();
    await scene.allow();
    await getDeck(scene.reader, scene.project).expect(200);
    await happen(scene);
    await getDeck(scene.reader, scene.project).expect(status);
    expect((await scene.reader.post(`/projects/${scene.project.id}/deck/requests`)).ok).toBe(false);
    await getDeck(scene.owner, scene.project).expect(200);
  });

  it('is open to a moderator only while the project is reported, is logged, and names nobody to the owner', async () => {
    const { owner, reader, project } = await deckAndReader();
    const moderator = await api.signUpModerator();
    const review = () => moderator.post(`/moderation/projects/${project.id}/deck`);
    await getDeck(moderator, project).expect(403);
    await review().expect(403);
    await reader.post('/reports', {
      targetType: 'project',
      targetId: project.id,
      reason: 'The deck is a scam',
    });
    expect((await review().expect(200)).body).toEqual(pdfOf('The plan'));
    expect((await moderator.get('/moderation/log').expect(200)).text).toContain('Read a reported deck');
    expect((await bodyOf(owner.get(`/projects/${project.id}/report`))).people).toEqual([]);
  });

  it("is nobody else's to allow, replace or remove, and a draft's is nobody else's to read", async () => {
    const { owner, reader, project } = await deckAndReader();
    await reader.put(`/projects/${project.id}/deck/readers/${reader.id}`).expect(404);
    await sendDeck(reader, project).expect(404);
    await reader.delete(`/projects/${project.id}/deck`).expect(404);
    const unpublished = await draft(owner, { deckAccess: 'members' });
    await sendDeck(owner, unpublished).expect(200);
    await getDeck(reader, unpublished).expect(404);
  });
});

describe('sending a deck', () => {
  it.each([
    ['a picture', Buffer.from('\x89PNG\r\n', 'latin1'), 400, /not a PDF/],
    ['a page that mentions the header', Buffer.from('<script></script>%PDF-1.7'), 400, /not a PDF/],
    ['an empty file', Buffer.alloc(0), 400, /not a PDF|empty/],
    ['one byte too many', pdfOf('Long', DECK_BYTES + 1), 413, /at most 20 MB/],
  ])('refuses %s with its cause, and keeps the deck that was there', async (_, content, status, cause) => {
    const { owner, project } = await deckAndReader();
    const before = await storedDecks();
    expect((await bodyOf(sendDeck(owner, project, content), status)).message).toMatch(cause);
    expect((await getDeck(owner, project).expect(200)).body).toEqual(pdfOf('The plan'));
    expect(await storedDecks()).toEqual(before);
  });

  it('takes 20 MB, keeps any name as text, and leaves one file of several sent at once', async () => {
    const { owner, project } = await deckAndReader();
    const count = (await storedDecks()).length;
    await Promise.all(['a', 'b', 'c'].map((words) => sendDeck(owner, project, pdfOf(words)).expect(200)));
    const whole = pdfOf('Long', DECK_BYTES);
    const deck = await bodyOf(sendDeck(owner, project, whole, 'Plän 计划; x=<b>.exe'));
    expect(deck).toMatchObject({ name: 'Plän 计划; x=<b>.exe.pdf', bytes: DECK_BYTES });
    const { body, headers } = await getDeck(owner, project).expect(200);
    expect(body.equals(whole)).toBe(true);
    expect(headers['content-disposition']).toMatch(
      /^attachment; filename="[^"]*\.pdf"; filename\*=UTF-8''[\w%.-]+$/,
    );
    await api.retryJobs();
    expect(await storedDecks()).toHaveLength(count);
  });

  it.each([
    ['the deck', ({ owner, project }) => owner.delete(`/projects/${project.id}/deck`).expect(204)],
    ['the project', ({ owner, project }) => owner.delete(`/projects/${project.id}`).expect(204)],
    ['the account', ({ owner }) => deleteAccount(api, owner)],
  ])('leaves no file once %s is deleted', async (_, remove) => {
    const before = await storedDecks();
    const scene = await deckAndReader();
    expect(await storedDecks()).toHaveLength(before.length + 1);
    await remove(scene);
    expect(await storedDecks()).toEqual(before);
  });
});

import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { DAY } from '../../src/common/clock';
import { NoticesService } from '../../src/notices/notices.service';
import { useTestApi } from '../support/test-api';

const api = useTestApi();

const picture = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } });
const upload = (member, content) => member.post('/uploads').attach('file', content, 'photo.jpg');

describe('profiles', () => {
  it('tidies a pasted name, and refuses an unknown id by name', async () => {
    const member = await api.signUp({ displayName: '  Ada \n Byron ', industries: ['energy', 'energy'] });
    expect((await member.get('/me')).body).toMatchObject({
      displayName: 'Ada Byron',
      industries: ['energy'],
      isOnboarded: true,
    });
    const { body } = await member.patch('/me', { industries: ['mining'], regions: [] }).expect(400);
    expect(body.message).toContain('Unknown industry "mining"');
    expect(body.fields.regions).toBe('Choose at least 1 of the regions');
  });

  it('drops what is invisible or turns text around from a name, and keeps the joiners that spell it', async () => {
    const member = await api.signUp();
    const rename = (displayName) => member.patch('/me', { displayName });
    expect((await rename('\u202eAda\u200b \u0007 By\u00adron')).body.displayName).toBe('Ada Byron');
    for (const name of ['علی\u200cرضا', 'Ada 👩\u200d💻'])
      expect((await rename(name)).body.displayName).toBe(name);
    for (const blank of ['\u200b\u200b', '\u200d \u200c', '\u3164\u3164']) await rename(blank).expect(400);
  });

  it('lets nobody set their own standing', async () => {
    const member = await api.signUp();
    const { body } = await member
      .patch('/me', { isModerator: true, premiumUntil: '2099-01-01T00:00:00Z' })
      .expect(200);
    expect(body).toMatchObject({ isModerator: false, isPremium: false });
  });

  it('never shows the email address to another member', async () => {
    const [ada, viewer] = [await api.signUp({ displayName: 'Ada' }), await api.signUp()];
    const { body, text } = await viewer.get(`/members/${ada.id}`).expect(200);
    expect(body.displayName).toBe('Ada');
    expect(text).not.toContain(ada.email);
  });

  it('hides both sides of a block from each other until it is undone', async () => {
    const [blocker, first, second] = [await api.signUp(), await api.signUp(), await api.signUp()];
    for (const { id } of [first, first, second]) await blocker.put(`/blocks/${id}`).expect(204);
    await blocker.put(`/blocks/${blocker.id}`).expect(400);
    await blocker.get(`/members/${first.id}`).expect(404);
    await first.get(`/members/${blocker.id}`).expect(404);

    const { body: page } = await blocker.get('/blocks?limit=1');
    const { body: rest } = await blocker.get(`/blocks?cursor=${page.nextCursor}`);
    expect([...page.items, ...rest.items].map(({ id }) => id)).toEqual([second.id, first.id]);

    await blocker.delete(`/blocks/${first.id}`).expect(204);
    await first.get(`/members/${blocker.id}`).expect(200);
  });

  it('keeps each of a reporter’s reports on a profile', async () => {
    const [reporter, reported] = [await api.signUp(), await api.signUp()];
    const report = (targetId, reason) =>
      reporter.post('/reports', { targetType: 'member', targetId, reason });
    await report(reported.id, 'Spam').expect(204);
    await report(reported.id, 'Impersonation').expect(204);
    await report(randomUUID(), 'Spam').expect(404);
    expect(await api.sql('SELECT reason FROM reports ORDER BY reason')).toEqual([
      { reason: 'Impersonation' },
      { reason: 'Spam' },
    ]);
  });
});

describe('images', () => {
  it('turns a photo upright, shrinks it and drops its location', async () => {
    const photo = await picture(3200, 2000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitude: '59/1 54/1 0/1' } })
      .jpeg()
      .toBuffer();
    const { body } = await upload(await api.signUp(), photo).expect(201);
    const stored = await sharp((await api.stranger.get(body.url).expect(200)).body).metadata();
    expect(stored).toMatchObject({ format: 'jpeg', width: 1000, height: 1600 });
    expect(stored.exif).toBeUndefined();
  });

  it('refuses what is not a photo, or is too large, and says why', async () => {
    const member = await api.signUp();
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
    expect((await upload(member, svg).expect(400)).body.message).toContain('not a readable');
    expect(
      (await upload(member, await picture(8000, 8000).png().toBuffer()).expect(400)).body.message,
    ).toContain('60 megapixels');
    await upload(member, Buffer.alloc(16 * 1024 * 1024)).expect(413);
    await member.post('/uploads').expect(400);
  });

  it("takes only one's own upload as an avatar, and removes those no longer used", async () => {
    const [member, other] = [await api.signUp(), await api.signUp()];
    const send = async () => (await upload(member, await picture(8, 8).png().toBuffer())).body;
    const [replaced, kept, unused] = [await send(), await send(), await send()];
    await other.patch('/me', { avatarId: kept.id }).expect(400);
    await member.patch('/me', { avatarId: replaced.id }).expect(200);
    expect((await member.patch('/me', { avatarId: kept.id })).body.avatarUrl).toBe(kept.url);

    api.travel(31 * DAY);
    await api.runJob('uploads.prune');
    await api.stranger.get(kept.url).expect(200);
    await api.stranger.get(replaced.url).expect(404);
    await api.stranger.get(unused.url).expect(404);
  });
});

describe('notices', () => {
  const notice = { kind: 'comment', title: 'A reply', body: 'Agreed', path: '/feed' } as const;

  it('sends each once, announces it, and marks read only what was seen', async () => {
    const member = await api.signUp();
    const socket = await api.openSocket(member);
    const notices = api.service(NoticesService);
    expect(await notices.send([member.id], { ...notice, key: 'first' })).toEqual([member.id]);
    expect(await notices.send([member.id], { ...notice, key: 'first' })).toEqual([]);
    await socket.next('notices.changed');

    const [seen] = (await member.get('/notices')).body.items;
    api.travel(1000);
    await notices.send([member.id], { ...notice, key: 'second' });
    await member.post('/notices/read', { upTo: seen.createdAt }).expect(204);
    expect((await member.get('/notices/unread')).body).toEqual({ unread: 1 });
  });

  it('hides a notice about a member who is then blocked', async () => {
    const [member, author] = [await api.signUp(), await api.signUp()];
    await api
      .service(NoticesService)
      .send([member.id], { ...notice, key: 'third', aboutMemberId: author.id });
    expect((await member.get('/notices')).body.items).toHaveLength(1);
    await member.put(`/blocks/${author.id}`);
    expect((await member.get('/notices')).body.items).toEqual([]);
  });
});

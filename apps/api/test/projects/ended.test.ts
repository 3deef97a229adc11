import { describe, expect, it } from 'vitest';
import { DAY } from '../../src/common/clock';
import { upload } from '../posts/writing';
import { useTestApi } from '../support/test-api';
import { bodyOf, DETAILS, edit, idsAt, listFree, pay, read, removeAsModerator } from './founders';

const api = useTestApi();

const statusOf = async (url) => (await api.stranger.get(url)).status;
const close = (owner, { id }) => owner.post(`/projects/${id}/close`, { reason: 'funded' }).expect(200);

async function withPictures() {
  const owner = await api.signUp();
  const [logo, picture] = [await upload(owner), await upload(owner)];
  const project = await listFree(owner, { logoId: logo.id, imageIds: [picture.id] });
  expect(await statusOf(picture.url)).toBe(200);
  return { owner, logo, picture, project };
}

describe("an ended listing's pictures", () => {
  it.each([
    ['runs out', () => api.travel(30 * DAY)],
    ['is closed', ({ owner, project }) => close(owner, project)],
    ['is removed', ({ project }) => removeAsModerator(api, project)],
  ])("open only with the owner's key once it %s", async (_, end) => {
    const [scene, other] = [await withPictures(), await withPictures()];
    const { owner, logo, picture, project } = scene;
    await end(scene);
    expect(await statusOf(picture.url)).toBe(404);
    expect(await statusOf(`${picture.url}?key=${other.project.pictureKey}`)).toBe(404);
    expect(await statusOf(`${picture.url}?key=${(await read(owner, project)).pictureKey}`)).toBe(200);
    expect(await statusOf(logo.url)).toBe(200);
    const { pictureUrls } = (await bodyOf(owner.get('/me/data'))).projects[0];
    expect(await Promise.all(pictureUrls.map(statusOf))).toEqual([200, 200]);
  });

  it('still reach a moderator, and open again as its logo or with a re-list', async () => {
    const { owner, logo, picture, project } = await withPictures();
    await close(owner, project);
    const moderator = await api.signUpModerator();
    await moderator.post('/reports', { targetType: 'project', targetId: project.id, reason: 'A scam' });
    const [{ content }] = (await bodyOf(moderator.get('/moderation/reports'))).items;
    expect(await Promise.all(content.imageUrls.map(statusOf))).toEqual([200, 200]);

    await edit(owner, project, { logoId: picture.id, imageIds: [logo.id] });
    expect([await statusOf(picture.url), await statusOf(logo.url)]).toEqual([200, 404]);
    await pay(owner, project);
    expect(await statusOf(logo.url)).toBe(200);
  });
});

it('a search in Saved finds an ended listing by its title and owner alone, until it is listed again', async () => {
  const [owner, reader] = [await api.signUp({ displayName: 'Maja Holm' }), await api.signUp()];
  const project = await listFree(owner, DETAILS);
  await reader.put(`/feed/saves/${project.id}`).expect(204);
  const words = ['salt', 'Holm', 'diesel', 'Matos'];
  async function finding() {
    const found = await Promise.all(words.map((word) => idsAt(reader, `/feed?scope=saved&q=${word}`)));
    return words.filter((_, n) => found[n].includes(project.id));
  }
  expect(await finding()).toEqual(words);
  api.travel(30 * DAY);
  await api.runJob('projects.expire');
  expect(await finding()).toEqual(['salt', 'Holm']);
  await pay(owner, project);
  expect(await finding()).toEqual(words);
  await close(owner, project);
  expect(await finding()).toEqual(['salt', 'Holm']);
});

import { button } from './feed';

export const FIELDS = {
  summary: 'Sand batteries that replace gas boilers.',
  industry: 'energy',
  region: 'europe',
  stage: 'mvp',
  needs: ['investor'],
};

export const field = (page, name) => page.getByRole('textbox', { name });
export const mine = async (member) => (await member.api.get('/projects/mine')).items;

export async function publishFree(member, title, fields = {}) {
  const { id } = await member.api.post('/projects', { ...FIELDS, title, ...fields });
  return member.api.post(`/projects/${id}/publish`);
}

/** Spends the free listing, then presses Publish on a second draft. Resolves to that draft's id. */
export async function askToPublishSecond(page, openAs, member) {
  await publishFree(member, 'The first project');
  const { id } = await member.api.post('/projects', { ...FIELDS, title: 'The second project' });
  await openAs(member, `/projects/${id}/edit`);
  await button(page, 'Preview').click();
  await button(page, 'Publish').click();
  return id;
}

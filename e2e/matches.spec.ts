import { cutOffApi, expect, expectAccessible, test } from './support';
import { button, rowOf } from './support/feed';

const matchesOf = async (member) => (await member.api.get('/matches')).items;

// These tests' members share the server, so each test keeps to an industry and a region of its own.
const interests = (industry, region) => ({ industries: [industry], regions: [region], goals: [] });

async function publish(owner, title) {
  const [[industry], [region]] = [owner.industries, owner.regions];
  const fields = {
    title,
    summary: 'Two pilots are running.',
    industry,
    region,
    stage: 'mvp',
    needs: ['investor'],
  };
  const { id } = await owner.api.post('/projects', fields);
  return owner.api.post(`/projects/${id}/publish`);
}

test('matches show score and reasons, and can be dismissed, restored and connected with', async ({
  page,
  newMember,
  openAs,
}) => {
  const shared = interests('materials-mining', 'latin-america');
  const investor = await newMember(shared);
  const founder = await newMember({ ...shared, displayName: 'Ximena Quiroga', role: 'founder' });
  const project = await publish(founder, 'Lithium from spent brine');
  await expect
    .poll(async () => (await matchesOf(investor)).slice(0, 2).map(({ targetId }) => targetId))
    .toEqual([project.id, founder.id]);

  await openAs(investor, '/projects');
  await page.getByRole('tab', { name: 'Matches' }).click();
  const projectRow = rowOf(page, 'Lithium from spent brine');
  for (const text of ['100% match', 'Shared region: Latin America', 'Looking for investors like you'])
    await expect(projectRow).toContainText(text);
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'People' }).click();
  await expect(projectRow).toBeHidden();
  await expect(rowOf(page, 'Ximena Quiroga')).toContainText('70% match');
  await button(page, 'Dismiss Ximena Quiroga').click();
  await expect(page.getByText('Hidden for 90 days: Ximena Quiroga')).toBeVisible();
  await button(page, 'Undo dismissing Ximena Quiroga').click();
  await button(page, 'Dismiss Ximena Quiroga').waitFor();
  expect(await matchesOf(investor)).toContainEqual(expect.objectContaining({ targetId: founder.id }));
  await button(page, 'Dismiss Ximena Quiroga').click();
  await button(page, 'Undo dismissing Ximena Quiroga').waitFor();

  await openAs(investor, '/projects?page=matches');
  await expect(projectRow).toBeVisible();
  await expect(button(page, 'Dismiss Ximena Quiroga')).toBeHidden();
  await button(page, 'Connect with Lithium from spent brine').click();
  await expect(page).toHaveURL(/\/chats\//);
  await founder.api.patch(`/projects/${project.id}`, {
    oneLiner: 'Battery grade, with no ponds.',
    revision: project.revision,
  });
  await button(page, 'Back').click();
  await expect(projectRow).toContainText(/Battery grade, with no ponds.*Connected/);
});

test('an empty list fills when the profile changes, and stays readable offline', async ({
  page,
  newMember,
  openAs,
}) => {
  const analyst = { role: 'analyst', ...interests('travel-hospitality', 'middle-east') };
  await newMember({ ...analyst, displayName: 'Farid Mansour' });
  const member = await newMember({ ...analyst, ...interests('agriculture-food', 'global') });
  await openAs(member, '/projects?page=matches');
  await expect(page.getByText('No matches yet')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Edit profile').click();
  for (const [field, choice] of [
    [/^Industries/, /^Travel/],
    [/^Regions/, /^Middle East/],
  ]) {
    await button(page, field).click();
    await page.getByRole('checkbox', { name: choice }).click();
    await button(page, 'Done').click();
  }
  await button(page, 'Save').click();
  await expect(rowOf(page, 'Farid Mansour')).toContainText('45% match');

  await cutOffApi(page);
  await button(page, 'Dismiss Farid Mansour').click();
  await expect(page.getByRole('status').filter({ hasText: /reach/ }).first()).toBeVisible();
  await expect(button(page, 'Dismiss Farid Mansour')).toBeEnabled();
});

test('the success screen suggests the best members for the project', async ({ page, newMember, openAs }) => {
  const shared = interests('media-telecom', 'asia-pacific');
  await newMember({ ...shared, displayName: 'Mei Tanaka' });
  const founder = await newMember({ ...shared, role: 'founder' });
  const { id } = await publish(founder, 'Radio for island ferries');
  await expect.poll(async () => (await founder.api.get(`/projects/${id}/matches`)).items[0]?.score).toBe(1);

  await openAs(founder, `/projects/${id}/published`);
  await expect(page.getByRole('heading', { name: 'Best matches for this project' })).toBeVisible();
  await expect(page.getByRole('article').first()).toContainText(/Mei Tanaka.*100% match/);
  await expectAccessible(page);
});

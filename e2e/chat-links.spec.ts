import { expect } from './support';
import { bubble, directRoom, messageField, say, test } from './support/chat';
import { listDeal } from './support/deals';
import { button, rowOf } from './support/feed';

test.describe.configure({ timeout: 180_000 });

test('Connect, Contact and Message all open the pair’s one room, naming the project or deal', async ({
  page,
  newMember,
  newBrowser,
  openAs,
  enterRoom,
}) => {
  const [industry, region, title] = ['education', 'asia-pacific', 'Night classes for welders'];
  const interests = { industries: [industry], regions: [region], goals: [] };
  const [investor, founder, moderator] = await Promise.all([
    newMember(interests),
    newMember({ ...interests, displayName: 'Mei Tanaka', role: 'founder' }),
    newMember({ isModerator: true }),
  ]);
  const fields = {
    title,
    summary: 'Three schools are open.',
    industry,
    region,
    stage: 'mvp',
    needs: ['investor'],
  };
  const project = await founder.api.post('/projects', fields);
  await founder.api.post(`/projects/${project.id}/publish`);
  const deal = await listDeal(founder, moderator, { title: 'Two language schools' });
  const [roomId, owner] = [await directRoom(investor, founder), await newBrowser()];
  const room = new RegExp(`/chats/${roomId.slice(0, 8).replace('!', '(!|%21)')}`);

  await Promise.all([openAs(investor, `/projects/${project.id}`), enterRoom(founder, roomId, owner)]);
  await button(page, 'Contact').click();
  await say(page, 'May I see the numbers?');
  await expect(bubble(owner, 'May I see the numbers?')).toContainText(`About the project${title}`);
  await expect.poll(async () => (await founder.api.get(`/projects/${project.id}`)).figures.contacts).toBe(1);
  await say(page, 'Any day suits me.');
  await expect(bubble(owner, 'Any day suits me.')).not.toContainText(title);
  await bubble(owner, title).getByRole('link').click();
  await expect(owner).toHaveURL(new RegExp(`/projects/${project.id}`));
  await button(owner, 'Back').click();

  await page.getByRole('link', { name: /^Mei Tanaka/ }).click();
  await button(page, 'Message').click();
  await expect(page).toHaveURL(room);
  await button(page, 'Back').click();
  await expect(button(page, 'Contact')).toBeVisible();
  await button(page, 'Back').click();

  await page.getByRole('tab', { name: 'Projects' }).click();
  await page.getByRole('tab', { name: 'Matches' }).click();
  await button(page, `Connect with ${title}`).click();
  await button(page, `Do not mention ${title}`).click();
  await expect(bubble(page, 'Any day suits me.')).toBeVisible();
  await button(page, 'Back').click();

  await page.getByRole('tab', { name: 'Deals' }).click();
  await rowOf(page, deal.title).getByRole('link').first().click();
  await button(page, 'Contact').click();
  await say(page, 'Is it still open?');
  await expect(bubble(owner, 'Is it still open?')).toContainText(`About the deal${deal.title}`);
});

test('a chat with a sample member explains itself', async ({ page, server, newMember, openAs }) => {
  const [member, sample] = await Promise.all([newMember(), newMember({ displayName: 'Sam Example' })]);
  await server.sql('UPDATE members SET is_sample = true WHERE id = $1', [sample.id]);
  await openAs(member, `/chats/with/${sample.id}`);
  await expect(page.getByText(/^Sam Example is a sample that comes with the app/)).toBeVisible();
  await expect(messageField(page)).toBeHidden();
});

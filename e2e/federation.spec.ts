import { ALLOW_LOOPBACK, lookUp, startRemote } from '../apps/api/test/federation/remote-server';
import { expect, expectAccessible, test as base } from './support';
import { button } from './support/feed';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern to find a fixture's needs.
  remote: async ({}, use) => {
    const remote = await startRemote();
    await use(remote);
    await remote.stop();
  },
});

test.use({ serverSettings: ALLOW_LOOPBACK });

const POST_SCREEN = /\/app\/posts\/[\da-f-]{36}$/;

async function writePost(page, text, { federate }) {
  await page.goto('/app/posts/new');
  await page.getByRole('textbox', { name: 'Your post' }).fill(text);
  await expect(button(page, /^Industry: /)).toBeVisible();
  if (federate) await page.getByRole('switch', { name: /Makes this post public/ }).click();
  await button(page, 'Post').click();
  await expect(page).toHaveURL(POST_SCREEN);
}

test('acceptance 9: a federated post reaches a remote server as a Create, and deleting it sends a Delete', async ({
  page,
  remote,
  newMember,
  openAs,
}) => {
  test.slow();
  const member = await newMember();
  await openAs(member, '/settings');
  await page.getByRole('button', { name: /^Open social web/ }).click();
  await expect(page.getByText('Nothing about you is public yet')).toBeVisible();
  const handle = page.getByRole('textbox', { name: 'Handle' });
  await expect(handle).toHaveValue('ada_lindqvist');
  await handle.fill('admin');
  await button(page, 'Create my public profile').click();
  await expect(page.getByText('This handle is taken')).toBeVisible();
  await expectAccessible(page);
  await handle.fill('ada');
  await button(page, 'Create my public profile').click();
  await expect(page.getByText('0 followers on other servers')).toBeVisible();

  const fan = remote.person('grace');
  await fan.follow(await lookUp((await member.api.get('/me')).fediHandle));
  await page.reload();
  await expect(page.getByText('1 follower on other servers')).toBeVisible();
  await expect(page.getByText(/^@ada@localhost:\d+$/).last()).toBeVisible();

  await writePost(page, 'Solar farms and wind power, for members only.', { federate: false });
  await writePost(page, 'Solar farms and wind power are <b>cheap</b>.', { federate: true });
  await expect.poll(remote.types).toEqual(['Accept', 'Create']);
  const note = remote.received[1].object;

  const publicPage = await page.context().newPage();
  await publicPage.goto(note.url);
  await expect(publicPage.getByRole('article')).toContainText('are <b>cheap</b>.');
  await expect(publicPage.locator('body')).toHaveCSS('background-color', 'rgb(11, 11, 12)');
  await expectAccessible(publicPage);
  await publicPage.close();

  await fan.reply(note, '<p>Not in <em>winter</em><script>alert(1)</script></p>');
  await fan.send(note.id, 'Like', note.id);
  await page.reload();
  await expect(page.getByRole('article', { name: `Comment by ${fan.handle}` })).toContainText(
    'Not in winter',
  );
  await expect(page.getByRole('button', { name: /^Like.*1/ })).toBeVisible();
  await button(page, `Options for the comment by ${fan.handle}`).click();
  await button(page, 'Report').click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await button(page, 'Send report').click();
  await expect(page.getByText('A moderator will look at it')).toBeVisible();

  await button(page, 'More options').click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog', { name: 'Delete this post?' }), 'Delete').click();
  await expect.poll(remote.types).toEqual(['Accept', 'Create', 'Delete']);
  expect(remote.received[2].object.id).toBe(note.id);

  await page.goto('/app/settings/federation');
  await button(page, 'Close my public profile').click();
  await button(page, 'Close profile').click();
  await expect(page.getByText('Nothing about you is public yet')).toBeVisible();
  await expect.poll(() => remote.received[3]).toMatchObject({ type: 'Delete', object: note.attributedTo });
});

test('a member changes the proposed handle, answers people on another server, and blocks one', async ({
  page,
  remote,
  newMember,
  openAs,
}) => {
  test.slow();
  const member = await newMember({ displayName: 'Søren Петров' });
  await openAs(member, '/posts/new');
  await page.getByRole('textbox', { name: 'Your post' }).fill('Solar farms are cheap.');
  await page.getByRole('switch', { name: /Makes this post public/ }).click();
  await expect(page.getByText(/^You will be @soren_petrov@localhost/)).toBeVisible();
  await button(page, 'Change').click();
  await page.getByRole('textbox', { name: 'Handle' }).fill('soren');
  await button(page, 'Create my public profile').click();
  await expect(page.getByText(/^You will be/)).toHaveCount(0);
  const fan = remote.person('grace');
  await fan.follow(await lookUp((await member.api.get('/me')).fediHandle));
  await expect(button(page, /^Industry: /)).toBeVisible();
  await button(page, 'Post').click();
  await expect.poll(remote.types).toEqual(['Accept', 'Create']);

  await fan.reply(remote.received[1].object, '<p>Not *all* of them</p>');
  await expect(page.getByText('Not *all* of them')).toBeVisible();
  await button(page, `Options for the comment by ${fan.handle}`).click();
  await button(page, 'Answer in public').click();
  await expect(page.getByRole('textbox', { name: 'Add a comment' })).toHaveValue(`${fan.handle} `);
  await button(page, 'Send comment').click();
  await expect.poll(() => remote.received[2]?.object.tag).toMatchObject([{ type: 'Mention', href: fan.id }]);

  const project = await member.api.post('/projects', {
    title: 'Tidal pumps',
    summary: 'Pumps that fill salt pans on the rising tide.',
    industry: 'energy',
    region: 'europe',
    stage: 'mvp',
    needs: ['investor'],
    federate: true,
  });
  await member.api.post(`/projects/${project.id}/publish`, { revision: project.revision });
  await expect.poll(() => remote.received).toHaveLength(4);
  await fan.reply(remote.received[3].object, `${'A long question. '.repeat(35)}What is the valuation?`);
  await page.goto('/app/notices');
  await page.getByRole('button', { name: /replied to your project/ }).click();
  await expect(page.getByRole('article')).toContainText('What is the valuation?');
  await page.getByRole('textbox', { name: 'Write an answer' }).fill('Four million');
  await button(page, 'Send answer').click();
  await expect(page.getByRole('article').last()).toContainText('Four million');
  await expect(page.getByText('Four million')).toBeInViewport();
  await expectAccessible(page);

  await page.goto('/app/settings/federation');
  await page.getByRole('button', { name: /^People on other servers/ }).click();
  await button(page, `Block ${fan.handle}`).click();
  await button(page.getByRole('dialog'), 'Block').click();
  await expect(page.getByText('Nobody follows you yet')).toBeVisible();
  await expect.poll(() => remote.types().at(-1)).toBe('Reject');
  await page.getByRole('tab', { name: 'Blocked' }).click();
  await expectAccessible(page);
  await button(page, `Unblock ${fan.handle}`).click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
});

test('a moderator blocks and unblocks a server', async ({ page, newMember, openAs }) => {
  await openAs(await newMember({ isModerator: true }), '/moderation');
  await page.getByRole('tab', { name: 'Tools' }).click();
  await page.getByRole('button', { name: /^Blocked servers/ }).click();
  await expect(page.getByText('No server is blocked')).toBeVisible();
  await button(page, 'Block a server').click();
  const field = page.getByRole('textbox', { name: 'Server' });
  await field.fill('spam');
  await button(page, 'Block').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a server, such as social.example');
  await field.fill('@seller@Spam.example');
  await button(page, 'Block').click();
  await expect(page.getByText('spam.example', { exact: true })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectAccessible(page);
  await button(page, 'Unblock spam.example').click();
  await expect(page.getByText('No server is blocked')).toBeVisible();
});

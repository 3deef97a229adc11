import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, expectAccessible, newEmail, PASSWORD, test } from './support';
import { button, importNews } from './support/feed';
import { field, FIELDS, mine, publishFree } from './support/projects';

const TITLE = 'Heat storage for small breweries';
const DECK = Buffer.from('%PDF-1.7\nThe plan, for allowed readers only.\n%%EOF\n');

const picture = async (background) => ({
  name: 'picture.png',
  mimeType: 'image/png',
  buffer: await sharp({ create: { width: 300, height: 200, channels: 3, background } })
    .png()
    .toBuffer(),
});
const pdf = (name, buffer) => ({ name, mimeType: 'application/pdf', buffer });
const unfold = (page, title) => page.getByRole('button', { name: title, expanded: false }).click();

async function choose(page, name, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, name).click()]);
  await chooser.setFiles(files);
}

async function writeFullListing(page) {
  await field(page, 'Title').fill(TITLE);
  await field(page, 'Summary').fill(
    '## The problem\nGerman breweries burn gas. Our battery storage **pays back in four years**.',
  );
  await page.getByRole('radio', { name: 'Revenue' }).click();
  await page.getByRole('checkbox', { name: 'Investor' }).click();
  await expect(page.getByText('No deck yet')).toBeVisible();
  await button(page, 'Use Batteries · Germany').click();
  await field(page, 'Amount sought').fill('750k');
  await expect(page.getByText('Understood as €750,000')).toBeVisible();

  await unfold(page, 'One-liner');
  await field(page, 'One-liner').fill('Cheap wind power, stored as heat.');
  await choose(page, 'Add a logo', await picture('teal'));
  await choose(page, 'Add pictures', [await picture('olive'), await picture('maroon')]);

  await unfold(page, 'Traction');
  await field(page, 'Number').fill('€14K');
  await field(page, 'What it counts').fill('Sales a month');
  await unfold(page, 'Team');
  await field(page, 'Name').fill('Jon Berg');
  await field(page, 'Role and background').fill('Ten years in boiler design');
  await unfold(page, 'Website and links');
  await field(page, 'Website').fill('heat.example');

  await unfold(page, 'The round');
  await page.getByRole('radio', { name: 'Convertible note' }).click();
  await field(page, 'Minimum ticket').fill('1m');
  await field(page, 'Amount committed').fill('300,000');
  await expect(page.getByText(/cannot be more than the amount sought/)).toBeVisible();
  await field(page, 'Minimum ticket').fill('25k');

  await unfold(page, 'Pitch deck');
  await choose(page, 'Choose a PDF', pdf('Notes.pdf', Buffer.from('Only text')));
  await expect(page.getByText(/This file is not a PDF/)).toBeVisible();
  await page.route('**/deck', (route) => route.abort('connectionreset'), { times: 1 });
  await choose(page, 'Choose a PDF', pdf('Seed deck.pdf', DECK));
  await button(page, 'Try again').click();
  await expect(page.getByText('Seed deck.pdf · 1 KB')).toBeVisible();
}

test('a founder publishes a full listing, a stranger reaches him, and an investor reads the deck until it is withdrawn', async ({
  page,
  browser,
  server,
  newMember,
  openAs,
}) => {
  test.slow();
  await importNews(server, 'Grid Wire', [
    { headline: 'Voltara raises €12 million Series A for grid battery storage' },
  ]);
  const founder = await newMember({ displayName: 'Maja Holm', role: 'founder' });
  await openAs(founder, '/projects/new');
  await writeFullListing(page);
  await expectAccessible(page);
  await button(page, 'Preview').click();
  await expect(page.getByRole('heading', { name: 'The problem' })).toBeVisible();
  await button(page, 'Publish').click();
  await button(page, 'Publish for free').click();
  await expect(page.getByText('Your project is live')).toBeVisible();

  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Share').click();
  await page.getByRole('switch', { name: /Public page/ }).click();
  await button(page, 'Share the public link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  const [project] = await mine(founder);
  expect(project).toMatchObject({
    publicUrl: link,
    freeSlotUsed: true,
    minimumTicket: 25_000,
    country: 'DE',
  });

  const other = await (await browser.newContext()).newPage();
  await other.goto(link);
  await expect(other.getByRole('heading', { name: TITLE })).toBeVisible();
  await expect(other.getByText('€14K')).toBeVisible();
  await expect(other.getByText(/750,000/)).toBeHidden();
  await expectAccessible(other);
  await other.getByRole('link', { name: /Get in touch with/ }).click();
  await field(other, 'Email').fill(newEmail());
  await field(other, 'Password').fill(PASSWORD);
  await button(other, 'Create account').click();
  await field(other, 'Display name').fill('Ines Duarte');
  await other.getByRole('radio', { name: 'Investor' }).click();
  await button(other, 'Finish').click();
  await field(other, 'Message').fill('I saw your page. Can we talk?');
  await button(other, 'Send').click();
  await expect.poll(async () => JSON.stringify(await founder.api.get('/chats'))).toContain('Ines Duarte');

  await other.goto(`${server.url}/app/projects/${project.id}`);
  await expect(other.getByText('€750,000', { exact: true })).toBeInViewport();
  await expect(other.getByRole('link', { name: 'heat.example' })).toBeVisible();
  await expect(other.getByRole('button', { name: /Open image/ })).toHaveCount(2);
  await expect(other.getByRole('link', { name: /Voltara.*Series A.*€12M/ })).toBeVisible();
  await expect(other.getByText(/sees your name if you ask/)).toBeVisible();
  await expectAccessible(other);
  await button(other, 'Ask for it').click();
  await expect(other.getByText(/You have asked/)).toBeVisible();

  await openAs(founder, `/projects/${project.id}/report`);
  const allow = page.getByRole('button', { name: /^Allow .*Ines Duarte.*deck/ });
  await allow.click();
  await expect(allow).toBeHidden();
  const [download] = await Promise.all([
    other.waitForEvent('download'),
    button(other, 'Read the deck').click(),
  ]);
  expect(await readFile(await download.path())).toEqual(DECK);

  await page.getByRole('button', { name: /^Status of/ }).click();
  await page.getByRole('button', { name: /^Withdraw the deck/ }).click();
  await expect(other.getByText(/is not sharing it with you/)).toBeVisible();
  await expect(button(other, 'Read the deck')).toBeHidden();
  await other.context().close();
});

test('the advice of the preview and of the report opens the editor at the missing part', async ({
  page,
  newMember,
  openAs,
}) => {
  const member = await newMember({ role: 'founder' });
  const { id } = await member.api.post('/projects', { ...FIELDS, title: 'Kilns that run on sunlight' });
  await openAs(member, `/projects/${id}/edit`);
  await button(page, 'Preview').click();
  await expect(page.getByText(/Investors will look for .*one-liner, .* and .?a deck/)).toBeVisible();
  await button(page, 'Add').click();
  await expect(field(page, 'One-liner')).toBeInViewport({ ratio: 1 });

  await member.api.post(`/projects/${id}/publish`);
  await openAs(member, `/projects/${id}/report`);
  await button(page, /^Add a one-liner/).click();
  await expect(field(page, 'One-liner')).toBeInViewport({ ratio: 1 });
  await page.goto(`/app/projects/${id}/edit?part=round`);
  await expect(field(page, 'Minimum ticket')).toBeInViewport({ ratio: 1 });
});

test('a picture that was chosen offline outlasts a restart, and reaches the draft later', async ({
  page,
  newMember,
  openAs,
}) => {
  const member = await newMember();
  const { id } = await member.api.post('/projects', { ...FIELDS, title: TITLE });
  await openAs(member, `/projects/${id}/edit`);
  await page.route('**/uploads', (route) => route.abort('internetdisconnected'));
  await unfold(page, 'One-liner');
  await choose(page, 'Add a logo', await picture('teal'));
  await expect(page.getByText(/sent when you are back online/)).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: /One-liner.*Logo$/ })).toBeVisible();
  await page.unroute('**/uploads');
  await expect.poll(() => mine(member)).toMatchObject([{ logoId: expect.any(String) }]);
});

test("a profile lists its live projects, and Browse filters by sector and ticket without the founder's banner", async ({
  page,
  newMember,
  openAs,
  openSettled,
}) => {
  const [solar, wind] = [await newMember({ role: 'founder' }), await newMember({ role: 'founder' })];
  await publishFree(solar, 'Solar roofs for barns', {
    sector: 'solar',
    minimumTicket: 10_000,
    currency: 'GBP',
  });
  const { id } = await publishFree(wind, 'Kites for ferries', {
    sector: 'wind',
    minimumTicket: 90_000,
    currency: 'GBP',
  });
  const row = (name) => page.getByRole('link', { name });
  await openSettled(await newMember({ role: 'investor' }), '/projects?sector=solar,wind');
  await expect(row('Kites for ferries')).toBeVisible();
  await expect(page.getByText(/Your first project is free/)).toBeHidden();

  await row('Kites for ferries').click();
  await page.getByRole('link', { name: /Ada Lindqvist/ }).click();
  await expect(page.getByRole('heading', { name: 'Live projects' })).toBeVisible();
  await wind.api.delete(`/projects/${id}`);
  await row('Kites for ferries').click();
  await expect(page.getByRole('heading', { name: 'This is not available' })).toBeVisible();
  for (const screenBeneath of [/\/members\//, new RegExp(id), /sector=/]) {
    await button(page, 'Back').last().click();
    await expect(page).toHaveURL(screenBeneath);
  }
  await expect(row('Solar roofs for barns')).toBeVisible();
  await expect(row('Kites for ferries')).toBeHidden();

  await button(page, 'Ticket').click();
  await field(page, 'The most that you would invest').fill('5k');
  await button(page, 'Show results').click();
  await expect(row('Solar roofs for barns')).toBeVisible();
  await openAs(solar, '/projects?sector=solar&ticket=5000&currency=GBP');
  await expect(page.getByText('No projects match')).toBeVisible();
});

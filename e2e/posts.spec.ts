import sharp from 'sharp';
import { cutOffApi, expect, expectAccessible, test } from './support';
import { button } from './support/feed';

test.use({ serverSettings: { SAMPLE_CONTENT: 'on' } });

const editor = (page) => page.getByRole('textbox', { name: 'Your post' });
const postsOf = async (member) => (await member.api.get(`/posts?authorId=${member.id}`)).items;
const POST_SCREEN = /\/app\/posts\/[\da-f-]{36}$/;

const photoWithLocation = () =>
  sharp({ create: { width: 2400, height: 1200, channels: 3, background: 'teal' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '59/1 54/1 0/1' } })
    .jpeg()
    .toBuffer();

async function addPhotos(page, count) {
  const buffer = await photoWithLocation();
  expect((await sharp(buffer).metadata()).exif).toBeDefined();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Add images').click()]);
  await chooser.setFiles(
    Array.from({ length: count }, (_, n) => ({ name: `${n}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
  // The browser shrinks each photo in JavaScript, which takes seconds on a busy machine.
  await expect(button(page, 'Remove image 1')).toBeVisible({ timeout: 40_000 });
}

async function choose(page, facet, tag) {
  await page.getByRole('button', { name: new RegExp(`^${facet}`) }).click();
  await page.getByRole('radio', { name: tag }).click();
  if (facet !== 'Topic') await button(page, 'Done').click();
}

test('a post is formatted, tagged and sent with small images that hold no location', async ({
  page,
  newMember,
  openAs,
}) => {
  test.slow();
  const member = await newMember();
  await openAs(member, '/feed');
  await button(page, 'Create').click();
  await page.getByRole('button', { name: /^Write a post/ }).click();
  await button(page, 'Post').click();
  await expect(page.getByRole('alert')).toHaveText(['The text is required', 'Choose an industry']);

  await editor(page).fill('A solar farm developer in Spain raised a Series B funding round. ');
  await button(page, 'Bold').click();
  await page.keyboard.type('Big ');
  await button(page, 'Bold').click();
  await page.keyboard.type('<b>news</b>');
  await expect(editor(page)).toHaveValue(/round\. \*\*Big\*\* <b>news<\/b>$/);
  await expect(page.getByText('84 / 5,000')).toBeVisible();
  await expect(button(page, 'Industry: Solar')).toBeVisible();
  await expect(button(page, 'Region: Spain')).toBeVisible();
  await choose(page, 'Topic', 'Ideas');
  await addPhotos(page, 5);
  await expect(button(page, 'Add images')).toBeDisabled();
  await button(page, 'Remove image 4').click();
  await page.getByRole('switch', { name: /Makes this post public/ }).click();
  await expect(page.getByText(/^You will be @ada_lindqvist\d*@localhost/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Preview' }).click();
  await expect(page.getByText('Big', { exact: true })).toHaveCSS('font-family', /SemiBold/);
  await expect(page.getByText('<b>news</b>')).toBeVisible();

  await button(page, 'Post').click();
  await expect(page).toHaveURL(POST_SCREEN);
  const [post] = await postsOf(member);
  expect(post).toMatchObject({ industries: ['energy'], regions: ['europe'], topics: ['ideas'] });
  const stored = await sharp(await (await page.request.get(post.images[0].url)).body()).metadata();
  expect([stored.width, stored.height, stored.exif]).toEqual([1600, 800, undefined]);

  await button(page, 'Open image 2 of 3').click();
  const viewer = page.getByRole('dialog', { name: 'Images' });
  await expect(viewer.getByRole('img', { name: 'Image 2 of 3' })).toBeInViewport({ ratio: 0.9 });
  await button(viewer, 'Next image').click();
  await expect(viewer.getByText('Image 3 of 3')).toBeVisible();
  await expectAccessible(page);
  await button(viewer, 'Close').click();

  await button(page, 'More options').click();
  await button(page, 'Stop sharing publicly').click();
  await button(page.getByRole('dialog', { name: 'Stop sharing publicly?' }), 'Stop sharing publicly').click();
  await expect(page.getByText('Public', { exact: true })).toBeHidden();
  await button(page, 'More options').click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog', { name: 'Delete this post?' }), 'Delete').click();
  await expect(page).not.toHaveURL(POST_SCREEN);
  expect(await postsOf(member)).toEqual([]);
});

test('a draft survives closing the app offline, and waits to be sent', async ({
  page,
  newMember,
  openAs,
}) => {
  const member = await newMember();
  await openAs(member, '/posts/new');
  await editor(page).fill('Written on the train');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(member.displayName);
  const reconnect = await cutOffApi(page);
  await choose(page, 'Industry', 'Transport');
  await addPhotos(page, 1);
  await button(page, 'Post').click();
  await expect(page.getByText('Cannot reach the server')).toBeVisible();

  await page.reload();
  await expect(editor(page)).toHaveValue('Written on the train');
  await expect(button(page, 'Industry: Transport')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Image 1 of 1' })).toHaveJSProperty('naturalWidth', 1600);
  await expect(page.getByText('You are offline. Your draft')).toBeVisible();
  await reconnect();
  await expect(page.getByText('You are offline. Your draft')).toBeHidden({ timeout: 20_000 });
  expect(await postsOf(member)).toEqual([]);

  await button(page, 'Post').click();
  await expect(page).toHaveURL(POST_SCREEN);
  expect(await postsOf(member)).toMatchObject([{ body: 'Written on the train', images: [{ width: 1600 }] }]);
  await page.goto('/app/posts/new');
  await expect(editor(page)).toHaveValue('');
});

test('a transparent picture gets a white ground, and suggested tags are still there offline', async ({
  page,
  newMember,
  openAs,
}) => {
  const member = await newMember();
  await openAs(member, '/posts/new');
  await editor(page).fill('A solar farm in Spain yields 5*3 and 2*4');
  await expect(button(page, 'Industry: Solar')).toBeVisible();
  const buffer = await sharp({ create: { width: 20, height: 20, channels: 4, background: 'black' } })
    .extend({ left: 20, background: 'transparent' })
    .png()
    .toBuffer();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Add images').click()]);
  await chooser.setFiles({ name: 'chart.png', mimeType: 'image/png', buffer });
  await expect(button(page, 'Remove image 1')).toBeVisible();

  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(member.displayName);
  const reconnect = await cutOffApi(page);
  await page.reload();
  await expect(button(page, 'Industry: Solar')).toBeVisible();
  await expect(button(page, 'Region: Spain')).toBeVisible();
  await reconnect();
  await button(page, 'Post').click();
  await expect(page.getByRole('article')).toContainText('yields 5*3 and 2*4');
  const [{ images }] = await postsOf(member);
  const pixels = await sharp(await (await page.request.get(images[0].url)).body())
    .greyscale()
    .raw()
    .toBuffer();
  expect([pixels[2] > 240, pixels[37] < 15]).toEqual([true, true]);
});

test('a send whose answer was lost posts once, even after a restart', async ({ page, newMember, openAs }) => {
  const member = await newMember();
  await openAs(member, '/posts/new');
  await editor(page).fill('Only once');
  await choose(page, 'Industry', 'Energy');
  await addPhotos(page, 1);
  await page.route('**/posts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Post').click();
  await expect(page.getByText('Cannot reach the server')).toBeVisible();
  const [first] = await postsOf(member);

  await page.reload();
  await expect(editor(page)).toHaveValue('Only once');
  await button(page, 'Post').click();
  await expect(page).toHaveURL(`/app/posts/${first.id}`);
  expect(await postsOf(member)).toHaveLength(1);
});

test('Discuss quotes the story and takes its tags', async ({ page, newMember, openAs }) => {
  const member = await newMember();
  const [story] = (await member.api.get('/feed?kind=news&industry=energy&region=europe&topic=funding')).items;
  await openAs(member, `/news/${story.id}`);
  await button(page, 'Discuss').click();
  await expect(page.getByText(/^Tagged Wind .*Norway/)).toBeVisible();
  await editor(page).fill('Who lends to these?');
  await expectAccessible(page);
  await button(page, 'Post').click();
  await expect(page).toHaveURL(POST_SCREEN);
  const { industries, regions, topics } = story;
  expect(await postsOf(member)).toMatchObject([{ industries, regions, topics }]);
  await page.getByRole('link', { name: story.headline }).click();
  await expect(page).toHaveURL(`/app/news/${story.id}`);
});

test('a failed comment keeps its text, and once sent it reaches the author as a notice', async ({
  page,
  newMember,
  openAs,
}) => {
  const [author, reader] = [await newMember(), await newMember({ displayName: 'Bo Berg' })];
  const body = 'Read [the filing](https://a.example/filing):\n\n- one\n- two';
  const post = await author.api.post('/posts', { body, industry: 'energy' });
  await openAs(reader, `/posts/${post.id}`);
  await expect(page.getByRole('link', { name: 'the filing' })).toHaveAttribute(
    'href',
    'https://a.example/filing',
  );
  await page.getByRole('button', { name: /^Like/ }).click();
  const field = page.getByRole('textbox', { name: 'Add a comment' });
  await field.fill('Not in Poland');
  await page.route('**/comments', (route) => route.abort(), { times: 1 });
  await button(page, 'Send comment').click();
  await expect(page.getByText('Cannot reach the server')).toBeVisible();
  await expect(field).toHaveValue('Not in Poland');
  await button(page, 'Send comment').click();
  const comment = page.getByRole('article', { name: 'Comment by Bo Berg' });
  await expect(comment).toContainText('Not in Poland');
  await expect(field).toHaveValue('');
  await expectAccessible(page);

  await page.getByRole('link', { name: /^Ada Lindqvist/ }).click();
  await expect(page).toHaveURL(`/app/members/${author.id}`);
  await expect(page.getByRole('link', { name: /^Read the filing/ })).toBeVisible();
  await expectAccessible(page);

  await openAs(author, '/notices');
  await page.getByRole('button', { name: /Bo Berg commented on your post/ }).click();
  await expect(comment).toBeVisible();
  expect(await author.api.get(`/posts/${post.id}`)).toMatchObject({ likeCount: 1, commentCount: 1 });
  await button(page, 'Options for the comment by Bo Berg').click();
  await expect(button(page, 'Report')).toBeVisible();
  await button(page, 'Block Bo Berg').click();
  await button(page, 'Block').click();
  await expect(page.getByText('No comments yet')).toBeVisible();
});

test('a long discussion opens at its latest comments, and adds earlier ones above', async ({
  page,
  newMember,
  openAs,
}) => {
  const member = await newMember();
  const post = await member.api.post('/posts', { body: 'A busy one', industry: 'energy' });
  for (let n = 1; n <= 22; n++) await member.api.post(`/posts/${post.id}/comments`, { body: `Reply ${n}` });
  await openAs(member, `/posts/${post.id}`);
  const reply = (n) => page.getByText(`Reply ${n}`, { exact: true });
  await expect(reply(3)).toBeInViewport();
  await button(page, 'Show earlier comments').click();
  await expect(reply(1)).toBeInViewport();
  await page.getByRole('textbox', { name: 'Add a comment' }).fill('Reply 23');
  await button(page, 'Send comment').click();
  await expect(page.getByRole('article').filter({ has: reply(23) })).toBeInViewport();
});

test('short and long posts open offline, and Discuss keeps its story', async ({
  page,
  newMember,
  openAs,
}) => {
  const member = await newMember();
  await member.api.post('/posts', { body: 'For the **tunnel**', industry: 'education' });
  const long = await member.api.post('/posts', {
    body: `${'A long read. '.repeat(60)}The **end**`,
    industry: 'education',
  });
  const [story] = (await member.api.get('/feed?kind=news&industry=education')).items;
  const fetched = page.waitForResponse(`**/posts/${long.id}`);
  await openAs(member, '/feed?industry=education');
  await (await fetched).finished();
  await cutOffApi(page);
  await page.getByRole('link', { name: 'For the tunnel' }).click();
  await expect(page.getByText('No connection')).toBeVisible();
  await expect(page.getByText('tunnel', { exact: true })).toBeVisible();

  await page.goBack();
  await page.getByRole('link', { name: /^A long read/ }).click();
  await expect(page.getByText('end', { exact: true })).toBeVisible();

  await page.goBack();
  await page.getByRole('link', { name: story.headline }).click();
  await button(page, 'Discuss').click();
  await expect(page.getByText(/^Tagged Edtech/)).toBeVisible();
  await expect(page.getByText(story.headline).filter({ visible: true })).toBeVisible();
});

test('a post that turns out to be deleted leaves the feed', async ({ page, newMember, openAs }) => {
  const [author, reader] = [await newMember(), await newMember()];
  const post = await author.api.post('/posts', { body: 'Second thoughts', industry: 'transport' });
  await openAs(reader, '/feed?industry=transport');
  const row = page.getByRole('link', { name: 'Second thoughts' });
  await row.waitFor();
  await author.api.delete(`/posts/${post.id}`);
  await row.click();
  await expect(page.getByText(/no longer available/).first()).toBeVisible();
  // The comments may fail first, while the post still shows from its row.
  await expect(page.getByRole('textbox')).toBeHidden();
  await page.goBack();
  await expect(button(page, 'Industry: Transport')).toBeVisible();
  await expect(row).toBeHidden();
});

import { MAILED_LINK_PATHS } from '@investor-network/contract/auth';
import { chromium, expect as playwrightExpect } from '@playwright/test';
import { beforeAll, expect, test } from 'vitest';
import { listFree } from '../apps/api/test/projects/founders';
import { newEmail, PASSWORD } from '../apps/api/test/support/client';
import browserTests from '../playwright.config.js';
import { startDeployment, type Deployment } from './support/deployment';
import { newMember } from './support/members';
import { atTheEnd, patiently } from './support/programs';

const PATIENCE = 60_000;
const see = playwrightExpect.configure({ timeout: PATIENCE });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const button = (page, name) => page.getByRole('button', { name, exact: true });

let site: Deployment;
let browser;

beforeAll(async () => {
  site = await startDeployment();
  browser = await chromium.launch(browserTests.use.launchOptions);
  atTheEnd(() => browser.close());
});

/** The proxy signs its own certificate here. */
async function newBrowser() {
  const context = await browser.newContext({ viewport: browserTests.use.viewport, ignoreHTTPSErrors: true });
  context.setDefaultTimeout(PATIENCE);
  return context.newPage();
}

const mailedLink = (email: string, path: string) =>
  patiently(
    () => site.smtp.mails.findLast(({ to }) => to === email).raw.match(`https://\\S+/app${path}\\S+`)[0],
  );

test('a stranger signs up from a public page, confirms the mailed address, and writes to the founder', async () => {
  const founder = await newMember(site);
  const { publicUrl } = await listFree(founder, { isPublic: true });
  const [page, email] = [await newBrowser(), newEmail()];
  await page.goto(publicUrl);
  await page.getByRole('link', { name: /Get in touch with/ }).click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await field(page, 'Display name').fill('Ines Duarte');
  await page.getByRole('radio', { name: 'Investor' }).click();
  await button(page, 'Finish').click();
  await see(page.getByRole('alert').getByText('Confirm your email address')).toBeVisible();

  const isConfirmed = async () =>
    (await site.sql('SELECT FROM members WHERE email = $1 AND email_confirmed_at IS NOT NULL', [email]))
      .length > 0;
  const mailTab = await page.context().newPage();
  await mailTab.goto(await mailedLink(email, MAILED_LINK_PATHS.confirmation));
  await see(button(mailTab, 'Confirm')).toBeVisible();
  expect(await isConfirmed()).toBe(false);
  await button(mailTab, 'Confirm').click();
  await see(mailTab.getByText('Your email address is confirmed').first()).toBeVisible();
  await mailTab.close();

  await field(page, 'Message').fill('I saw your page. Can we talk?');
  await button(page, 'Send').click();
  await patiently(async () => expect((await founder.get('/chats')).text).toContain('Ines Duarte'));
});

test('a mailed sign-in link signs in on another browser', async () => {
  const { email } = await newMember(site);
  const [asking, opening] = [await newBrowser(), await newBrowser()];
  await asking.goto(`${site.url}/app/sign-in`);
  await field(asking, 'Email').fill(email);
  await button(asking, 'Email me a sign-in link').click();
  await button(asking, 'Send link').click();
  await opening.goto(await mailedLink(email, MAILED_LINK_PATHS['sign-in']));
  await opening.getByRole('button', { name: /^Sign in/ }).click();
  await see(opening).toHaveURL(/\/app\/feed/);
});

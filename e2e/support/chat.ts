import { button } from './feed';
import { expect, test as base } from './index';

export const PASSPHRASE = 'orchard lantern seven rivers';

/** The engine takes seconds to start, and deriving a key from a passphrase is slow on purpose. */
export const SLOWLY = { timeout: 45_000 };

/** Waits until the engine has made or found the member's keys in this browser. */
export const hasKeys = (page, { id }) =>
  page.waitForFunction(
    (name) => JSON.parse(localStorage.getItem(name))?.callKey,
    `chat-device.${id}`,
    SLOWLY,
  );

export const test = base.extend({
  /** `await newBrowser()` gives a page with storage of its own: another device. Takes a context's options. */
  newBrowser: async ({ browser }, use) => {
    const [contexts, errors] = [[], []];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', (failure) => errors.push(failure.error().stack));
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },

  /** `await enterRoom(member, roomId, page)` resolves once the member's first device is there, with keys. */
  enterRoom: ({ openAs, page }, use) =>
    use(async (member, roomId, target = page) => {
      await openAs(member, `/chats/${encodeURIComponent(roomId)}`, target);
      await hasKeys(target, member);
    }),
});

export const directRoom = async (member, other) =>
  (await member.api.post('/chats/direct', { memberId: other.id })).roomId;

export const messageField = (page) => page.getByRole('textbox', { name: 'Message' });
export const bubbles = (page) => page.getByRole('log', { name: 'Messages' }).getByRole('article');
export const bubble = (page, text) => bubbles(page).filter({ hasText: text });

export async function say(page, text) {
  await messageField(page).fill(text);
  await button(page, 'Send').click(SLOWLY);
}

export async function fillPassphrase(page, passphrase = PASSPHRASE) {
  await page.getByRole('textbox', { name: 'Recovery passphrase' }).fill(passphrase);
  await page.getByRole('textbox', { name: 'Repeat it' }).fill(passphrase);
}

/** From a room in which the member has written, and back to it. */
export async function setPassphrase(page) {
  await button(page, 'Set').click(SLOWLY);
  await fillPassphrase(page);
  await button(page, 'Save passphrase').click();
  await expect(messageField(page)).toBeVisible(SLOWLY);
}

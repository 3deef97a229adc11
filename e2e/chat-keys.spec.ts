import { expect, expectAccessible } from './support';
import {
  bubble,
  directRoom,
  fillPassphrase,
  messageField,
  PASSPHRASE,
  say,
  SLOWLY,
  test,
} from './support/chat';
import { sheetButton } from './support/deals';
import { button } from './support/feed';

test.describe.configure({ timeout: 180_000 });

/** The names of the browser's stored items and databases that hold the member's keys, messages or drafts. */
const heldOf = (page, { id }) =>
  page.evaluate(async (id) => {
    const databases = (await indexedDB.databases()).map(({ name }) => name);
    return [...Object.keys(localStorage), ...databases].filter((name) => name.includes(id));
  }, id);

async function askToSignOut(page) {
  await button(page, 'Back').click();
  await button(page, /^Profile/).click();
  await button(page, 'Sign out').click();
}

test('signing out erases the browser once recovery is set up, nothing written meanwhile is lost, and deletion erases a kept copy', async ({
  page: bo,
  server,
  newMember,
  newBrowser,
  openAs,
  enterRoom,
}) => {
  const [adaMember, boMember] = await Promise.all([newMember(), newMember({ displayName: 'Bo Berg' })]);
  const roomId = await directRoom(adaMember, boMember);
  const ada = await newBrowser();
  await Promise.all([enterRoom(adaMember, roomId, ada), enterRoom(boMember, roomId)]);
  await say(bo, 'Back on Monday');
  await expect(bubble(ada, 'Back on Monday')).toBeVisible();
  await messageField(bo).fill('A draft');

  await test.step('the passphrase comes first', async () => {
    await askToSignOut(bo);
    await sheetButton(bo, 'Sign out').click();
    await expect(bo.getByText(/^You have no recovery passphrase/)).toBeVisible(SLOWLY);
    await expectAccessible(bo);
    await sheetButton(bo, 'Set a recovery passphrase').click();
    await fillPassphrase(bo);
    await button(bo, 'Save passphrase').click();
    await button(bo, 'Sign out').click(SLOWLY);
    expect(await heldOf(bo, boMember)).toContainEqual(expect.stringMatching(/^draft /));
    await sheetButton(bo, 'Sign out').click();
    await expect.poll(() => heldOf(bo, boMember), SLOWLY).toEqual([]);
  });

  await test.step('a message to a member with no device is read after recovery', async () => {
    await say(ada, 'The terms have changed');
    await expect(bubble(ada, 'The terms have changed').getByRole('img', { name: 'Sent' })).toBeVisible();
    await ada.close();
    await openAs(boMember, `/chats/${roomId}`);
    await button(bo, 'Recover keys').click(SLOWLY);
    await bo.getByRole('textbox', { name: 'Recovery passphrase' }).fill(PASSPHRASE);
    await button(bo, 'Unlock chats').click();
    await expect(bubble(bo, 'The terms have changed')).toBeVisible(SLOWLY);
    await expect(bubble(bo, 'Back on Monday')).toBeVisible();
  });

  await test.step('what was kept goes with the account', async () => {
    await askToSignOut(bo);
    await bo.getByRole('switch', { name: /^Keep them on this device/ }).click();
    await sheetButton(bo, 'Sign out').click();
    await expect(button(bo, 'Sign out')).toHaveCount(0);
    const checked = bo.waitForResponse('**/chat-devices/check');
    await bo.reload();
    await checked;
    expect(await heldOf(bo, boMember)).not.toEqual([]);

    await server.sql('DELETE FROM members WHERE id = $1', [boMember.id]);
    await bo.reload();
    await expect.poll(() => heldOf(bo, boMember)).toEqual([]);
  });
});

test('a new device is verified from another and removed, and new keys wait for the other side to accept them', async ({
  page: ada,
  newMember,
  newBrowser,
  openAs,
  enterRoom,
}) => {
  const [adaMember, boMember] = await Promise.all([newMember(), newMember({ displayName: 'Bo Berg' })]);
  const roomId = await directRoom(adaMember, boMember);
  const [bo, laptop] = [await newBrowser(), await newBrowser()];
  await Promise.all([enterRoom(adaMember, roomId), enterRoom(boMember, roomId, bo)]);
  await say(ada, 'Before the laptop');
  await expect(bubble(bo, 'Before the laptop')).toBeVisible();

  await test.step('comparing emoji', async () => {
    await openAs(boMember, `/chats/${roomId}`, laptop);
    await expect(bubble(laptop, 'Unable to decrypt')).toBeVisible(SLOWLY);
    await button(laptop, 'Recover keys').click();
    await button(laptop, 'Verify from another device').click();
    await sheetButton(bo, 'Continue').click();
    for (const device of [bo, laptop]) await expect(device.getByRole('listitem')).toHaveCount(7);
    expect(await laptop.getByRole('listitem').allInnerTexts()).toEqual(
      await bo.getByRole('listitem').allInnerTexts(),
    );
    for (const device of [bo, laptop]) await sheetButton(device, 'They match').click();
    for (const device of [bo, laptop]) await sheetButton(device, 'Done').click();
    await expect(bubble(laptop, 'Before the laptop')).toBeVisible();
  });

  await test.step('removing the device signs it out, and it erases what it holds', async () => {
    await button(bo, 'Back').click();
    await button(bo, /^Profile/).click();
    await button(bo, 'Chat keys and devices').click();
    await button(bo, /^Remove Web browser, Last used/).click();
    await expect(bo.getByText(/^It is signed out. You have no recovery passphrase/)).toBeVisible();
    await sheetButton(bo, 'Remove').click();
    await expect.poll(() => heldOf(laptop, boMember), SLOWLY).toEqual([]);
    await expect(messageField(laptop)).toBeHidden();
    await openAs(boMember, `/chats/${roomId}`, laptop);
    await expect(bubble(laptop, 'Unable to decrypt')).toBeVisible(SLOWLY);
  });

  await test.step('starting again with new keys', async () => {
    await button(laptop, 'Recover keys').click();
    await button(laptop, 'I have no other device').click();
    await fillPassphrase(laptop);
    await button(laptop, 'Reset keys').click();
    await expect(messageField(laptop)).toBeVisible(SLOWLY);
    await expect(ada.getByText(/^Bo Berg has new keys/)).toBeVisible();
    await say(ada, 'Is that you?');
    await expect(bubble(ada, 'Is that you?')).toContainText('Waiting');
    await button(ada, 'Accept').click();
    await expect(bubble(laptop, 'Is that you?')).toBeVisible();
    await expect(bubble(laptop, 'Unable to decrypt')).toHaveCount(1);
  });
});

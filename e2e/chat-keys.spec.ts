import { expect } from './support';
import {
  bubble,
  directRoom,
  fillPassphrase,
  messageField,
  say,
  setPassphrase,
  SLOWLY,
  test,
} from './support/chat';
import { sheetButton } from './support/deals';
import { button } from './support/feed';

test.describe.configure({ timeout: 180_000 });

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
  await Promise.all([
    enterRoom(adaMember, roomId).then(() => setPassphrase(ada)),
    enterRoom(boMember, roomId, bo),
  ]);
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

  await test.step('removing the device takes its keys', async () => {
    await button(bo, 'Back').click();
    await button(bo, /^Profile/).click();
    await button(bo, 'Chat keys and devices').click();
    await button(bo, /^Remove Web browser, Last used/).click();
    await expect(bo.getByText(/^You have no recovery passphrase/)).toBeVisible();
    await sheetButton(bo, 'Remove').click();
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

import { expect } from '../../e2e/support';
import { control, expectMedia, keepConnections, withFakeMedia } from '../../e2e/support/calls';
import { test } from '../../e2e/support/chat';
import { button } from '../../e2e/support/feed';

/** One machine does the work of nine. */
const PATIENTLY = { timeout: 90_000, intervals: [2000] };

/** A few cores cannot run 56 Opus encoders and 8 echo cancellers in real time. */
const useCheapAudio = (page) =>
  page.addInitScript(() => {
    const { mediaDevices } = navigator;
    const capture = mediaDevices.getUserMedia.bind(mediaDevices);
    const raw = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };
    mediaDevices.getUserMedia = (wanted) => capture(wanted.audio ? { audio: raw } : wanted);
    const { addTransceiver } = RTCPeerConnection.prototype;
    RTCPeerConnection.prototype.addTransceiver = function (kind, options) {
      const transceiver = addTransceiver.call(this, kind, options);
      if (kind === 'audio')
        transceiver.setCodecPreferences([{ mimeType: 'audio/PCMU', clockRate: 8000, channels: 1 }]);
      return transceiver;
    };
  });

test.use(withFakeMedia);

test('in a call of 8 everyone hears the other 7 and sees a camera, and a ninth is refused', async ({
  newMember,
  newBrowser,
  enterRoom,
}) => {
  const members = [];
  for (const name of 'Ada Bo Cy Dee Eli Fay Gus Hal Ivy'.split(' '))
    members.push(await newMember({ displayName: name }));
  const memberIds = members.slice(1).map(({ id }) => id);
  const { roomId } = await members[0].api.post('/chats/groups', { name: 'Syndicate', memberIds });
  const pages = [];
  for (const member of members) {
    const page = await newBrowser();
    await keepConnections(page);
    await useCheapAudio(page);
    await enterRoom(member, roomId, page);
    pages.push(page);
  }

  const ninth = pages.pop();
  const [caller, ...others] = pages;
  await button(caller, 'Voice call').click();
  const [second, ...latecomers] = others;
  await button(second, 'Answer').click(PATIENTLY);
  for (const page of [ninth, ...latecomers]) await button(page, 'Decline').click(PATIENTLY);
  for (const [index, page] of latecomers.entries()) {
    await button(page, 'Join').click(PATIENTLY);
    await expectMedia(page, 'audio', index + 2, PATIENTLY);
  }
  for (const page of pages) await expectMedia(page, 'audio', 7, PATIENTLY);

  await button(ninth, 'Join').click(PATIENTLY);
  await expect(ninth.getByText('This call is full: it takes 8 people')).toBeVisible(PATIENTLY);

  await control(caller, 'Camera').click(PATIENTLY);
  for (const page of others) await expectMedia(page, 'video', 1, PATIENTLY);
});

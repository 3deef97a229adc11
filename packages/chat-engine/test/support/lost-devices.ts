import { expect, it } from 'vitest';
import { directRoom, PASSPHRASE, type useDevices } from './devices';

/** What must hold on every messaging server when a member is left without a device. */
export function itOutlivesEveryDevice({ deviceOf, writer }: ReturnType<typeof useDevices>) {
  async function pairWithPassphrases() {
    const [ada, bo] = await Promise.all([writer(), writer()]);
    const roomId = await directRoom(ada.member, bo.member);
    await ada.says(roomId, 'Before');
    await bo.sees(roomId, ['Before']);
    await bo.engine.sync();
    await bo.stop();
    return { ada, bo, roomId };
  }

  it('delivers what was written while the only device was closed for good, also with the sender away', async () => {
    const { ada, bo, roomId } = await pairWithPassphrases();
    const cy = await writer();
    const newRoomId = await directRoom(cy.member, bo.member);
    await cy.says(newRoomId, 'We have not met');
    await ada.says(roomId, 'Meanwhile');
    await Promise.all([ada.stop(), cy.stop()]);

    const phone = await deviceOf(bo.member);
    await phone.sees(newRoomId, ['[undecryptable]']);
    await phone.engine.recover(PASSPHRASE);
    await phone.sees(roomId, ['Before', 'Meanwhile']);
    await phone.sees(newRoomId, ['We have not met']);
    expect(phone.messages(newRoomId)[0].isUnverified).toBe(false);
    await phone.engine.sync();
    await phone.stop();

    // The next loss finds a new dehydrated device, and the first one's keys in the backup.
    await cy.start();
    await cy.connect();
    await cy.says(newRoomId, 'Still there?');
    const tablet = await deviceOf(bo.member);
    await tablet.engine.recover(PASSPHRASE);
    await tablet.sees(newRoomId, ['We have not met', 'Still there?']);
  });

  it('holds nothing back for a member who has signed out of their only device', async () => {
    const { ada, bo, roomId } = await pairWithPassphrases();
    await bo.member.post('/chat-devices/retire', bo.told.device.credentials).expect(204);
    await ada.says(roomId, 'After you left');
    await ada.stop();

    const laptop = await deviceOf(bo.member);
    await laptop.engine.recover(PASSPHRASE);
    await laptop.sees(roomId, ['Before', 'After you left']);
  });
}

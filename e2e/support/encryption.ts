import { createRequire } from 'node:module';

import { installWebSocket } from '../../server/test/installWebSocket.js';
import { publishIdentityKey } from '../../server/test/roomKeys.js';
import { test as chatTest } from './chat.js';
import { selectRoomMenuItem } from './roomMenu.js';

const { HeadlessEncryptedClient } = createRequire(import.meta.url)('./HeadlessEncryptedClient.cts');

export const KEY_CHANGE_WARNING = /^Your safety number with .+ has changed$/;
export const HISTORY_NOTICE = /^Earlier messages were encrypted before you joined/;

/** Creates an encrypted room of `host` and `member`. `startClient(user)` runs the app without screens. */
export async function createEncryptedRoom(server) {
  const host = await server.createUser({ displayName: 'Maya', tier: 'premium' });
  const member = await server.createUser({ displayName: 'Jonas' });
  const room = await host.createRoom({ encrypted: true, members: [member] });
  const { code } = await host.createInvite(room.id);
  const clients = [];
  installWebSocket();

  async function startClient(user, serverUrl = server.url) {
    const client = new HeadlessEncryptedClient(serverUrl, user, room);
    clients.push(client);
    await client.loadKeys();
    return client;
  }

  async function addMember(displayName = 'Priya') {
    const user = await server.createUser({ displayName });
    await user.post(`/invites/${code}/accept`, {}).expect(200);
    return user;
  }

  /** Brings the room to its limit of 100 members, each with an identity key. */
  async function populateRoom() {
    for (let memberCount = 2; memberCount < 100; memberCount += 1) {
      await publishIdentityKey(await addMember(`Member ${memberCount}`));
    }
  }

  function stopClients() {
    clients.forEach(client => client.realtime.stop());
  }

  return { host, member, room, startClient, stopClients, addMember, populateRoom };
}

export const test = chatTest.extend({
  async encryptedRoom({ server }, use) {
    const encryptedRoom = await createEncryptedRoom(server);
    await use(encryptedRoom);
    encryptedRoom.stopClients();
  },
});

/** Starts on any tab of the room. */
export async function openSafetyNumber(phone, displayName) {
  await selectRoomMenuItem(phone, 'Room info');
  await phone.getButton('Safety numbers').click();
  await phone.getButton(new RegExp(`${displayName}.*([Vv]erified|Changed)`)).click();
}

export async function readSafetyNumber(phone) {
  // The number's 10,400 hashes take seconds of CPU time without V8's optimizing compilers.
  await phone.getByRole('img', 'Safety number QR code').waitFor({ timeout: 90_000 });
  return (await phone.page.getByTestId('safety-number').innerText()).split(/\s+/);
}

export async function scanQrText(phone, text) {
  await phone.getField('QR code text').fill(text);
  await phone.getField('QR code text').press('Enter');
}

export async function goBack(phone, screenCount) {
  for (let index = 0; index < screenCount; index += 1) {
    await phone.getButton('Back').click();
  }
}

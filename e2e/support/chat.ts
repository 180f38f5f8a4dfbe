import { startTcpProxy } from '../../server/test/startTcpProxy.js';
import { TestChatMember } from '../../server/test/TestChatMember.js';
import { test as baseTest } from './fixtures.js';

const ROOM_NAME = 'Main Stage Crew';

export const test = baseTest.extend({
  /** Pass its `url` to `openPhone` as `serverUrl`, to take that phone offline. */
  async tcpProxy({ server }, use) {
    const tcpProxy = await startTcpProxy(server.url);
    await use(tcpProxy);
    tcpProxy.stop();
  },
});

/** Creates a room in which the test drives `host` through the API, and `user` through a phone. */
export async function createChatRoom(server, { members = [], ...settings } = {}) {
  const hostUser = await server.createUser({ displayName: 'Maya' });
  const user = await server.createUser({ displayName: 'Alex' });
  const room = await hostUser.createRoom({
    name: ROOM_NAME,
    members: [user, ...members],
    ...settings,
  });
  return { room, user, host: await TestChatMember.connect(hostUser, room.id) };
}

export async function openChat(phone) {
  await phone.openRoom(ROOM_NAME);
  await phone.openTab('Chat');
  return phone;
}

export async function sendText(phone, text) {
  await phone.getField('Message').fill(text);
  await phone.getButton('Send').click();
}

/** `source` is "Photos" or "Files". Each file is a path or `{ name, mimeType, buffer }`. */
export async function attachFiles(phone, source, ...files) {
  await phone.getButton('Attach').click();
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.getButton(source).click();
  await (await fileChooser).setFiles(files);
}

export function getBubble({ page }, text) {
  return page.getByTestId('message-bubble').filter({ has: page.getByText(text, { exact: true }) });
}

export async function openMessageMenu(phone, text) {
  await getBubble(phone, text)
    .getByRole('button', { name: /Message options/ })
    .click();
}

export async function chooseMenuItem(phone, text, itemName) {
  await openMessageMenu(phone, text);
  await phone.getButton(itemName).click();
}

/** Leaves the recording running. */
export async function recordVoiceMessage(phone, durationSec = 2) {
  await phone.getButton('Record a voice message').click();
  await phone.page
    .getByRole('timer')
    .getByText(new RegExp(`^0:0[${durationSec}-9]$`))
    .waitFor();
}

import { drawSamplePhoto } from '../../server/dev/seed/drawSamplePhoto.js';
import { seedMessages } from '../../server/dev/seed/seedMessages.js';
import { captureScreen } from '../support/captureScreen.js';
import {
  attachFiles,
  chooseMenuItem,
  createChatRoom,
  openChat,
  openMessageMenu,
  sendText,
  test,
} from '../support/chat.js';
import { expect } from '../support/fixtures.js';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondel';

async function createPhotoFile(paletteIndex) {
  const buffer = await drawSamplePhoto(paletteIndex);
  return { name: `stage-${paletteIndex}.jpg`, mimeType: 'image/jpeg', buffer };
}

test('conversation', async ({ openPhone, server }) => {
  const thirdUser = await server.createUser({ displayName: 'Jonas' });
  const { room, user, host } = await createChatRoom(server, { members: [thirdUser] });
  await seedMessages(server.context, room.id, [
    { ...user, displayName: 'Alex' },
    host.user,
    thirdUser,
  ]);
  const phone = await openPhone(user);
  await expect(phone.getByRole('img', '1 unread')).toBeVisible();
  await captureScreen(phone, 'chat-rooms');

  await openChat(phone);
  await sendText(phone, 'Copy that');
  const { message } = await host.socket.waitForEvent(
    'chat.message',
    event => event.message.body === 'Copy that',
  );
  await host.sendEvent('chat.read', { messageId: message.id });
  await host.sendEvent('chat.react', { messageId: message.id, emoji: '👍' });
  await host.sendEvent('chat.typing');
  await captureScreen(phone, 'chat');

  await openMessageMenu(phone, 'Copy that');
  await captureScreen(phone, 'chat-menu');
  await phone.getButton('Reactions').click();
  await expect(phone.getByRole('heading', 'Reactions')).toBeVisible();
  await captureScreen(phone, 'chat-reactions');
  await phone.page.keyboard.press('Escape');

  await chooseMenuItem(phone, 'Soundcheck moved up to 16:15', 'Reply');
  await phone.getButton('Mention someone').click();
  await captureScreen(phone, 'chat-reply-mention');

  await phone.getButton('All pinned messages').click();
  await captureScreen(phone, 'chat-pins');
  await phone.getButton('Back').click();
  await phone.getButton('Search messages').click();
  await phone.getField('Search messages').fill('two');
  await expect(phone.getButton(/On my way/)).toBeVisible();
  await captureScreen(phone, 'chat-search');
});

test('attachments and failures', async ({ openPhone, tcpProxy, server }) => {
  const { user, host } = await createChatRoom(server, { messageTtlSec: 3600 });
  const phone = await openChat(await openPhone(user, { serverUrl: tcpProxy.url }));
  await captureScreen(phone, 'chat-empty');

  await host.user.patch('/me', { displayName: LONG_NAME }).expect(200);
  const { body: file } = await host.user.uploadFile(
    Buffer.alloc(2_500_000, 1),
    'Stage plan with the new rigging points v3.dwg',
  );
  await host.sendMessage('', { attachments: [file] });
  await host.sendMessage('نلتقي عند البوابة الرئيسية في الساعة السادسة مساءً');
  await host.sendMessage('https://example.com/festival/site-map/north-entrance-and-parking');
  await attachFiles(phone, 'Photos', ...(await Promise.all([0, 1, 2].map(createPhotoFile))));
  await attachFiles(phone, 'Files', {
    name: 'notes.txt',
    mimeType: 'text/plain',
    buffer: Buffer.alloc(0),
  });
  await phone.getField('Message').fill('Three looks for tonight. Which one do you like best?');
  await captureScreen(phone, 'chat-draft');

  await phone.getButton('Send').click();
  await expect(phone.getButton(/, Sent/)).toBeVisible();
  await captureScreen(phone, 'chat-photos');
  await phone.getButton('Photo 2 of 3').click();
  await captureScreen(phone, 'chat-photo-viewer');
  await phone.getButton('Close photo').click();

  await phone.page.route('**/media', route => route.abort());
  await attachFiles(phone, 'Photos', await createPhotoFile(1));
  await phone.getButton('Send').click();
  await expect(phone.getButton('Failed, tap to retry')).toBeVisible();
  tcpProxy.setMode('offline');
  await sendText(phone, 'No signal back here');
  await captureScreen(phone, 'chat-offline');
});

test('loading', async ({ openPhone, server }) => {
  const { user } = await createChatRoom(server);
  const phone = await openPhone(user, { prepare: page => page.route('**/chat', () => {}) });
  await openChat(phone);
  await captureScreen(phone, 'chat-loading');
});

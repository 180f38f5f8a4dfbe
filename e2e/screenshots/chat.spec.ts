import { drawSamplePhoto } from '../../server/dev/seed/drawSamplePhoto.js';
import { seedMessages } from '../../server/dev/seed/seedMessages.js';
import { sendCompletion } from '../../server/test/startAiServer.js';
import { captureLoadingAndError, captureScreen } from '../support/captureScreen.js';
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
import { askAssistant, test as assistantTest, holdRequests } from '../support/recordings.js';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondel';

async function createPhotoFile(paletteIndex) {
  const buffer = await drawSamplePhoto(paletteIndex);
  return { name: `stage-${paletteIndex}.jpg`, mimeType: 'image/jpeg', buffer };
}

async function createConversation(server) {
  const thirdUser = await server.createUser({ displayName: 'Jonas' });
  const { room, user, host } = await createChatRoom(server, { members: [thirdUser] });
  await seedMessages(server.context, room.id, [
    { ...user, displayName: 'Alex' },
    host.user,
    thirdUser,
  ]);
  return { user, host };
}

test('conversation', async ({ openPhone, server }) => {
  const { user, host } = await createConversation(server);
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
  await phone.getButton('More reactions').click();
  await captureScreen(phone, 'chat-menu-emojis');
  await phone.getButton('Reactions').click();
  await expect(phone.getByRole('heading', 'Reactions')).toBeVisible();
  await captureScreen(phone, 'chat-reactions');
  await phone.page.keyboard.press('Escape');

  await chooseMenuItem(phone, 'Copy that', 'Read by');
  await expect(phone.getByRole('heading', 'Read by')).toBeVisible();
  await captureScreen(phone, 'chat-readers');
  await phone.page.keyboard.press('Escape');
  await chooseMenuItem(phone, 'Copy that', 'Delete');
  await expect(phone.getButton('Delete for everyone')).toBeVisible();
  await captureScreen(phone, 'chat-delete');
  await phone.page.keyboard.press('Escape');
  await chooseMenuItem(phone, 'Copy that', 'Edit');
  await phone.getField('Edit message').fill('Copy that, I’ll be at the desk by ten past four');
  await captureScreen(phone, 'chat-edit');
  await phone.getButton('Save').click();

  await chooseMenuItem(phone, 'Soundcheck moved up to 16:15', 'Reply');
  await expect(phone.getButton('Cancel reply')).toBeVisible();
  await phone.getButton('Mention someone').click();
  await captureScreen(phone, 'chat-reply-mention');

  await phone.getButton('All pinned messages').click();
  await captureScreen(phone, 'chat-pins');
  await phone.getButton('Unpin').click();
  await expect(phone.getText('Nothing is pinned')).toBeVisible();
  await captureScreen(phone, 'chat-pins-empty');
});

test('mixed scripts and a discarded edit', async ({ openPhone, server }) => {
  const { user, host } = await createChatRoom(server);
  await host.sendMessage('@Alex نلتقي عند Door B الآن', { mentions: [user.id] });
  await host.sendMessage('地图在https://example.com/map，三点见');
  const phone = await openChat(await openPhone(user));
  await sendText(phone, 'Copy that');
  await expect(phone.getButton(/, Sent/)).toBeVisible();
  await captureScreen(phone, 'chat-mixed-scripts');

  await chooseMenuItem(phone, 'Copy that', 'Edit');
  await phone.getField('Edit message').fill('On my way');
  await phone.getButton('Back').click();
  await expect(phone.getButton('Keep editing')).toBeVisible();
  await captureScreen(phone, 'chat-edit-discard');
});

test('search', async ({ openPhone, server }) => {
  const { user } = await createConversation(server);
  const phone = await openChat(await openPhone(user));
  await phone.getButton('Search messages').click();
  await captureScreen(phone, 'chat-search-start');
  await phone.getField('Search messages').fill('two');
  await expect(phone.getButton(/On my way/)).toBeVisible();
  await captureScreen(phone, 'chat-search');
  await phone.getField('Search messages').fill('generator');
  await expect(phone.getText('No matches')).toBeVisible();
  await captureScreen(phone, 'chat-search-empty');

  await captureLoadingAndError(phone, '**/messages?*', 'chat-search', () =>
    phone.getField('Search messages').fill('doors'),
  );
  await phone.getButton(/Doors open/).click();
  await expect(phone.page.getByTestId('message-bubble').getByText(/^Doors open/)).toBeInViewport();
  await captureScreen(phone, 'chat-earlier-message');
});

test('attachments and failures', async ({ openPhone, tcpProxy, server }) => {
  const { user, host } = await createChatRoom(server, { messageTtlSec: 3600 });
  const phone = await openChat(await openPhone(user, { serverUrl: tcpProxy.url }));
  await captureScreen(phone, 'chat-empty');
  await phone.getButton('Attach').click();
  await captureScreen(phone, 'chat-attach');
  await phone.page.keyboard.press('Escape');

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

  const heldRoutes = [];
  await phone.page.route('**/media', route => void heldRoutes.push(route));
  await attachFiles(phone, 'Photos', await createPhotoFile(1));
  await phone.getButton('Send').click();
  await expect.poll(() => heldRoutes.length).toBe(1);
  await captureScreen(phone, 'chat-uploading');
  await phone.page.route('**/media', route => route.abort());
  await heldRoutes[0].abort();
  await expect(phone.getButton('Failed, tap to retry')).toBeVisible();
  tcpProxy.setMode('offline');
  await sendText(phone, 'No signal back here');
  await captureScreen(phone, 'chat-offline');
  await openMessageMenu(phone, 'No signal back here');
  await captureScreen(phone, 'chat-queued-menu');
});

test('loading and error', async ({ openPhone, server }) => {
  const user = await server.createUser({ displayName: 'Alex' });
  const heldRoutes = [];
  const prepare = page => page.route('**/chat', route => void heldRoutes.push(route));
  const phone = await openPhone(user, { prepare });
  // A room that existed at the connection would have come with its preview.
  await phone.getText('Create or join a room').waitFor();
  await createChatRoom(server, { members: [user] });
  await openChat(phone);
  await captureScreen(phone, 'chat-loading');
  const failRoute = route => route.fulfill({ status: 500, json: { error: { code: 'internal' } } });
  await phone.page.route('**/chat', failRoute);
  await Promise.all(heldRoutes.map(failRoute));
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreen(phone, 'chat-error');
});

assistantTest('assistant', async ({ aiServer, openPhone, server }) => {
  const host = await server.createUser({ displayName: 'Alex', tier: 'premium' });
  await host.createRoom();
  const phone = await openChat(await openPhone(host));
  aiServer.interceptors.chat = response =>
    sendCompletion(response, 'Doors open at 18:30, and radios should be on by 18:00.');
  await askAssistant(phone, 'When do the doors open?');
  await expect(phone.getText(/^Doors open at/)).toBeVisible();
  aiServer.interceptors.chat = response => response.sendStatus(400);
  await askAssistant(phone, 'Who has gate D?');
  await expect(phone.getButton('Try again')).toBeVisible();
  const releaseAnswer = holdRequests(aiServer, 'chat');
  await askAssistant(phone, 'Where is first aid?');
  await expect(phone.getText('The assistant is answering…')).toBeVisible();
  await captureScreen(phone, 'chat-assistant');
  releaseAnswer();
});

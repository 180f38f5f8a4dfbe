import { updateMessage } from '../../server/src/repositories/messages.js';
import { publishIdentityKey } from '../../server/test/roomKeys.js';
import { captureScreen } from '../support/captureScreen.js';
import { attachFiles, chooseMenuItem, openChat, sendText } from '../support/chat.js';
import {
  goBack,
  HISTORY_NOTICE,
  KEY_CHANGE_WARNING,
  readSafetyNumber,
  scanQrText,
  test,
} from '../support/encryption.js';
import { expect } from '../support/fixtures.js';
import { presentPdf, startPodium } from '../support/podium.js';
import { selectRoomMenuItem } from '../support/roomMenu.js';

const LONG_NAME = 'Alexandria Featherstonehaugh-Montgomery';

test('an encrypted room', async ({ encryptedRoom, openPhone, server }) => {
  const { host, member, room, addMember, startClient } = encryptedRoom;
  const memberClient = await startClient(member);
  await publishIdentityKey(await addMember(LONG_NAME));
  await publishIdentityKey(await addMember('Priya'));
  memberClient.sendText('Sent before this phone was set up');
  await expect.poll(() => memberClient.countUnsentMessages()).toBe(0);
  const phone = await openChat(await openPhone(host));
  await phone.getText(HISTORY_NOTICE).waitFor();
  memberClient.sendText('Altered by the server');
  memberClient.sendText('The side gate code changes at six.');
  await phone.getText('The side gate code changes at six.').waitFor();
  const alteredId = memberClient.listMessages()[1].id;
  await updateMessage(server.db, alteredId, { body: 'Forged' });
  await memberClient.realtime.request({
    type: 'chat.react',
    roomId: room.id,
    messageId: alteredId,
    emoji: '👀',
  });
  await chooseMenuItem(phone, 'The side gate code changes at six.', 'Pin');
  await chooseMenuItem(phone, 'The side gate code changes at six.', 'Reply');
  await phone.getButton('Cancel reply').waitFor();
  await sendText(phone, 'Thanks, I’ll tell the crew.');
  await phone.getField('Message').fill('@assistant what did I miss?');
  await captureScreen(phone, 'encryption-assistant');
  await phone.getField('Message').fill('');
  await phone.getButton('Search messages').click();
  await phone.getField('Search messages').fill('gate');
  await phone.getText(/^Only the messages loaded/).waitFor();
  await captureScreen(phone, 'encryption-search');
  await goBack(phone, 1);

  await selectRoomMenuItem(phone, 'Room info');
  await phone.getText('Only members can read').evaluate(title => title.scrollIntoView());
  await captureScreen(phone, 'encryption-room-info');
  await phone.getButton('Safety numbers').click();
  await phone.getButton(new RegExp(LONG_NAME)).click();
  await readSafetyNumber(phone);
  await captureScreen(phone, 'encryption-number');
  await phone.getButton('Scan their code').click();
  await scanQrText(phone, 'squelch-safety:1:0');
  await captureScreen(phone, 'encryption-mismatch');
  await goBack(phone, 2);
  await phone.getButton(/Jonas/).click();
  await phone.getButton('Mark as verified').click();
  await goBack(phone, 1);
  await captureScreen(phone, 'encryption-numbers');
  await goBack(phone, 2);

  memberClient.realtime.stop();
  await publishIdentityKey(member);
  await phone.getText(KEY_CHANGE_WARNING).waitFor();
  await captureScreen(phone, 'encryption-warning');
  await phone.getButton(/Tap to compare/).click();
  await readSafetyNumber(phone);
  await captureScreen(phone, 'encryption-number-changed');
  await goBack(phone, 1);
  await phone.openTab('Map');
  await captureScreen(phone, 'encryption-map-warning');
  await phone.getButton('Accept').click();
  await phone.openTab('Chat');
  await captureScreen(phone, 'encryption-accepted');

  await phone.page.reload();
  await phone.getButton(/^Create/).click();
  await phone.getButton(/^More options/).click();
  await phone.getByRole('switch', /^End-to-end encryption/).click();
  await phone.getText('Not available').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'encryption-switch');
});

test('a new phone', async ({ encryptedRoom, openPhone, tcpProxy }) => {
  const { host, member, startClient } = encryptedRoom;
  const memberClient = await startClient(member);
  const oldPhone = await startClient(host);
  await oldPhone.submitMeetPin({ lat: -33.9536, lng: 115.0739, label: 'Bakery' });
  await memberClient.sharePosition({ lat: -33.949, lng: 115.079, accuracyM: 5 });
  [memberClient, oldPhone].forEach(client => client.realtime.stop());

  const phone = await openChat(await openPhone(host, { serverUrl: tcpProxy.url }));
  await phone.getText('No messages yet').waitFor();
  await captureScreen(phone, 'encryption-chat-empty');
  await phone.openTab('Map');
  await phone.getText('Meeting point is locked').waitFor();
  await captureScreen(phone, 'encryption-map-locked');
  await phone.getButton('People on the map').click();
  await captureScreen(phone, 'encryption-map-locked-people');
  await phone.getButton('People on the map').click();

  memberClient.realtime.start(member.token);
  await phone.getButton('Directions').waitFor();
  await captureScreen(phone, 'encryption-map-unlocked');

  await phone.openTab('Chat');
  tcpProxy.setMode('offline');
  await sendText(phone, 'New phone, same me. See you at the bakery.');
  await phone.getText(/Messages will send later/).waitFor();
  await captureScreen(phone, 'encryption-chat-offline');
});

test('safety numbers without data', async ({ openPhone, server, tcpProxy }) => {
  const user = await server.createUser();
  const room = await user.createRoom({ name: 'Road Trip', encrypted: true });
  const heldRoutes = [];
  const prepare = page => page.route('**/keys?*', route => void heldRoutes.push(route));
  const phone = await openPhone(user, { prepare, serverUrl: tcpProxy.url });
  await phone.openRoom(room.name);
  await selectRoomMenuItem(phone, 'Safety numbers');
  await captureScreen(phone, 'encryption-numbers-loading');

  tcpProxy.setMode('offline');
  await phone.getText('No connection').waitFor();
  await captureScreen(phone, 'encryption-numbers-offline');

  await Promise.all(heldRoutes.map(route => route.abort()));
  await phone.page.unrouteAll();
  tcpProxy.setMode('online');
  await phone.getText('Nobody to verify yet').waitFor();
  await captureScreen(phone, 'encryption-numbers-empty');
});

test('a document that no online member can unlock', async ({ openPhone, server }) => {
  const host = await server.createUser({ displayName: 'Maya', tier: 'premium' });
  const listener = await server.createUser();
  const room = await host.createRoom({ name: 'Safety Briefing', mode: 'podium', encrypted: true });
  await startPodium(await host.connect(), room.id);
  const hostPhone = await openPhone(host);
  await hostPhone.openRoom(room.name);
  await presentPdf(hostPhone);
  await hostPhone.page.route('**/key-grants/*', () => {});

  await listener.post(`/invites/${(await host.createInvite(room.id)).code}/accept`, {});
  const phone = await openPhone(listener);
  await phone.openRoom(room.name);
  await phone.getText(/^Waiting for another member’s phone/).waitFor();
  await captureScreen(phone, 'encryption-document-locked');
});

test('new readers, sending again and resetting keys', async ({ encryptedRoom, openPhone }) => {
  const { host, member, addMember, startClient } = encryptedRoom;
  const oldPhone = await startClient(member);
  const phone = await openChat(await openPhone(host));
  await expect.poll(() => oldPhone.getKeys().members.length).toBe(2);
  await oldPhone.submitMeetPin({ lat: -33.9536, lng: 115.0739, label: 'Bakery' });
  oldPhone.realtime.stop();
  await phone.getText(/^Jonas can read/).waitFor();
  await captureScreen(phone, 'encryption-readers-empty');
  await attachFiles(phone, 'Files', {
    name: 'Codes.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('7731'),
  });
  await phone.getText('Codes.txt').waitFor();
  await sendText(phone, 'The side gate code changes at six.');
  await phone.getButton(/, Sent\./).waitFor();
  const newPhone = await startClient(member);
  (await startClient(await addMember(LONG_NAME))).sendText('Hello, everyone');
  await phone.getText('Hello, everyone').waitFor();
  await phone.getButton('Accept').click();
  await captureScreen(phone, 'encryption-send-again');

  await phone.getButton('Send again').click();
  await expect
    .poll(() => newPhone.listMessages().at(-1))
    .toMatchObject({
      body: 'The side gate code changes at six.',
      attachments: [{ name: 'Codes.txt' }],
    });

  await selectRoomMenuItem(phone, 'Safety numbers');
  await captureScreen(phone, 'encryption-reset-row');
  await phone.getButton(/^Reset my keys/).click();
  await captureScreen(phone, 'encryption-reset');
  await phone.getButton('Reset keys').click();
  await phone.getText('You have new keys').waitFor();
  await goBack(phone, 1);
  await sendText(phone, 'I have new keys.');
  await expect.poll(() => newPhone.listShownBodies()).toContain('I have new keys.');
  await captureScreen(phone, 'encryption-reset-done');
});

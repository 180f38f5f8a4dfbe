import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { drawSamplePhoto } from '../../server/dev/seed/drawSamplePhoto.js';
import { insertFile } from '../../server/src/repositories/files.js';
import { TestChatMember } from '../../server/test/TestChatMember.js';
import { captureLoadingAndError, captureScreen, captureState } from '../support/captureScreen.js';
import {
  attachFiles,
  createChatRoom,
  openChat,
  recordVoiceMessage,
  test,
} from '../support/chat.js';
import { selectRoomMenuItem } from '../support/roomMenu.js';
import { openSetting } from '../support/settings.js';

const WAVEFORM = Array.from({ length: 64 }, (_, index) =>
  Math.round(10 + 90 * Math.abs(Math.sin(index / 5) * Math.cos(index / 13))),
);
const VOICE_ROLE = { type: 'voice', durationMs: 42_000, waveform: WAVEFORM };

async function sendFile(host, content, fileName, role) {
  const { url } = (await host.user.uploadFile(content, fileName)).body;
  await host.sendMessage('', { attachments: [{ url, role }] });
}

async function openRoomMedia(phone) {
  await selectRoomMenuItem(phone, 'Room info');
  await phone.getButton('Photos, files and links').click();
}

test('voice messages', async ({ openPhone, server, tcpProxy }) => {
  const { user, host } = await createChatRoom(server);
  const sound = await readFile('assets/sounds/alarm.wav');
  await sendFile(host, sound, 'Walk-in music.wav');
  await sendFile(host, sound, 'voice.wav', VOICE_ROLE);
  const phone = await openChat(await openPhone(user, { serverUrl: tcpProxy.url }));
  await phone.getButton('Play Voice message').waitFor();
  await phone.openTab('Talk');
  tcpProxy.setMode('offline');
  await captureState(phone, 'Record a voice message', 'voice-offer');
  await recordVoiceMessage(phone);
  await captureScreen(phone, 'voice-recording');
  await phone.getButton('Stop and review').click();
  await phone.getButton('Play Voice message').nth(1).waitFor();
  await phone.getByRole('slider', 'Playback position').last().click();
  await captureScreen(phone, 'voice-review');
  await phone.getButton('Send').click();
  await phone.getButton('Play Walk-in music.wav').click();
  await captureState(phone, /^Couldn’t download/, 'voice-queued');
});

test('voice messages that fail', async ({ openPhone, server }) => {
  const { user, host } = await createChatRoom(server);
  const sound = await readFile('assets/sounds/alarm.wav');
  await sendFile(host, sound.subarray(0, 30), 'voice.wav', VOICE_ROLE);
  const prepare = page => page.route('**/media/*', route => route.abort());
  const phone = await openChat(await openPhone(user, { prepare }));
  await phone.getButton('Play Voice message').click();
  await captureState(phone, /^Couldn’t download/, 'voice-download-failed');
  await phone.page.unrouteAll();
  await phone.getButton('Play Voice message').click();
  await phone.getText('This phone can’t play it').waitFor();
  await captureScreen(phone, 'voice-unplayable');

  await recordVoiceMessage(phone);
  await phone.setVisibility('hidden');
  await phone.setVisibility('visible');
  await captureState(phone, /^Recording stopped/, 'voice-interrupted');
  await phone.page.route('**/media', route => route.abort());
  await phone.getButton('Send').click();
  await captureState(phone, 'Failed, tap to retry', 'voice-send-failed');
});

test('video and room media', async ({ openPhone, server }) => {
  const { user, host } = await createChatRoom(server);
  for (const index of [0, 1, 2, 0]) {
    await sendFile(host, await drawSamplePhoto(index), 'stage.jpg');
  }
  await sendFile(host, Buffer.from('Doors 18:30'), 'Running order.txt');
  await sendFile(host, await readFile('assets/sounds/alarm.wav'), 'Walk-in music.wav');
  await host.sendMessage('Parking map: https://example.com/festival/parking');
  const phone = await openChat(await openPhone(user));
  await attachFiles(phone, 'Videos', 'e2e/support/gradient.webm');
  await captureState(phone, '0:08', 'video-draft');
  await phone.getButton('Send').click();
  await captureState(phone, /^0:08 · /, 'video-message');
  await phone.getButton('Play gradient.webm').click();
  await captureState(phone, /^0:0[1-7] \/ 0:08/, 'video-viewer');
  await phone.getButton('Close video').click();

  await openRoomMedia(phone);
  for (const category of ['Photos', 'Files', 'Links']) {
    await phone.getByRole('tab', category).click();
    await captureScreen(phone, `room-media-${category.toLowerCase()}`);
  }
});

test('empty room media', async ({ openPhone, server }) => {
  const { user } = await createChatRoom(server);
  const phone = await openChat(await openPhone(user));
  await captureLoadingAndError(phone, /category=/, 'room-media', () => openRoomMedia(phone));
  await captureState(phone, 'No photos yet', 'room-media-empty');
});

test('refused video and microphone', async ({ openPhone, server }) => {
  const { user } = await createChatRoom(server);
  const phone = await openChat(await openPhone(user, { permissions: [] }));
  await phone.getButton('Record a voice message').click();
  const buffer = Buffer.alloc(26 * 2 ** 20);
  await attachFiles(phone, 'Videos', { name: 'show.mp4', mimeType: 'video/mp4', buffer });
  await captureState(phone, /^That video is 26/, 'video-refused');
});

test('storage when it is full', async ({ openPhone, server }) => {
  const { room, user } = await createChatRoom(server);
  const sender = await TestChatMember.connect(user, room.id);
  await sendFile(
    sender,
    Buffer.alloc(25 * 1024 ** 2),
    'Festival site survey and rigging plots.zip',
  );
  await sendFile(sender, await drawSamplePhoto(0), 'stage.jpg');
  await sendFile(sender, await readFile('assets/sounds/alarm.wav'), 'Walk-in music.wav');
  const { used, limit } = (await user.get('/me/usage')).body.storageBytes;
  await insertFile(server.db, {
    id: randomUUID(),
    uploaderId: user.id,
    name: 'archive.zip',
    mime: 'application/zip',
    sizeBytes: limit - used,
    createdAt: new Date(),
  });
  const phone = await openChat(await openPhone(user));
  const photo = { name: 'gate.jpg', mimeType: 'image/jpeg', buffer: await drawSamplePhoto(1) };
  await attachFiles(phone, 'Photos', photo);
  await phone.getButton('Send').click();
  await captureState(phone, 'Free up space', 'chat-storage-full');
  await phone.getButton('Free up space').click();
  await captureState(phone, 'Your largest uploads', 'usage-full');
  await phone.getButton(/^Delete Festival/).click();
  await captureScreen(phone, 'usage-delete');
  await phone.getButton('Delete for everyone').click();
  await captureState(phone, /^The photos, videos/, 'usage');
  await phone.getButton('Get more storage').click();
  await captureState(phone, '20 GB for photos and files', 'plans-storage');
});

test('storage when it is empty, at the limit of owned rooms', async ({ openPhone, server }) => {
  const user = await server.createUser();
  await Promise.all(Array.from({ length: 100 }, () => user.createRoom()));
  const phone = await openPhone(user);
  await captureLoadingAndError(phone, '**/me/usage', 'usage', () =>
    openSetting(phone, 'Storage and limits'),
  );
  await captureState(phone, 'Nothing to delete', 'usage-room-limit');
});

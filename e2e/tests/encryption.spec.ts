import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { publishIdentityKey } from '../../server/test/roomKeys.js';
import { attachFiles, openChat, sendText } from '../support/chat.js';
import {
  goBack,
  HISTORY_NOTICE,
  KEY_CHANGE_WARNING,
  openSafetyNumber,
  readSafetyNumber,
  scanQrText,
  test,
} from '../support/encryption.js';
import { expect } from '../support/fixtures.js';
import { getDocumentPage, presentPdf, startBroadcast } from '../support/stage.js';
import { releaseTalkButton, startTalking } from '../support/walkie.js';

test('"@assistant" is rejected, and safety numbers match on both phones @acceptance-10', async ({
  encryptedRoom,
  openPhone,
}) => {
  const { host, member, room } = encryptedRoom;
  const hostPhone = await openChat(await openPhone(host));
  const memberPhone = await openChat(await openPhone(member));

  await test.step('the app explains the refusal, keeps the text and sends nothing', async () => {
    await hostPhone.getField('Message').fill('@assistant what did I miss?');
    await expect(hostPhone.getText(/^The assistant can’t read this room/)).toBeVisible();
    await expect(hostPhone.getButton('Send')).toBeDisabled();
    expect((await host.get(`/rooms/${room.id}/messages`)).body.items).toEqual([]);
  });

  await openSafetyNumber(hostPhone, 'Jonas');
  await openSafetyNumber(memberPhone, 'Maya');
  const groups = await readSafetyNumber(memberPhone);
  expect(groups.join(' ')).toMatch(/^\d{5}( \d{5}){11}$/);
  expect(await readSafetyNumber(hostPhone)).toEqual(groups);

  await test.step('only the matching QR code verifies the member', async () => {
    await hostPhone.getButton('Scan their code').click();
    await scanQrText(hostPhone, `squelch-safety:1:${'0'.repeat(60)}`);
    await expect(hostPhone.getText(/^The numbers don’t match/)).toBeVisible();
    await scanQrText(hostPhone, `squelch-safety:1:${groups.join('')}`);
    await expect(hostPhone.getButton('Clear verification')).toBeVisible();
  });
});

test('after one accepted warning, a new phone reads the queued message and the next', async ({
  encryptedRoom,
  openPhone,
  tcpProxy,
}) => {
  const { host, member, room, startClient } = encryptedRoom;
  const oldClient = await startClient(member);
  const sender = await openChat(await openPhone(host, { serverUrl: tcpProxy.url }));
  await sendText(sender, 'First old message');
  await sendText(sender, 'Second old message');
  await openSafetyNumber(sender, 'Jonas');
  const oldGroups = await readSafetyNumber(sender);
  await sender.getButton('Mark as verified').click();
  await goBack(sender, 3);
  await expect.poll(() => oldClient.listShownBodies()).toHaveLength(2);
  oldClient.realtime.stop();

  tcpProxy.setMode('offline');
  await sendText(sender, 'Queued');
  const newPhone = await openChat(await openPhone(member));
  await expect(newPhone.getText(HISTORY_NOTICE)).toHaveCount(1);
  tcpProxy.setMode('online');

  await expect(sender.getText('Your safety number with Jonas has changed')).toHaveCount(1);
  expect((await host.get(`/rooms/${room.id}/messages`)).body.items).toHaveLength(2);
  await sender.getButton('Accept').click();
  await sendText(sender, 'Next');

  await expect(newPhone.getText('Queued')).toBeVisible();
  await expect(newPhone.getText('Next')).toBeVisible();
  await sender.page.reload();
  await openChat(sender);
  await expect(sender.getText('First old message')).toBeVisible();
  await expect(sender.getText(KEY_CHANGE_WARNING)).toBeHidden();

  await openSafetyNumber(sender, 'Jonas');
  await openSafetyNumber(newPhone, 'Maya');
  const newGroups = await readSafetyNumber(sender);
  expect(newGroups).not.toEqual(oldGroups);
  expect(await readSafetyNumber(newPhone)).toEqual(newGroups);
});

test('a substituted identity key raises the banner', async ({ encryptedRoom, openPhone }) => {
  const { host, member, startClient } = encryptedRoom;
  const memberClient = await startClient(member);
  const phone = await openChat(await openPhone(host));
  await sendText(phone, 'Gate B');
  await expect.poll(() => memberClient.listShownBodies()).toEqual(['Gate B']);
  await expect(phone.getText(KEY_CHANGE_WARNING)).toBeHidden();

  await publishIdentityKey(member);

  await expect(phone.getText('Your safety number with Jonas has changed')).toBeVisible();
});

test('the talk button works while 25 MB go to 100 members', async ({
  encryptedRoom,
  openPhone,
}) => {
  const { host, member, fillRoom } = encryptedRoom;
  const buffer = randomBytes(25 * 1024 * 1024);
  await publishIdentityKey(member);
  await fillRoom();
  const phone = await openChat(await openPhone(host));
  const heldDistribution = new Promise(resolve =>
    phone.page.route('**/keys', resolve, { times: 1 }),
  );
  await attachFiles(phone, 'Files', {
    name: 'Survey.bin',
    mimeType: 'application/octet-stream',
    buffer,
  });

  await phone.getButton('Send').click();
  await phone.openTab('Talk');
  await startTalking(phone);
  const route = await heldDistribution;
  expect(route.request().postDataJSON().recipients).toHaveLength(100);
  await route.continue();
  await releaseTalkButton(phone);

  await phone.openTab('Chat');
  await expect(phone.getButton(/, Sent/)).toBeVisible();
  const download = phone.page.waitForEvent('download');
  await phone
    .getButton(/Survey\.bin/)
    .first()
    .click();
  expect((await readFile(await (await download).path())).equals(buffer)).toBe(true);
});

test('a listener who joins later sees the encrypted document', async ({ openPhone, server }) => {
  const host = await server.createUser({ tier: 'premium' });
  const listener = await server.createUser();
  const room = await host.createRoom({ mode: 'podium', encrypted: true });
  await startBroadcast(await host.connect(), room.id);
  const hostPhone = await openPhone(host);
  await hostPhone.openRoom(room.name);
  const upload = hostPhone.page.waitForResponse('**/media');
  await presentPdf(hostPhone);

  await listener.post(`/invites/${(await host.createInvite(room.id)).code}/accept`, {});
  const listenerPhone = await openPhone(listener);
  await listenerPhone.openRoom(room.name);

  await expect(getDocumentPage(listenerPhone, 1)).toBeVisible();
  const { name, url } = await (await upload).json();
  expect(name).toBe('encrypted');
  expect((await host.get(url).responseType('blob')).body.includes('%PDF')).toBe(false);
});

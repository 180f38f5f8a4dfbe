import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';

import { publishIdentityKey } from '../../server/test/roomKeys.js';
import { startTcpProxy } from '../../server/test/startTcpProxy.js';
import { attachFiles, openChat, sendText } from '../support/chat.js';
import {
  createEncryptedRoom,
  goBack,
  HISTORY_NOTICE,
  KEY_CHANGE_WARNING,
  openSafetyNumber,
  readSafetyNumber,
  scanQrText,
  test,
} from '../support/encryption.js';
import { expect, setUpSuite } from '../support/fixtures.js';
import { getDocumentPage, presentPdf, startPodium } from '../support/podium.js';
import { releaseTalkButton, startTalking } from '../support/walkie.js';

test.describe('on two phones of an encrypted room', () => {
  let host, room, hostPhone, memberPhone;

  setUpSuite(async ({ server, openPhone }) => {
    const encryptedRoom = await createEncryptedRoom(server);
    ({ host, room } = encryptedRoom);
    hostPhone = await openChat(await openPhone(host));
    memberPhone = await openChat(await openPhone(encryptedRoom.member));
    await openSafetyNumber(memberPhone, 'Maya');
  });

  test('"@assistant" is rejected, and safety numbers match @acceptance-10', async () => {
    await test.step('the app explains the denial, keeps the text and sends nothing', async () => {
      await hostPhone.getField('Message').fill('@assistant what did I miss?');
      await expect(hostPhone.getText(/^The assistant can’t read this room/)).toBeVisible();
      await expect(hostPhone.getButton('Send')).toBeDisabled();
      expect((await host.get(`/rooms/${room.id}/messages`)).body.items).toEqual([]);
    });

    await test.step('both phones show the same 60 digits', async () => {
      await openSafetyNumber(hostPhone, 'Jonas');
      const groups = await readSafetyNumber(memberPhone);
      expect(groups.join(' ')).toMatch(/^\d{5}( \d{5}){11}$/);
      expect(await readSafetyNumber(hostPhone)).toEqual(groups);
    });
    await goBack(hostPhone, 3);
  });

  test('only the matching QR code verifies a member', async () => {
    const groups = await readSafetyNumber(memberPhone);
    await openSafetyNumber(hostPhone, 'Jonas');
    await hostPhone.getButton('Scan their code').click();

    await scanQrText(hostPhone, `squelch-safety:1:${'0'.repeat(60)}`);
    await expect(hostPhone.getText(/^The numbers don’t match/)).toBeVisible();

    await scanQrText(hostPhone, `squelch-safety:1:${groups.join('')}`);
    await expect(hostPhone.getButton('Clear verification')).toBeVisible();
  });
});

test.describe('when a verified member gets a new phone', () => {
  let host, room, sender, newPhone, oldGroups;

  setUpSuite(async ({ server, openPhone }) => {
    const tcpProxy = await startTcpProxy(server.url);
    const { member, startClient, ...encryptedRoom } = await createEncryptedRoom(server);
    ({ host, room } = encryptedRoom);
    const oldClient = await startClient(member);
    sender = await openChat(await openPhone(host, { serverUrl: tcpProxy.url }));
    await sendText(sender, 'First old message');
    await sendText(sender, 'Second old message');
    await openSafetyNumber(sender, 'Jonas');
    oldGroups = await readSafetyNumber(sender);
    await sender.getButton('Mark as verified').click();
    await goBack(sender, 3);
    await expect.poll(() => oldClient.listShownBodies()).toHaveLength(2);
    oldClient.realtime.stop();

    tcpProxy.setMode('offline');
    await sendText(sender, 'Queued');
    newPhone = await openChat(await openPhone(member));
    await newPhone.getText(HISTORY_NOTICE).first().waitFor();
    tcpProxy.setMode('online');
    await sender.getText(KEY_CHANGE_WARNING).first().waitFor();
    return tcpProxy.stop;
  });

  test('the new phone shows one notice for all earlier messages', async () => {
    await expect(newPhone.getText(HISTORY_NOTICE)).toHaveCount(1);
  });

  test('the sender is warned once', async () => {
    await expect(sender.getText('Your safety number with Jonas has changed')).toHaveCount(1);
  });

  test('a queued message is held', async () => {
    expect((await host.get(`/rooms/${room.id}/messages`)).body.items).toHaveLength(2);
  });

  test.describe('and the sender accepts the warning', () => {
    test.beforeAll(async () => {
      await sender.getButton('Accept').click();
      await sendText(sender, 'Next');
    });

    test('the new phone reads the queued message and the next', async () => {
      await expect(newPhone.getText('Queued')).toBeVisible();
      await expect(newPhone.getText('Next')).toBeVisible();
    });

    test('the warning does not return after a restart', async () => {
      await newPhone.getText('Next').waitFor();

      await sender.page.reload();
      await openChat(sender);

      await expect(sender.getText('First old message')).toBeVisible();
      await expect(sender.getText(KEY_CHANGE_WARNING)).toBeHidden();
    });

    test('both phones show the same new safety number', async () => {
      await openSafetyNumber(sender, 'Jonas');
      await openSafetyNumber(newPhone, 'Maya');

      const newGroups = await readSafetyNumber(sender);
      expect(newGroups).not.toEqual(oldGroups);
      expect(await readSafetyNumber(newPhone)).toEqual(newGroups);
    });
  });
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
  const { host, member, populateRoom } = encryptedRoom;
  const buffer = randomBytes(25 * 1024 * 1024);
  // Playwright takes many seconds to pass a large buffer to the browser.
  const filePath = test.info().outputPath('Survey.bin');
  await writeFile(filePath, buffer);
  await publishIdentityKey(member);
  await populateRoom();
  const phone = await openChat(await openPhone(host));
  const heldDistribution = new Promise(resolve =>
    phone.page.route('**/keys', resolve, { times: 1 }),
  );
  await attachFiles(phone, 'Files', filePath);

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

test.describe('a document in an encrypted broadcast', () => {
  let host, listenerPhone, uploadedFile;

  setUpSuite(async ({ server, openPhone }) => {
    host = await server.createUser({ tier: 'premium' });
    const listener = await server.createUser();
    const room = await host.createRoom({ mode: 'podium', encrypted: true });
    await startPodium(await host.connect(), room.id);
    const hostPhone = await openPhone(host);
    await hostPhone.openRoom(room.name);
    const upload = hostPhone.page.waitForResponse('**/media');
    await presentPdf(hostPhone);
    uploadedFile = await (await upload).json();

    await listener.post(`/invites/${(await host.createInvite(room.id)).code}/accept`, {});
    listenerPhone = await openPhone(listener);
    await listenerPhone.openRoom(room.name);
  });

  test('shows to a listener who joins later', async () => {
    await expect(getDocumentPage(listenerPhone, 1)).toBeVisible();
  });

  test('reaches the server only as ciphertext', async () => {
    const { body } = await host.get(uploadedFile.url).responseType('blob');

    expect(uploadedFile.name).toBe('encrypted');
    expect(body.includes('%PDF')).toBe(false);
  });
});

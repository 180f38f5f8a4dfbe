import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { createLogger } from '../../server/src/lib/logger.js';
import { findTablesContaining } from '../../server/test/findTablesContaining.js';
import { attachFiles, chooseMenuItem, getBubble, openChat, sendText } from '../support/chat.js';
import { goBack, test } from '../support/encryption.js';
import { expect } from '../support/fixtures.js';
import { getLocationOptions, longPressMap } from '../support/map.js';

const POSITION = { lat: -31.9487654, lng: 115.8262345 };
const PLAINTEXTS = {
  message: 'Meet at the loading dock',
  edit: 'Meet at the freight lift',
  reply: 'bringing the radios',
  fileName: 'Door codes.txt',
  fileContent: 'The vault code is 7731',
  photoName: 'Hidden entrance.jpg',
  photoMetadata: 'Taken at the vault',
  latitude: '31.94876',
  pinLabel: 'Rooftop hatch',
  queuedMessage: 'Written in a tunnel',
  draft: 'Half a thought',
};

const logLines = [];
test.use({
  serverOptions: {
    variables: { OPERATOR_EMAIL: 'operator@squelch.test' },
    integrations: { logger: createLogger('trace', { write: line => logLines.push(line) }) },
  },
});

function listPlaintextsIn(data) {
  return Object.values(PLAINTEXTS).filter(text => data.includes(text));
}

async function readDirectoryContents(directory) {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  const files = entries.filter(entry => entry.isFile());
  return Promise.all(files.map(file => readFile(path.join(file.parentPath, file.name))));
}

function createSidewaysPhoto() {
  return sharp({ create: { width: 80, height: 40, channels: 3, background: 'teal' } })
    .withExif({ IFD0: { ImageDescription: PLAINTEXTS.photoMetadata } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

async function saveDownload(phone, button) {
  const download = phone.page.waitForEvent('download');
  await button.click();
  return readFile(await (await download).path());
}

test('a conversation leaves no plaintext on the server or in storage', async ({
  encryptedRoom,
  openPhone,
  server,
  tcpProxy,
}) => {
  test.slow();
  const { host, member, room, addMember } = encryptedRoom;
  const absentMember = await addMember();
  await absentMember.patch('/me', { pushToken: 'absent-member' }).expect(200);
  const receiver = await openChat(await openPhone(member));
  const sender = await openChat(
    await openPhone(host, { ...getLocationOptions(POSITION), serverUrl: tcpProxy.url }),
  );

  await test.step('text, an edit, a reaction and a pin', async () => {
    await sendText(sender, PLAINTEXTS.message);
    await chooseMenuItem(receiver, PLAINTEXTS.message, 'React with 👍');
    await expect(sender.getButton('👍 1 reaction')).toBeVisible();
    await chooseMenuItem(sender, PLAINTEXTS.message, 'Edit');
    await sender.getField('Edit message').fill(PLAINTEXTS.edit);
    await sender.getButton('Save').click();
    await chooseMenuItem(receiver, PLAINTEXTS.edit, 'Pin');
    await expect(sender.getButton(/^Pinned/)).toContainText(PLAINTEXTS.edit);
  });

  await test.step('a reply with a mention', async () => {
    await chooseMenuItem(receiver, PLAINTEXTS.edit, 'Reply');
    await expect(receiver.getButton('Cancel reply')).toBeVisible();
    await sendText(receiver, `@Maya ${PLAINTEXTS.reply}`);
    await expect(getBubble(sender, `@Maya ${PLAINTEXTS.reply}`)).toContainText(PLAINTEXTS.edit);
  });

  await test.step('a file', async () => {
    const buffer = Buffer.from(PLAINTEXTS.fileContent);
    await attachFiles(sender, 'Files', {
      name: PLAINTEXTS.fileName,
      mimeType: 'text/plain',
      buffer,
    });
    await sender.getButton('Send').click();
    const tile = receiver.getButton(new RegExp(PLAINTEXTS.fileName)).first();
    expect(await saveDownload(receiver, tile)).toEqual(buffer);
  });

  await test.step('a photo, upright and without metadata', async () => {
    const buffer = await createSidewaysPhoto();
    await attachFiles(sender, 'Photos', {
      name: PLAINTEXTS.photoName,
      mimeType: 'image/jpeg',
      buffer,
    });
    await sender.getButton('Send').click();
    await expect(receiver.getButton('Photo').locator('img')).toHaveJSProperty('naturalWidth', 40);
    await receiver.getButton('Photo').click();
    const copy = await saveDownload(receiver, receiver.getButton('Share photo'));
    expect([buffer, copy].map(photo => photo.includes(PLAINTEXTS.photoMetadata))).toEqual([
      true,
      false,
    ]);
    await receiver.getButton('Close photo').click();
  });

  await test.step('a search on the phone', async () => {
    await receiver.getButton('Search messages').click();
    await receiver.page
      .getByLabel('Search messages')
      .and(receiver.page.locator('input'))
      .fill('freight');
    await expect(receiver.getButton(/Maya.*freight lift/)).toHaveCount(1);
    await goBack(receiver, 1);
  });

  await test.step('a location and a meet pin', async () => {
    await Promise.all([sender, receiver].map(phone => phone.openTab('Map')));
    await sender.getByRole('radio', 'Exact').click();
    await expect(receiver.getButton(/^Maya, /)).toBeVisible();
    await longPressMap(sender);
    await sender.getField('Label').fill(PLAINTEXTS.pinLabel);
    await sender.getButton('Drop pin').click();
    await expect(receiver.getButton(`Meeting point: ${PLAINTEXTS.pinLabel}`)).toBeVisible();
  });

  await test.step('history, the queue and a draft survive a restart without a connection', async () => {
    await sender.openTab('Chat');
    tcpProxy.setMode('offline');
    await sendText(sender, PLAINTEXTS.queuedMessage);
    await expect(sender.getText(/Messages will send later/)).toBeVisible();
    const readStoredDrafts = () => sender.page.evaluate(() => sessionStorage['storage:v1:drafts']);
    const storedDrafts = await readStoredDrafts();
    await sender.getField('Message').fill(PLAINTEXTS.draft);
    await expect.poll(readStoredDrafts).not.toBe(storedDrafts);
    await sender.page.reload();
    await openChat(sender);
    await expect(sender.getButton(/^Pinned/)).toContainText(PLAINTEXTS.edit);
    await expect(sender.getField('Message')).toHaveValue(PLAINTEXTS.draft);
    expect(
      listPlaintextsIn(await sender.page.evaluate(() => JSON.stringify(sessionStorage))),
    ).toEqual([]);
    tcpProxy.setMode('online');
    await receiver.openTab('Chat');
    await expect(receiver.getText(PLAINTEXTS.queuedMessage)).toBeVisible();
  });

  await test.step('a report', async () => {
    const [{ id: messageId }] = (await member.get(`/rooms/${room.id}/messages`)).body.items;
    await member.post(`/rooms/${room.id}/reports`, { messageId, reason: 'spam' });
    await expect.poll(() => JSON.stringify(server.smtpServer.mails)).toContain(messageId);
  });

  await test.step('the server holds none of it', async () => {
    for (const text of Object.values(PLAINTEXTS)) {
      expect(await findTablesContaining(server.db, text), text).toEqual([]);
    }
    const mediaFiles = await readDirectoryContents(server.context.config.MEDIA_DIRECTORY);
    expect(mediaFiles.map(listPlaintextsIn)).toEqual([[], []]);
    for (const records of [logLines, server.pushSender.alerts, server.smtpServer.mails]) {
      expect(records).not.toEqual([]);
      expect(listPlaintextsIn(JSON.stringify(records))).toEqual([]);
    }
  });
});

import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { createLogger } from '../../server/src/lib/logger.js';
import { findTablesContaining } from '../../server/test/findTablesContaining.js';
import { startTcpProxy } from '../../server/test/startTcpProxy.js';
import { attachFiles, chooseMenuItem, getBubble, openChat, sendText } from '../support/chat.js';
import { goBack } from '../support/encryption.js';
import { expect, setUpSuite, test } from '../support/fixtures.js';
import { getLocationOptions, longPressMap, selectLocationMode } from '../support/map.js';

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

const rotatedPhoto = await sharp({
  create: { width: 80, height: 40, channels: 3, background: 'teal' },
})
  .withExif({ IFD0: { ImageDescription: PLAINTEXTS.photoMetadata } })
  .withMetadata({ orientation: 6 })
  .jpeg()
  .toBuffer();

const logLines = [];
const getServerOptions = () => ({
  variables: { OPERATOR_EMAIL: 'operator@squelch.test' },
  integrations: { logger: createLogger('trace', { write: line => logLines.push(line) }) },
});

function listPlaintextsIn(data) {
  return Object.values(PLAINTEXTS).filter(text => data.includes(text));
}

async function readDirectoryContents(directory) {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  const files = entries.filter(entry => entry.isFile());
  return Promise.all(files.map(file => readFile(path.join(file.parentPath, file.name))));
}

function getFileTile(phone) {
  return phone.getButton(new RegExp(PLAINTEXTS.fileName)).first();
}

async function saveDownload(phone, button) {
  const download = phone.page.waitForEvent('download');
  await button.click();
  return readFile(await (await download).path());
}

async function exchangeMessages(sender, receiver) {
  await sendText(sender, PLAINTEXTS.message);
  await chooseMenuItem(receiver, PLAINTEXTS.message, 'React with 👍');
  await chooseMenuItem(sender, PLAINTEXTS.message, 'Edit');
  await sender.getField('Edit message').fill(PLAINTEXTS.edit);
  await sender.getButton('Save').click();
  await chooseMenuItem(receiver, PLAINTEXTS.edit, 'Pin');
  await chooseMenuItem(receiver, PLAINTEXTS.edit, 'Reply');
  await expect(receiver.getButton('Cancel reply')).toBeVisible();
  await sendText(receiver, `@Maya ${PLAINTEXTS.reply}`);
}

async function sendAttachments(sender, receiver) {
  await attachFiles(sender, 'Files', {
    name: PLAINTEXTS.fileName,
    mimeType: 'text/plain',
    buffer: Buffer.from(PLAINTEXTS.fileContent),
  });
  await sender.getButton('Send').click();
  await getFileTile(receiver).waitFor();
  await attachFiles(sender, 'Photos', {
    name: PLAINTEXTS.photoName,
    mimeType: 'image/jpeg',
    buffer: rotatedPhoto,
  });
  await sender.getButton('Send').click();
  await receiver.getButton('Photo').waitFor();
}

async function shareLocationAndMeetPin(sender, receiver) {
  await Promise.all([sender, receiver].map(phone => phone.openTab('Map')));
  await selectLocationMode(sender, 'Exact');
  await receiver.getButton(/^Maya, /).waitFor();
  await longPressMap(sender);
  await sender.getField('Label').fill(PLAINTEXTS.pinLabel);
  await sender.getButton('Set meeting point').click();
  await receiver.getButton(/^Meeting point: /).waitFor();
  await Promise.all([sender, receiver].map(phone => phone.openTab('Chat')));
}

async function reportNewestMessage(server, user, roomId) {
  const [{ id: messageId }] = (await user.get(`/rooms/${roomId}/messages`)).body.items;
  await user.post(`/rooms/${roomId}/reports`, { messageId, reason: 'spam' });
  await expect.poll(() => JSON.stringify(server.smtpServer.mails)).toContain(messageId);
}

test.describe('an encrypted conversation', () => {
  let server, tcpProxy, sender, receiver;

  setUpSuite(async suite => {
    server = suite.server;
    tcpProxy = await startTcpProxy(server.url);
    const host = await server.createUser({ displayName: 'Maya', tier: 'premium' });
    const member = await server.createUser({ displayName: 'Jonas' });
    const offlineMember = await server.createUser({ displayName: 'Priya' });
    await offlineMember.patch('/me', { pushToken: 'offline-member' }).expect(200);
    const room = await host.createRoom({ encrypted: true, members: [member, offlineMember] });
    receiver = await openChat(await suite.openPhone(member));
    sender = await openChat(
      await suite.openPhone(host, { ...getLocationOptions(POSITION), serverUrl: tcpProxy.url }),
    );

    await exchangeMessages(sender, receiver);
    await sendAttachments(sender, receiver);
    await shareLocationAndMeetPin(sender, receiver);
    await reportNewestMessage(server, member, room.id);
    return tcpProxy.stop;
  }, getServerOptions);

  test('shows a reaction', async () => {
    await expect(sender.getButton('👍 1 reaction')).toBeVisible();
  });

  test('shows the edited text of a pinned message', async () => {
    await expect(sender.getButton(/^Pinned/)).toContainText(PLAINTEXTS.edit);
  });

  test('quotes the original in a reply with a mention', async () => {
    await expect(getBubble(sender, `@Maya ${PLAINTEXTS.reply}`)).toContainText(PLAINTEXTS.edit);
  });

  test('delivers a file unchanged', async () => {
    const file = await saveDownload(receiver, getFileTile(receiver));

    expect(file).toEqual(Buffer.from(PLAINTEXTS.fileContent));
  });

  test('shows a rotated photo upright', async () => {
    await expect(receiver.getButton('Photo').locator('img')).toHaveJSProperty('naturalWidth', 40);
  });

  test('delivers a photo without its metadata', async () => {
    await receiver.getButton('Photo').click();
    const receivedPhoto = await saveDownload(receiver, receiver.getButton('Share photo'));
    await receiver.getButton('Close photo').click();

    expect(rotatedPhoto.includes(PLAINTEXTS.photoMetadata)).toBe(true);
    expect(receivedPhoto.includes(PLAINTEXTS.photoMetadata)).toBe(false);
  });

  test('is searchable on the phone', async () => {
    await receiver.getButton('Search messages').click();
    await receiver.getField('Search messages').fill('freight');

    await expect(receiver.getButton(/Maya.*freight lift/)).toHaveCount(1);
    await goBack(receiver, 1);
  });

  test('shows the label of a meet pin', async () => {
    await receiver.openTab('Map');

    await expect(receiver.getButton(`Meeting point: ${PLAINTEXTS.pinLabel}`)).toBeVisible();
    await receiver.openTab('Chat');
  });

  test.describe('after a restart without a connection', () => {
    test.beforeAll(async () => {
      tcpProxy.setMode('offline');
      await sendText(sender, PLAINTEXTS.queuedMessage);
      await expect(sender.getText(/Messages will send later/)).toBeVisible();
      const readStoredDrafts = () =>
        sender.page.evaluate(() => sessionStorage['storage:v1:drafts']);
      const storedDrafts = await readStoredDrafts();
      await sender.getField('Message').fill(PLAINTEXTS.draft);
      await expect.poll(readStoredDrafts).not.toBe(storedDrafts);
      await sender.page.reload();
      await openChat(sender);
    });

    test('keeps its history', async () => {
      await expect(sender.getButton(/^Pinned/)).toContainText(PLAINTEXTS.edit);
    });

    test('keeps the draft', async () => {
      await expect(sender.getField('Message')).toHaveValue(PLAINTEXTS.draft);
    });

    test("leaves no plaintext in the phone's storage", async () => {
      const storage = await sender.page.evaluate(() => JSON.stringify(sessionStorage));

      expect(listPlaintextsIn(storage)).toEqual([]);
    });

    test.describe('and a reconnection', () => {
      test.beforeAll(async () => {
        tcpProxy.setMode('online');
        await getBubble(sender, PLAINTEXTS.queuedMessage)
          .getByRole('button', { name: /, (Sent|Read)/ })
          .waitFor();
      });

      test('delivers the queued message', async () => {
        await expect(receiver.getText(PLAINTEXTS.queuedMessage)).toBeVisible();
      });

      test('leaves no plaintext in the database', async () => {
        for (const text of Object.values(PLAINTEXTS)) {
          expect(await findTablesContaining(server.db, text), text).toEqual([]);
        }
      });

      test('leaves no plaintext in the media files', async () => {
        const mediaFiles = await readDirectoryContents(server.context.config.MEDIA_DIRECTORY);

        expect(mediaFiles.map(listPlaintextsIn)).toEqual([[], []]);
      });

      for (const [name, getRecords] of [
        ['log', () => logLines],
        ['push alerts', () => server.pushSender.alerts],
        ['mail about a report', () => server.smtpServer.mails],
      ]) {
        test(`leaves no plaintext in the ${name}`, () => {
          expect(getRecords()).not.toEqual([]);
          expect(listPlaintextsIn(JSON.stringify(getRecords()))).toEqual([]);
        });
      }
    });
  });
});

import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { attachFiles, createChatRoom, openChat, sendText, test } from '../support/chat.js';
import { expect, setUpSuite } from '../support/fixtures.js';

const MINUTE_MS = 60_000;

const rotatedPhoto = await sharp({
  create: { width: 400, height: 300, channels: 3, background: 'teal' },
})
  .withMetadata({ orientation: 6 })
  .jpeg()
  .toBuffer();
const photoFile = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: rotatedPhoto };

test('with a 1 h TTL, a message disappears for all after one hour @acceptance-8', async ({
  openPhone,
  tcpProxy,
  server,
}) => {
  const { user, host } = await createChatRoom(server, { messageTtlSec: 3600 });
  const onlinePhone = await openChat(await openPhone(host.user));
  const offlinePhone = await openChat(
    await openPhone(user, { serverUrl: tcpProxy.url, prepare: page => page.clock.install() }),
  );
  async function advanceTime(durationMs) {
    server.clock.advance(durationMs);
    await server.runJob('deleteExpiredMessages');
    await offlinePhone.page.clock.fastForward(durationMs);
  }
  await sendText(onlinePhone, 'door 4821');
  await expect(offlinePhone.getText('door 4821')).toBeVisible();
  tcpProxy.setMode('offline');

  await advanceTime(58 * MINUTE_MS);
  await expect(onlinePhone.getText('door 4821')).toBeVisible();
  await expect(offlinePhone.getText('door 4821')).toBeVisible();
  await advanceTime(2 * MINUTE_MS);

  for (const phone of [onlinePhone, offlinePhone]) {
    await expect(phone.getText('No messages yet')).toBeVisible();
    await expect
      .poll(() => phone.page.evaluate(() => JSON.stringify(sessionStorage)))
      .not.toContain('door 4821');
  }
});

test('messages queued offline survive a restart and a failed upload, and arrive in order, once each', async ({
  openPhone,
  tcpProxy,
  server,
}) => {
  const { user, host } = await createChatRoom(server);
  await host.sendMessage('Cached');
  const phone = await openChat(await openPhone(user, { serverUrl: tcpProxy.url }));
  await expect(phone.getText('Cached')).toBeVisible();
  tcpProxy.setMode('offline');
  await sendText(phone, '1');
  await attachFiles(phone, 'Photos', photoFile);
  await phone.getButton('Send').click();
  await sendText(phone, '2');
  await sendText(phone, '3');
  await phone.getField('Message').fill('Unfinished');
  // A timer in the page fires after the shorter one that saves the draft.
  await phone.page.evaluate(() => new Promise(resolve => setTimeout(resolve, 500)));

  await phone.page.reload();
  await openChat(phone);
  await expect(phone.getText('Cached')).toBeVisible();
  await expect(phone.getField('Message')).toHaveValue('Unfinished');

  let uploadAttemptCount = 0;
  await phone.page.route('**/media', route =>
    ++uploadAttemptCount <= 4 ? route.abort() : route.continue(),
  );
  tcpProxy.setMode('online');
  await phone.getButton('Failed, tap to retry').dblclick();

  await expect
    .poll(() => host.listBodies({ direction: 'newer' }))
    .toEqual(['Cached', '1', '', '2', '3']);
  expect(uploadAttemptCount).toBe(5);
});

test.describe('attachments', () => {
  let phone;

  setUpSuite(async ({ server, openPhone }) => {
    const { user, host } = await createChatRoom(server);
    const { body: file } = await host.user.uploadFile(
      Buffer.from('16:15 Soundcheck'),
      'Running order.txt',
    );
    await host.sendMessage('', { attachments: [file] });
    phone = await openChat(await openPhone(user));
  });

  test('a tap opens a received file', async () => {
    const download = phone.page.waitForEvent('download');
    await phone.getButton('Running order.txt, 1 KB').click();

    expect(await readFile(await (await download).path(), 'utf8')).toBe('16:15 Soundcheck');
  });

  test('a rotated JPEG named .HEIC shows as an upright 3:4 photo', async () => {
    await attachFiles(phone, 'Files', {
      ...photoFile,
      name: 'IMG_0001.HEIC',
      mimeType: 'image/heic',
    });
    await phone.getButton('Send').click();

    const photo = phone.getButton('Photo');
    await expect(photo.locator('img')).toHaveJSProperty('naturalWidth', 300);
    const { width, height } = await photo.boundingBox();
    expect(width / height).toBeCloseTo(3 / 4);
  });

  test('a damaged photo returns its caption to the draft with an error', async () => {
    const field = phone.getField('Message');
    await field.fill('My caption');

    await attachFiles(phone, 'Photos', { ...photoFile, buffer: rotatedPhoto.subarray(0, 400) });
    await expect(phone.getButton('Remove photo.jpg')).toBeVisible();
    await phone.getButton('Send').click();
    await expect(
      phone.getText('photo.jpg: That photo is damaged and can’t be opened.'),
    ).toBeVisible();
    await expect(field).toHaveValue('My caption');
  });
});

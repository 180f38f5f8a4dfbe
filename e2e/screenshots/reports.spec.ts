import { readFile } from 'node:fs/promises';

import { captureScreen, captureState } from '../support/captureScreen.js';
import { attachFiles, openChat, sendText } from '../support/chat.js';
import { test } from '../support/encryption.js';

const TEXT = 'Selling backstage passes, message me';

test('a reported photo', async ({ encryptedRoom: { host, member, room }, openPhone }) => {
  const phone = await openChat(await openPhone(host));
  const authorPhone = await openChat(await openPhone(member));
  const buffer = await readFile('assets/scenes/skyline.jpg');
  await attachFiles(
    authorPhone,
    'Files',
    { name: 'Pass.jpg', mimeType: 'image/jpeg', buffer },
    { name: 'Prices.txt', mimeType: 'text/plain', buffer: Buffer.from('50 each') },
  );
  await authorPhone.getButton('Remove Prices.txt').waitFor();
  await sendText(authorPhone, TEXT);
  await phone.getButton('Photo').waitFor();
  await authorPhone.page.close();

  const [{ id: messageId }] = (await host.get(`/rooms/${room.id}/messages`)).body.items;
  await host.post(`/rooms/${room.id}/reports`, { messageId, reason: 'spam' }).expect(204);
  const socket = await member.connect();
  await socket.request({ type: 'chat.delete', roomId: room.id, messageId });

  await phone.getButton('Room menu').click();
  await phone.getButton(/^Host tools/).click();
  await phone.openTab('Reports');
  await captureState(phone, TEXT, 'host-report-photo');
  await phone.getButton('Photo').click();
  await phone.getButton('Close photo').waitFor();
  await captureScreen(phone, 'host-report-photo-viewer');
});

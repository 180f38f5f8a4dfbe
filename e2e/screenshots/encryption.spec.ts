import { updateMessage } from '../../server/src/repositories/messages.js';
import { publishIdentityKey } from '../../server/test/roomKeys.js';
import { captureScreen } from '../support/captureScreen.js';
import { openChat, sendText } from '../support/chat.js';
import {
  goBack,
  HISTORY_NOTICE,
  KEY_CHANGE_WARNING,
  readSafetyNumber,
  scanQrText,
  test,
} from '../support/encryption.js';
import { expect } from '../support/fixtures.js';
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
  await sendText(phone, 'Thanks, I’ll tell the crew.');
  await phone.getField('Message').fill('@assistant what did I miss?');
  await captureScreen(phone, 'encryption-assistant');
  await phone.getField('Message').fill('');

  await selectRoomMenuItem(phone, 'Room info');
  await phone.getButton('Safety numbers').scrollIntoViewIfNeeded();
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

  await phone.page.reload();
  await phone.getButton(/^Create/).click();
  await phone.getByRole('switch', /^End-to-end encryption/).click();
  await phone.getText('Not available').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'encryption-switch');
});

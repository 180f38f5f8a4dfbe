import { captureScreen, TABLET_VARIANTS } from '../support/captureScreen.js';
import { createChatRoom } from '../support/chat.js';
import { test } from '../support/fixtures.js';

test('a tablet', async ({ openPhone, server }) => {
  const { host, room, user } = await createChatRoom(server);
  await host.sendMessage('Doors open at six');
  await user.createRoom({ name: 'Sunday Riders' });
  const phone = await openPhone(user);
  await phone.getText('Sunday Riders').waitFor();
  await captureScreen(phone, 'wide-rooms', TABLET_VARIANTS);

  await phone.openRoom(room.name);
  await captureScreen(phone, 'wide-talk', TABLET_VARIANTS);

  await phone.openTab('Chat');
  await phone.getButton('Room menu').click();
  await captureScreen(phone, 'wide-sheet', TABLET_VARIANTS);
});

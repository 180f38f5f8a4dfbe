import { captureScreen } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';

test('creating a room and inviting', async ({ openPhone, server }) => {
  const user = await server.createUser();
  await user.createRoom({ name: 'Sunday Riders' });
  const phone = await openPhone(user);

  await phone.getButton('Create').click();
  await phone.getField('Room name').fill('Road Trip');
  await captureScreen(phone, 'room-create');

  await phone.getButton('Create room').click();
  await phone.getButton('Invite people').click();
  await phone.getButton('Share link').waitFor();
  await captureScreen(phone, 'room-invite');
});

import { expect, setUpSuite, test } from '../support/fixtures.js';
import { openSetting } from '../support/settings.js';

test.describe('in Settings', () => {
  let user, phone;

  setUpSuite(async ({ server, openPhone }) => {
    user = await server.createUser();
    phone = await openPhone(user);
  });

  test('a profile change survives an accidental Back and is saved', async () => {
    await openSetting(phone, 'Alex');
    await phone.getField('Your name').fill('Sam');

    await phone.getButton('Back').click();
    await phone.getButton('Keep editing').click();
    await phone.getButton('Save changes').click();

    await expect(phone.getButton(/^Sam/)).toBeVisible();
  });

  test('a talk setting survives a restart', async () => {
    await openSetting(phone, 'Talk and sound');
    await phone.getByRole('switch', /^Hands-free/).click();
    await phone.page.waitForFunction(() =>
      sessionStorage.getItem('storage:v1:preferences')?.includes('"isHandsFree":true'),
    );

    await phone.page.reload();
    await openSetting(phone, 'Talk and sound');

    await expect(phone.getByRole('switch', /^Hands-free/)).toBeChecked();
    await phone.getButton('Back').click();
  });

  test('signing out revokes the session', async () => {
    await openSetting(phone, 'Sign out');

    await phone.getButton('Sign out of this phone').click();

    await expect(phone.getButton('Send me a code')).toBeVisible();
    await expect.poll(async () => (await user.get('/me')).status).toBe(401);
  });
});

test('deleting the account returns to sign-in with a confirmation', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(await server.createUser());
  await openSetting(phone, 'Delete account');

  await phone.getButton('Delete my account').click();
  await phone.getButton('Delete for good').click();

  await expect(phone.getText('Your account has been deleted.')).toBeVisible();
});

test('the messages of a deleted account read "Deleted user"', async ({ openPhone, server }) => {
  const author = await server.createUser({ displayName: 'Maya' });
  const reader = await server.createUser();
  const room = await author.createRoom({ members: [reader] });
  const socket = await author.connect();
  await socket.request({ type: 'chat.send', roomId: room.id, clientMessageId: '1', body: 'Hello' });
  const phone = await openPhone(reader);
  await phone.openRoom(room.name);
  await phone.openTab('Chat');
  await expect(phone.getText('Maya')).toBeVisible();

  await author.delete('/me').expect(204);

  await expect(phone.getText('Deleted user')).toBeVisible();
});

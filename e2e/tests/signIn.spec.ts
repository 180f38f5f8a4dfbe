import sharp from 'sharp';

import { expect, setUpSuite, test } from '../support/fixtures.js';

const EMAIL = 'new-user@squelch.test';

async function requestCode(phone, server, email = EMAIL) {
  await phone.getField('Email').fill(email);
  await phone.getButton('Send me a code').click();
  await expect(phone.getField('6-digit code')).toBeVisible();
  return server.smtpServer.getSignInCode(email);
}

test.describe('a new user who pastes the mailed code with a dash and spaces', () => {
  let phone;

  setUpSuite(async ({ server, openPhone }) => {
    phone = await openPhone();
    const code = await requestCode(phone, server);
    await phone.getField('6-digit code').fill(` ${code.slice(0, 3)}-${code.slice(3)} `);
  });

  test('is asked for a name', async () => {
    await expect(phone.getField('Your name')).toBeVisible();
  });

  test('can add a photo', async () => {
    const photo = await sharp({
      create: { width: 64, height: 64, channels: 3, background: 'teal' },
    })
      .jpeg()
      .toBuffer();

    await phone.getButton('Add a photo').click();
    const fileChooser = phone.page.waitForEvent('filechooser');
    await phone.getButton('Choose from library').click();
    await (await fileChooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer: photo });

    await expect(phone.getButton('Change photo')).toBeVisible();
  });

  test('stays signed in after a restart', async () => {
    await phone.getField('Your name').fill('Alex');
    await phone.getButton('Continue').click();
    await expect(phone.getText('Create or join a room')).toBeVisible();

    await phone.page.reload();

    await expect(phone.getText('Create or join a room')).toBeVisible();
  });
});

test('a wrong code shows an inline error', async ({ openPhone, server }) => {
  const phone = await openPhone();
  const code = await requestCode(phone, server);

  await phone.getField('6-digit code').fill(code === '000000' ? '111111' : '000000');

  await expect(phone.page.getByRole('alert')).toContainText('That code isn’t right');
});

test('an unreachable server shows "No connection" and keeps the email', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.getField('Email').fill(EMAIL);
  await phone.page.context().setOffline(true);

  await phone.getButton('Send me a code').click();

  await expect(phone.getText('No connection')).toBeVisible();
  await expect(phone.getField('Email')).toHaveValue(EMAIL);
});

test('signing in on a second phone tells the first why it was signed out', async ({
  openPhone,
  server,
}) => {
  const user = await server.createUser();
  const firstPhone = await openPhone(user);
  const secondPhone = await openPhone();

  const code = await requestCode(secondPhone, server, user.email);
  await secondPhone.getField('6-digit code').fill(code);

  await expect(firstPhone.getText(/signed in on another phone/)).toBeVisible();
});

test('an invite link survives sign-in', async ({ openPhone, server }) => {
  const [host, joiner] = await Promise.all([server.createUser(), server.createUser()]);
  const room = await host.createRoom();
  const invite = await host.createInvite(room.id);
  const phone = await openPhone(undefined, { path: new URL(invite.url).pathname });

  const code = await requestCode(phone, server, joiner.email);
  await phone.getField('6-digit code').fill(code);
  await phone.getButton('Join room').click();

  await expect(phone.getByRole('tab', 'Talk')).toBeVisible();
});

import { captureScreen } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';

const EMAIL = 'alex@example.com';

test('sign-in and first run', async ({ openPhone, server }) => {
  const phone = await openPhone();
  await phone.getField('Email').fill(EMAIL);
  await captureScreen(phone, 'sign-in');

  await phone.getButton('Send me a code').click();
  await phone.getField('6-digit code').fill('482');
  await captureScreen(phone, 'sign-in-code');

  await phone.getField('6-digit code').fill(server.smtpServer.getSignInCode(EMAIL));
  await phone.getField('Your name').fill('Alex');
  await captureScreen(phone, 'sign-in-profile');

  await phone.getButton('Continue').click();
  await phone.getText('Create or join a room').waitFor();
  await captureScreen(phone, 'rooms-empty');
});

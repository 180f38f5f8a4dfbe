import { captureScreen, captureState } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';

const EMAIL = 'alex@example.com';

test('sign-in and first run', async ({ openPhone, server }) => {
  const phone = await openPhone();
  await phone.getField('Email').fill(EMAIL);
  await captureScreen(phone, 'sign-in');

  await phone.page.context().setOffline(true);
  await phone.getButton('Send me a code').click();
  await captureState(phone, 'No connection', 'sign-in-offline');
  await phone.page.context().setOffline(false);

  await phone.getButton('Send me a code').click();
  await phone.getField('6-digit code').fill('482');
  await captureScreen(phone, 'sign-in-code');

  const code = server.smtpServer.getSignInCode(EMAIL);
  await phone.getField('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await captureState(phone, /^That code isn’t right/, 'sign-in-wrong-code');

  await phone.getField('6-digit code').fill(code);
  await phone.getButton('Continue').click();
  await captureState(phone, 'Enter your name.', 'sign-in-profile-invalid');
  await phone.getField('Your name').fill('Alex');
  await captureScreen(phone, 'sign-in-profile');

  await phone.getButton('Continue').click();
  await captureState(phone, 'Create or join a room', 'rooms-empty');

  const { request } = phone.page;
  await request.post(`${server.url}/auth/code`, { data: { email: EMAIL } });
  await request.post(`${server.url}/auth/verify`, {
    data: { email: EMAIL, code: server.smtpServer.getSignInCode(EMAIL) },
  });
  await captureState(phone, /signed in on another phone/, 'sign-in-replaced');
});

test('sign-in from an invite link', async ({ openPhone }) => {
  const phone = await openPhone(undefined, { path: '/join/M9FWCMH3MJ' });
  await captureState(phone, /^You’re invited/, 'sign-in-invited');
});

test('an unreadable keychain', async ({ openPhone }) => {
  const installFailingKeychain = () => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.startsWith('keychain:')) {
        throw new Error('The keychain is locked');
      }
      return getItem.call(this, key);
    };
    window.reportError = () => {};
  };
  const phone = await openPhone(undefined, {
    prepare: page => page.addInitScript(installFailingKeychain),
  });
  await captureState(phone, 'Can’t open your saved data', 'storage-error');

  await phone.getButton('Continue without it').click();
  await captureState(phone, 'Delete and continue', 'storage-error-confirm');
});

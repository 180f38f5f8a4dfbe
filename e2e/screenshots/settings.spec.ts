import { captureLoadingAndError, captureScreen, captureState } from '../support/captureScreen.js';
import { dismissSheet } from '../support/dismissSheet.js';
import { expect, test } from '../support/fixtures.js';
import { openSetting, setBillingOutcome } from '../support/settings.js';

test.use({ serverOptions: { variables: { OPERATOR_EMAIL: 'help@example.com' } } });

function createUser(server, fields = {}) {
  const now = new Date();
  return server.createUser({
    email: 'alex@example.com',
    airtimeTodayMs: 18 * 60_000,
    airtimeDate: now.toISOString().slice(0, 10),
    airtimeResetsAt: new Date(now.setUTCHours(24, 0, 0, 0)),
    ...fields,
  });
}

test('settings', async ({ openPhone, server }) => {
  const phone = await openPhone(await createUser(server));
  await phone.openTab('Settings');
  await captureScreen(phone, 'settings');

  for (const [title, name] of [
    ['Alex', 'profile'],
    ['Talk and sound', 'talk'],
    ['Appearance', 'appearance'],
    ['Privacy', 'privacy'],
  ]) {
    await openSetting(phone, title);
    await captureScreen(phone, `settings-${name}`);
    await phone.getButton('Back').click();
  }

  await openSetting(phone, 'Alex');
  await phone.getButton('Add a photo').click();
  await captureScreen(phone, 'settings-profile-photo');
  await dismissSheet(phone);
  await phone.getButton('Back').click();

  await openSetting(phone, 'Privacy');
  await phone.getButton(/^Blocked people/).click();
  await captureScreen(phone, 'blocked-people-empty');
  await phone.getButton('Back').click();
  await phone.getButton('Back').click();

  await openSetting(phone, 'About');
  await captureScreen(phone, 'settings-about');
  await phone.getButton('Open-source licences').click();
  await captureScreen(phone, 'settings-licenses');
  await phone.getButton(/MIT/).first().click();
  await captureScreen(phone, 'settings-license-text');
});

test('sign-out and account deletion', async ({ openPhone, server }) => {
  const displayName = 'Alexandria Wolfeschlegelstein-Fairweather';
  const phone = await openPhone(await createUser(server, { tier: 'pro', displayName }));
  await openSetting(phone, 'Sign out');
  await captureScreen(phone, 'settings-sign-out');
  await phone.getButton('Cancel').click();

  await openSetting(phone, 'Delete account');
  await captureScreen(phone, 'delete-account');
  await phone.getButton('Delete my account').click();
  await captureScreen(phone, 'delete-account-confirmation');
  await phone.getButton('Delete for good').click();
  await captureState(phone, 'Your account has been deleted.', 'delete-account-done');
});

test('plans', async ({ openPhone, server }) => {
  const phone = await openPhone(await createUser(server));
  await phone.openTab('Settings');
  await setBillingOutcome(phone, 'fail');
  await openSetting(phone, 'Get unlimited');
  await captureScreen(phone, 'plans-no-prices');

  await setBillingOutcome(phone, 'grant');
  await phone.getButton('Try again').click();
  await captureScreen(phone, 'plans');

  await setBillingOutcome(phone, 'fail');
  await phone.getButton('Continue with Pro').click();
  await captureScreen(phone, 'plans-failed');

  await setBillingOutcome(phone, 'grant');
  await phone.getButton('Continue with Pro').click();
  await openSetting(phone, 'Plan');
  await phone.getByRole('radio', /^Pro/).click();
  await captureScreen(phone, 'plans-subscribed');
});

test('plans while loading, after a failure and on Premium', async ({ openPhone, server }) => {
  const phone = await openPhone(await createUser(server, { tier: 'premium' }));
  await captureLoadingAndError(phone, '**/billing', 'plans', () => openSetting(phone, 'Plan'));
  await captureState(phone, 'Your plan', 'plans-premium');
});

test('a screen that throws', async ({ openPhone, server }) => {
  const phone = await openPhone(await createUser(server));
  await phone.page.route('**/billing', async route =>
    route.fulfill({ response: await route.fetch(), json: {} }),
  );
  await openSetting(phone, 'Plan');
  await captureState(phone, 'Squelch hit a problem', 'error-boundary');
  expect(phone.uncaughtErrors.splice(0)).not.toEqual([]);
});

test('web pages', async ({ page, server }) => {
  for (const name of ['terms', 'privacy', 'support', 'delete-account']) {
    await page.goto(`${server.url}/${name}`);
    await captureScreen({ page }, `web-${name}`);
  }
  await page.getByLabel('Email').fill('alex@example.com');
  await page.getByRole('button').click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await captureScreen({ page }, 'web-delete-account-code');
});

test('talk button', async ({ openPhone, server }) => {
  const phone = await openPhone(await createUser(server));
  const { keyboard } = phone.page;
  const setBluetoothStatus = status =>
    phone.page.evaluate(value => globalThis.fakeTalkButtons.setBluetoothStatus(value), status);
  await openSetting(phone, 'Talk button');
  await captureState(phone, 'Talk from your pocket', 'talk-button');

  await phone.getButton(/^Key on this phone/).click();
  await captureState(phone, 'Press your button now', 'talk-button-press-key');
  await phone.getButton('Cancel').click();

  await setBluetoothStatus('denied');
  await phone.getButton(/^Bluetooth button/).click();
  await captureState(phone, /needs your permission/, 'talk-button-denied');
  await setBluetoothStatus('ready');
  await captureState(phone, 'PTT-Z01', 'talk-button-search');
  await setBluetoothStatus('searching');
  await phone.getButton('PTT-Z01').click();
  await captureState(phone, 'Connecting to PTT-Z01…', 'talk-button-connecting');

  await setBluetoothStatus('ready');
  await phone.getText('Press your button now').waitFor();
  await keyboard.press('F8');
  await captureState(phone, 'PTT-Z01 is ready', 'talk-button-ready');
  await keyboard.down('F8');
  await captureState(phone, 'PTT-Z01 works', 'talk-button-pressed');
  await setBluetoothStatus('bluetoothOff');
  await captureState(phone, /^Bluetooth is off/, 'talk-button-bluetooth-off');

  await phone.getButton('Back').click();
  await phone.page.evaluate(() => sessionStorage.setItem('isBatteryRestricted', 'true'));
  await openSetting(phone, 'Talk and sound');
  await captureState(phone, 'Battery settings', 'settings-talk-battery');
});

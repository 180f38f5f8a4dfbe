import { runAdmin } from '../../server/test/runAdmin.js';
import { captureScreen, captureState } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { waitForToastDismissal } from '../support/waitForToastDismissal.js';

test('a granted plan, then a suspension', async ({ openPhone, server }) => {
  const user = await server.createUser({ email: 'alex@example.com' });
  const phone = await openPhone(user);
  await runAdmin(server.db, ['grant-plan', user.email, 'premium', '2040-03-31']);
  await phone.openTab('Settings');
  await captureState(phone, /^Given to you until/, 'settings-granted-plan');
  await phone.getButton(/^Plan/).click();
  await captureState(phone, 'You’re on Premium.', 'plans-granted');

  await runAdmin(server.db, ['suspend', user.email]);
  await captureState(phone, /has been suspended/, 'sign-in-suspended');
  await phone.getField('Email').fill(user.email);
  await phone.getButton('Send me a code').click();
  await phone.getText('Check your email').waitFor();
  await phone.getField('6-digit code').fill(server.smtpServer.getSignInCode(user.email));
  await captureState(phone, /has been suspended/, 'sign-in-code-suspended');
});

test('reporting a public room', async ({ openPhone, server }) => {
  const host = await server.createUser();
  const room = await host.createRoom({ name: 'Cheap Tickets', hidden: false });
  const phone = await openPhone(await server.createUser());
  await phone.openTab('Discover');
  await phone.getText(room.name).click({ delay: 900 });
  await captureState(phone, 'Report room', 'discover-menu');
  await phone.getButton('Report room').click();
  await captureState(phone, 'Report this room', 'report-room');
  await phone.getButton('Send report').click();
  await phone.getText('Report this room').waitFor({ state: 'hidden' });
  await waitForToastDismissal(phone, 'Report sent. Thank you.');

  await phone.openRoom(room.name);
  await captureState(phone, 'Join room', 'join-preview-public');
  await phone.getButton('Report room').click();
  await phone.getText('Report this room').waitFor();
});

test('the retention times of the privacy page', async ({ page, server }) => {
  await page.goto(`${server.url}/privacy`);
  await page.getByText('Reports and moderation').evaluate(heading => heading.scrollIntoView());
  await captureScreen({ page }, 'web-privacy-retention');
});

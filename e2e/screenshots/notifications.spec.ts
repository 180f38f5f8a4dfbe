import { captureLoadingAndError, captureScreen, captureState } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';
import { openNotificationSettings, recordNotifications } from '../support/notifications.js';

const ROOM_NAMES = [
  'Main Stage Crew',
  'Family',
  'Saturday Morning Trail Runners of the Upper Valley and Lakes',
];

test('notification settings', async ({ server, openPhone }) => {
  const user = await server.createUser();
  for (const [index, level] of ['all', 'mentions', 'off'].entries()) {
    const room = await user.createRoom({ name: ROOM_NAMES[index] });
    await user.put(`/rooms/${room.id}/notification-level`, { level });
  }
  const phone = await openPhone(user, recordNotifications());
  await captureLoadingAndError(phone, '**/notification-levels', 'notifications', () =>
    openNotificationSettings(phone),
  );
  await captureState(phone, 'Mentions', 'notifications');

  await phone.getButton(/^Family/).click();
  await captureScreen(phone, 'notifications-level');

  await phone.page.route('**/notification-level', route => route.abort());
  await phone.getByRole('radio', /^Off/).click();
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'notifications-level-failed');
});

test('notification settings with no permission and no room', async ({ server, openPhone }) => {
  const phone = await openPhone(await server.createUser(), recordNotifications('denied'));
  await openNotificationSettings(phone);
  await phone.getButton('Allow').click();
  await expect(phone.getButton('Open Settings')).toBeVisible();
  await captureScreen(phone, 'notifications-denied');

  await phone.getByRole('switch', /^Show notifications/).click();
  await captureScreen(phone, 'notifications-off');
});
